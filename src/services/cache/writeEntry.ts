import { createPause } from '@/services/pause';
import type { DeviceStorage } from '@/services/storage';

import { headRowOf, layOut, sizeOfEntry, type Head } from './layout';
import type { Ledger } from './ledger';
import { bytesHeld, forgetLeastUsed, ROOM_STEP_BYTES, sweep } from './space';

/** Android's database is raised to 64 MB, which leaves room for its own overhead and for stars. */
const CACHE_BOUND_BYTES = 24_000_000;

/** If freeing the entry's size this often does not help, room was not what the disk lacked. */
const ROOM_ATTEMPTS = 3;

/** A disk hands out room in pages, so freeing a few bytes may free none. */
const DISK_SLACK_BYTES = 16_000;

interface NewEntry extends Pick<Head, 'fetchedAt' | 'isPinned'> {
  key: string;
  text: string;
}

/** The old value stays whole until the new one is, and the two together keep within the bound. */
export async function writeEntry(
  storage: DeviceStorage,
  ledger: Ledger,
  { key, text, ...facts }: NewEntry,
): Promise<boolean> {
  const pause = createPause();
  const usedAt = Date.now();
  const generation = Math.max(usedAt, (ledger.heads.get(key)?.generation ?? 0) + 1);
  const { head, pieces } = layOut([key, text], { ...facts, generation, usedAt });
  const bytes = sizeOfEntry(key, head);
  const mayDrop = (other: string, { isPinned }: Head): boolean => !isPinned && other !== key;

  const excess = ledger.bytes + bytes - CACHE_BOUND_BYTES;
  if (excess > 0) {
    if (bytesHeld(ledger, key) + bytes > CACHE_BOUND_BYTES) return false;
    // Freeing a little extra spares the next few writes from sorting the ledger again.
    forgetLeastUsed(ledger, excess + ROOM_STEP_BYTES, mayDrop);
  }

  for (let attempt = 0; ; attempt += 1) {
    await sweep(storage, ledger);
    try {
      for (const row of [...pieces, headRowOf(key, head)]) {
        await pause();
        await storage.setItem(...row);
      }
      break;
    } catch {
      const bytesBefore = ledger.bytes;
      if (attempt < ROOM_ATTEMPTS) forgetLeastUsed(ledger, bytes + DISK_SLACK_BYTES, mayDrop);
      pieces.forEach(([pieceKey]) => ledger.strays.add(pieceKey));
      if (ledger.bytes === bytesBefore) return false;
    }
  }
  ledger.record(key, head);
  return true;
}
