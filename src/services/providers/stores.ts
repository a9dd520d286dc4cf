import { z } from 'zod';

import type { Bounds } from '@/domain/geo/bounds';
import { makeSourceId, STORE_SOURCE } from '@/domain/places/sourceIds';
import type { Category, Place } from '@/domain/places/types';
import type { Portal, Service } from '@/services/portal/client';
import { listAll, type RowReading } from '@/services/portal/paging';
import type { Listing } from '@/services/sources';

import { degreesField, idField, nameField, textField } from './fields';
import { badRow, keptIfInKorea, leftOut } from './readings';

const service: Service = { path: '/B553077/api/open/sdsc2', params: { type: 'json' } };

const FOOD = 'I2';
const BARS = 'I211';
const STAFF_CANTEEN = 'I20701';
const NO_NAME = '업소명없음';

/** Every other food industry is a restaurant. */
const CATEGORIES_BY_INDUSTRY = new Map<string, Category>([
  ['I21001', 'bakery'], // Bread and doughnuts
  ['I21002', 'bakery'], // Rice cakes
  ['I21008', 'cafe'], // Ice cream and shaved ice
  ['I21201', 'cafe'],
]);

const storeRow = z.object({
  bizesId: idField,
  bizesNm: nameField,
  brchNm: textField,
  indsSclsCd: idField,
  rdnmAdr: textField,
  lnoAdr: textField,
  lat: degreesField,
  lon: degreesField,
});

function isEatery(industry: string): boolean {
  return industry.startsWith(FOOD) && !industry.startsWith(BARS) && industry !== STAFF_CANTEEN;
}

function readStoreRow(row: unknown): RowReading<Place> {
  const { data } = storeRow.safeParse(row);
  if (!data) return badRow(row, 'bizesId', STORE_SOURCE);

  const id = makeSourceId(STORE_SOURCE, data.bizesId);
  if (!isEatery(data.indsSclsCd) || data.bizesNm.replace(/\s/g, '') === NO_NAME) return leftOut(id);
  return keptIfInKorea({
    id,
    sourceIds: [id],
    name: data.bizesNm,
    branch: data.brchNm,
    category: CATEGORIES_BY_INDUSTRY.get(data.indsSclsCd) ?? 'restaurant',
    addressText: data.rdnmAdr || data.lnoAdr,
    lat: data.lat,
    lng: data.lon,
    details: null,
  });
}

/** Null for a row that the app does not show. */
export function parseStoreRow(row: unknown): Place | null {
  return readStoreRow(row).item;
}

export function listStores(
  portal: Portal,
  { west, south, east, north }: Bounds,
  signal?: AbortSignal,
): Promise<Listing<Place>> {
  const params = { minx: west, miny: south, maxx: east, maxy: north, indsLclsCd: FOOD };
  const call = { service, operation: 'storeListInRectangle', params, signal };
  return listAll(portal, call, readStoreRow);
}
