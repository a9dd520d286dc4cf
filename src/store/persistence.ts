import {
  createListenerMiddleware,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { CRITERIA_FORMAT, PREFERENCES_FORMAT } from './formats';
import type { Disk } from './keepers/disk';
import { createSettingKeeper } from './keepers/settingKeeper';
import { createStarKeeper } from './keepers/starKeeper';
import type { Keeper, StoreAccess } from './keepers/types';
import type { RootState } from './rootReducer';
import { problemsFound, settingsReadEnded, starsReadEnded } from './storageStatus';

export type Keepers = Record<'criteria' | 'preferences' | 'stars', Keeper>;

/** Never rejects: what went wrong is in `state.storage.problems`. */
type StorageThunk = ThunkAction<Promise<void>, RootState, Keepers, UnknownAction>;

export function createKeepers(disk: Disk): Keepers {
  return {
    criteria: createSettingKeeper(disk, CRITERIA_FORMAT),
    preferences: createSettingKeeper(disk, PREFERENCES_FORMAT),
    stars: createStarKeeper(disk),
  };
}

function reportProblems(store: StoreAccess, keepers: Keepers): void {
  const problems = [...new Set(Object.values(keepers).flatMap((keeper) => keeper.problems()))];
  if (problems.join() !== store.getState().storage.problems.join()) {
    store.dispatch(problemsFound(problems));
  }
}

export function createSaveListener(keepers: Keepers): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (_action, state, previous) => state !== previous,
    async effect(_action, store) {
      const previous = store.getOriginalState();
      await Promise.all(Object.values(keepers).map((keeper) => keeper.saveChange(store, previous)));
      reportProblems(store, keepers);
    },
  });
  return listener.middleware;
}

function runKeepers(step: 'restore' | 'discardDamaged', names: (keyof Keepers)[]): StorageThunk {
  return async (dispatch, getState, keepers) => {
    const store = { dispatch, getState };
    await Promise.all(names.map((name) => keepers[name][step](store)));
    reportProblems(store, keepers);
  };
}

export function restoreSettings(): StorageThunk {
  return async (dispatch) => {
    await dispatch(runKeepers('restore', ['criteria', 'preferences']));
    dispatch(settingsReadEnded());
  };
}

export function restoreStars(): StorageThunk {
  return async (dispatch) => {
    await dispatch(runKeepers('restore', ['stars']));
    dispatch(starsReadEnded());
  };
}

/** Reads again what could not be read, and saves again what could not be saved. */
export function retryStorage(): StorageThunk {
  return runKeepers('restore', ['criteria', 'preferences', 'stars']);
}

/** Gives up damaged rows for good, so it needs the user's consent. Unreadable rows stay. */
export function discardDamaged(): StorageThunk {
  return runKeepers('discardDamaged', ['criteria', 'preferences', 'stars']);
}
