import { createPause } from '@/services/pause';
import type { DeviceStorage } from '@/services/storage';

import {
  CACHE_PREFIX,
  EXPIRED_AT_KEY,
  HEAD_PREFIX,
  headSchema,
  pieceKeysOf,
  sizeOfEntry,
  type Head,
} from './layout';
import { parseRow } from './parseRow';
import type { CacheUsage } from './types';

const BATCH_SIZE = 250;

/**
 * What the cache holds. It is gathered from the entries' heads and never stored itself, so it is
 * true wherever the app was stopped.
 */
export class Ledger {
  readonly heads = new Map<string, Head>();
  bytes = 0;
  /** Rows that belong to no entry and are yet to be removed. */
  readonly strays = new Set<string>();

  record(key: string, head: Head): void {
    this.forget(key);
    this.heads.set(key, head);
    this.bytes += sizeOfEntry(key, head);
    rowKeysOf(key, head).forEach((rowKey) => this.strays.delete(rowKey));
  }

  forget(key: string): void {
    const head = this.heads.get(key);
    if (!head) return;
    this.heads.delete(key);
    this.bytes -= sizeOfEntry(key, head);
    rowKeysOf(key, head).forEach((rowKey) => this.strays.add(rowKey));
  }

  usage(): CacheUsage {
    let lastFetchedAt: number | null = null;
    for (const { fetchedAt } of this.heads.values()) {
      lastFetchedAt = Math.max(lastFetchedAt ?? fetchedAt, fetchedAt);
    }
    return { bytes: this.bytes, lastFetchedAt };
  }
}

function rowKeysOf(key: string, head: Head): string[] {
  return [HEAD_PREFIX + key, ...pieceKeysOf(key, head)];
}

export async function loadLedger(storage: DeviceStorage): Promise<Ledger> {
  const ledger = new Ledger();
  const rowKeys = await storage.getAllKeys();
  for (const rowKey of rowKeys) {
    if (rowKey.startsWith(CACHE_PREFIX) && rowKey !== EXPIRED_AT_KEY) ledger.strays.add(rowKey);
  }

  const headKeys = rowKeys.filter((rowKey) => rowKey.startsWith(HEAD_PREFIX));
  const pause = createPause();
  for (let start = 0; start < headKeys.length; start += BATCH_SIZE) {
    const rows = await storage.multiGet(headKeys.slice(start, start + BATCH_SIZE));
    for (const [headKey, text] of rows) {
      const key = headKey.slice(HEAD_PREFIX.length);
      const head = text === null ? null : parseRow(text, headSchema);
      const isWhole = head && pieceKeysOf(key, head).every((piece) => ledger.strays.has(piece));
      if (isWhole) ledger.record(key, head);
    }
    await pause();
  }
  return ledger;
}
