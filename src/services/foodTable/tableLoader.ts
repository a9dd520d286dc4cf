import { milliseconds } from 'date-fns/milliseconds';

import type { FoodNutrition } from '@/domain/food';
import { buildMatcher } from '@/domain/matching/buildMatcher';
import type { Cache } from '@/services/cache/types';
import { failureKindOf } from '@/services/failure';
import { createPause } from '@/services/pause';
import type { NutritionSource } from '@/services/sources';

import { downloadTable } from './download';
import { openPageShelf, type PageShelf } from './pageShelf';
import { PAGE_PREFIX, TABLE_SLOT } from './slots';
import type { FoodTableState } from './types';

const TABLE_MAX_AGE_MS = milliseconds({ days: 30 });

export interface TableSupply {
  source: NutritionSource;
  cache: Cache;
}

interface TableLoader {
  sync(): Promise<void>;
  /** From then on it asks for, stores and reports nothing. */
  abandon(): void;
}

export function createTableLoader(
  { source, cache }: TableSupply,
  onChange: (change: Partial<FoodTableState>) => void,
): TableLoader {
  let isAbandoned = false;
  let isRestored = false;
  let hasMatcher = false;
  let tableFetchedAt: number | null = null;
  let shelf: PageShelf | null = null;
  let running: Promise<void> | null = null;

  function report(change: Partial<FoodTableState>): void {
    if (!isAbandoned) onChange(change);
  }

  async function unlessAbandoned<T>(step: () => Promise<T>): Promise<T> {
    if (!isAbandoned) {
      const result = await step();
      if (!isAbandoned) return result;
    }
    throw new Error('The table was reset');
  }

  /** Without a time, the foods are only a part of the table. */
  async function publish(foods: FoodNutrition[], fetchedAt: number | null): Promise<void> {
    const isComplete = fetchedAt !== null;
    if (hasMatcher && !isComplete) return;
    const matcher = await unlessAbandoned(() => buildMatcher(foods, createPause()));
    hasMatcher = true;
    tableFetchedAt = fetchedAt;
    report({ matcher, isComplete, fetchedAt, foodCount: foods.length, isRestoring: false });
  }

  async function restore(): Promise<void> {
    isRestored = true;
    const stored = await cache.read(TABLE_SLOT);
    if (stored?.value.length) await publish(stored.value, stored.fetchedAt);
  }

  async function download(): Promise<void> {
    report({ isRestoring: false, progress: 0, failure: null });
    shelf ??= await openPageShelf(cache, tableFetchedAt);
    const foods = await downloadTable({
      source: { getPage: (request) => unlessAbandoned(() => source.getPage(request)) },
      shelf,
      onProgress: (progress) => report({ progress }),
      onEverydayFoods: tableFetchedAt === null ? (some) => publish(some, null) : null,
    });
    const fetchedAt = Date.now();
    await publish(foods, fetchedAt);
    shelf = null;
    // If the table finds no room, its pages stay, and the next launch needs no call for them.
    const isStored = await unlessAbandoned(() =>
      cache.write(TABLE_SLOT, { value: foods, fetchedAt }),
    );
    if (isStored) await cache.remove(PAGE_PREFIX);
    report({ progress: null });
  }

  async function run(): Promise<void> {
    try {
      if (!isRestored) await restore();
      if (tableFetchedAt === null || cache.isStale(tableFetchedAt, TABLE_MAX_AGE_MS))
        await download();
    } catch (error) {
      report({ isRestoring: false, progress: null, failure: failureKindOf(error) });
    }
  }

  return {
    // The run starts a tick later, so that a listener which calls `sync` finds it under way.
    sync: () =>
      (running ??= Promise.resolve()
        .then(run)
        .finally(() => {
          running = null;
        })),
    abandon() {
      isAbandoned = true;
    },
  };
}
