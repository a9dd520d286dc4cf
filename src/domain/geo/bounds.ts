import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLng } from './distance';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Providers file unknown positions far outside this box. */
export const KOREA_BOUNDS: Bounds = { south: 33, west: 124, north: 39, east: 132 };

export function contains(bounds: Bounds, { lat, lng }: LatLng): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function encloses(outer: Bounds, inner: Bounds): boolean {
  return (
    contains(outer, { lat: inner.south, lng: inner.west }) &&
    contains(outer, { lat: inner.north, lng: inner.east })
  );
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}

export function centreOf({ south, west, north, east }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The smallest box that holds the circle. */
export function boundsAround({ lat, lng }: LatLng, radiusM: number): Bounds {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return { south: lat - latSpan, west: lng - lngSpan, north: lat + latSpan, east: lng + lngSpan };
}
