import { useTranslation } from 'react-i18next';

import { englishDishName } from '@/domain/english/englishDishName';
import { romanise } from '@/domain/english/romanise';
import type { Dish } from '@/domain/rating/dish';

interface EnglishNames {
  ofDish: (dish: Dish) => string | null;
  ofPlace: (name: string) => string | null;
}

const IN_ENGLISH: EnglishNames = {
  ofDish: ({ name, match }) => englishDishName(name, match?.dishName ?? null),
  ofPlace: romanise,
};
const IN_KOREAN: EnglishNames = { ofDish: () => null, ofPlace: () => null };

/** What goes beside a Korean name, which always stays so that it can be shown to staff. */
export function useEnglishNames(): EnglishNames {
  return useTranslation().i18n.language === 'en' ? IN_ENGLISH : IN_KOREAN;
}
