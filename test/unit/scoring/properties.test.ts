import * as fc from 'fast-check';

import { NUTRIENTS } from '@/domain/food';
import { CONCERNS } from '@/domain/scoring/constants';
import { scoreDish } from '@/domain/scoring/score';

import { createNutrients } from '../support/dishes';
import { assertProperty } from '../support/properties';

const DAILY_VECTOR = [2000, 100, 15, 300, 2000];
const WEIGHT_VECTORS = {
  general: [1, 1, 1, 1, 1],
  hypertension: [3, 1, 1, 1, 1],
  diabetes: [1, 3, 1, 1, 1],
};

const anyConcern = fc.constantFrom(...CONCERNS);
const anyIntegerVector = fc.tuple(...DAILY_VECTOR.map((max) => fc.nat(Math.ceil(max * 0.6))));
const createAmountArbitrary = (max) => fc.nat(max * 100).map((hundredths) => hundredths / 100);
const anyScorableNutrients = fc
  .tuple(...DAILY_VECTOR.map((max) => fc.option(createAmountArbitrary(max))))
  .filter((vector) => vector.filter((amount) => amount !== null).length >= 3)
  .map(createNutrients);

/** The formula in integer arithmetic: an integer amount has a sub-score in whole twentieths. */
function computeExactScore(vector, concern) {
  let numerator = 0;
  let denominator = 0;
  WEIGHT_VECTORS[concern].forEach((weight, index) => {
    const twentieths = 3000 - (6000 / DAILY_VECTOR[index]) * vector[index];
    numerator += weight * Math.min(2000, Math.max(0, twentieths));
    denominator += weight * 20;
  });
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

test('a score is an integer from 0 to 100', () => {
  assertProperty(
    fc.property(anyScorableNutrients, anyConcern, (nutrients, concern) => {
      const score = scoreDish(nutrients)[concern];
      expect(Number.isInteger(score)).toBe(true);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    }),
  );
});

test.each(NUTRIENTS)('more %s never raises a score', (nutrient) => {
  const anyIncrease = createAmountArbitrary(createNutrients(DAILY_VECTOR)[nutrient]);
  assertProperty(
    fc.property(anyScorableNutrients, anyIncrease, anyConcern, (nutrients, increase, concern) => {
      fc.pre(nutrients[nutrient] !== null);
      const increased = { ...nutrients, [nutrient]: nutrients[nutrient] + increase };
      expect(scoreDish(increased)[concern]).toBeLessThanOrEqual(scoreDish(nutrients)[concern]);
    }),
  );
});

test('a score equals the result of exact integer arithmetic', () => {
  assertProperty(
    fc.property(anyIntegerVector, anyConcern, (vector, concern) => {
      expect(scoreDish(createNutrients(vector))[concern]).toBe(computeExactScore(vector, concern));
    }),
    5000,
  );
});
