import { isSnackMenu, menuFlags, scoreRange } from '@/domain/rating/menu';
import { shownScore } from '@/domain/scoring/score';

import {
  BOTH_CONCERNS,
  createDish,
  createMenu,
  createUnmatchedDish,
  GENERAL,
  HYPERTENSION,
} from '../support/dishes';

describe('the score of a menu', () => {
  test.each([
    ['the only score', [63], 63],
    ['the median and not the mean', [10, 90, 80], 80],
    ['the mean of the middle pair for an even count', [20, 60, 70, 100], 65],
    ['rounded half up', [74, 75], 75],
  ])('is %s', (_description, scores, expected) => {
    const menu = createMenu(scores.map((score) => createDish(`dish ${score}`, score)));
    expect(menu.scores.general).toBe(expected);
  });

  test('ignores unscored dishes', () => {
    const menu = createMenu([createDish('stew', 80), createUnmatchedDish('special')]);
    expect(menu.scores.general).toBe(80);
  });

  test('is null when no dish is scored', () => {
    expect(createMenu([createUnmatchedDish('special')]).scores).toBeNull();
  });
});

describe('a menu whose dishes rank differently under each concern', () => {
  const menu = createMenu([
    createDish('salty', 70, { hypertension: 40, diabetes: 90 }),
    createDish('sugary', 65, { hypertension: 85, diabetes: 45 }),
    createDish('plain', 75, { hypertension: 80, diabetes: 78 }),
    createUnmatchedDish('special'),
  ]);

  test('has one median for each concern', () => {
    expect(menu.scores).toEqual({ general: 70, hypertension: 80, diabetes: 78 });
  });

  test('shows the lowest median, not the median of the lowest dish scores', () => {
    expect(shownScore(menu.scores, BOTH_CONCERNS)).toMatchObject({
      score: 78,
      lowest: ['diabetes'],
    });
  });

  test.each([
    [GENERAL, { low: 65, high: 75 }],
    [HYPERTENSION, { low: 40, high: 85 }],
    [BOTH_CONCERNS, { low: 40, high: 78 }],
  ])('has under %j the range %j', (concerns, expected) => {
    expect(scoreRange(menu, concerns)).toEqual(expected);
  });
});

test.each([
  [['drink', 'sweet'], true],
  [['drink', 'sweet', 'meal'], true],
  [['drink', 'meal', 'meal'], false],
  [['side'], false],
  [[], false],
])('isSnackMenu for the courses %j is %s', (courses, expected) => {
  const menu = createMenu(courses.map((course) => createDish(course, 80, { course })));
  expect(isSnackMenu(menu)).toBe(expected);
});

describe('menuFlags', () => {
  const createSodiumMenu = (amounts) =>
    createMenu(
      amounts.map((sodiumMg) => createDish('stew', 80, { vector: [sodiumMg, 0, 0, 0, 0] })),
    );

  test('flags the median amount', () => {
    expect(menuFlags(createSodiumMenu([300, 1964, 2500]), GENERAL)).toEqual([
      { kind: 'high', nutrient: 'sodiumMg', percentOfDay: 98 },
    ]);
  });

  test('does not flag a single outlier', () => {
    expect(menuFlags(createSodiumMenu([300, 400, 5000]), GENERAL)).toEqual([]);
  });

  test('flags a weighted nutrient that half the dishes lack as unknown', () => {
    expect(menuFlags(createSodiumMenu([300, null]), HYPERTENSION)).toEqual([
      { kind: 'unknown', nutrient: 'sodiumMg' },
    ]);
  });

  test('does not count a blank amount as zero in the median', () => {
    expect(menuFlags(createSodiumMenu([null, 800, 1200]), GENERAL)).toEqual([
      { kind: 'high', nutrient: 'sodiumMg', percentOfDay: 50 },
    ]);
  });

  test('applies the snack threshold for sugars to a menu of snacks', () => {
    const doughnut = createDish('doughnut', 91, { course: 'sweet', vector: [0, 20, 0, 0, 0] });
    expect(menuFlags(createMenu([doughnut]), GENERAL)).toEqual([
      { kind: 'high', nutrient: 'sugarsG', percentOfDay: 20 },
    ]);
  });

  test('returns no flags for an unscored menu', () => {
    expect(menuFlags(createMenu([createUnmatchedDish('special')]), HYPERTENSION)).toEqual([]);
  });
});
