import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CriteriaState {
  hypertension: boolean;
  diabetes: boolean;
  updatedAt: string | null;
}

interface ConcernChoice {
  concern: 'hypertension' | 'diabetes';
  isOn: boolean;
}

const initialState: CriteriaState = { hypertension: false, diabetes: false, updatedAt: null };

export const criteriaSlice = createSlice({
  name: 'criteria',
  initialState,
  reducers: {
    concernSet: {
      prepare: (choice: ConcernChoice) => ({
        payload: { ...choice, at: new Date().toISOString() },
      }),
      reducer(state, { payload }: PayloadAction<ConcernChoice & { at: string }>) {
        state[payload.concern] = payload.isOn;
        state.updatedAt = payload.at;
      },
    },
    criteriaRestored: (_state, { payload }: PayloadAction<CriteriaState>) => payload,
  },
});

export const { concernSet, criteriaRestored } = criteriaSlice.actions;
