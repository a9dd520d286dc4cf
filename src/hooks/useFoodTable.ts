import { useFocusEffect } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { Matcher } from '@/domain/matching/types';
import { createRater, type RatePlace } from '@/domain/rating/ratePlace';
import type { FoodTableState } from '@/services/foodTable/createFoodTable';

import { useServices } from './useServices';

export function useFoodTable(): FoodTableState {
  const { foodTable } = useServices();
  return useSyncExternalStore(foodTable.subscribe, foodTable.getState);
}

/** True until the cached table has been read and indexed, or found to be absent. */
export function useIsTableRestoring(): boolean {
  const { foodTable } = useServices();
  return useSyncExternalStore(foodTable.subscribe, () => foodTable.getState().isRestoring);
}

/** Downloads or refreshes the table, if that is due, while the screen is in view. */
export function useFoodTableSync(): void {
  const { foodTable } = useServices();
  useFocusEffect(
    useCallback(() => {
      const syncIf = (isBack: boolean): void => void (isBack && foodTable.sync());
      const stops = [onlineManager.subscribe(syncIf), focusManager.subscribe(syncIf)];
      syncIf(true);
      return () => stops.forEach((stop) => stop());
    }, [foodTable]),
  );
}

export const rateWithoutTable = createRater(null, false);
const raters = new WeakMap<Matcher, RatePlace>();

function raterOf({ matcher, isComplete }: FoodTableState): RatePlace {
  if (!matcher) return rateWithoutTable;
  const rate = raters.get(matcher) ?? createRater(matcher, isComplete);
  raters.set(matcher, rate);
  return rate;
}

/** The same for every screen, and new only when the table is. */
export function useRater(): RatePlace {
  const { foodTable } = useServices();
  return useSyncExternalStore(foodTable.subscribe, () => raterOf(foodTable.getState()));
}
