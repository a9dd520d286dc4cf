import type { ComponentType } from 'react';

import type { Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';
import type { RegionOutline } from '@/domain/geo/outlines';
import type { RegionCode } from '@/domain/geo/regions';
import type { PinKind } from '@/domain/places/pinKind';

export interface MapMarker extends LatLng {
  id: string;
  /** `destination` marks the sight at the centre of a walking circle. */
  kind: PinKind | 'destination';
  isStarred: boolean;
  /** What a screen reader says. */
  label: string;
}

export interface MapRegion extends RegionOutline {
  /** What a screen reader says; the drawn label is a bundled image in the app's language. */
  label: string;
}

/** A map draws what it is given and decides nothing. */
export interface MapViewProps {
  label: string;
  /** Shown whole and centred: at first, and again whenever a new object is given. */
  camera: Bounds;
  markers?: MapMarker[];
  /** Ringed, to show which pin the card is about. */
  highlight?: LatLng | null;
  userPosition?: LatLng | null;
  regions?: MapRegion[];
  circle?: { centre: LatLng; radiusM: number };
  /** Points of the map that lie under controls. The camera and the map's own marks avoid them. */
  padding?: { top: number; bottom: number };
  /** No panning or zooming, for a map inside a scrolling page. */
  isStill?: boolean;
  /** True while another screen or tab covers the map. */
  isHidden?: boolean;
  /** The view inside the padding: once the map is ready, and after each move. */
  onViewChange?: (view: Bounds) => void;
  onMarkerPress?: (id: string) => void;
  onRegionPress?: (code: RegionCode) => void;
  onBackgroundPress?: () => void;
  onTilesLoaded?: () => void;
}

export type MapComponent = ComponentType<MapViewProps>;
