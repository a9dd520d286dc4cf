import { descriptionCodec } from '@/services/cache/codecs';
import { createCache } from '@/services/cache/createCache';

import { createMemoryStorage } from '../../support/memoryStorage';
import { bytesUnder, controlClock, DAY_MS, disksAfterEachStop, range, restarted } from './records';

const passTime = controlClock();
const slot = (key) => ({ key, codec: descriptionCodec });
const fetched = (value) => ({ value, fetchedAt: Date.now() });

let storage, cache;
beforeEach(() => {
  storage = createMemoryStorage();
  cache = createCache(storage);
});

describe('an entry', () => {
  test('comes back after a restart, however old, and a stored null is not a miss', async () => {
    await cache.write(slot('a'), { value: '궁궐', fetchedAt: 5 });
    await cache.write(slot('b'), { value: null, fetchedAt: 6 });
    const next = createCache(restarted(storage));
    expect(await next.read(slot('a'))).toEqual({ value: '궁궐', fetchedAt: 5 });
    expect(await next.read(slot('b'))).toEqual({ value: null, fetchedAt: 6 });
    expect(await next.read(slot('c'))).toBeNull();
  });

  test.each([
    ['Korean text', '밥'.repeat(1_500_000)],
    ['emoji across the cuts', '🍚'.repeat(600_000)],
    ['emoji between the cuts', `a${'🍚'.repeat(600_000)}`],
  ])('of %s is cut into rows under 1 MB and read back whole', async (_name, value) => {
    expect(await cache.write(slot('big'), fetched(value))).toBe(true);
    const small = createMemoryStorage({ entries: storage.dump(), rowBytes: 1_000_000 });
    expect((await createCache(small).read(slot('big'))).value === value).toBe(true);
  });

  test('is the old value or the new one wherever the app stops, and leaves no orphan', async () => {
    const [before, after] = ['o'.repeat(900_000), 'n'.repeat(600_000)];
    await cache.write(slot('big'), fetched(before));
    const disks = await disksAfterEachStop(storage.dump(), (disk) =>
      createCache(disk).write(slot('big'), fetched(after)),
    );
    const outcomes = [];
    for (const disk of disks) {
      const next = createCache(disk);
      const { value } = await next.read(slot('big'));
      outcomes.push([before, after].indexOf(value));
      expect((await next.usage()).bytes).toBe(disk.usedBytes());
      expect(disk.usedBytes()).toBeLessThan(value.length + 1000);
    }
    expect(outcomes).toEqual([0, 0, 0, 0, 1, 1]);
  });

  test('is found when a write replaces it in the middle of a read', async () => {
    await cache.write(slot('a'), fetched('old'));
    const { getItem } = storage;
    storage.getItem = async (key) => {
      if (key.includes(':piece:')) {
        storage.getItem = getItem;
        await cache.write(slot('a'), fetched('new'));
      }
      return getItem(key);
    };
    expect((await cache.read(slot('a'))).value).toBe('new');
  });

  test('keeps the last of several writes made at once', async () => {
    const values = ['x'.repeat(700_000), 'y'.repeat(300_000), 'last'];
    await Promise.all(values.map((value) => cache.write(slot('a'), fetched(value))));
    expect((await cache.read(slot('a'))).value).toBe('last');
    expect(Object.keys(storage.dump())).toHaveLength(2);
  });

  test.each([
    ['a cut-off head', ':head:', '{"gener'],
    ['a head of another shape', ':head:', '[1]'],
    ['a cut-off piece', ':piece:', '"궁'],
    ['a value of another shape', ':piece:', '{"a":1}'],
    ['a missing piece', ':piece:', null],
  ])('with %s reads as missing and can be written again', async (_name, kind, text) => {
    await cache.write(slot('a'), fetched('궁궐'));
    const rowKey = Object.keys(storage.dump()).find((key) => key.includes(kind));
    await (text === null ? storage.multiRemove([rowKey]) : storage.setItem(rowKey, text));
    const next = createCache(storage);
    expect(await next.read(slot('a'))).toBeNull();
    await next.write(slot('a'), fetched('again'));
    expect((await next.read(slot('a'))).value).toBe('again');
    expect(Object.keys(storage.dump())).toHaveLength(2);
  });

  test('is read from its own rows, even while a write waits for the list of keys', async () => {
    for (const number of range(50)) await cache.write(slot(`n${number}`), fetched('x'));
    const next = createCache(storage);
    storage.getAllKeys = () => new Promise(() => {});
    const getItem = jest.spyOn(storage, 'getItem');
    next.write(slot('other'), fetched('y'));
    expect((await next.read(slot('n7'))).value).toBe('x');
    expect(getItem).toHaveBeenCalledTimes(3);
  });

  test('costs a write of about its own size, however many others there are', async () => {
    for (const number of range(500)) await cache.write(slot(`n${number}`), fetched('x'));
    const setItem = jest.spyOn(storage, 'setItem');
    await cache.write(slot('menu'), fetched('김치찌개'));
    expect(setItem.mock.calls.flat().join('').length).toBeLessThan(300);
  });
});

