import { boundsAround, contains, encloses, type Bounds } from '@/domain/geo/bounds';

import { findNamesake, SAME_PLACE_M, sharesId } from './samePlace';
import { isMenuPending, sourceOf } from './sourceIds';
import type { Place } from './types';

/** What the sources list in an area, and how far that can be trusted. */
export interface Survey {
  bounds: Bounds;
  places: Place[];
  /** Sources whose every list for the area is current and was read to its end. */
  completeSources: string[];
  /** Whether a list has the id, or a damaged row that may be it. */
  mayList(sourceId: string): boolean;
}

/** What became of a place since a copy was made: today's record, `gone`, or `unknown`. */
export function lookUp(copy: Place, survey: Survey): Place | 'gone' | 'unknown' {
  if (!contains(survey.bounds, copy)) return 'unknown';
  if (!copy.sourceIds.every((id) => survey.completeSources.includes(sourceOf(id))))
    return 'unknown';

  // Ids change between quarters, so the name counts too.
  const current =
    survey.places.find((place) => sharesId(place, copy)) ?? findNamesake(copy, survey.places);
  // A menu that has not loaded again is no reason to lose the one in the copy.
  if (current)
    return isMenuPending(current) && copy.details ? { ...current, details: copy.details } : current;

  const isCertain =
    encloses(survey.bounds, boundsAround(copy, SAME_PLACE_M)) &&
    !copy.sourceIds.some(survey.mayList);
  return isCertain ? 'gone' : 'unknown';
}
