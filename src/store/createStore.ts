import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Disk } from './keepers/disk';
import { createKeepers, createSaveListener, type Keepers } from './persistence';
import { rootReducer, type RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Keepers, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(disk: Disk): AppStore {
  const keepers = createKeepers(disk);
  return configureStore({
    reducer: rootReducer,
    // Health criteria are offered to no inspector.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: keepers },
        // Both would walk every star on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createSaveListener(keepers)),
  });
}