describe('the whole cache', () => {
  test('lists and removes entries by prefix', async () => {
    for (const key of ['tile/1', 'tile/2', 'menu/1']) await cache.write(slot(key), fetched('x'));
    expect(await cache.keys('tile/')).toEqual(['tile/1', 'tile/2']);
    await cache.remove('tile/');
    expect(await cache.keys('')).toEqual(['menu/1']);
    expect((await cache.usage()).bytes).toBe(storage.usedBytes());
  });

  test('reports its size and its latest fetch, and clears only its own rows', async () => {
    await storage.setItem('criteria.v1', 'kept');
    await cache.write(slot('a'), { value: '가나다', fetchedAt: 9 });
    await cache.write(slot('b'), { value: 'abc', fetchedAt: 4 });
    expect(await cache.usage()).toEqual({ bytes: bytesUnder(storage, 'cache.'), lastFetchedAt: 9 });
    await cache.clear();
    await cache.clear();
    expect(storage.dump()).toEqual({ 'criteria.v1': 'kept' });
    expect(await cache.usage()).toEqual({ bytes: 0, lastFetchedAt: null });
  });

  test('removes the rows of another format version', async () => {
    await storage.setItem('cache.v0:tile', 'x');
    await cache.usage();
    expect(storage.dump()).toEqual({});
  });

  test('looks empty while the disk fails, and has lost nothing afterwards', async () => {
    await cache.write(slot('a'), fetched('kept'));
    const next = createCache(storage);
    storage.failReads(true);
    expect(await next.read(slot('a'))).toBeNull();
    expect(await next.write(slot('b'), fetched('x'))).toBe(false);
    expect(await next.keys('')).toEqual([]);
    expect(await next.makeRoom()).toBe(false);
    await expect(next.clear()).rejects.toThrow();
    storage.failReads(() => true);
    expect(await next.usage()).toEqual({ bytes: 0, lastFetchedAt: null });
    storage.failReads(false);
    expect(await next.write(slot('b'), fetched('x'))).toBe(true);
    expect((await next.read(slot('a'))).value).toBe('kept');
  });
});

describe('staleness', () => {
  test('comes with age', () => {
    const fetchedAt = Date.now();
    passTime(DAY_MS - 1000);
    expect(cache.isStale(fetchedAt, DAY_MS)).toBe(false);
    passTime(1000);
    expect(cache.isStale(fetchedAt, DAY_MS)).toBe(true);
  });

  test('by request outlasts a restart, deletes nothing, and spares later fetches', async () => {
    await cache.write(slot('a'), fetched('kept'));
    await cache.expireAll();
    const next = createCache(restarted(storage));
    const { value, fetchedAt } = await next.read(slot('a'));
    expect([value, next.isStale(fetchedAt, DAY_MS)]).toEqual(['kept', true]);
    expect(next.isStale(Date.now(), DAY_MS)).toBe(false);
  });

  test('survives a clock that is set back', async () => {
    const fetchedAt = Date.now();
    await cache.expireAll();
    passTime(-365 * DAY_MS);
    expect(cache.isStale(fetchedAt, DAY_MS)).toBe(true);
    expect(cache.isStale(Date.now(), DAY_MS)).toBe(false);
  });
});
