import { distanceM, type LatLng } from '@/domain/geo/distance';
import { addTo } from '@/domain/matching/collections';

import { findNamesake } from './samePlace';
import { contentIdOf } from './sourceIds';
import type { Place } from './types';

/** Cells wider than the distance at which two listings can be one place. */
const CELLS_PER_DEGREE = 800;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);
/** One shop with two licences is listed twice, in one building. */
const RELISTED_M = 15;

function cellOf({ lat, lng }: LatLng): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);
}

function combine(first: Place, others: Place[]): Place {
  const all = [first, ...others];
  const withMenu = all.find(({ details }) => details?.menuText);
  return {
    ...first,
    sourceIds: [...new Set(all.flatMap(({ sourceIds }) => sourceIds))],
    addressText: all.find(({ addressText }) => addressText)?.addressText ?? '',
    // Null leaves the tourism service to be asked for the menu.
    details: withMenu?.details ?? (contentIdOf(first) ? null : first.details),
  };
}

/**
 * One place for each real one. The earliest listing gives the name, category and point, and the
 * curated ones (tourism and city lists) come first because they carry the name on the sign.
 */
export function mergePlaces(curated: readonly Place[], stores: readonly Place[]): Place[] {
  const firsts: Place[] = [];
  const duplicates = new Map<Place, Place[]>();
  const curatedNear = new Map<number, Place[]>();
  const storesByName = new Map<string, Place[]>();

  const findCurated = (place: Place): Place | null =>
    findNamesake(place, curatedNear.get(cellOf(place)) ?? []);
  const findRelisted = (store: Place): Place | undefined =>
    storesByName.get(store.name)?.find((other) => distanceM(store, other) <= RELISTED_M);

  for (const place of curated) {
    const first = findCurated(place);
    if (first) addTo(duplicates, first, place);
    else {
      firsts.push(place);
      for (const offset of NEIGHBOUR_OFFSETS) addTo(curatedNear, cellOf(place) + offset, place);
    }
  }
  for (const store of stores) {
    const first = findCurated(store) ?? findRelisted(store);
    if (first) addTo(duplicates, first, store);
    else {
      firsts.push(store);
      addTo(storesByName, store.name, store);
    }
  }
  return firsts.map((place) => {
    const others = duplicates.get(place);
    return others ? combine(place, others) : place;
  });
}
