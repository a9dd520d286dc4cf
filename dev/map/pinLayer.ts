import type L from 'leaflet';

import { pinImage, pinLayer } from '@/components/map/pinImages';
import type { MapMarker } from '@/components/map/types';
import { nearestFirst } from '@/domain/geo/distance';

import { imageButton, imageIcon } from './imageMarker';
import { preloadPins } from './preloadPins';

/** Leaflet adds a marker's y to its z-index, so layers must lie further apart than any screen. */
const LAYER_GAP = 10_000;

function signature({ id, lat, lng, kind, isStarred, label }: MapMarker): string {
  return [id, lat, lng, kind, isStarred, label].join('|');
}

/** Touches only the pins that changed. */
export class PinLayer {
  private markers: MapMarker[] = [];
  private readonly drawn = new Map<string, L.Marker>();

  constructor(
    private readonly map: L.Map,
    private readonly onPress: (id: string) => void,
  ) {
    preloadPins();
  }

  show(markers: MapMarker[]): void {
    this.markers = markers;
    const wanted = new Map(markers.map((marker) => [signature(marker), marker]));
    for (const [key, pin] of this.drawn) {
      if (wanted.has(key)) continue;
      pin.remove();
      this.drawn.delete(key);
    }
    for (const [key, marker] of wanted) {
      if (!this.drawn.has(key)) this.drawn.set(key, this.pinFor(marker).addTo(this.map));
    }
  }

  private pinFor(marker: MapMarker): L.Marker {
    return imageButton(marker, {
      icon: imageIcon(pinImage(marker)),
      zIndexOffset: pinLayer(marker) * LAYER_GAP,
      label: marker.label,
      data: { pin: marker.kind },
      onPress: (event) => this.onPress(this.meantBy(event, marker).id),
    });
  }

  /** The clear margin of one pin can cover its neighbour. */
  private meantBy(event: MouseEvent | KeyboardEvent, hit: MapMarker): MapMarker {
    if (!(event instanceof MouseEvent) || event.detail === 0) return hit;
    const tap = this.map.mouseEventToLatLng(event);
    return nearestFirst([hit, ...this.markers], tap, (marker) => marker)[0] ?? hit;
  }
}
