import { SourceFailure } from '@/services/failure';
import { createMenuShelf } from '@/services/menuShelf';

import { DAY_MS, range } from '../cache/records';

import { createMenuSource, FETCHED_MENU, MENU_MAX_AGE_MS, NOW } from './menuSource';

const CONTENT_IDS = range(70).map(String);

let source;
let menus;
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  source = createMenuSource();
  menus = createMenuShelf(source.cache, source.getResource);
});
afterEach(() => jest.useRealTimers());

const getRequestedIds = () => source.getDetails.mock.calls.map(([contentId]) => contentId);
const getLoadedIds = () => [...menus.getState().keys()];

describe('restore', () => {
  test('loads a cached menu of any age', async () => {
    const cachedMenu = await source.cacheMenu('1', 3650 * DAY_MS);
    await menus.restore(['1', '2']);
    expect(menus.getState()).toEqual(new Map([['1', cachedMenu]]));
  });

  test('sends no request for a stale or missing menu', async () => {
    await source.cacheMenu('1', MENU_MAX_AGE_MS);
    await menus.restore(['1', '2']);
    expect(getRequestedIds()).toEqual([]);
  });

  test('reads each id from the cache once', async () => {
    const readCache = jest.spyOn(source.cache, 'read');
    await Promise.all([menus.restore(['1', '2']), menus.restore(['2', '3'])]);
    expect(readCache).toHaveBeenCalledTimes(3);
  });
});

describe('isDue', () => {
  test('is true for a missing menu', () => {
    expect(menus.isDue('1')).toBe(true);
  });

  test('becomes true 7 days after the fetch', async () => {
    await menus.fetchBatch(['1']);
    jest.setSystemTime(NOW + MENU_MAX_AGE_MS - 1);
    expect(menus.isDue('1')).toBe(false);
    jest.setSystemTime(NOW + MENU_MAX_AGE_MS);
    expect(menus.isDue('1')).toBe(true);
  });
});

describe('fetchBatch', () => {
  test('requests the first 30 ids', async () => {
    await menus.fetchBatch(CONTENT_IDS);
    expect(getRequestedIds()).toEqual(CONTENT_IDS.slice(0, 30));
  });

  test('requests the next 30 ids on a second call', async () => {
    await menus.fetchBatch(CONTENT_IDS);
    await menus.fetchBatch(CONTENT_IDS);
    expect(getRequestedIds()).toEqual(CONTENT_IDS.slice(0, 60));
  });

  test('does not count a fresh cached menu towards the 30', async () => {
    await source.cacheMenu('0', DAY_MS);
    await menus.restore(CONTENT_IDS);
    await menus.fetchBatch(CONTENT_IDS);
    expect(getRequestedIds()).toEqual(CONTENT_IDS.slice(1, 31));
  });

  test('replaces a stale menu', async () => {
    await source.cacheMenu('1', MENU_MAX_AGE_MS);
    await menus.restore(['1']);
    await menus.fetchBatch(['1']);
    expect(menus.getState().get('1')).toEqual(FETCHED_MENU);
  });

  test('keeps a stale menu when its refresh fails', async () => {
    const cachedMenu = await source.cacheMenu('1', MENU_MAX_AGE_MS);
    source.getDetails.mockRejectedValue(new SourceFailure('network'));
    await menus.restore(['1']);
    await expect(menus.fetchBatch(['1'])).rejects.toMatchObject({ kind: 'network' });
    expect(menus.getState().get('1')).toEqual(cachedMenu);
  });

  test('loads the other menus when one request fails', async () => {
    source.getDetails.mockRejectedValueOnce(new SourceFailure('server'));
    await expect(menus.fetchBatch(['1', '2', '3'])).rejects.toMatchObject({ kind: 'server' });
    expect(getLoadedIds()).toEqual(['2', '3']);
  });

  test('publishes a loaded menu while another request is pending', async () => {
    source.getDetails.mockReturnValueOnce(new Promise(() => {}));
    void menus.fetchBatch(['1', '2']);
    await jest.runAllTimersAsync();
    expect(getLoadedIds()).toEqual(['2']);
  });

  test('passes the abort signal to the source', async () => {
    const { signal } = new AbortController();
    await menus.fetchBatch(['1'], signal);
    expect(source.getDetails).toHaveBeenCalledWith('1', signal);
  });
});

describe('a subscriber', () => {
  test('is notified once for menus that load together', async () => {
    const listener = jest.fn();
    menus.subscribe(listener);
    await menus.fetchBatch(CONTENT_IDS);
    await jest.runAllTimersAsync();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not notified after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = menus.subscribe(listener);
    unsubscribe();
    await menus.fetchBatch(['1']);
    expect(listener).not.toHaveBeenCalled();
  });

  test('holds a snapshot that later loads do not mutate', async () => {
    await menus.fetchBatch(['1']);
    const snapshot = menus.getState();
    await menus.fetchBatch(['2']);
    expect([...snapshot.keys()]).toEqual(['1']);
  });
});

describe('reset', () => {
  beforeEach(async () => {
    await source.cacheMenu('1', DAY_MS);
    await menus.restore(['1']);
    menus.reset();
  });

  test('clears the loaded menus', () => {
    expect(getLoadedIds()).toEqual([]);
  });

  test('lets restore read the cache again', async () => {
    await menus.restore(['1']);
    expect(getLoadedIds()).toEqual(['1']);
  });
});
