import type L from 'leaflet';

import { pinImage, pinLayer } from '@/components/map/pinImages';
import type { MapMarker } from '@/components/map/types';
import { nearestFirst } from '@/domain/geo/distance';

import { imageIcon, isActivationKey } from './imageMarker';
import { preloadPins } from './preloadPins';

/** A pin's y position is added to its z-index, so this exceeds any screen height. */
const Z_INDEX_PER_LAYER = 10_000;

function getPinKey({ id, kind, isStarred }: MapMarker): string {
  return [id, kind, isStarred].join('|');
}

/** Draws pins as plain images. Creating an `L.Marker` for each would dominate the benchmark. */
export class PinLayer {
  private markers = new Map<string, MapMarker>();
  private readonly elements = new Map<string, HTMLElement>();

  constructor(
    private readonly map: L.Map,
    private readonly onPress: (id: string) => void,
  ) {
    preloadPins();
    map.on('zoom viewreset', () => this.updateElements());
  }

  show(markers: MapMarker[]): void {
    this.markers = new Map(markers.map((marker) => [getPinKey(marker), marker]));
    for (const [key, element] of this.elements) {
      if (this.markers.has(key)) continue;
      element.remove();
      this.elements.delete(key);
    }
    this.updateElements();
  }

  private updateElements(): void {
    for (const [key, marker] of this.markers) {
      const element = this.elements.get(key) ?? this.addElement(marker);
      const { x, y } = this.map.latLngToLayerPoint(marker);
      element.style.transform = `translate(${x}px, ${y}px)`;
      element.style.zIndex = String(pinLayer(marker) * Z_INDEX_PER_LAYER + y);
      element.ariaLabel = marker.label;
    }
  }

  private addElement(marker: MapMarker): HTMLElement {
    const element = imageIcon(pinImage(marker)).createIcon();
    element.role = 'button';
    element.tabIndex = 0;
    element.dataset.pin = marker.kind;
    element.classList.add('leaflet-interactive');
    element.onkeydown = (event) => {
      if (!isActivationKey(event)) return;
      event.preventDefault();
      this.onPress(marker.id);
    };
    this.map.getPane('markerPane')?.append(element);
    this.elements.set(getPinKey(marker), element);
    return element;
  }

  /** Returns false if the click was not on a pin. */
  handleClick({ originalEvent, latlng }: L.LeafletMouseEvent): boolean {
    const markers = [...this.markers.values()];
    const target = markers.find(
      (marker) => this.elements.get(getPinKey(marker)) === originalEvent.target,
    );
    if (!target) return false;

    // A pin's transparent margin can cover its neighbour. A screen reader's click has no position.
    const hasPosition = originalEvent.detail > 0;
    const [nearest = target] = hasPosition
      ? nearestFirst([target, ...markers], latlng, (marker) => marker)
      : [];
    this.onPress(nearest.id);
    return true;
  }
}
