import outlineFile from '../../../assets/regions/regions.geo.json';

import { boundsAround, centreOf, overlaps, type Bounds } from './bounds';
import type { LatLng } from './distance';
import { REGION_CODES, REGIONS, type RegionCode } from './regions';

export interface Polygon {
  outer: LatLng[];
  holes: LatLng[][];
}

export interface RegionOutline {
  code: RegionCode;
  polygons: Polygon[];
}

/** The outlines are simplified, so the true border can lie this far from the drawn one. */
const BORDER_SLACK_DEGREES = 0.015;

/** Land that the outlines leave out or draw in another region, by who lists it today. */
const UNDRAWN_LAND: { code: RegionCode; bounds: Bounds }[] = [
  { code: 'daegu', bounds: { south: 36, west: 128.4, north: 36.34, east: 128.91 } }, // Gunwi
  { code: 'incheon', bounds: { south: 37.6, west: 124.55, north: 38, east: 125.8 } }, // Baengnyeong to Yeonpyeong
  { code: 'incheon', bounds: { south: 37.22, west: 126.42, north: 37.3, east: 126.54 } }, // Yeongheung and Seonjae
  { code: 'jeonbuk', bounds: { south: 36.09, west: 125.95, north: 36.15, east: 126.02 } }, // Eocheong
  { code: 'jeonnam', bounds: { south: 34, west: 125, north: 34.8, east: 125.6 } }, // Gageo to Hong
  { code: 'jeonnam', bounds: { south: 33.95, west: 127.2, north: 34.3, east: 127.45 } }, // Geomun
  { code: 'jeju', bounds: { south: 33.9, west: 126.25, north: 34.02, east: 126.4 } }, // Chuja
];

/** How far from a drawn coast to look for the region of an islet. */
const OFFSHORE_REACHES_M = [10_000, 35_000];

function toPolygon(rings: number[][][]): Polygon {
  const [outer = [], ...holes] = rings.map((ring) =>
    ring.map(([lng = 0, lat = 0]) => ({ lat, lng })),
  );
  return { outer, holes };
}

export const REGION_OUTLINES: RegionOutline[] = REGION_CODES.map((code) => ({
  code,
  polygons: outlineFile.features
    .filter(({ properties }) => properties.code === REGIONS[code].outlineCode)
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates as number[][][]] : (coordinates as number[][][][]),
    )
    .map(toPolygon),
}));

function ringHolds(ring: LatLng[], { lat, lng }: LatLng): boolean {
  const crossings = ring.filter((to, index) => {
    const from = ring[index - 1];
    if (!from || from.lat > lat === to.lat > lat) return false;
    return lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
  });
  return crossings.length % 2 === 1;
}

function ringPassesThrough(ring: LatLng[], bounds: Bounds): boolean {
  return ring.some((to, index) => {
    const from = ring[index - 1] ?? to;
    return overlaps(bounds, {
      south: Math.min(from.lat, to.lat) - BORDER_SLACK_DEGREES,
      west: Math.min(from.lng, to.lng) - BORDER_SLACK_DEGREES,
      north: Math.max(from.lat, to.lat) + BORDER_SLACK_DEGREES,
      east: Math.max(from.lng, to.lng) + BORDER_SLACK_DEGREES,
    });
  });
}

function polygonMeets({ outer, holes }: Polygon, bounds: Bounds): boolean {
  const centre = centreOf(bounds);
  if (ringHolds(outer, centre) && !holes.some((hole) => ringHolds(hole, centre))) return true;
  return [outer, ...holes].some((ring) => ringPassesThrough(ring, bounds));
}

function regionsOnLand(bounds: Bounds): RegionCode[] {
  return REGION_OUTLINES.filter(
    ({ code, polygons }) =>
      UNDRAWN_LAND.some((land) => land.code === code && overlaps(land.bounds, bounds)) ||
      polygons.some((polygon) => polygonMeets(polygon, bounds)),
  ).map(({ code }) => code);
}

/** Every region that may list a place inside the bounds. None outside Korea. */
export function regionsTouching(bounds: Bounds): RegionCode[] {
  const offshore = OFFSHORE_REACHES_M.map((reach) => boundsAround(centreOf(bounds), reach));
  for (const area of [bounds, ...offshore]) {
    const regions = regionsOnLand(area);
    if (regions.length > 0) return regions;
  }
  return [];
}
