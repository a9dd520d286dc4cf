import { milliseconds } from 'date-fns/milliseconds';
import pLimit from 'p-limit';

import { createPause } from '@/services/pause';
import type { DeviceStorage } from '@/services/storage';

import { createExpiry } from './expiry';
import { CACHE_PREFIX, entryKeysAmong, headRowOf } from './layout';
import { loadLedger, type Ledger } from './ledger';
import { readEntry, readHead } from './readEntry';
import { giveUpSome, sweep } from './space';
import type { Cache } from './types';
import { writeEntry } from './writeEntry';

/** Uses closer together than this are not worth a write. */
const USE_RESOLUTION_MS = milliseconds({ hours: 1 });

const ignoreFailure = (): void => {};

export function createCache(storage: DeviceStorage): Cache {
  const inTurn = pLimit(1);
  const expiry = createExpiry(storage);
  let loaded: Ledger | null = null;

  /** Changes run one at a time. The first of them, and no read, pays for loading the ledger. */
  function withLedger<T>(task: (ledger: Ledger) => T | Promise<T>, fallback: T): Promise<T> {
    return inTurn(async () => {
      loaded ??= await loadLedger(storage);
      const result = await task(loaded);
      await sweep(storage, loaded).catch(ignoreFailure);
      return result;
    }).catch(() => fallback);
  }

  async function noteUse(key: string): Promise<void> {
    const head = await readHead(storage, key);
    if (!head) return;
    const used = { ...head, usedAt: Date.now() };
    await storage.setItem(...headRowOf(key, used));
    loaded?.record(key, used);
  }

  return {
    async read({ key, codec }) {
      try {
        const [entry] = await Promise.all([readEntry(storage, key), expiry.load()]);
        if (!entry) return null;
        const value = codec.decode(JSON.parse(entry.text));
        if (Math.abs(Date.now() - entry.head.usedAt) >= USE_RESOLUTION_MS) {
          inTurn(noteUse, key).catch(ignoreFailure);
        }
        return { value, fetchedAt: entry.head.fetchedAt };
      } catch {
        return null;
      }
    },
    write: ({ key, codec, isPinned = false }, { value, fetchedAt }) =>
      withLedger(async (ledger) => {
        // Encoding and serializing the dish table each take longer than a frame.
        const pause = createPause();
        const encoded = codec.encode(value);
        await pause();
        const text = JSON.stringify(encoded);
        await pause();
        return writeEntry(storage, ledger, { key, text, fetchedAt, isPinned });
      }, false),
    isStale: expiry.isStale,
    expireAll: expiry.expireAll,
    keys: async (prefix) => entryKeysAmong(await storage.getAllKeys().catch(() => []), prefix),
    remove: (prefix) =>
      withLedger((ledger) => {
        for (const key of ledger.heads.keys()) if (key.startsWith(prefix)) ledger.forget(key);
      }, undefined),
    usage: () => withLedger((ledger) => ledger.usage(), { bytes: 0, lastFetchedAt: null }),
    makeRoom: () => withLedger((ledger) => giveUpSome(storage, ledger), false),
    clear: () =>
      inTurn(async () => {
        loaded = null;
        const rowKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
        // Android refuses an empty list.
        if (rowKeys.length > 0) await storage.multiRemove(rowKeys);
      }),
  };
}
