import { nearestFirst, type LatLng } from '@/domain/geo/distance';
import { byScore } from '@/domain/rating/choices';
import { isWaiting, type RatedPlace } from '@/domain/rating/ratePlace';
import type { Band, Concern } from '@/domain/scoring/constants';
import { bandOf, lowestScore } from '@/domain/scoring/score';

export const PLACE_ORDERS = ['score', 'distance'] as const;
export type PlaceOrder = (typeof PLACE_ORDERS)[number];

const PLACE_GROUPS = ['scored', 'hinted', 'waiting', 'unscored'] as const;
export type PlaceGroup = (typeof PLACE_GROUPS)[number];

export interface Viewpoint {
  from: LatLng;
  concerns: readonly Concern[];
}

function groupOf(rated: RatedPlace): PlaceGroup {
  if (rated.scores) return 'scored';
  if (rated.hint) return 'hinted';
  return isWaiting(rated) ? 'waiting' : 'unscored';
}

export function nearestPlaces(places: readonly RatedPlace[], from: LatLng): RatedPlace[] {
  return nearestFirst(places, from, ({ place }) => place);
}

/** Scored places first. Hints stay out of the ranking, so only distance orders the other groups. */
export function groupPlaces(
  places: readonly RatedPlace[],
  order: PlaceOrder,
  { from, concerns }: Viewpoint,
): { group: PlaceGroup; places: RatedPlace[] }[] {
  const nearest = nearestPlaces(places, from);
  return PLACE_GROUPS.map((group) => {
    const members = nearest.filter((rated) => groupOf(rated) === group);
    return {
      group,
      places: group === 'scored' && order === 'score' ? byScore(members, concerns) : members,
    };
  }).filter((section) => section.places.length > 0);
}

export function countBands(
  places: readonly RatedPlace[],
  concerns: readonly Concern[],
): Record<Band, number> {
  const counts = { safe: 0, moderate: 0, caution: 0 };
  for (const { scores } of places) {
    if (scores) counts[bandOf(lowestScore(scores, concerns))] += 1;
  }
  return counts;
}
