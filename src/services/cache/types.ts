/** How one kind of record is kept. `decode` throws on anything that `encode` did not write. */
export interface Codec<T> {
  encode(value: T): unknown;
  decode(stored: unknown): T;
}

export interface CacheSlot<T> {
  key: string;
  codec: Codec<T>;
  /** Never dropped for another entry, and by `makeRoom` only when nothing else is left. */
  isPinned?: boolean;
}

/** Something that a source gives and the cache keeps. */
export interface Resource<T> extends CacheSlot<T> {
  /** Past this age it is fetched again, and still served until that succeeds. */
  maxAgeMs: number;
  fetch(signal?: AbortSignal): Promise<T>;
}

export interface Fetched<T> {
  value: T;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

export interface CacheUsage {
  bytes: number;
  lastFetchedAt: number | null;
}

/** Disposable, bounded storage. Only `clear` can reject: a cache that fails is merely empty. */
export interface Cache {
  /** Null when the entry is missing or damaged. */
  read<T>(slot: CacheSlot<T>): Promise<Fetched<T> | null>;
  /** False when there was no room even after dropping other entries. */
  write<T>(slot: CacheSlot<T>, fetched: Fetched<T>): Promise<boolean>;
  /** By age, or because it was fetched before the last `expireAll`. Valid once a read has ended. */
  isStale(fetchedAt: number, maxAgeMs: number): boolean;
  /** Makes all that is stored due for a refresh, across restarts, and deletes nothing. */
  expireAll(): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Drops the entries whose keys start with the prefix. */
  remove(prefix: string): Promise<void>;
  usage(): Promise<CacheUsage>;
  /** Drops some of the least recently used entries. False when nothing was left to drop. */
  makeRoom(): Promise<boolean>;
  clear(): Promise<void>;
}
