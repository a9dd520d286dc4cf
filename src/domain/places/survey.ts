import { boundsAround, contains, encloses, type Bounds } from '@/domain/geo/bounds';

import { mergePlaces } from './merge';
import { findNamesake, SAME_PLACE_M, sharesId } from './samePlace';
import { isMenuPending, sourceOf, STORE_SOURCE, TOUR_SOURCE } from './sourceIds';
import type { Place } from './types';

/** What one kind of source has given for an area. */
export interface SourceLists {
  lists: readonly { items: Place[]; skippedIds: (string | null)[] }[];
  /** Every list that the area needs is here, current, and read to its end. */
  isComplete: boolean;
}

type AreaSources = Record<'tour' | 'cities' | 'stores', SourceLists>;

/** The places of an area, with the lists that they came from. */
export interface Survey {
  bounds: Bounds;
  places: Place[];
  sources: AreaSources;
}

/** `bounds` are those of the store tiles; the other lists span a region and are cut to fit. */
export function createSurvey(bounds: Bounds, sources: AreaSources): Survey {
  const curated = [...sources.tour.lists, ...sources.cities.lists].flatMap(({ items }) =>
    items.filter((place) => contains(bounds, place)),
  );
  const stores = sources.stores.lists.flatMap(({ items }) => items);
  return { bounds, sources, places: mergePlaces(curated, stores) };
}

function listsFor(sourceId: string, { sources }: Survey): SourceLists {
  const source = sourceOf(sourceId);
  if (source === STORE_SOURCE) return sources.stores;
  return source === TOUR_SOURCE ? sources.tour : sources.cities;
}

/** Whether a list has the id, or a damaged row that may be it. */
function mayBeListed(sourceId: string, survey: Survey): boolean {
  return listsFor(sourceId, survey).lists.some(
    ({ items, skippedIds }) =>
      skippedIds.some((id) => id === null || id === sourceId) ||
      items.some(({ id }) => id === sourceId),
  );
}

/** What became of a place since a copy was made: today's record, `gone`, or `unknown`. */
export function lookUp(copy: Place, survey: Survey): Place | 'gone' | 'unknown' {
  if (!contains(survey.bounds, copy)) return 'unknown';
  if (!copy.sourceIds.every((id) => listsFor(id, survey).isComplete)) return 'unknown';

  // Ids change between quarters, so the name counts too.
  const current =
    survey.places.find((place) => sharesId(place, copy)) ?? findNamesake(copy, survey.places);
  const lostIds = copy.sourceIds.filter((id) => !current?.sourceIds.includes(id));
  if (lostIds.some((id) => mayBeListed(id, survey))) return 'unknown';
  if (!current)
    return encloses(survey.bounds, boundsAround(copy, SAME_PLACE_M)) ? 'gone' : 'unknown';

  // A menu that has not loaded again is no reason to lose the one in the copy.
  return isMenuPending(current) && copy.details ? { ...current, details: copy.details } : current;
}
