import { combineSlices } from '@reduxjs/toolkit';

import { criteriaSlice } from './criteria';
import { preferencesSlice } from './preferences';
import { starsSlice } from './stars';
import { storageSlice } from './storageStatus';

export const rootReducer = combineSlices(criteriaSlice, preferencesSlice, starsSlice, storageSlice);

export type RootState = ReturnType<typeof rootReducer>;
