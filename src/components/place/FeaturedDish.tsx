import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DishRow } from '@/components/dish/DishRow';
import { bestDishOf } from '@/domain/rating/choices';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';

/** The place's best dish, or failing a menu the one that its name suggests. */
export function FeaturedDish({
  rated: { place, menu, hint },
}: {
  rated: RatedPlace;
}): ReactElement | null {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const dish = menu ? bestDishOf(menu, concerns) : hint;
  return (
    dish && (
      <DishRow
        dish={dish}
        place={place}
        overline={t(menu ? 'place.bestDish' : 'map.group.hinted')}
      />
    )
  );
}
