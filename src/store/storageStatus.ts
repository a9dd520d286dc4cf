import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The two criteria problems also stand for the preferences, which are read along with them. */
export type StorageProblem =
  'starsUnreadable' | 'starsDamaged' | 'criteriaUnreadable' | 'criteriaDamaged' | 'saveFailed';

interface StorageStatus {
  /** True once reading has ended, whether or not it succeeded. */
  settingsRestored: boolean;
  starsRestored: boolean;
  problems: StorageProblem[];
}

const initialState: StorageStatus = { settingsRestored: false, starsRestored: false, problems: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    settingsReadEnded(state) {
      state.settingsRestored = true;
    },
    starsReadEnded(state) {
      state.starsRestored = true;
    },
    problemsFound(state, { payload }: PayloadAction<StorageProblem[]>) {
      state.problems = payload;
    },
  },
});

export const { settingsReadEnded, starsReadEnded, problemsFound } = storageSlice.actions;
