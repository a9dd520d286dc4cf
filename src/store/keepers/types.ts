import type { Dispatch, MiddlewareAPI } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import type { StorageProblem } from '../storageStatus';

export type StoreAccess = MiddlewareAPI<Dispatch, RootState>;

/** Keeps one slice on the device. Its calls run one at a time, in order, and never reject. */
export interface Keeper {
  /** Reads whatever has not been read yet, then saves whatever has not been saved. */
  restore(store: StoreAccess): Promise<void>;
  saveChange(store: StoreAccess, previous: RootState): Promise<void>;
  discardDamaged(store: StoreAccess): Promise<void>;
  problems(): StorageProblem[];
}
