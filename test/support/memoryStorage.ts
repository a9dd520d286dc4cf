import type { DeviceStorage } from '@/services/storage';

const ANDROID_TOTAL_BYTES = 64 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

interface Options {
  totalBytes?: number;
  rowBytes?: number;
  entries?: Record<string, string>;
}

/** All keys, none, or those that pass the test. */
type KeyChoice = boolean | ((key: string) => boolean);

export interface MemoryStorage extends DeviceStorage {
  /** With `true`, listing the keys fails too. */
  failReads(keys: KeyChoice): void;
  /** Removing a row counts as a write, here and below. */
  failWrites(keys: KeyChoice): void;
  /**
   * The nth write from now and all after it never land and never end, as when the app is killed.
   * Resolves at that moment.
   */
  stopAtWrite(nth: number): Promise<void>;
  setTotalBytes(bytes: number): void;
  usedBytes(): number;
  /** Pass it as `entries` to start the app again on the same disk. */
  dump(): Record<string, string>;
}

const isChosen = (choice: KeyChoice, key: string) =>
  typeof choice === 'boolean' ? choice : choice(key);

/** AsyncStorage as on Android: rows are UTF-8, and one that is too large is written but not read. */
export function createMemoryStorage({
  totalBytes = ANDROID_TOTAL_BYTES,
  rowBytes = ANDROID_ROW_BYTES,
  entries = {},
}: Options = {}): MemoryStorage {
  const rows = new Map<string, { value: string; bytes: number }>();
  let usedBytes = 0;
  let failingReads: KeyChoice = false;
  let failingWrites: KeyChoice = false;
  let writesLeft = Infinity;
  let onStop = () => {};

  function put(key: string, value: string, limit: number) {
    const encoded = Buffer.from(value);
    const bytes = Buffer.byteLength(key) + encoded.length;
    const total = usedBytes - (rows.get(key)?.bytes ?? 0) + bytes;
    if (total > limit) throw new Error('database or disk is full');
    rows.set(key, { value: encoded.toString(), bytes });
    usedBytes = total;
  }

  function get(key: string) {
    if (isChosen(failingReads, key)) throw new Error('disk I/O error');
    const row = rows.get(key);
    if (row && row.bytes > rowBytes) throw new Error('Row too big to fit into CursorWindow');
    return row?.value ?? null;
  }

  async function beginWrite(keys: readonly string[]) {
    writesLeft -= 1;
    if (writesLeft <= 0) {
      onStop();
      await new Promise(() => {});
    }
    if (keys.length === 0) throw new Error('Invalid key');
    if (keys.some((key) => isChosen(failingWrites, key))) throw new Error('disk I/O error');
  }

  Object.entries(entries).forEach(([key, value]) => put(key, value, Infinity));

  return {
    getItem: async (key) => get(key),
    multiGet: async (keys) => keys.map((key) => [key, get(key)] as const),
    async getAllKeys() {
      if (failingReads === true) throw new Error('disk I/O error');
      return [...rows.keys()];
    },
    async setItem(key, value) {
      await beginWrite([key]);
      put(key, value, totalBytes);
    },
    async multiRemove(keys) {
      await beginWrite(keys);
      for (const key of keys) {
        usedBytes -= rows.get(key)?.bytes ?? 0;
        rows.delete(key);
      }
    },
    failReads(keys) {
      failingReads = keys;
    },
    failWrites(keys) {
      failingWrites = keys;
    },
    stopAtWrite(nth) {
      writesLeft = nth;
      return new Promise((resolve) => {
        onStop = resolve;
      });
    },
    setTotalBytes(bytes) {
      totalBytes = bytes;
    },
    usedBytes: () => usedBytes,
    dump: () => Object.fromEntries([...rows].map(([key, { value }]) => [key, value])),
  };
}
