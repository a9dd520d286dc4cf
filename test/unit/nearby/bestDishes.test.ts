import { bestDishes } from '@/domain/nearby/bestDishes';
import { createSearch } from '@/domain/search/createSearch';

import { range } from '../cache/records';
import {
  BOTH_CONCERNS,
  createDish,
  createMenu,
  DIABETES,
  GENERAL,
  HYPERTENSION,
} from '../support/dishes';
import {
  createHintedPlace,
  createPlaceWithMenu,
  createScoredPlace,
  createUnscoredPlace,
  getPlaceNames,
  ORIGIN,
} from '../support/places';

const listSections = (places, { concerns = GENERAL, query = '' } = {}) =>
  bestDishes(places, createSearch(query), { from: ORIGIN, concerns });
const listOffers = (places, options) =>
  listSections(places, options).flatMap(({ offers }) => offers);
const getDishNames = (offers) => offers.map(({ dish }) => dish.name);
const createRestaurant = (dishes, name = '솔바람') => createPlaceWithMenu(name, createMenu(dishes));

/** Each spells the same matched food differently, and is farther away than the previous one. */
const bibimbapPlaces = range(6).map((index) =>
  createPlaceWithMenu(
    `place ${index}`,
    createMenu([createDish(`비빔밥 ${index}`, 90, { dishName: '비빔밥' })]),
    { northM: index * 10 },
  ),
);

describe('ranking', () => {
  test('is by score descending, then by distance ascending', () => {
    const places = [
      createScoredPlace('nearest 60', 60),
      createScoredPlace('far 85', 85, { northM: 400 }),
      createScoredPlace('near 85', 85, { northM: 200 }),
    ];
    expect(getPlaceNames(listOffers(places))).toEqual(['near 85', 'far 85', 'nearest 60']);
  });

  test('uses the active concern', () => {
    const place = createRestaurant([
      createDish('salty', 80, { hypertension: 57 }),
      createDish('mild', 70),
    ]);
    expect(getDishNames(listOffers([place], { concerns: HYPERTENSION }))).toEqual([
      'mild',
      'salty',
    ]);
  });

  test('lists meals first, apart from higher-scoring sides, drinks and sweets', () => {
    const place = createRestaurant([
      createDish('black coffee', 100, { course: 'drink' }),
      createDish('doughnut', 91, { course: 'sweet' }),
      createDish('plain rice', 100, { course: 'side' }),
      createDish('stew', 50),
    ]);
    expect(listSections([place]).map(({ group, offers }) => [group, getDishNames(offers)])).toEqual(
      [
        ['meal', ['stew']],
        ['side', ['plain rice']],
        ['drink', ['black coffee']],
        ['sweet', ['doughnut']],
      ],
    );
  });

  test.each([
    [GENERAL, ['unknown sodium', 'unknown sugars', 'complete']],
    [HYPERTENSION, ['unknown sugars', 'complete']],
    [DIABETES, ['unknown sodium', 'complete']],
    [BOTH_CONCERNS, ['complete']],
  ])('under %j excludes dishes whose weighted nutrient is unknown', (concerns, expected) => {
    const places = [
      createDish('unknown sodium', 99, { vector: [null, 0, 0, 0, 0] }),
      createDish('unknown sugars', 98, { vector: [0, null, 0, 0, 0] }),
      createDish('complete', 50),
    ].map((dish) => createRestaurant([dish], dish.name));
    expect(getDishNames(listOffers(places, { concerns }))).toEqual(expected);
  });

  test('has no sections when no place has a scored dish', () => {
    expect(listSections([createUnscoredPlace('no menu')])).toEqual([]);
  });
});

describe('repetition', () => {
  const chainMenu = createMenu(
    range(40).map((index) => createDish(`burger ${index}`, 100 - index)),
    'brand',
  );
  const branches = [300, 100, 200].map((northM) =>
    createPlaceWithMenu(`branch at ${northM} m`, chainMenu, { northM }),
  );
  const otherPlace = createScoredPlace('other', 30);

  test('a chain contributes only its 2 best dishes across all branches', () => {
    expect(getDishNames(listOffers([...branches, otherPlace]))).toEqual([
      'burger 0',
      'burger 1',
      'other meal',
    ]);
  });

  test('a chain is represented by its nearest branch', () => {
    expect(getPlaceNames(listOffers(branches))).toEqual(['branch at 100 m', 'branch at 100 m']);
  });

  test('one food appears at most twice, whatever the menus call it', () => {
    expect(getPlaceNames(listOffers([...bibimbapPlaces, otherPlace]))).toEqual([
      'place 0',
      'place 1',
      'other',
    ]);
  });

  test('a long list is truncated to its 30 highest scores', () => {
    const places = range(100).map((score) => createScoredPlace(`place ${score}`, score));
    const scores = listOffers(places).map((offer) => offer.scores.general);
    expect(scores).toEqual(range(30).map((index) => 99 - index));
  });
});

describe('hints', () => {
  test('follow the scored dishes in a separate section', () => {
    const places = [createHintedPlace('hinted', 100), createScoredPlace('scored', 20)];
    expect(listSections(places).map(({ group }) => group)).toEqual(['meal', 'hinted']);
  });

  test('are ordered by distance and not by score', () => {
    const places = [createHintedPlace('far', 95, { eastM: 300 }), createHintedPlace('near', 30)];
    expect(getPlaceNames(listOffers(places))).toEqual(['near', 'far']);
  });
});

describe('a search', () => {
  const place = createRestaurant([createDish('비빔밥', 85), createDish('김치찌개', 79)]);

  test('for a dish excludes the other dishes of its menu', () => {
    expect(getDishNames(listOffers([place], { query: '김치' }))).toEqual(['김치찌개']);
  });

  test('for a place includes all of its dishes', () => {
    expect(getDishNames(listOffers([place], { query: '솔바람' }))).toEqual(['비빔밥', '김치찌개']);
  });

  test('lists the requested dish more than twice', () => {
    expect(listOffers(bibimbapPlaces, { query: '비빔밥' })).toHaveLength(6);
  });
});
