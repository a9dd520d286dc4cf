import { boundsAround } from '@/domain/geo/bounds';
import { snapToTiles } from '@/domain/geo/tiles';
import { createSurvey } from '@/domain/places/survey';

import { ORIGIN } from './places';

export function createSourceLists(items, { skippedIds = [], isComplete = true } = {}) {
  return { lists: [{ items, skippedIds }], isComplete };
}

/** A survey of the tile that contains `point`. An omitted source is complete and empty. */
export function createTileSurvey(sources = {}, point = ORIGIN) {
  const empty = createSourceLists([]);
  const bounds = snapToTiles(boundsAround(point, 0));
  return createSurvey(bounds, { tour: empty, cities: empty, stores: empty, ...sources });
}
