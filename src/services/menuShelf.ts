import type { PlaceDetails } from '@/domain/places/types';

import type { Cache, Fetched, Resource } from './cache/types';
import { loadResource } from './loadResource';

/** Each menu costs a call, from a quota that all users share. */
export const MENUS_PER_BATCH = 30;
/** Menus that arrive close together redraw the map once. */
const PUBLISH_DELAY_MS = 120;

export type MenusById = ReadonlyMap<string, Fetched<PlaceDetails>>;

/** The menus that are known so far, by content id, shared by every screen. */
export interface MenuShelf {
  getState(): MenusById;
  subscribe(listener: () => void): () => void;
  /** Takes in whichever of these are saved on the device. Sends nothing. */
  restore(ids: readonly string[]): Promise<void>;
  /** Missing, or due for a refresh. */
  isDue(id: string): boolean;
  /** Fetches the first batch of those that are due, and rejects with the first failure. */
  fetchBatch(ids: readonly string[], signal?: AbortSignal): Promise<void>;
  reset(): void;
}

export function createMenuShelf(
  cache: Cache,
  resourceOf: (contentId: string) => Resource<PlaceDetails>,
): MenuShelf {
  const menus = new Map<string, Fetched<PlaceDetails>>();
  const reads = new Map<string, Promise<void>>();
  const listeners = new Set<() => void>();
  let published: MenusById = new Map();
  let publishTimer: ReturnType<typeof setTimeout> | null = null;

  function publish(): void {
    if (publishTimer) clearTimeout(publishTimer);
    publishTimer = null;
    published = new Map(menus);
    listeners.forEach((listener) => listener());
  }

  function shelve(id: string, menu: Fetched<PlaceDetails> | null): void {
    if (!menu) return;
    menus.set(id, menu);
    publishTimer ??= setTimeout(publish, PUBLISH_DELAY_MS);
  }

  async function restore(ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      if (!reads.has(id))
        reads.set(
          id,
          cache.read(resourceOf(id)).then((saved) => shelve(id, saved)),
        );
    }
    await Promise.all(ids.map((id) => reads.get(id)));
    if (publishTimer) publish();
  }

  function isDue(id: string): boolean {
    const menu = menus.get(id);
    return !menu || cache.isStale(menu.fetchedAt, resourceOf(id).maxAgeMs);
  }

  return {
    getState: () => published,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restore,
    isDue,
    async fetchBatch(ids, signal) {
      const batch = ids.filter(isDue).slice(0, MENUS_PER_BATCH);
      const results = await Promise.allSettled(
        batch.map(async (id) => shelve(id, await loadResource(cache, resourceOf(id), { signal }))),
      );
      if (publishTimer) publish();
      const failed = results.find((result) => result.status === 'rejected');
      if (failed) throw failed.reason;
    },
    reset() {
      menus.clear();
      reads.clear();
      publish();
    },
  };
}
