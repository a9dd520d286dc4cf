import type { LatLng } from '@/domain/geo/distance';

export const CATEGORIES = ['restaurant', 'bakery', 'cafe'] as const;
export type Category = (typeof CATEGORIES)[number];

/** What a source says of a visit, as plain text. */
export interface VisitInfo {
  hours: string | null;
  closedDays: string | null;
  phone: string | null;
}

export interface PlaceDetails extends VisitInfo {
  /** The menu as its owner typed it, with a line break between fields. Empty if there is none. */
  menuText: string;
}

/** One real place. A source gives it one id; merging keeps every source's. */
export interface Place extends LatLng {
  /** The first of `sourceIds`. */
  id: string;
  sourceIds: string[];
  name: string;
  /** The branch, where the source keeps it apart from the name. Often empty. */
  branch: string;
  category: Category;
  addressText: string;
  /** Set when the list itself carries the menu, as a city's does. */
  details: PlaceDetails | null;
}
