import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { Star } from '@/domain/places/stars';

const initialState: Star[] = [];

function newestFirst(a: Star, b: Star): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

/** A place has one star, and the one that is already there stays. */
function withStars(stars: readonly Star[], added: readonly Star[]): Star[] {
  const keys = new Set(stars.map((star) => star.key));
  const sourceIds = new Set(stars.flatMap((star) => star.place.sourceIds));
  const fresh: Star[] = [];
  for (const star of [...added].sort(newestFirst)) {
    if (keys.has(star.key) || star.place.sourceIds.some((id) => sourceIds.has(id))) continue;
    keys.add(star.key);
    fresh.push(star);
  }
  return [...fresh, ...stars].sort(newestFirst);
}

// The reducers read `current(state)`, which spares a draft proxy for each of a thousand stars.
export const starsSlice = createSlice({
  name: 'stars',
  initialState,
  reducers: {
    starsAdded: (state, { payload }: PayloadAction<Star[]>) => withStars(current(state), payload),
    starsRemoved(state, { payload }: PayloadAction<string[]>) {
      const keys = new Set(payload);
      return current(state).filter((star) => !keys.has(star.key));
    },
    starsRevised(state, { payload }: PayloadAction<Star[]>) {
      const revisions = new Map(payload.map((star) => [star.key, star]));
      current(state).forEach((star, index) => {
        const revised = revisions.get(star.key);
        if (revised) state[index] = revised;
      });
    },
  },
});

export const { starsAdded, starsRemoved, starsRevised } = starsSlice.actions;
