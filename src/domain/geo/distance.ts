export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine. */
export function distanceM(from: LatLng, to: LatLng): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(halfLat ** 2 + cosines * halfLng ** 2));
}

export function nearestFirst<T>(
  items: readonly T[],
  from: LatLng,
  pointOf: (item: T) => LatLng,
): T[] {
  return items
    .map((item) => ({ item, metres: distanceM(from, pointOf(item)) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ item }) => item);
}
