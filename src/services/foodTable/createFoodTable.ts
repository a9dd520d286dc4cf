import { createTableLoader, type TableSupply } from './tableLoader';
import type { FoodTable, FoodTableState } from './types';

export type { FoodTable, FoodTableState };

const NO_TABLE: FoodTableState = {
  matcher: null,
  isComplete: false,
  isRestoring: false,
  progress: null,
  failure: null,
  fetchedAt: null,
  foodCount: 0,
};

export function createFoodTable(supply: TableSupply): FoodTable {
  const listeners = new Set<() => void>();
  let state: FoodTableState = { ...NO_TABLE, isRestoring: true };

  function update(change: Partial<FoodTableState>): void {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  let loader = createTableLoader(supply, update);

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sync: () => loader.sync(),
    reset() {
      loader.abandon();
      loader = createTableLoader(supply, update);
      update(NO_TABLE);
    },
  };
}
