import { LIMITS } from '@/domain/limits';
import { SourceFailure } from '@/services/failure';
import { createPause } from '@/services/pause';
import type { Listing } from '@/services/sources';

import type { Call, Portal } from './client';

export type RowReading<T> =
  | { outcome: 'kept'; id: string; item: T }
  /** Sound, but either not wanted or at an impossible position. */
  | { outcome: 'leftOut' | 'misplaced'; id: string; item: null }
  | { outcome: 'bad'; id: string | null; item: null };

const PAGE_SIZE = 1000;
const ROWS_BETWEEN_PAUSES = 100;

/** Like `map`, but lets the screen draw while a long page is read. */
export async function readRows<T>(rows: unknown[], readRow: (row: unknown) => T): Promise<T[]> {
  const pause = createPause();
  const results: T[] = [];
  for (const row of rows) {
    results.push(readRow(row));
    if (results.length % ROWS_BETWEEN_PAUSES === 0) await pause();
  }
  return results;
}

/** Gives the whole list or fails: rows come in no useful order, so a part would mislead. */
export async function listAll<T>(
  portal: Portal,
  call: Call,
  readRow: (row: unknown) => RowReading<T>,
): Promise<Listing<T>> {
  const readingsById = new Map<string, RowReading<T>>();
  const unidentified: RowReading<T>[] = [];
  let expected = 0;
  let received = 0;

  for (let pageNo = 1; pageNo === 1 || received < expected; pageNo += 1) {
    if (pageNo > LIMITS.listPages) throw new SourceFailure('tooLarge');
    const params = { ...call.params, pageNo, numOfRows: PAGE_SIZE };
    const { rows, totalCount } = await portal.get({ ...call, params });
    // A later page that says "no data" counts zero, which must not pass for the end.
    expected = Math.max(expected, totalCount);
    if (expected > LIMITS.listPages * PAGE_SIZE) throw new SourceFailure('tooLarge');

    const readings = await readRows(rows, readRow);
    if (rows.length > 0 && readings.every(({ outcome }) => outcome === 'bad')) {
      throw new SourceFailure('unreadable');
    }

    // A row from an earlier page means that the list has shifted, and some other row may be lost.
    if (readings.some(({ id }) => id !== null && readingsById.has(id))) {
      unidentified.push({ outcome: 'bad', id: null, item: null });
    }

    const idsBefore = readingsById.size;
    for (const reading of readings) {
      if (reading.id === null) unidentified.push(reading);
      else if (!readingsById.get(reading.id)?.item) readingsById.set(reading.id, reading);
    }
    if (expected > 0 && readingsById.size === idsBefore) throw new SourceFailure('incomplete');
    received += rows.length;
  }

  return toListing([...readingsById.values(), ...unidentified]);
}

function toListing<T>(readings: RowReading<T>[]): Listing<T> {
  return {
    items: readings.filter((reading) => reading.outcome === 'kept').map(({ item }) => item),
    skippedIds: readings
      .filter(({ outcome }) => outcome === 'bad' || outcome === 'misplaced')
      .map(({ id }) => id),
  };
}
