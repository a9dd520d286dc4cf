import { centreOf, type Bounds } from '@/domain/geo/bounds';
import { RADIANS_PER_DEGREE } from '@/domain/geo/distance';
import type { PinKind } from '@/domain/places/pinKind';
import type { IsStarred } from '@/domain/places/stars';
import { isWaiting, type RatedPlace } from '@/domain/rating/ratePlace';
import type { Concern } from '@/domain/scoring/constants';
import { bandOf, lowestScore } from '@/domain/scoring/score';

/** One marker: `lead` is drawn, and stands for all of `places`. */
export interface Pin {
  lead: RatedPlace;
  places: RatedPlace[];
}

/** With the cells that the view's edges cut, this comes to about 100 at most. */
const WHOLE_CELLS = 70;
const MAX_COLUMNS = 8;
/** Cell sizes come in steps, so that a pan regroups nothing. */
const STEPS_PER_DOUBLING = 4;

function cellSize(view: Bounds): { lat: number; lng: number } {
  const squeeze = Math.cos(Math.round(centreOf(view).lat) * RADIANS_PER_DEGREE);
  const width = view.east - view.west;
  const height = (view.north - view.south) / squeeze;
  const smallest = Math.max(width / MAX_COLUMNS, Math.sqrt((width * height) / WHOLE_CELLS));
  const lng = 2 ** (Math.ceil(Math.log2(smallest) * STEPS_PER_DOUBLING) / STEPS_PER_DOUBLING);
  return { lat: lng * squeeze, lng };
}

/** Never by how high the score is, which would make every street look better than it is. */
function originRank(rated: RatedPlace): number {
  if (rated.scores) return rated.menu?.brand ? 2 : 1;
  if (rated.menu || rated.status === 'menuWaiting') return 3;
  return rated.hint ? 4 : 5;
}

const STARRED_BOOST = 10;

/** One pin for each screen cell that holds a place. */
export function groupIntoPins(
  places: readonly RatedPlace[],
  view: Bounds,
  isStarred: IsStarred,
): Pin[] {
  const size = cellSize(view);
  const rowLength = Math.ceil(360 / size.lng);
  const pins = new Map<number, Pin & { rank: number }>();
  for (const rated of places) {
    const row = rated.place.lat / size.lat;
    const column = rated.place.lng / size.lng;
    // Among equals the one nearest the cell's middle leads, which keeps neighbours apart.
    const offCentre = ((row % 1) - 0.5) ** 2 + ((column % 1) - 0.5) ** 2;
    const rank = originRank(rated) + offCentre - (isStarred(rated.place) ? STARRED_BOOST : 0);
    const cell = Math.floor(row) * rowLength + Math.floor(column);
    const pin = pins.get(cell);
    if (!pin) pins.set(cell, { lead: rated, rank, places: [rated] });
    else {
      pin.places.push(rated);
      if (rank < pin.rank) Object.assign(pin, { lead: rated, rank });
    }
  }
  return [...pins.values()];
}

export function pinKindOf(rated: RatedPlace, concerns: readonly Concern[]): PinKind {
  if (rated.scores) return bandOf(lowestScore(rated.scores, concerns));
  if (rated.hint) return `hint-${bandOf(lowestScore(rated.hint.scores, concerns))}`;
  return isWaiting(rated) ? 'waiting' : 'unscored';
}

/** The pin that holds the place, led by it even if a menu that loads later would lead with another. */
export function pinOfPlace(pins: readonly Pin[], placeId: string | null): Pin | null {
  for (const { places } of placeId === null ? [] : pins) {
    const lead = places.find(({ place }) => place.id === placeId);
    if (lead) return { lead, places };
  }
  return null;
}
