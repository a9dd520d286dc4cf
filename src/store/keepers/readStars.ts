import type { Star } from '@/domain/places/stars';
import { parseRow } from '@/services/cache/parseRow';
import { createPause } from '@/services/pause';
import type { DeviceStorage } from '@/services/storage';

import { STAR_PREFIX, starSchema } from '../formats';

const BATCH_SIZE = 200;

interface FoundStars {
  /** By row key. */
  stars: Map<string, Star>;
  damagedKeys: string[];
  hasReadFailed: boolean;
}

/** Reads every star's row but those already known. */
export async function readStars(
  storage: DeviceStorage,
  known: ReadonlyMap<string, Star>,
): Promise<FoundStars> {
  const found: FoundStars = { stars: new Map(), damagedKeys: [], hasReadFailed: false };
  const noteFailure = (): [] => {
    found.hasReadFailed = true;
    return [];
  };

  async function readRows(rowKeys: string[]): Promise<void> {
    for (const [rowKey, text] of await storage.multiGet(rowKeys)) {
      const star = text === null ? null : parseRow(text, starSchema);
      if (star) found.stars.set(rowKey, star);
      else found.damagedKeys.push(rowKey);
    }
  }

  const allKeys = await storage.getAllKeys().catch(noteFailure);
  const rowKeys = allKeys.filter((key) => key.startsWith(STAR_PREFIX) && !known.has(key));
  const pause = createPause();
  for (let start = 0; start < rowKeys.length; start += BATCH_SIZE) {
    const batch = rowKeys.slice(start, start + BATCH_SIZE);
    try {
      await readRows(batch);
    } catch {
      // One unreadable row fails its batch, and AsyncStorage batches calls that are made together.
      for (const rowKey of batch) await readRows([rowKey]).catch(noteFailure);
    }
    await pause();
  }
  return found;
}
