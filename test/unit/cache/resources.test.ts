import { tileOfKey } from '@/domain/geo/tiles';
import { foodsCodec } from '@/services/cache/codecs';
import { createCache } from '@/services/cache/createCache';
import { createResources, STORE_TILE_PREFIX } from '@/services/resources';

import { createMemoryStorage } from '../../support/memoryStorage';
import { EVERY_RESOURCE } from './everyResource';
import { DAY_MS, makeFoods, restarted } from './records';

/** Each method answers with its own name and its arguments. */
const echoing = (source) =>
  new Proxy(
    {},
    {
      get:
        (_target, method) =>
        async (...args) => [`${source}.${method}`, ...args],
    },
  );
const resources = createResources({
  places: echoing('places'),
  tour: echoing('tour'),
  festivals: echoing('festivals'),
});
const { signal } = new AbortController();
const tile = tileOfKey('3632,12742');

afterEach(() => jest.useRealTimers());

test('every kind of resource comes back as it was stored, under a key of its own', async () => {
  expect(new Set(EVERY_RESOURCE.map(([kind]) => kind))).toEqual(new Set(Object.keys(resources)));
  const storage = createMemoryStorage();
  const cache = createCache(storage);
  for (const [kind, args, value] of EVERY_RESOURCE) {
    await cache.write(resources[kind](...args), { value, fetchedAt: 1 });
  }
  const next = createCache(restarted(storage));
  for (const [kind, args, value] of EVERY_RESOURCE) {
    expect(await next.read(resources[kind](...args))).toEqual({ value, fetchedAt: 1 });
  }
  expect(await next.keys(STORE_TILE_PREFIX)).toEqual(
    ['3632,12742', '3640,12750'].map((key) => STORE_TILE_PREFIX + key),
  );
});

test.each([
  ['storeTile', 7, [tile], ['places.listStores', tile.bounds, signal]],
  ['tourRestaurants', 7, ['jeju'], ['places.listTourRestaurants', 'jeju', signal]],
  ['cityList', 7, [{ region: 'busan', list: echoing('city').list }], ['city.list', signal]],
  ['placeDetails', 7, ['1'], ['places.getDetails', '1', signal]],
  ['attractions', 7, ['jeju', 'culture'], ['tour.listAttractions', 'jeju', 'culture', signal]],
  ['description', 7, ['1'], ['tour.getDescription', '1']],
  ['visitInfo', 7, ['1', 'sight'], ['tour.getVisitInfo', '1', 'sight']],
  ['accessibility', 7, ['1'], ['tour.getAccessibility', '1']],
  ['festivalDetails', 1, ['1'], ['festivals.getDetails', '1']],
])('%s is fresh for %i days and asks its own source', async (kind, days, args, call) => {
  const resource = resources[kind](...args);
  expect(resource.maxAgeMs).toBe(days * DAY_MS);
  expect(await resource.fetch(signal)).toEqual(call);
});

test('festivals are asked for by the local day of the call, and keep one key', async () => {
  jest.useFakeTimers({ now: new Date(2026, 9, 10, 23, 59) });
  const resource = resources.festivals('jeju');
  jest.setSystemTime(new Date(2026, 9, 11, 0, 1));
  expect(await resource.fetch(signal)).toEqual([
    'festivals.listFestivals',
    'jeju',
    '2026-10-11',
    signal,
  ]);
  expect(resources.festivals('jeju')).toMatchObject({ key: resource.key, maxAgeMs: DAY_MS });
});

test.each([
  ['a missing column', (columns) => delete columns.sugarsG],
  ['a short column', (columns) => columns.sodiumMg.shift()],
  ['text among amounts', (columns) => (columns.sodiumMg[1] = '5')],
  ['a blank weight', (columns) => (columns.servingG[1] = null)],
  ['a number among names', (columns) => (columns.foodName[1] = 5)],
  ['an unknown word in a dictionary', (columns) => (columns.origin[0][0] = 'moon')],
  ['a cell outside its dictionary', (columns) => (columns.brand[1][0] = 99)],
])('columns with %s are refused', (_name, damage) => {
  const stored = foodsCodec.encode(makeFoods({ chain: 2, canteen: 1 }));
  expect(foodsCodec.decode(stored)).toHaveLength(3);
  damage(stored.columns);
  expect(() => foodsCodec.decode(stored)).toThrow();
});
