import { boundsAround, centreOf, type Bounds } from './bounds';
import { distanceM, type LatLng } from './distance';

export const SEOUL_CITY_HALL: LatLng = { lat: 37.5665, lng: 126.978 };

const STREET_VIEW_WIDTH_M = 900;
const PAN_TOLERANCE = 0.05;
const ZOOM_TOLERANCE = 1.15;

/** A street-level view; `aspect` is its height over its width. */
export function streetView(centre: LatLng, aspect: number): Bounds {
  const { west, east } = boundsAround(centre, STREET_VIEW_WIDTH_M / 2);
  const { south, north } = boundsAround(centre, (STREET_VIEW_WIDTH_M / 2) * aspect);
  return { south, west, north, east };
}

function widthM(bounds: Bounds): number {
  const { lat } = centreOf(bounds);
  return distanceM({ lat, lng: bounds.west }, { lat, lng: bounds.east });
}

/** Height is left out, because it changes whenever the controls over the map do. */
export function hasMoved(view: Bounds, searched: Bounds): boolean {
  const zoom = widthM(view) / widthM(searched);
  const panM = distanceM(centreOf(view), centreOf(searched));
  return panM > widthM(view) * PAN_TOLERANCE || zoom > ZOOM_TOLERANCE || zoom < 1 / ZOOM_TOLERANCE;
}
