import { NUTRIENTS, type Nutrient, type NutrientValues } from '@/domain/food';
import { median, roundHalfUp } from '@/domain/numbers';

import {
  CONCERN_WEIGHT,
  DAILY_REFERENCE,
  FULL_MARKS_RATIO,
  HEALTH_CONCERNS,
  MAX_SCORE,
  MEALS_PER_DAY,
  MIN_KNOWN_NUTRIENTS,
  MODERATE_FROM,
  NO_MARKS_RATIO,
  SAFE_FROM,
  WEIGHTED_NUTRIENT,
  type Band,
  type Concern,
  type HealthConcern,
} from './constants';

/** All three are worked out together, so a change of criteria only picks among them. */
export type Scores = Record<Concern, number>;

export interface ShownScore {
  score: number;
  band: Band;
  /** The active concerns that give this score: more than one on a tie. */
  lowest: Concern[];
}

export function mealReference(nutrient: Nutrient): number {
  return DAILY_REFERENCE[nutrient] / MEALS_PER_DAY;
}

export function mealRatio(nutrient: Nutrient, value: number): number {
  return (value * MEALS_PER_DAY) / DAILY_REFERENCE[nutrient];
}

export function subScore(ratio: number): number {
  if (ratio <= FULL_MARKS_RATIO) return MAX_SCORE;
  if (ratio >= NO_MARKS_RATIO) return 0;
  return MAX_SCORE * (NO_MARKS_RATIO - ratio);
}

export function weightOf(nutrient: Nutrient, concern: Concern): number {
  return WEIGHTED_NUTRIENT[concern] === nutrient ? CONCERN_WEIGHT : 1;
}

function underEachConcern(scoreUnder: (concern: Concern) => number): Scores {
  return {
    general: roundHalfUp(scoreUnder('general')),
    hypertension: roundHalfUp(scoreUnder('hypertension')),
    diabetes: roundHalfUp(scoreUnder('diabetes')),
  };
}

/** Null when too few nutrients are known. */
export function scoreDish(values: NutrientValues): Scores | null {
  const known = NUTRIENTS.filter((nutrient) => values[nutrient] !== null);
  if (known.length < MIN_KNOWN_NUTRIENTS) return null;
  return underEachConcern((concern) => {
    let points = 0;
    let weights = 0;
    for (const nutrient of known) {
      const weight = weightOf(nutrient, concern);
      points += weight * subScore(mealRatio(nutrient, values[nutrient] ?? 0));
      weights += weight;
    }
    return points / weights;
  });
}

export function scorePlace(dishScores: readonly Scores[]): Scores | null {
  if (dishScores.length === 0) return null;
  return underEachConcern((concern) => median(dishScores.map((scores) => scores[concern])));
}

export function bandOf(score: number): Band {
  if (score >= SAFE_FROM) return 'safe';
  return score >= MODERATE_FROM ? 'moderate' : 'caution';
}

/** A chosen concern replaces General; it is not added to it. */
export function activeConcerns(chosen: Record<HealthConcern, boolean>): Concern[] {
  const concerns = HEALTH_CONCERNS.filter((concern) => chosen[concern]);
  return concerns.length > 0 ? concerns : ['general'];
}

export function lowestScore(scores: Scores, concerns: readonly Concern[]): number {
  let lowest: number = MAX_SCORE;
  for (const concern of concerns) lowest = Math.min(lowest, scores[concern]);
  return lowest;
}

export function shownScore(scores: Scores, concerns: readonly Concern[]): ShownScore {
  const score = lowestScore(scores, concerns);
  return { score, band: bandOf(score), lowest: concerns.filter((each) => scores[each] === score) };
}
