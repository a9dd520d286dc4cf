import { filterPlaces, NO_FILTER, searchPlaces, toggleCategory } from '@/domain/nearby/filter';
import { createSearch } from '@/domain/search/createSearch';

import { createDish, createMenu, createUnmatchedDish } from '../support/dishes';
import { createPlaceWithMenu, createUnscoredPlace, getPlaceNames } from '../support/places';

describe('filterPlaces', () => {
  const places = [
    createUnscoredPlace('starred restaurant'),
    createUnscoredPlace('bakery', { category: 'bakery' }),
    createUnscoredPlace('cafe', { category: 'cafe' }),
    createUnscoredPlace('starred cafe', { category: 'cafe' }),
  ];
  const isStarred = ({ name }) => name.startsWith('starred');

  test.each([
    [{}, ['starred restaurant', 'bakery', 'cafe', 'starred cafe']],
    [{ categories: ['cafe'] }, ['cafe', 'starred cafe']],
    [{ categories: ['bakery', 'restaurant'] }, ['starred restaurant', 'bakery']],
    [{ starredOnly: true }, ['starred restaurant', 'starred cafe']],
    [{ categories: ['cafe'], starredOnly: true }, ['starred cafe']],
    [{ categories: ['bakery'], starredOnly: true }, []],
  ])('with the filter %j returns %j', (filter, expected) => {
    expect(getPlaceNames(filterPlaces(places, { ...NO_FILTER, ...filter }, isStarred))).toEqual(
      expected,
    );
  });
});

describe('toggleCategory', () => {
  test('adds an unselected category', () => {
    expect(toggleCategory(['cafe'], 'bakery')).toEqual(['cafe', 'bakery']);
  });

  test('removes a selected category', () => {
    expect(toggleCategory(['cafe', 'bakery'], 'cafe')).toEqual(['bakery']);
  });
});

describe('searchPlaces', () => {
  const chainMenu = createMenu([createDish('아메리카노', 100)], '구름커피');
  const registeredMenu = createMenu([
    createDish('제육', 60, { dishName: '돼지고기볶음' }),
    createUnmatchedDish('주방장특선'),
  ]);
  const places = [
    createPlaceWithMenu('솔바람', registeredMenu, { branch: '은행점' }),
    createPlaceWithMenu('구름씨앤씨', chainMenu),
    createPlaceWithMenu('구름유통', chainMenu),
    { ...createUnscoredPlace('옥이네'), hint: createDish('칼국수', 60) },
  ];

  test.each([
    ['a place name', '솔바람', ['솔바람']],
    ['a branch name', '은행점', ['솔바람']],
    ['a menu name', '제육', ['솔바람']],
    ['a matched food name', '돼지고기', ['솔바람']],
    ['an unmatched menu name', '주방장', ['솔바람']],
    ['a brand', '구름커피', ['구름씨앤씨', '구름유통']],
    ['a chain dish', '아메리카노', ['구름씨앤씨', '구름유통']],
    ['a hint', '칼국수', ['옥이네']],
    ['text that no place has', '피자', []],
    ['a blank query', ' ', ['솔바람', '구름씨앤씨', '구름유통', '옥이네']],
  ])('searches by %s', (_description, query, expected) => {
    expect(getPlaceNames(searchPlaces(places, createSearch(query)))).toEqual(expected);
  });
});
