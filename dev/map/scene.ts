import type L from 'leaflet';

import type { MapColours } from '@/components/map/google/mapColours';
import type { LatLng } from '@/domain/geo/distance';
import type { Language } from '@/domain/language';

export interface GroundStyle {
  colours: MapColours;
  language: Language;
}

export interface Scene extends GroundStyle {
  pen: CanvasRenderingContext2D;
  size: L.Point;
  view: L.LatLngBounds;
  zoom: number;
  pointsPerMetre: number;
  project: (at: LatLng) => L.Point;
}

/** The zoom from which each level of detail is drawn. */
export const ZOOM = { province: 8, city: 11.5, district: 13 } as const;
