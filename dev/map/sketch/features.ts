import L from 'leaflet';

import type { LatLng } from '@/domain/geo/distance';
import type { Language } from '@/domain/language';

import { ZOOM } from '../scene';

export interface Feature {
  kind: 'city' | 'landmark' | 'park' | 'river' | 'street';
  name: Record<Language, string>;
  line: LatLng[];
  bounds: L.LatLngBounds;
  widthM: number;
  minZoom: number;
}

/** `names` is "한국어|English", or empty. `points` is "lat,lng lat,lng …". */
function shape(names: string, points: string): Pick<Feature, 'name' | 'line' | 'bounds'> {
  const [ko = '', en = ''] = names.split('|');
  const line = points.split(' ').map((pair) => {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    return { lat, lng };
  });
  return { name: { ko, en }, line, bounds: L.latLngBounds(line) };
}

export function city(names: string, point: string): Feature {
  return { ...shape(names, point), kind: 'city', widthM: 0, minZoom: ZOOM.province };
}

export function landmark(names: string, point: string): Feature {
  return { ...shape(names, point), kind: 'landmark', widthM: 0, minZoom: ZOOM.city };
}

/** The width is that of a rim, which rounds its corners. */
export function park(names: string, points: string, widthM: number = 20): Feature {
  return { ...shape(names, points), kind: 'park', widthM, minZoom: ZOOM.city };
}

export function river(names: string, widthM: number, points: string): Feature {
  const minZoom = widthM >= 100 ? ZOOM.province : ZOOM.city;
  return { ...shape(names, points), kind: 'river', widthM, minZoom };
}

export function street(names: string, widthM: number, points: string): Feature {
  const minZoom = widthM >= 24 ? ZOOM.city : ZOOM.district;
  return { ...shape(names, points), kind: 'street', widthM, minZoom };
}
