import { SourceFailure } from '@/services/failure';
import { loadResource } from '@/services/loadResource';

import { DAY_MS } from '../cache/records';

import { createMenuSource, FETCHED_MENU, MENU_MAX_AGE_MS, NOW } from './menuSource';

const CONTENT_ID = '101';

let source;
let onStale;
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  source = createMenuSource();
  onStale = jest.fn();
});
afterEach(() => jest.useRealTimers());

const loadMenu = (signal) =>
  loadResource(source.cache, source.getResource(CONTENT_ID), { onStale, signal });
const readCachedMenu = () => source.cache.read(source.getResource(CONTENT_ID));

describe('on a cache miss', () => {
  test('returns the fetched value with the current time', async () => {
    expect(await loadMenu()).toEqual(FETCHED_MENU);
  });

  test('caches the fetched value', async () => {
    await loadMenu();
    expect(await readCachedMenu()).toEqual(FETCHED_MENU);
  });

  test('passes the abort signal to the source', async () => {
    const { signal } = new AbortController();
    await loadMenu(signal);
    expect(source.getDetails).toHaveBeenCalledWith(CONTENT_ID, signal);
  });

  test('rejects with no stale value when offline', async () => {
    source.getDetails.mockRejectedValue(new SourceFailure('network'));
    await expect(loadMenu()).rejects.toMatchObject({ kind: 'network' });
    expect(onStale).not.toHaveBeenCalled();
  });

  test('returns the fetched value when the disk is full', async () => {
    source.storage.setTotalBytes(0);
    expect(await loadMenu()).toEqual(FETCHED_MENU);
  });
});

describe('an entry 1 ms under its maximum age', () => {
  let cachedMenu;
  beforeEach(async () => {
    cachedMenu = await source.cacheMenu(CONTENT_ID, MENU_MAX_AGE_MS - 1);
  });

  test('is returned without a request', async () => {
    expect(await loadMenu()).toEqual(cachedMenu);
    expect(source.getDetails).not.toHaveBeenCalled();
  });

  test('is fetched again after expireAll', async () => {
    await source.cache.expireAll();
    expect(await loadMenu()).toEqual(FETCHED_MENU);
  });

  test('is fetched again when storage reads fail', async () => {
    source.storage.failReads(true);
    expect(await loadMenu()).toEqual(FETCHED_MENU);
  });
});

describe.each([
  ['at its maximum age', MENU_MAX_AGE_MS],
  ['10 years old', 3650 * DAY_MS],
])('an entry %s', (_description, ageMs) => {
  let cachedMenu;
  beforeEach(async () => {
    cachedMenu = await source.cacheMenu(CONTENT_ID, ageMs);
  });

  test('is replaced by a successful refresh', async () => {
    expect(await loadMenu()).toEqual(FETCHED_MENU);
    expect(await readCachedMenu()).toEqual(FETCHED_MENU);
  });

  test('is passed to onStale while the refresh is pending', async () => {
    source.getDetails.mockReturnValue(new Promise(() => {}));
    void loadMenu();
    await jest.runAllTimersAsync();
    expect(onStale).toHaveBeenCalledWith(cachedMenu);
  });

  test('stays cached when the refresh fails offline', async () => {
    source.getDetails.mockRejectedValue(new SourceFailure('network'));
    await expect(loadMenu()).rejects.toMatchObject({ kind: 'network' });
    expect(await readCachedMenu()).toEqual(cachedMenu);
  });
});
