import { z } from 'zod';

// An entry is its JSON text, cut into pieces, and a small head that names them. The head is
// written last, so a value changes in one write.

/** Shared by every format version, so that the rows of an older one can be found and removed. */
export const CACHE_PREFIX = 'cache.';
const VERSION_PREFIX = `${CACHE_PREFIX}v1:`;
export const HEAD_PREFIX = `${VERSION_PREFIX}head:`;
export const EXPIRED_AT_KEY = `${VERSION_PREFIX}expiredAt`;

/** A UTF-16 unit takes at most 3 bytes of UTF-8, so 750 KB. Android reads up to about 2 MB. */
const PIECE_LENGTH = 250_000;

export const headSchema = z.object({
  /** Tells this value's pieces from those of the value that it replaces. */
  generation: z.int(),
  pieceCount: z.int().min(1).max(1000),
  /** Of the pieces and their keys, as UTF-8. */
  pieceBytes: z.int().nonnegative(),
  fetchedAt: z.number(),
  usedAt: z.number(),
  isPinned: z.boolean(),
});
export type Head = z.infer<typeof headSchema>;

type Row = [key: string, text: string];

function sizeOfRow([key, text]: Row): number {
  return new TextEncoder().encode(key + text).length;
}

function pieceKey(key: string, generation: number, index: number): string {
  return `${VERSION_PREFIX}piece:${key}:${generation}:${index}`;
}

export function pieceKeysOf(key: string, { generation, pieceCount }: Head): string[] {
  return Array.from({ length: pieceCount }, (_, index) => pieceKey(key, generation, index));
}

export function headRowOf(key: string, head: Head): Row {
  return [HEAD_PREFIX + key, JSON.stringify(head)];
}

export function sizeOfEntry(key: string, head: Head): number {
  return head.pieceBytes + sizeOfRow(headRowOf(key, head));
}

export function entryKeysAmong(rowKeys: readonly string[], prefix: string): string[] {
  const headPrefix = HEAD_PREFIX + prefix;
  return rowKeys
    .filter((rowKey) => rowKey.startsWith(headPrefix))
    .map((rowKey) => rowKey.slice(HEAD_PREFIX.length));
}

export function layOut(
  [key, text]: Row,
  facts: Omit<Head, 'pieceCount' | 'pieceBytes'>,
): { head: Head; pieces: Row[] } {
  const pieces: Row[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    pieces.push([pieceKey(key, facts.generation, pieces.length), text.slice(start, end)]);
    start = end;
  }
  const pieceBytes = pieces.reduce((sum, piece) => sum + sizeOfRow(piece), 0);
  return { head: { ...facts, pieceCount: pieces.length, pieceBytes }, pieces };
}
