import { isWalkable, rankForWalk } from '@/domain/travel/walking';

import { offsetBy } from '../../../dev/sample/rows';
import { createDish, createMenu, GENERAL, HYPERTENSION } from '../support/dishes';
import {
  createHintedPlace,
  createPlaceWithMenu,
  createScoredPlace,
  createUnscoredPlace,
  getPlaceNames,
  ORIGIN,
} from '../support/places';

test.each([
  [0, 700, true],
  [0, 799, true],
  [0, 801, false],
  [0, 900, false],
  [799, 0, true],
  [-801, 0, false],
  [565, -565, true],
  [567, -567, false],
])('isWalkable at %i m east and %i m north is %s', (eastM, northM, expected) => {
  expect(isWalkable(ORIGIN, offsetBy(ORIGIN, eastM, northM))).toBe(expected);
});

describe('rankForWalk', () => {
  const rankNames = (places, concerns = GENERAL) =>
    getPlaceNames(rankForWalk(places, { from: ORIGIN, concerns }));

  test('sorts by score descending, then by distance ascending', () => {
    const places = [
      createScoredPlace('60 at 50 m', 60, { eastM: 50 }),
      createScoredPlace('80 at 700 m', 80, { northM: 700 }),
      createScoredPlace('80 at 300 m', 80, { eastM: -300 }),
    ];
    expect(rankNames(places)).toEqual(['80 at 300 m', '80 at 700 m', '60 at 50 m']);
  });

  test('uses the active concern', () => {
    const menu = createMenu([createDish('stew', 79, { hypertension: 56 })]);
    const places = [createPlaceWithMenu('salty', menu), createScoredPlace('mild', 65)];
    expect(rankNames(places, HYPERTENSION)).toEqual(['mild', 'salty']);
  });

  test('excludes hints and unscored places, but not a score of 0', () => {
    const places = [
      createHintedPlace('hint', 100),
      createUnscoredPlace('no menu'),
      createScoredPlace('zero', 0),
    ];
    expect(rankNames(places)).toEqual(['zero']);
  });
});
