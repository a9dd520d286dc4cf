import type { DeviceStorage } from '@/services/storage';

import { sizeOfEntry, type Head } from './layout';
import type { Ledger } from './ledger';

/** What one request for room gives up: enough for a few hundred stars. */
export const ROOM_STEP_BYTES = 250_000;

/** Removes the rows that the ledger has let go of. False when there were none. */
export async function sweep(storage: DeviceStorage, ledger: Ledger): Promise<boolean> {
  if (ledger.strays.size === 0) return false;
  await storage.multiRemove([...ledger.strays]);
  ledger.strays.clear();
  return true;
}

/** Lets go of that many bytes, or of all that it may. The next sweep removes their rows. */
export function forgetLeastUsed(
  ledger: Ledger,
  bytes: number,
  mayDrop: (key: string, head: Head) => boolean,
): void {
  const target = ledger.bytes - bytes;
  const oldestFirst = [...ledger.heads].sort((a, b) => a[1].usedAt - b[1].usedAt);
  for (const [key, head] of oldestFirst) {
    if (ledger.bytes <= target) return;
    if (mayDrop(key, head)) ledger.forget(key);
  }
}

/** The bytes that a write to this key cannot drop: pinned entries, and the key's own old value. */
export function bytesHeld(ledger: Ledger, writtenKey: string): number {
  let bytes = 0;
  ledger.heads.forEach((head, key) => {
    if (head.isPinned || key === writtenKey) bytes += sizeOfEntry(key, head);
  });
  return bytes;
}

/** Gives up stray rows first, then ordinary entries, and pinned ones last. */
export async function giveUpSome(storage: DeviceStorage, ledger: Ledger): Promise<boolean> {
  if (await sweep(storage, ledger)) return true;
  forgetLeastUsed(ledger, ROOM_STEP_BYTES, (_key, head) => !head.isPinned);
  if (await sweep(storage, ledger)) return true;
  forgetLeastUsed(ledger, ROOM_STEP_BYTES, () => true);
  return sweep(storage, ledger);
}
