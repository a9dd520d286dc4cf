import type { DeviceStorage } from '@/services/storage';

import { HEAD_PREFIX, headSchema, pieceKeysOf, type Head } from './layout';
import { parseRow } from './parseRow';

export async function readHead(storage: DeviceStorage, key: string): Promise<Head | null> {
  const text = await storage.getItem(HEAD_PREFIX + key);
  return text === null ? null : parseRow(text, headSchema);
}

/** Touches only the entry's own rows and waits for no write, however large the cache is. */
export async function readEntry(
  storage: DeviceStorage,
  key: string,
): Promise<{ head: Head; text: string } | null> {
  let head = await readHead(storage, key);
  while (head) {
    const pieceKeys = pieceKeysOf(key, head);
    const pieces = await Promise.all(pieceKeys.map((pieceKey) => storage.getItem(pieceKey)));
    if (!pieces.includes(null)) return { head, text: pieces.join('') };

    // A write may have replaced the value since its head was read.
    const latest = await readHead(storage, key);
    head = latest?.generation === head.generation ? null : latest;
  }
  return null;
}
