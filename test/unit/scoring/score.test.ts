import { NUTRIENTS } from '@/domain/food';
import {
  activeConcerns,
  bandOf,
  mealRatio,
  mealReference,
  scoreDish,
  shownScore,
  subScore,
  weightOf,
} from '@/domain/scoring/score';

import { BOTH_CONCERNS, createNutrients, DIABETES } from '../support/dishes';

const scoreVector = (vector) => scoreDish(createNutrients(vector));

describe.each([
  ['sodiumMg', 2000],
  ['sugarsG', 100],
  ['satFatG', 15],
  ['cholesterolMg', 300],
  ['energyKcal', 2000],
])('%s with a daily reference of %i', (nutrient, dailyReference) => {
  test('has a per-meal reference of exactly one third', () => {
    expect(mealReference(nutrient)).toBe(dailyReference / 3);
  });

  test('has a ratio of exactly 1.5 at half the daily reference', () => {
    expect(mealRatio(nutrient, dailyReference / 2)).toBe(1.5);
  });
});

test.each([
  [0, 100],
  [0.5, 100],
  [0.51, 99],
  [1, 50],
  [1.49, 1],
  [1.5, 0],
  [4, 0],
])('a ratio of %d has the sub-score %i', (ratio, expected) => {
  expect(subScore(ratio)).toBeCloseTo(expected, 9);
});

test.each([
  ['general', [1, 1, 1, 1, 1]],
  ['hypertension', [3, 1, 1, 1, 1]],
  ['diabetes', [1, 3, 1, 1, 1]],
])('%s has the weights %j', (concern, expectedVector) => {
  const weights = NUTRIENTS.map((nutrient) => [nutrient, weightOf(nutrient, concern)]);
  expect(Object.fromEntries(weights)).toEqual(createNutrients(expectedVector));
});

describe('scoreDish', () => {
  test.each([
    [[1000, 0, 0, 0, 333], { general: 80, hypertension: 57, diabetes: 86 }],
    [[870, 10, 5.5, 0, 300], { general: 72, hypertension: 57, diabetes: 80 }],
    [[1000, 0, 0, 75, 0], { general: 75, hypertension: 54, diabetes: 82 }],
    [[1000, 50, 0, 75, 0], { general: 55, hypertension: 39, diabetes: 39 }],
    [[1000, 50, 0, 80, 0], { general: 54, hypertension: 39, diabetes: 39 }],
    [[0, 0, 0, 0, 0], { general: 100, hypertension: 100, diabetes: 100 }],
    [[1000, 50, 7.5, 150, 1000], { general: 0, hypertension: 0, diabetes: 0 }],
  ])('scores %j as %j', (vector, expected) => {
    expect(scoreVector(vector)).toEqual(expected);
  });

  test('rounds a weighted mean of exactly 74.5 up to 75', () => {
    expect(scoreVector([390, 20, 8, 0, 620]).hypertension).toBe(75);
  });

  test('rounds the mean and not the sub-scores', () => {
    // (100 + 100 + 98.6 + 98.6 + 100) / 5 = 99.44. Rounded sub-scores would give 99.6.
    expect(scoreVector([0, 0, 2.57, 51.4, 0]).general).toBe(99);
  });

  test('divides by the exact third and not by the displayed 667 mg', () => {
    // The mean is 99.497. A reference of 667 mg would give 99.502.
    expect(scoreVector([350.1, 0, 0, 0, 0]).general).toBe(99);
  });

  test('counts zero as a known value', () => {
    expect(scoreVector([1000, 0, 0, 0, 0]).general).toBe(80);
  });

  test('excludes a blank value and its weight from the mean', () => {
    const expected = { general: 67, hypertension: 40, diabetes: 67 };
    expect(scoreVector([1000, null, null, 0, 0])).toEqual(expected);
  });

  test.each([
    [[500, null, null, null, 300]],
    [[0, 0, null, null, null]],
    [[null, null, null, null, null]],
  ])('returns null for %j, which has fewer than 3 known nutrients', (vector) => {
    expect(scoreVector(vector)).toBeNull();
  });
});

test.each([
  [100, 'safe'],
  [75, 'safe'],
  [74, 'moderate'],
  [55, 'moderate'],
  [54, 'caution'],
  [0, 'caution'],
])('a score of %i is in the band %s', (score, expected) => {
  expect(bandOf(score)).toBe(expected);
});

test.each([
  [{ hypertension: false, diabetes: false }, ['general']],
  [{ hypertension: true, diabetes: false }, ['hypertension']],
  [{ hypertension: false, diabetes: true }, ['diabetes']],
  [{ hypertension: true, diabetes: true }, ['hypertension', 'diabetes']],
])('the criteria %j activate %j', (criteria, expected) => {
  expect(activeConcerns(criteria)).toEqual(expected);
});

describe('shownScore', () => {
  test('returns the lowest active score with its band and concern', () => {
    const shown = shownScore({ general: 72, hypertension: 57, diabetes: 80 }, BOTH_CONCERNS);
    expect(shown).toEqual({ score: 57, band: 'moderate', lowest: ['hypertension'] });
  });

  test('ignores a lower General score while a concern is active', () => {
    const shown = shownScore({ general: 72, hypertension: 57, diabetes: 80 }, DIABETES);
    expect(shown).toEqual({ score: 80, band: 'safe', lowest: ['diabetes'] });
  });

  test('names both concerns on a tie', () => {
    const shown = shownScore({ general: 55, hypertension: 39, diabetes: 39 }, BOTH_CONCERNS);
    expect(shown.lowest).toEqual(['hypertension', 'diabetes']);
  });
});
