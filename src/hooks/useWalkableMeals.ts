import { useMemo, useState } from 'react';

import { boundsAround } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';
import { toggleCategory } from '@/domain/nearby/filter';
import type { Category } from '@/domain/places/types';
import { isWaiting, type RatedPlace } from '@/domain/rating/ratePlace';
import { isWalkable, rankForWalk, WALKING_DISTANCE_M } from '@/domain/travel/walking';

import { useArea, type Area } from './area/useArea';
import { useConcerns } from './useConcerns';
import { useRater } from './useFoodTable';

interface WalkableMeals {
  area: Area;
  categories: Category[];
  toggle: (category: Category) => void;
  ranked: RatedPlace[];
  /** Places in the circle that are not in the list: for now, and for good. */
  waitingCount: number;
  unscoredCount: number;
}

export function useWalkableMeals(from: LatLng): WalkableMeals {
  const rate = useRater();
  const concerns = useConcerns();
  const [categories, setCategories] = useState<Category[]>(['restaurant']);
  const area = useArea(
    useMemo(() => boundsAround(from, WALKING_DISTANCE_M), [from]),
    WALKING_DISTANCE_M,
  );

  const walkable = useMemo(
    () =>
      area.places
        .filter((place) => categories.includes(place.category) && isWalkable(from, place))
        .map(rate),
    [area.places, categories, from, rate],
  );
  const ranked = useMemo(
    () => rankForWalk(walkable, { from, concerns }),
    [walkable, from, concerns],
  );
  const waitingCount = walkable.filter(isWaiting).length;
  return {
    area,
    categories,
    toggle: (category) => setCategories(toggleCategory(categories, category)),
    ranked,
    waitingCount,
    unscoredCount: walkable.length - ranked.length - waitingCount,
  };
}
