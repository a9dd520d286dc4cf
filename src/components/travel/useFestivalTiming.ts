import { useTranslation } from 'react-i18next';

import { daysLeft } from '@/domain/travel/festivals';
import type { Festival } from '@/domain/travel/types';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/i18n/format';

export interface FestivalTiming {
  dates: string;
  remaining: string;
}

export function useFestivalTiming(): (festival: Festival) => FestivalTiming {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return (festival) => {
    const count = daysLeft(festival, today);
    const days = new Set([festival.startDate, festival.endDate]);
    return {
      dates: [...days].map((day) => formatDay(day, i18n.language)).join(' – '),
      remaining:
        count > 0
          ? t('travel.daysLeft', { count })
          : t(count === 0 ? 'travel.lastDay' : 'travel.ended'),
    };
  };
}
