import type { Nutrient } from '@/domain/food';

export const HEALTH_CONCERNS = ['hypertension', 'diabetes'] as const;
export const CONCERNS = ['general', ...HEALTH_CONCERNS] as const;
export type HealthConcern = (typeof HEALTH_CONCERNS)[number];
export type Concern = (typeof CONCERNS)[number];

export const BANDS = ['safe', 'moderate', 'caution'] as const;
export type Band = (typeof BANDS)[number];

export const MAX_SCORE = 100;
export const SAFE_FROM = 75;
export const MODERATE_FROM = 55;

export const MEALS_PER_DAY = 3;
export const DAILY_REFERENCE: Record<Nutrient, number> = {
  sodiumMg: 2000,
  sugarsG: 100,
  satFatG: 15,
  cholesterolMg: 300,
  energyKcal: 2000,
};

export const FULL_MARKS_RATIO = 0.5;
export const NO_MARKS_RATIO = 1.5;
export const MIN_KNOWN_NUTRIENTS = 3;

export const CONCERN_WEIGHT = 3;
export const WEIGHTED_NUTRIENT: Record<Concern, Nutrient | null> = {
  general: null,
  hypertension: 'sodiumMg',
  diabetes: 'sugarsG',
};

/** The ratio to the per-meal reference from which a nutrient is flagged beside a score. */
export const FLAG_RATIO = { any: NO_MARKS_RATIO, weighted: 1, snackSugars: 0.5 } as const;
