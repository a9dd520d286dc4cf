import type { Row } from '../data/dataSet';
import { seededRandom, shuffled } from '../data/random';
import type { Params } from './types';

export function words(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** No provider promises an order, though each keeps its own from page to page. */
export function scrambled(rows: readonly Row[]): Row[] {
  return shuffled(rows, seededRandom('portal'));
}

export function groupBy(rows: readonly Row[], keyOf: (row: Row) => unknown): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = String(keyOf(row));
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Keeps the rows that fit each filter in use. `fieldByParam` says what a parameter filters on. */
export function filtered(
  rows: readonly Row[],
  params: Params,
  fieldByParam: Params,
): readonly Row[] {
  return Object.entries(fieldByParam).reduce(
    (kept, [param, field]) =>
      params[param] ? kept.filter((row) => String(row[field]) === params[param]) : kept,
    rows,
  );
}

export function withFields(row: Row, fields: readonly string[]): Row {
  const result: Row = {};
  for (const field of fields) result[field] = row[field] ?? '';
  return result;
}
