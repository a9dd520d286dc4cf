import { createCache } from '@/services/cache/createCache';
import { createResources } from '@/services/resources';

import { createMemoryStorage } from '../../support/memoryStorage';
import { DAY_MS } from '../cache/records';
import { createDetails } from '../support/places';

export const NOW = Date.UTC(2026, 9, 10);
export const MENU_MAX_AGE_MS = 7 * DAY_MS;
export const FETCHED_MENU = { value: createDetails('fetched menu'), fetchedAt: NOW };

/** The real cache and menu resource, over memory storage and a mock `getDetails`. */
export function createMenuSource() {
  const storage = createMemoryStorage();
  const cache = createCache(storage);
  const getDetails = jest.fn().mockResolvedValue(FETCHED_MENU.value);
  const getResource = createResources({ places: { getDetails } }).placeDetails;

  async function cacheMenu(contentId, ageMs) {
    const entry = { value: createDetails('cached menu'), fetchedAt: NOW - ageMs };
    await cache.write(getResource(contentId), entry);
    return entry;
  }

  return { storage, cache, getDetails, getResource, cacheMenu };
}
