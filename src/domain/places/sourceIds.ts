import type { Place } from './types';

/** Any other source is a city's list, under that city's name. */
export const STORE_SOURCE = 'store';
export const TOUR_SOURCE = 'tour';

export function makeSourceId(source: string, providerId: string): string {
  return `${source}:${providerId}`;
}

export function sourceOf(sourceId: string): string {
  return sourceId.slice(0, sourceId.indexOf(':'));
}

/** The tourism service's own id, by which menus and accessibility text are asked for. */
export function contentIdOf(place: Place): string | null {
  const sourceId = place.sourceIds.find((id) => id.startsWith(`${TOUR_SOURCE}:`));
  return sourceId?.slice(TOUR_SOURCE.length + 1) ?? null;
}

/** The tourism service keeps menus out of its lists: each takes a call of its own. */
export function isMenuPending(place: Place): boolean {
  return place.details === null && contentIdOf(place) !== null;
}
