import { milliseconds } from 'date-fns/milliseconds';

import type { Cache } from '@/services/cache/types';
import { createPause } from '@/services/pause';

import { PAGE_PREFIX, pageCodec, pageKeyOf, WHOLE_TABLE, type TablePage } from './slots';

/** Older pages may be of another edition with the same number of rows. */
const RESUME_WITHIN_MS = milliseconds({ days: 7 });

/** The pages downloaded so far: in memory, and in the cache as far as there is room. */
export interface PageShelf {
  /** In page order. */
  pagesOf(part: string): TablePage[];
  put(page: TablePage): Promise<void>;
  discard(pages: TablePage[]): Promise<void>;
}

/** Takes up an earlier run's pages, but not those left over from the table that is in use. */
export async function openPageShelf(
  cache: Cache,
  tableFetchedAt: number | null,
): Promise<PageShelf> {
  const shelf = new Map<string, TablePage>();
  const pause = createPause();
  for (const key of await cache.keys(PAGE_PREFIX)) {
    await pause();
    const stored = await cache.read({ key, codec: pageCodec });
    if (!stored || (tableFetchedAt !== null && stored.fetchedAt <= tableFetchedAt)) continue;
    const isRecent = Math.abs(Date.now() - stored.fetchedAt) < RESUME_WITHIN_MS;
    // An origin's pages never go into the table, and old ones still colour pins offline.
    if (isRecent || stored.value.part !== WHOLE_TABLE) shelf.set(key, stored.value);
  }

  return {
    pagesOf: (part) =>
      [...shelf.values()].filter((page) => page.part === part).sort((a, b) => a.number - b.number),
    async put(page) {
      const key = pageKeyOf(page);
      shelf.set(key, page);
      await cache.write({ key, codec: pageCodec }, { value: page, fetchedAt: Date.now() });
    },
    async discard(pages) {
      const keys = pages.map(pageKeyOf);
      keys.forEach((key) => shelf.delete(key));
      await Promise.all(keys.map((key) => cache.remove(key)));
    },
  };
}
