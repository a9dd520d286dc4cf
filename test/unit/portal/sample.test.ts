import { contains } from '@/domain/geo/bounds';
import { distanceM, nearestFirst } from '@/domain/geo/distance';
import { regionsTouching } from '@/domain/geo/outlines';
import { REGION_CODES } from '@/domain/geo/regions';
import { buildMatcher } from '@/domain/matching/buildMatcher';
import { mergePlaces } from '@/domain/places/merge';
import { contentIdOf } from '@/domain/places/sourceIds';
import { CATEGORIES } from '@/domain/places/types';
import { createRater } from '@/domain/rating/ratePlace';
import { bandOf, scoreDish } from '@/domain/scoring/score';
import { createSources } from '@/services/providers/createSources';

import { DEV_SERVICE_KEY } from '../../../dev/portal/key';
import { startPortal } from '../../../dev/portal/startPortal';
import { createSample } from '../../../dev/sample/createSample';
import { dishRow, offsetBy } from '../../../dev/sample/rows';

const TODAY = '2026-10-10';
const sample = createSample(new Date(2026, 9, 10));

const CITY_HALL = { lat: 37.5665, lng: 126.978 };
function boxAround(centre, eastM, northM) {
  const [from, to] = [offsetBy(centre, -eastM, -northM), offsetBy(centre, eastM, northM)];
  return { south: from.lat, west: from.lng, north: to.lat, east: to.lng };
}
const FIRST_VIEW = boxAround(CITY_HALL, 450, 550);

let portal, sources, foods, firstView;

/** As the app loads it: only the 30 nearest menus are fetched. */
async function rateFirstView() {
  const { items: restaurants } = await sources.places.listTourRestaurants('seoul');
  const { items: stores } = await sources.places.listStores(FIRST_VIEW);
  const places = mergePlaces(restaurants, stores);
  const nearest = nearestFirst(places.filter(contentIdOf), CITY_HALL, (point) => point);
  for (const place of nearest.slice(0, 30)) {
    place.details = await sources.places.getDetails(contentIdOf(place));
  }
  return places
    .filter((place) => contains(FIRST_VIEW, place))
    .map(createRater(await buildMatcher(foods, async () => {}), true));
}

const loadFoods = async () => (await sources.nutrition.getPage({ page: 1, pageSize: 1000 })).foods;

beforeAll(async () => {
  portal = await startPortal({ data: sample });
  sources = createSources({
    serviceKey: DEV_SERVICE_KEY,
    address: portal.address,
    platform: 'ios',
  });
  foods = await loadFoods();
  firstView = await rateFirstView();
});
afterEach(() => portal.setData(sample));
afterAll(() => portal.close());

test('is the same all day, with no id used twice', () => {
  expect(createSample(new Date(2026, 9, 10, 23, 59))).toEqual(sample);
  const rows = [...sample.dishes, ...sample.stores, ...sample.tour, ...sample.busanFood];
  const ids = rows.map((row) => row.foodCd ?? row.bizesId ?? row.contentid ?? row.UC_SEQ);
  expect(new Set(ids).size).toBe(rows.length);
});

describe('the first view', () => {
  const colourOf = ({ scores }) => (scores ? bandOf(scores.general) : 'grey');
  const EVERY_COLOUR = new Set(['safe', 'moderate', 'caution', 'grey']);

  test.each(CATEGORIES)('has a %s of every colour', (category) => {
    const places = firstView.filter(({ place }) => place.category === category);
    expect(new Set(places.map(colourOf))).toEqual(EVERY_COLOUR);
  });

  test.each([
    ['north-east', 1, 1],
    ['north-west', -1, 1],
    ['south-east', 1, -1],
    ['south-west', -1, -1],
  ])('has every colour in its %s', (_, east, north) => {
    const quarter = boxAround(offsetBy(CITY_HALL, east * 225, north * 275), 225, 275);
    const places = firstView.filter(({ place }) => contains(quarter, place));
    expect(new Set(places.map(colourOf))).toEqual(EVERY_COLOUR);
  });

  test('leaves no menu waiting, and has one that matches nothing', () => {
    const statuses = new Set(firstView.map(({ status }) => status));
    expect(statuses).toEqual(new Set(['scored', 'nothingScored', 'noMenu']));
  });

  test('has hints, a long chain menu, and places listed by two sources', () => {
    expect(firstView.filter(({ hint }) => hint).length).toBeGreaterThanOrEqual(5);
    const cafe = firstView.find(({ place }) => place.name === '구름다리커피을지로');
    expect(cafe.menu.dishes.length).toBeGreaterThanOrEqual(30);
    expect(firstView.filter(({ place }) => place.sourceIds.length === 2)).toHaveLength(7);
  });
});

test('has a dish with no sodium figure and one with too few figures to score', () => {
  const incomplete = foods.filter((food) => food.sodiumMg === null);
  const isScored = incomplete.map((food) => [food.foodName, scoreDish(food) !== null]);
  expect(Object.fromEntries(isScored)).toEqual({ 식혜: true, 약과: false });
});

describe.each(REGION_CODES)('%s', (region) => {
  test.each(['sight', 'culture'])('has %s rows inside it, with meals nearby', async (type) => {
    const { items: sights } = await sources.tour.listAttractions(region, type);
    const { items: places } = await sources.places.listTourRestaurants(region);
    expect(sights).not.toEqual([]);
    for (const sight of sights) {
      expect(regionsTouching(boxAround(sight, 1, 1))).toContain(region);
      const nearby = places.filter((place) => distanceM(sight, place) <= 800);
      expect(nearby.length).toBeGreaterThanOrEqual(4);
    }
  });

  test('has festivals dated from today', async () => {
    const { items } = await sources.festivals.listFestivals(region, '2026-01-01');
    const ended = items.filter(({ endDate }) => endDate < TODAY).length;
    const toCome = items.filter(({ startDate }) => startDate > TODAY).length;
    const running = items.length - ended - toCome;
    expect({ ended, running, toCome }).toEqual({
      ended: 1,
      running: region === 'sejong' ? 0 : 3,
      toCome: 1,
    });
  });
});

test('marks every piece of accessibility text as a sample', () => {
  const texts = sample.barrierFree.flatMap(({ contentid, ...fields }) => Object.values(fields));
  expect(new Set(texts.map((text) => text.slice(0, 11)))).toEqual(new Set(['[예시 Sample]']));
});

test('a built dish row gives back the portion it was built from', async () => {
  const amounts = { sodiumMg: 390, sugarsG: 20, satFatG: 8, cholesterolMg: 0, energyKcal: 620 };
  portal.setData({ dishes: [dishRow({ name: '시험국', grams: 300, ...amounts })] });
  const [food] = await loadFoods();
  for (const [nutrient, amount] of Object.entries(amounts))
    expect(food[nutrient]).toBeCloseTo(amount, 9);
  // Exactly 74.5, so the least loss on the way would round it down.
  expect(scoreDish(food).hypertension).toBe(75);
});
