import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoredRow } from '@/components/score/ScoredRow';
import { concernLabel, dishCaveats } from '@/components/score/wording';
import { dotted } from '@/components/ui/wording';
import type { Place } from '@/domain/places/types';
import { isScored, type Dish } from '@/domain/rating/dish';
import { isWaiting } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { formatAmount } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';

interface Props {
  dish: Dish;
  place: Place;
  overline?: string;
  /** The place and its distance, in a list that spans places. */
  whereabouts?: string;
}

export const DishRow = memo(function DishRow({
  dish,
  place,
  overline,
  whereabouts,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const concerns = useConcerns();
  const amounts = (['sodiumMg', 'sugarsG'] as const).map((nutrient) => {
    const value = dish.match?.food[nutrient] ?? null;
    return value !== null && `${t(`score.nutrient.${nutrient}`)} ${formatAmount(nutrient, value)}`;
  });
  const remarks = dotted(
    dish.scores && concerns.length > 1 && concernLabel(t, dish.scores, concerns),
    dish.match?.closeness === 'similar' && t('dish.closeness.similar'),
    dish.variants.length > 1 && t('place.variants', { total: dish.variants.length }),
  );
  return (
    <ScoredRow
      overline={overline}
      name={dish.name}
      englishName={useEnglishNames().ofDish(dish)}
      scores={dish.scores}
      isWaiting={isWaiting(dish)}
      lines={[
        whereabouts,
        isScored(dish) ? dotted(...amounts) : t(`place.status.${dish.status}`),
        remarks,
      ]}
      caveats={isScored(dish) ? dishCaveats(t, dish.match, concerns) : []}
      onPress={
        dish.match ? () => navigation.push('Dish', { place, dishName: dish.name }) : undefined
      }
    />
  );
});
