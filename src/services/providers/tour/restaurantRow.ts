import type { RegionCode } from '@/domain/geo/regions';
import { makeSourceId, TOUR_SOURCE } from '@/domain/places/sourceIds';
import type { Category, Place } from '@/domain/places/types';
import type { RowReading } from '@/services/portal/paging';

import { categoryFromName } from '../category';
import { textField } from '../fields';
import { badRow, keptIfInKorea, leftOut } from '../readings';

import { addressOf, belongsIn, listRow } from './listRow';

const BAKERY = 'FD030100';
const BARS = 'FD04';
const CAFES = 'FD05';

const restaurantRow = listRow.extend({ lclsSystm2: textField, lclsSystm3: textField });

function categoryOf(foodClass: string, name: string): Category {
  // The older classes had no bakery, so most bakeries are still filed as cafés.
  const named = categoryFromName(name);
  if (foodClass === BAKERY || named === 'bakery') return 'bakery';
  if (foodClass === '') return named ?? 'restaurant';
  return foodClass.startsWith(CAFES) ? 'cafe' : 'restaurant';
}

export function readTourRestaurantRow(row: unknown, region?: RegionCode): RowReading<Place> {
  const { data } = restaurantRow.safeParse(row);
  if (!data) return badRow(row, 'contentid', TOUR_SOURCE);

  const id = makeSourceId(TOUR_SOURCE, data.contentid);
  const foodClass = data.lclsSystm3 || data.lclsSystm2;
  if (!belongsIn(data, region, 'food') || foodClass.startsWith(BARS)) return leftOut(id);
  return keptIfInKorea({
    id,
    sourceIds: [id],
    name: data.title,
    branch: '',
    category: categoryOf(foodClass, data.title),
    addressText: addressOf(data),
    lat: data.mapy,
    lng: data.mapx,
    details: null,
  });
}

/** Null for a row that the app shows in no region. */
export function parseTourRestaurantRow(row: unknown): Place | null {
  return readTourRestaurantRow(row).item;
}
