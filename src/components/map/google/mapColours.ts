import type { Palette } from '@/theme/palette';

export interface MapColours {
  land: string;
  water: string;
  park: string;
  lane: string;
  street: string;
  /** Keeps 4.5:1 on all of the above. */
  label: string;
  /** The inside of the walking circle. */
  reach: string;
}

/** Muted, so that the pins are the only strong colours on the map. */
const LIGHT: MapColours = {
  land: '#eef0f1',
  water: '#c6e0ee',
  park: '#d7eadb',
  lane: '#f9fafb',
  street: '#ffffff',
  label: '#525c6b',
  reach: 'rgba(13, 148, 136, 0.1)',
};

const DARK: MapColours = {
  land: '#1a2332',
  water: '#0f2f47',
  park: '#17332f',
  lane: '#222d3e',
  street: '#313d50',
  label: '#aeb7c4',
  reach: 'rgba(94, 234, 212, 0.1)',
};

export function mapColours({ isDark }: Palette): MapColours {
  return isDark ? DARK : LIGHT;
}
