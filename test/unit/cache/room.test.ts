import { createStar } from '@/domain/places/stars';
import { descriptionCodec, placesCodec } from '@/services/cache/codecs';
import { createCache } from '@/services/cache/createCache';
import { TABLE_SLOT } from '@/services/foodTable/slots';
import { createStore } from '@/store/createStore';
import { restoreStars } from '@/store/persistence';
import { starsAdded } from '@/store/stars';

import { createMemoryStorage } from '../../support/memoryStorage';
import {
  bytesUnder,
  controlClock,
  FULL_TABLE,
  HOUR_MS,
  makeFoods,
  makePlace,
  range,
  restarted,
  settle,
} from './records';

const BOUND_BYTES = 24_000_000;
const passTime = controlClock();
const slot = (key, isPinned = false) => ({ key, codec: descriptionCodec, isPinned });
const fetched = (value) => ({ value, fetchedAt: Date.now() });
const megabytes = (count) => fetched('x'.repeat(count * 1e6));

let storage, cache;
beforeEach(() => {
  storage = createMemoryStorage();
  cache = createCache(storage);
});

describe('the bound', () => {
  test('drops what was used longest ago, in any run, and never a pinned entry', async () => {
    await cache.write(slot('table', true), megabytes(5));
    for (const key of ['home', 'trip', 'work']) await cache.write(slot(key), megabytes(5));
    passTime(2 * HOUR_MS);
    await createCache(storage).read(slot('home'));
    await settle();
    const next = createCache(storage);
    expect(await next.write(slot('new'), megabytes(5))).toBe(true);
    expect(await next.keys('')).toEqual(['table', 'home', 'work', 'new']);
  });

  test('refuses what could never fit without dropping anything', async () => {
    await cache.write(slot('table', true), megabytes(5));
    await cache.write(slot('home'), megabytes(1));
    expect(await cache.write(slot('huge'), megabytes(20))).toBe(false);
    expect(await cache.keys('')).toEqual(['table', 'home']);
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    await cache.write(slot('table', true), megabytes(0.5));
    for (const key of ['a', 'b']) await cache.write(slot(key), megabytes(0.5));
    storage.setTotalBytes(storage.usedBytes());
  });

  test('costs an old entry for a new one', async () => {
    expect(await cache.write(slot('c'), megabytes(0.4))).toBe(true);
    expect(await cache.keys('')).toEqual(['table', 'b', 'c']);
  });

  test('keeps the pinned entry and the old value when the new one finds no room', async () => {
    expect(await cache.write(slot('b'), megabytes(0.9))).toBe(false);
    expect(await cache.keys('')).toEqual(['table', 'b']);
    expect((await cache.read(slot('b'))).value).toHaveLength(500_000);
    expect((await cache.usage()).bytes).toBe(storage.usedBytes());
  });

  test('gives up the pinned entry last when asked for room', async () => {
    const left = [];
    while (await cache.makeRoom()) left.push(await cache.keys(''));
    expect(left).toEqual([['table', 'b'], ['table'], []]);
  });
});

test('a write that fails for another reason than room does not empty the cache', async () => {
  for (const number of range(20)) await cache.write(slot(`n${number}`), megabytes(0.1));
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk I/O error'));
  expect(await cache.write(slot('menu'), fetched('x'))).toBe(false);
  expect(await cache.keys('')).toHaveLength(17);
});

describe("within Android's limits", () => {
  const CITY_TILES = 400;
  const foods = makeFoods(FULL_TABLE);
  const tileSlot = (number) => ({ key: `stores/${number}`, codec: placesCodec });
  // 23,220 listings a city, with some tiles as dense as its busiest streets.
  const tileListing = (number) => ({
    items: range(number % 40 === 0 ? 1074 : 32).map((index) => makePlace(number * 2000 + index)),
    skippedIds: [],
  });

  test('the whole table and a whole city fit', async () => {
    await cache.write(TABLE_SLOT, fetched(foods));
    for (const number of range(CITY_TILES)) {
      await cache.write(tileSlot(number), fetched(tileListing(number)));
    }
    const next = createCache(restarted(storage));
    expect((await next.read(TABLE_SLOT)).value).toEqual(foods);
    for (const number of range(CITY_TILES)) {
      expect((await next.read(tileSlot(number))).value).toEqual(tileListing(number));
    }
  });

  test('ten cities over ten runs stay within the bound, beside 1,000 stars', async () => {
    const details = {
      menuText: '김치찌개 / '.repeat(40),
      hours: null,
      closedDays: null,
      phone: null,
    };
    const stars = range(1000).map((n) => createStar(makePlace(n, { details }), new Date(1e12 - n)));
    createStore({ storage, makeRoom: cache.makeRoom }).dispatch(starsAdded(stars));
    await settle();
    await cache.write(TABLE_SLOT, fetched(foods));

    const starBytes = bytesUnder(storage, 'star.');
    let peak = 0;
    for (const number of range(10 * CITY_TILES)) {
      if (number % CITY_TILES === 0) cache = createCache(storage);
      await cache.write(tileSlot(number), fetched(tileListing(number)));
      peak = Math.max(peak, storage.usedBytes() - starBytes);
    }
    expect(peak).toBeLessThanOrEqual(BOUND_BYTES);
    expect(peak).toBeGreaterThan(0.95 * BOUND_BYTES);

    const disk = restarted(storage);
    const next = createCache(disk);
    expect((await next.usage()).bytes).toBe(bytesUnder(disk, 'cache.'));
    expect(await next.read(tileSlot(0))).toBeNull();
    expect((await next.read(tileSlot(3999))).value).toEqual(tileListing(3999));
    expect((await next.read(TABLE_SLOT)).value).toHaveLength(foods.length);
    const store = createStore({ storage: disk, makeRoom: next.makeRoom });
    await store.dispatch(restoreStars());
    expect(store.getState().stars).toEqual(stars);
  });
});
