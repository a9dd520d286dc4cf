import { distanceM, type LatLng } from '@/domain/geo/distance';
import { nearestPlaces, type Viewpoint } from '@/domain/nearby/placeLists';
import { byScore } from '@/domain/rating/choices';
import type { RatedPlace } from '@/domain/rating/ratePlace';

/** In a straight line. */
export const WALKING_DISTANCE_M = 800;

export function isWalkable(from: LatLng, to: LatLng): boolean {
  return distanceM(from, to) <= WALKING_DISTANCE_M;
}

/** The scored places, by score and then distance. */
export function rankForWalk(
  places: readonly RatedPlace[],
  { from, concerns }: Viewpoint,
): RatedPlace[] {
  const scored = places.filter(({ scores }) => scores);
  return byScore(nearestPlaces(scored, from), concerns);
}
