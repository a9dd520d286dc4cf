import { createSelector } from '@reduxjs/toolkit';

import { sharesId } from '@/domain/places/samePlace';
import { createStar, starredTest, type IsStarred, type Star } from '@/domain/places/stars';
import type { Place } from '@/domain/places/types';
import type { RootState } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { starsAdded, starsRemoved } from '@/store/stars';

const selectStars = (state: RootState): Star[] => state.stars;
const selectIsStarred = createSelector(selectStars, starredTest);

export function useStars(): Star[] {
  return useAppSelector(selectStars);
}

export function useIsStarred(): IsStarred {
  return useAppSelector(selectIsStarred);
}

export function usePlaceStar(place: Place): { star: Star | null; toggle: () => void } {
  const dispatch = useAppDispatch();
  // Two stars can come to be one place, when their listings are merged later.
  const stars = useStars().filter((star) => sharesId(star.place, place));
  return {
    star: stars[0] ?? null,
    toggle: () =>
      dispatch(
        stars.length > 0
          ? starsRemoved(stars.map(({ key }) => key))
          : starsAdded([createStar(place, new Date())]),
      ),
  };
}
