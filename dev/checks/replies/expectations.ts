import assert from 'node:assert/strict';

import type { AccessibilityNote } from '@/domain/travel/accessibility';

import type { Row } from '../../data/dataSet';

// What a row should become is worked out here a second time, without the app's parsers.

function wordsOf(value: unknown): string[] {
  return String(value ?? '')
    .replace(/<\/?strong>/g, '')
    .split(/<br ?\/?>|<\/p>|&nbsp;|\s/)
    .filter(Boolean);
}

export function assertSameWords(text: string | null | undefined, ...fields: unknown[]): void {
  assert.deepEqual(text?.match(/\S+/g) ?? [], fields.flatMap(wordsOf));
}

export function assertEveryWordKept(notes: AccessibilityNote[] | null, row: Row): void {
  const written = Object.entries(row)
    .filter(([field]) => field !== 'contentid')
    .map(([, value]) => wordsOf(value).join(' '))
    .filter(Boolean);
  const shown = notes?.map(({ text }) => text.replace(/\s+/g, ' '));
  assert.deepEqual(shown?.sort(), written.sort());
}

function positionOf(row: Row): { lat: number; lng: number } {
  return {
    lat: Number(row.lat ?? row.mapy ?? row.LAT),
    lng: Number(row.lon ?? row.mapx ?? row.LNG),
  };
}

export function isInKorea(row: Row): boolean {
  const { lat, lng } = positionOf(row);
  return lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132;
}

interface Located {
  id: string;
  name: string;
  lat: number;
  lng: number;
}

/** One item for each row, in order, with its id, name and position. */
export function assertListed(items: Located[], rows: Row[], idPrefix: string = ''): void {
  assert.ok(rows.length > 0, 'There are no rows to compare with.');
  assert.equal(items.length, rows.length);
  rows.forEach((row, index) => {
    const { id, name, lat, lng } = items[index] ?? {};
    assert.equal(id, `${idPrefix}${row.bizesId ?? row.contentid ?? row.UC_SEQ}`);
    assertSameWords(name, row.bizesNm ?? row.title ?? row.MAIN_TITLE);
    assert.deepEqual({ lat, lng }, positionOf(row));
  });
}
