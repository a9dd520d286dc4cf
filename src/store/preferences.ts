import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/language';

export interface PreferencesState {
  noticeAcceptedAt: string | null;
  /** Null follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = { noticeAcceptedAt: null, language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    noticeAccepted: {
      prepare: () => ({ payload: new Date().toISOString() }),
      reducer(state, { payload }: PayloadAction<string>) {
        state.noticeAcceptedAt = payload;
      },
    },
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
    preferencesRestored: (_state, { payload }: PayloadAction<PreferencesState>) => payload,
  },
});

export const { noticeAccepted, languageChosen, preferencesRestored } = preferencesSlice.actions;
