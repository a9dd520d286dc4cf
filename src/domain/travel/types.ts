import type { LatLng } from '@/domain/geo/distance';
import type { RegionCode } from '@/domain/geo/regions';

export interface Photo {
  url: string;
  thumbnailUrl: string;
  /** False when the licence forbids changes or is unknown: no cropping and no overlay. */
  mayAlter: boolean;
}

/** What sights, cultural facilities and festivals have in common. */
export interface Destination extends LatLng {
  /** The tourism service's content id. */
  id: string;
  regionCode: RegionCode;
  name: string;
  addressText: string;
  photo: Photo | null;
}

export const ATTRACTION_TYPES = ['sight', 'culture'] as const;
export type AttractionType = (typeof ATTRACTION_TYPES)[number];
export type DestinationKind = AttractionType | 'festival';

export interface Attraction extends Destination {
  type: AttractionType;
}

export interface Festival extends Destination {
  /** Calendar days as YYYY-MM-DD, both included. */
  startDate: string;
  endDate: string;
  /** The best that the list gives; `FestivalDetails` may name it more exactly. */
  venueText: string;
}

export interface FestivalDetails {
  venueText: string | null;
  hours: string | null;
  price: string | null;
  phone: string | null;
}
