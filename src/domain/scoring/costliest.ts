import { NUTRIENTS, type Nutrient, type NutrientValues } from '@/domain/food';
import { roundHalfUp } from '@/domain/numbers';

import { MAX_SCORE, type Concern } from './constants';
import { mealRatio, subScore, weightOf } from './score';

export interface Cost {
  nutrient: Nutrient;
  points: number;
}

/** The nutrient that takes most off the score. Null when none takes a whole point. */
export function costliestNutrient(values: NutrientValues, concern: Concern): Cost | null {
  const known = NUTRIENTS.filter((nutrient) => values[nutrient] !== null);
  const weights = known.reduce((sum, nutrient) => sum + weightOf(nutrient, concern), 0);
  const [worst] = known
    .map((nutrient) => {
      const lost = MAX_SCORE - subScore(mealRatio(nutrient, values[nutrient] ?? 0));
      return { nutrient, points: (lost * weightOf(nutrient, concern)) / weights };
    })
    .sort((a, b) => b.points - a.points);
  // The score rounds half up, so what it lost rounds half down.
  const points = -roundHalfUp(-(worst?.points ?? 0));
  return worst && points > 0 ? { nutrient: worst.nutrient, points } : null;
}
