import { LIMITS } from '@/domain/limits';
import { createRater, isWaiting } from '@/domain/rating/ratePlace';
import { shownScore } from '@/domain/scoring/score';

import { chainRow, DRINKS, matcherOf, NOODLES, RICE, row, STEWS } from '../matching/table';
import { createNutrients, DIABETES, GENERAL, HYPERTENSION } from '../support/dishes';
import { createDetails, createPlace } from '../support/places';

const FOODS = [
  // General 79, Hypertension 56, Diabetes 85.
  row('김치찌개', STEWS, 400, createNutrients([1964, 4, 2.75, 20, 244])),
  // General 72, Hypertension 57, Diabetes 80.
  row('된장찌개', STEWS, 400, createNutrients([870, 10, 5.5, 0, 300])),
  // General 85, Hypertension 82, Diabetes 89.
  row('비빔밥', RICE, 450, createNutrients([500, 5, 2, 75, 500])),
  // General 60, Hypertension 43, Diabetes 71.
  row('칼국수', NOODLES, 700, createNutrients([1500, 4, 2, 110, 600])),
  row('순두부찌개', STEWS, 400, createNutrients([1200, null, null, null, 250])),
  // 100 under every concern.
  chainRow('구름커피', '커피_아메리카노', DRINKS, 350, createNutrients([5, 0, 0, null, 10])),
];

const createRestaurant = (menuText, name = '솔바람') =>
  createPlace(name, { id: 'tour:1', details: createDetails(menuText) });
const createChainBranch = (fields) =>
  createPlace('구름커피 은행점', { category: 'cafe', ...fields });
const getDishStatuses = ({ menu }) => menu.dishes.map(({ status }) => status);

let matcher;
let ratePlace;
beforeEach(async () => {
  matcher = await matcherOf(FOODS);
  ratePlace = createRater(matcher, true);
});

describe('a registered menu', () => {
  const restaurant = createRestaurant('김치찌개\n된장찌개 / 비빔밥 / 순두부찌개 / 주방장특선');

  test('gives the place the median of its scored dishes under each concern', () => {
    expect(ratePlace(restaurant)).toMatchObject({
      status: 'scored',
      scores: { general: 79, hypertension: 57, diabetes: 85 },
    });
  });

  test('reports 3 of 5 dishes scored', () => {
    const { menu } = ratePlace(restaurant);
    expect(menu.scored).toHaveLength(3);
    expect(menu.dishes).toHaveLength(5);
  });

  test('distinguishes too few nutrients from no match', () => {
    const rated = ratePlace(createRestaurant('순두부찌개 / 주방장특선'));
    expect(getDishStatuses(rated)).toEqual(['tooFewNutrients', 'noMatch']);
  });

  test('counts a dish that both menu fields list once', () => {
    const rated = ratePlace(createRestaurant('비빔밥\n비빔밥 / 김치찌개'));
    expect(rated.scores.general).toBe(82);
  });

  test("takes precedence over the chain's menu", () => {
    const rated = ratePlace(createChainBranch({ details: createDetails('김치찌개') }));
    expect(rated.menu).toMatchObject({ brand: null, dishes: [{ name: '김치찌개' }] });
  });

  test('with no match gives no score and no hint', () => {
    const rated = ratePlace(createRestaurant('주방장특선', '옥이네칼국수'));
    expect(rated).toMatchObject({ status: 'nothingScored', scores: null, hint: null });
  });

  test.each([
    [LIMITS.menuTextLength, 'scored'],
    [LIMITS.menuTextLength + 1, 'menuTooLong'],
  ])('of %i characters has the status %s', (length, expected) => {
    expect(ratePlace(createRestaurant('김치찌개'.padEnd(length))).status).toBe(expected);
  });
});

describe('a place with no registered menu', () => {
  test("uses its chain's menu", () => {
    expect(ratePlace(createChainBranch())).toMatchObject({
      status: 'scored',
      menu: { brand: '구름커피' },
      scores: { general: 100 },
    });
  });

  test("uses its chain's menu when the tourism record has an empty menu", () => {
    const branch = createChainBranch({ id: 'tour:1', details: createDetails('') });
    expect(ratePlace(branch).menu.brand).toBe('구름커피');
  });

  test('shares one menu object with the other branches of its chain', () => {
    const otherBranch = createChainBranch({ id: 'store:2', northM: 500 });
    expect(ratePlace(otherBranch).menu).toBe(ratePlace(createChainBranch()).menu);
  });

  test('gets a hint from a dish in its name', () => {
    const { hint } = ratePlace(createPlace('옥이네칼국수'));
    expect(hint).toMatchObject({ name: '칼국수', scores: { general: 60 } });
  });

  test('gets no place score from a hint', () => {
    expect(ratePlace(createPlace('옥이네칼국수'))).toMatchObject({
      status: 'noMenu',
      scores: null,
    });
  });

  test.each([
    ['no dish', '솔바람식당'],
    ['a dish with too few nutrients', '옥이네순두부찌개'],
  ])('gets no hint when its name contains %s', (_description, name) => {
    expect(ratePlace(createPlace(name))).toMatchObject({ status: 'noMenu', hint: null });
  });
});

describe('data that has not loaded', () => {
  test('a tourism place is menuWaiting until its menu loads, whatever its name suggests', () => {
    const rated = ratePlace(createPlace('옥이네칼국수', { id: 'tour:1' }));
    expect(rated).toMatchObject({ status: 'menuWaiting', scores: null, hint: null });
  });

  test.each([
    ['a registered menu', createRestaurant('김치찌개')],
    ['no menu', createPlace('솔바람식당')],
  ])('a place with %s is tableWaiting without a table', (_description, place) => {
    expect(createRater(null, false)(place).status).toBe('tableWaiting');
  });

  test.each([
    ['an unmatched menu', createRestaurant('주방장특선')],
    ['no menu', createPlace('솔바람식당')],
  ])('a place with %s is tableWaiting with a partial table', (_description, place) => {
    expect(createRater(matcher, false)(place).status).toBe('tableWaiting');
  });

  test('a partial table scores the dishes that it has and leaves the others waiting', () => {
    const rated = createRater(matcher, false)(createRestaurant('김치찌개 / 주방장특선'));
    expect(getDishStatuses(rated)).toEqual(['scored', 'tableWaiting']);
    expect(rated.scores.general).toBe(79);
  });

  test.each([
    ['menuWaiting', true],
    ['tableWaiting', true],
    ['nothingScored', false],
    ['noMenu', false],
    ['menuTooLong', false],
    ['scored', false],
  ])('isWaiting for the status %s is %s', (status, expected) => {
    expect(isWaiting({ status })).toBe(expected);
  });
});

test('a change of criteria does not call the matcher again', () => {
  const matchDish = jest.spyOn(matcher, 'matchDish');
  const restaurant = createRestaurant('김치찌개');
  const scores = [GENERAL, HYPERTENSION, DIABETES].map(
    (concerns) => shownScore(ratePlace(restaurant).scores, concerns).score,
  );
  expect(scores).toEqual([79, 56, 85]);
  expect(matchDish).toHaveBeenCalledTimes(1);
});
