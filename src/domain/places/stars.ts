import { lookUp, type Survey } from './survey';
import type { Place } from './types';

export interface Star {
  /** Unique, and the same for as long as the star lasts, whatever becomes of the place's ids. */
  key: string;
  createdAt: string;
  /** A copy, menu included, so that the star opens with no cache and no network. */
  place: Place;
  isDelisted: boolean;
}

export function createStar(place: Place, now: Date): Star {
  return {
    key: `${now.getTime()}-${place.id}`,
    createdAt: now.toISOString(),
    place,
    isDelisted: false,
  };
}

export type IsStarred = (place: Place) => boolean;

export function starredTest(stars: readonly Star[]): IsStarred {
  const ids = new Set(stars.flatMap(({ place }) => place.sourceIds));
  return (place) => ids.size > 0 && place.sourceIds.some((id) => ids.has(id));
}

function fingerprint(place: Place): string {
  return JSON.stringify(place, Object.keys({ ...place, ...place.details }).sort());
}

/** The stars that the survey changes, as they should now be saved. */
export function reviseStars(stars: readonly Star[], survey: Survey): Star[] {
  return stars.flatMap((star): Star[] => {
    const found = lookUp(star.place, survey);
    if (found === 'unknown') return [];
    if (found === 'gone') return star.isDelisted ? [] : [{ ...star, isDelisted: true }];
    const isCurrent = !star.isDelisted && fingerprint(found) === fingerprint(star.place);
    return isCurrent ? [] : [{ ...star, place: found, isDelisted: false }];
  });
}
