import { createSelector } from '@reduxjs/toolkit';

import type { Concern } from '@/domain/scoring/constants';
import { activeConcerns } from '@/domain/scoring/score';
import type { RootState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';

const selectConcerns = createSelector((state: RootState) => state.criteria, activeConcerns);

export function useConcerns(): Concern[] {
  return useAppSelector(selectConcerns);
}
