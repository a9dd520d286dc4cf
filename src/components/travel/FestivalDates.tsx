import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';

import type { FestivalTiming } from './useFestivalTiming';

export function FestivalDates({ timing }: { timing: FestivalTiming }): ReactElement {
  return (
    <View style={layout.wrap}>
      <Tag icon={CalendarDays} text={timing.dates} />
      <Tag tone="accent" text={timing.remaining} />
    </View>
  );
}
