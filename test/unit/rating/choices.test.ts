import { bestDishOf, betterChoices, byScore } from '@/domain/rating/choices';

import {
  BOTH_CONCERNS,
  createDish,
  createMenu,
  createUnmatchedDish,
  DIABETES,
  GENERAL,
  HYPERTENSION,
} from '../support/dishes';

const getNames = (dishes) => dishes.map(({ name }) => name);

const stew = createDish('stew', 60);
const unknownSodiumDish = createDish('unknown sodium', 99, { vector: [null, 0, 0, 0, 0] });
const rice = createDish('rice', 100, { course: 'side' });
const tea = createDish('tea', 100, { course: 'drink' });

describe('byScore', () => {
  test('sorts descending, with unscored dishes after a score of 0', () => {
    const dishes = [createUnmatchedDish('unmatched'), createDish('zero', 0), stew];
    expect(getNames(byScore(dishes, GENERAL))).toEqual(['stew', 'zero', 'unmatched']);
  });

  test('keeps the input order on a tie', () => {
    expect(getNames(byScore([tea, rice], GENERAL))).toEqual(['tea', 'rice']);
  });
});

describe('bestDishOf', () => {
  test.each([
    [HYPERTENSION, 'low sodium'],
    [DIABETES, 'low sugar'],
    [BOTH_CONCERNS, 'balanced'],
  ])('under %j returns the %s dish', (concerns, expected) => {
    const menu = createMenu([
      createDish('low sodium', 70, { hypertension: 90, diabetes: 50 }),
      createDish('low sugar', 70, { hypertension: 50, diabetes: 90 }),
      createDish('balanced', 70),
    ]);
    expect(bestDishOf(menu, concerns).name).toBe(expected);
  });

  test('prefers a meal to a higher-scoring side dish or drink', () => {
    expect(bestDishOf(createMenu([rice, tea, stew]), GENERAL)).toBe(stew);
  });

  test('prefers the meal on a menu of one meal and one drink', () => {
    expect(bestDishOf(createMenu([tea, stew]), GENERAL)).toBe(stew);
  });

  test('returns a drink on a menu that is mostly snacks', () => {
    const cake = createDish('cake', 70, { course: 'sweet' });
    expect(bestDishOf(createMenu([stew, cake, tea]), GENERAL)).toBe(tea);
  });

  test('skips a dish whose weighted nutrient is unknown', () => {
    expect(bestDishOf(createMenu([unknownSodiumDish, stew]), HYPERTENSION)).toBe(stew);
  });

  test('accepts a dish whose unknown nutrient is not weighted', () => {
    expect(bestDishOf(createMenu([unknownSodiumDish, stew]), DIABETES)).toBe(unknownSodiumDish);
  });

  test('returns null when every dish lacks a weighted nutrient', () => {
    expect(bestDishOf(createMenu([unknownSodiumDish]), BOTH_CONCERNS)).toBeNull();
  });

  test('returns null when no dish is scored', () => {
    expect(bestDishOf(createMenu([createUnmatchedDish('special')]), GENERAL)).toBeNull();
  });
});

describe('betterChoices', () => {
  const findBetterThanStew = (otherDishes, concerns = GENERAL) =>
    getNames(betterChoices(stew, createMenu([stew, ...otherDishes]), concerns));

  test('lists strictly higher scores in descending order', () => {
    const dishes = [59, 60, 61, 90].map((score) => createDish(`score ${score}`, score));
    expect(findBetterThanStew(dishes)).toEqual(['score 90', 'score 61']);
  });

  test('compares under the active concern', () => {
    const dishes = [
      createDish('salty', 80, { hypertension: 57 }),
      createDish('mild', 55, { hypertension: 68 }),
    ];
    expect(findBetterThanStew(dishes, HYPERTENSION)).toEqual(['mild']);
  });

  test('does not offer a side dish or a drink for a meal', () => {
    expect(findBetterThanStew([rice, tea])).toEqual([]);
  });

  test('does not offer a dish whose weighted nutrient is unknown', () => {
    expect(findBetterThanStew([unknownSodiumDish], HYPERTENSION)).toEqual([]);
  });

  test('lists only the top 5 of a long menu', () => {
    const dishes = [71, 72, 73, 74, 75, 76, 77].map((score) => createDish(String(score), score));
    expect(findBetterThanStew(dishes)).toEqual(['77', '76', '75', '74', '73']);
  });
});
