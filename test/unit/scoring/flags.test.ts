import { flagsFor } from '@/domain/scoring/flags';

import { BOTH_CONCERNS, createNutrients, DIABETES, GENERAL, HYPERTENSION } from '../support/dishes';

const ZERO_NUTRIENTS = createNutrients([0, 0, 0, 0, 0]);

const getMealFlags = (amounts, concerns) =>
  flagsFor({ ...ZERO_NUTRIENTS, ...amounts }, concerns, false);
const getSnackFlags = (amounts, concerns) =>
  flagsFor({ ...ZERO_NUTRIENTS, ...amounts }, concerns, true);
const createHighFlag = (nutrient, percentOfDay) => ({ kind: 'high', nutrient, percentOfDay });

describe.each([
  ['sodiumMg', 1000],
  ['sugarsG', 50],
  ['satFatG', 7.5],
  ['cholesterolMg', 150],
  ['energyKcal', 1000],
])('unweighted %s', (nutrient, threshold) => {
  test('is flagged at a ratio of 1.5', () => {
    expect(getMealFlags({ [nutrient]: threshold }, GENERAL)).toEqual([
      createHighFlag(nutrient, 50),
    ]);
  });

  test('is not flagged below a ratio of 1.5', () => {
    expect(getMealFlags({ [nutrient]: threshold - 0.01 }, GENERAL)).toEqual([]);
  });
});

describe.each([
  ['sodiumMg', HYPERTENSION, 2000 / 3, DIABETES],
  ['sugarsG', DIABETES, 100 / 3, HYPERTENSION],
])('%s, weighted by %j,', (nutrient, concerns, threshold, otherConcerns) => {
  test('is flagged at a ratio of 1', () => {
    expect(getMealFlags({ [nutrient]: threshold }, concerns)).toEqual([
      createHighFlag(nutrient, 33),
    ]);
  });

  test('is not flagged below a ratio of 1', () => {
    expect(getMealFlags({ [nutrient]: threshold - 0.01 }, concerns)).toEqual([]);
  });

  test('is not flagged at a ratio of 1 under the other concern', () => {
    expect(getMealFlags({ [nutrient]: threshold }, otherConcerns)).toEqual([]);
  });

  test('is flagged as unknown when blank', () => {
    expect(getMealFlags({ [nutrient]: null }, concerns)).toEqual([{ kind: 'unknown', nutrient }]);
  });

  test('is not flagged when blank under the other concern', () => {
    expect(getMealFlags({ [nutrient]: null }, otherConcerns)).toEqual([]);
  });
});

test('a weighted nutrient of zero is not flagged as unknown', () => {
  expect(getMealFlags({ sodiumMg: 0, sugarsG: 0 }, BOTH_CONCERNS)).toEqual([]);
});

test('1,964 mg of sodium is flagged as 98% of a day', () => {
  expect(getMealFlags({ sodiumMg: 1964 }, GENERAL)).toEqual([createHighFlag('sodiumMg', 98)]);
});

test('the weighted nutrient is listed first', () => {
  expect(getMealFlags({ sodiumMg: 3000, sugarsG: 60 }, DIABETES)).toEqual([
    createHighFlag('sugarsG', 60),
    createHighFlag('sodiumMg', 150),
  ]);
});

describe.each([[GENERAL], [HYPERTENSION], [DIABETES]])('a snack under %j', (concerns) => {
  test('has its sugars flagged at a ratio of 0.5', () => {
    expect(getSnackFlags({ sugarsG: 100 / 6 }, concerns)).toEqual([createHighFlag('sugarsG', 17)]);
  });

  test('has no sugars flag below a ratio of 0.5', () => {
    expect(getSnackFlags({ sugarsG: 16.6 }, concerns)).toEqual([]);
  });

  test('keeps the meal thresholds for other nutrients', () => {
    expect(getSnackFlags({ sodiumMg: 600, satFatG: 7 }, concerns)).toEqual([]);
  });
});
