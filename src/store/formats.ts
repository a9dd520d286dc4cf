import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import type { Star } from '@/domain/places/stars';
import { CATEGORIES } from '@/domain/places/types';
import { placeDetailsSchema } from '@/services/cache/codecs';

import { criteriaRestored, type CriteriaState } from './criteria';
import type { SettingFormat } from './keepers/settingKeeper';
import { preferencesRestored, type PreferencesState } from './preferences';

// Users' devices hold these shapes. Read docs/stored-data.md before changing one.

export const CRITERIA_FORMAT: SettingFormat<CriteriaState> = {
  key: 'criteria.v1',
  schema: z.object({
    hypertension: z.boolean(),
    diabetes: z.boolean(),
    updatedAt: z.string().nullable(),
  }),
  select: (state) => state.criteria,
  restored: criteriaRestored,
};

export const PREFERENCES_FORMAT: SettingFormat<PreferencesState> = {
  key: 'preferences.v1',
  schema: z.object({
    noticeAcceptedAt: z.string().nullable(),
    language: z.enum(LANGUAGES).nullable(),
  }),
  select: (state) => state.preferences,
  restored: preferencesRestored,
};

/** Followed by the star's key, which is new each time, so no star lands on an unread row. */
export const STAR_PREFIX = 'star.v1:';

export const starSchema: z.ZodType<Star> = z.object({
  key: z.string(),
  createdAt: z.string(),
  place: z.object({
    id: z.string(),
    sourceIds: z.array(z.string()),
    name: z.string(),
    branch: z.string(),
    category: z.enum(CATEGORIES),
    lat: z.number(),
    lng: z.number(),
    addressText: z.string(),
    details: placeDetailsSchema.nullable(),
  }),
  isDelisted: z.boolean(),
});
