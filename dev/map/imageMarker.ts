import L from 'leaflet';
import type { ImageRequireSource } from 'react-native';

import type { LatLng } from '@/domain/geo/distance';

/** What requiring an image gives on the web. */
interface WebImage {
  uri: string;
  width: number;
  height: number;
}

export function imageIcon(image: ImageRequireSource, anchorX: number = 0.5): L.Icon {
  const { uri, width, height } = image as unknown as WebImage;
  return L.icon({
    iconUrl: uri,
    // The bundler names only the 1x file, and serves the others beside it.
    iconRetinaUrl: uri.replace(/\.png$/, '@3x.png'),
    iconSize: [width, height],
    iconAnchor: [Math.round(width * anchorX), height / 2],
  });
}

export function createDecorativeMarker(
  at: LatLng,
  image: ImageRequireSource,
  anchorX?: number,
): L.Marker {
  return L.marker(at, {
    icon: imageIcon(image, anchorX),
    alt: '',
    interactive: false,
    keyboard: false,
  });
}

export function isActivationKey({ key }: KeyboardEvent): boolean {
  return key === 'Enter' || key === ' ';
}

interface ButtonOptions extends L.MarkerOptions {
  label: string;
  data: Record<string, string>;
  onPress: () => void;
}

/** Leaflet gives a marker its role and tab stop, but no name and no keys. */
export function imageButton(
  at: LatLng,
  { label, data, onPress, ...options }: ButtonOptions,
): L.Marker {
  const marker = L.marker(at, { ...options, alt: label, autoPanOnFocus: false });
  return marker.on({
    add: () => {
      const element = marker.getElement() as HTMLElement;
      element.setAttribute('aria-label', label);
      Object.assign(element.dataset, data);
    },
    click: onPress,
    keydown: ({ originalEvent }) => {
      if (!isActivationKey(originalEvent)) return;
      originalEvent.preventDefault();
      onPress();
    },
  });
}
