import { NUTRIENTS, type Nutrient, type NutrientValues } from '@/domain/food';
import { isAtLeast, roundHalfUp } from '@/domain/numbers';

import { DAILY_REFERENCE, FLAG_RATIO, WEIGHTED_NUTRIENT, type Concern } from './constants';
import { mealRatio } from './score';

export type Flag =
  | { kind: 'high'; nutrient: Nutrient; percentOfDay: number }
  | { kind: 'unknown'; nutrient: Nutrient };

/** What an average would hide. The user's own nutrients come first. */
export function flagsFor(
  values: NutrientValues,
  concerns: readonly Concern[],
  isSnack: boolean,
): Flag[] {
  const weighted = concerns.flatMap((concern) => WEIGHTED_NUTRIENT[concern] ?? []);
  return [...new Set([...weighted, ...NUTRIENTS])].flatMap((nutrient): Flag[] => {
    const value = values[nutrient];
    const isWeighted = weighted.includes(nutrient);
    if (value === null) return isWeighted ? [{ kind: 'unknown', nutrient }] : [];

    const mealThreshold = isWeighted ? FLAG_RATIO.weighted : FLAG_RATIO.any;
    const threshold = isSnack && nutrient === 'sugarsG' ? FLAG_RATIO.snackSugars : mealThreshold;
    if (!isAtLeast(mealRatio(nutrient, value), threshold)) return [];
    return [
      {
        kind: 'high',
        nutrient,
        percentOfDay: roundHalfUp((100 * value) / DAILY_REFERENCE[nutrient]),
      },
    ];
  });
}
