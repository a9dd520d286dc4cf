import { countBands, groupPlaces } from '@/domain/nearby/placeLists';

import { createDish, createMenu, GENERAL, HYPERTENSION } from '../support/dishes';
import {
  createHintedPlace,
  createPlaceWithMenu,
  createScoredPlace,
  createUnscoredPlace,
  getPlaceNames,
  ORIGIN,
} from '../support/places';

const saltyPlace = createPlaceWithMenu(
  'salty',
  createMenu([createDish('stew', 80, { hypertension: 50 })]),
);

function listSections(places, order, concerns = GENERAL) {
  const sections = groupPlaces(places, order, { from: ORIGIN, concerns });
  return sections.map((section) => [section.group, getPlaceNames(section.places)]);
}

describe('groupPlaces', () => {
  const scoredPlaces = [
    createScoredPlace('far 90', 90, { northM: 300 }),
    createScoredPlace('nearest 40', 40, { northM: 100 }),
    createScoredPlace('near 90', 90, { eastM: 200 }),
  ];

  test('orders by score descending, then by distance ascending', () => {
    expect(listSections(scoredPlaces, 'score')).toEqual([
      ['scored', ['near 90', 'far 90', 'nearest 40']],
    ]);
  });

  test('orders by distance ascending', () => {
    expect(listSections(scoredPlaces, 'distance')).toEqual([
      ['scored', ['nearest 40', 'near 90', 'far 90']],
    ]);
  });

  test('orders by the score of the active concern', () => {
    const places = [saltyPlace, createScoredPlace('mild', 70)];
    expect(listSections(places, 'score', HYPERTENSION)).toEqual([['scored', ['mild', 'salty']]]);
  });

  test.each(['score', 'distance'])(
    'by %s lists scored places before the other sections',
    (order) => {
      const places = [
        createUnscoredPlace('no menu'),
        createUnscoredPlace('pending', { status: 'menuWaiting' }),
        createHintedPlace('hint', 100),
        createScoredPlace('low score', 10, { northM: 500 }),
      ];
      expect(listSections(places, order)).toEqual([
        ['scored', ['low score']],
        ['hinted', ['hint']],
        ['waiting', ['pending']],
        ['unscored', ['no menu']],
      ]);
    },
  );

  test('does not rank hints by score', () => {
    const places = [
      createHintedPlace('far 95', 95, { northM: 300 }),
      createHintedPlace('near 30', 30),
    ];
    expect(listSections(places, 'score')).toEqual([['hinted', ['near 30', 'far 95']]]);
  });
});

describe('countBands', () => {
  test('counts the places in each band', () => {
    const places = [100, 90, 75, 74, 55, 54].map((score) => createScoredPlace('place', score));
    expect(countBands(places, GENERAL)).toEqual({ safe: 3, moderate: 2, caution: 1 });
  });

  test('excludes hints and unscored places', () => {
    const places = [createHintedPlace('hint', 90), createUnscoredPlace('no menu')];
    expect(countBands(places, GENERAL)).toEqual({ safe: 0, moderate: 0, caution: 0 });
  });

  test('uses the active concern', () => {
    expect(countBands([saltyPlace], HYPERTENSION)).toEqual({ safe: 0, moderate: 0, caution: 1 });
  });
});
