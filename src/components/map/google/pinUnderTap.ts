import type { Bounds } from '@/domain/geo/bounds';
import { distanceM, nearestFirst, type LatLng } from '@/domain/geo/distance';
import { MIN_TARGET } from '@/theme/tokens';

import type { MapMarker } from '../types';

export interface Viewport {
  view: Bounds;
  /** In points. */
  width: number;
}

/**
 * On iOS Google centres on any marker that takes a tap, and `moveOnMarkerPress` is for Android
 * only. So pins let taps through to the map there, and this finds the one that was meant.
 */
export function pinUnderTap(
  markers: MapMarker[],
  tap: LatLng,
  { view, width }: Viewport,
): MapMarker | undefined {
  const [nearest] = nearestFirst(markers, tap, (marker) => marker);
  const reachDegrees = ((view.east - view.west) / width) * (MIN_TARGET / 2);
  const reachM = distanceM(tap, { lat: tap.lat, lng: tap.lng + reachDegrees });
  return nearest && distanceM(tap, nearest) <= reachM ? nearest : undefined;
}
