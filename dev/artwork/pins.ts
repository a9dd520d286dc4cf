import type { MapMarker } from '@/components/map/types';
import type { Band } from '@/domain/scoring/constants';
import { lightPalette as palette } from '@/theme/palette';
import { MIN_TARGET } from '@/theme/tokens';

import { centredSvg, SCREEN_SCALES, type Drawing } from './drawing';

const WHITE = palette.card;
const POSITION_BLUE = '#2563eb';
/** Wider than a pin's canvas, to clear the corners of a starred pin. */
const RING_SIZE = 56;

const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="0.6" stdDeviation="0.9" flood-color="#0f172a" flood-opacity="0.38"/>
</filter>`;

const disc = (r: number): string => `M0 ${-r}A${r} ${r} 0 0 1 0 ${r}A${r} ${r} 0 0 1 0 ${-r}Z`;

const BAND_ART: Record<Band, { shape: string; symbol: string; ink: string }> = {
  safe: { shape: disc(13), symbol: 'M-5.4 0.4L-1.7 4.1L5.4 -3.9', ink: '#052e16' },
  moderate: {
    shape:
      'M-7 -11.8H7Q11.8 -11.8 11.8 -7V7Q11.8 11.8 7 11.8H-7Q-11.8 11.8 -11.8 7V-7Q-11.8 -11.8 -7 -11.8Z',
    symbol: 'M-5.2 0H5.2',
    ink: '#451a03',
  },
  caution: {
    shape:
      'M-2.9 -14.2A3.35 3.35 0 0 1 2.9 -14.2L14.3 5.6A3.35 3.35 0 0 1 11.4 10.6H-11.4A3.35 3.35 0 0 1 -14.3 5.6Z',
    symbol: 'M0 -6.6V0.2M0 5.3V5.4',
    ink: WHITE,
  },
};

function outlined(shape: string, fill: string, outline: number = 2): string {
  return `<path d="${shape}" fill="${fill}" stroke="${WHITE}" stroke-width="${outline * 2}"
    paint-order="stroke" filter="url(#shadow)"/>`;
}

function scoredPin(band: Band): string {
  const { shape, symbol, ink } = BAND_ART[band];
  return `${outlined(shape, palette[band].fill)}
    <path d="${symbol}" fill="none" stroke="${ink}" stroke-width="3"/>`;
}

function hintPin(band: Band): string {
  return `${outlined(disc(6.5), palette.neutral.fill, 1.5)}
    <g transform="translate(6 5.5) scale(0.29)">
      ${outlined(BAND_ART[band].shape, palette[band].fill, 4.4)}
    </g>`;
}

/** `reach` is how far from the centre its star sits. */
const PINS: Record<MapMarker['kind'], { art: string; reach?: number }> = {
  safe: { art: scoredPin('safe'), reach: 12 },
  moderate: { art: scoredPin('moderate'), reach: 12 },
  caution: { art: scoredPin('caution'), reach: 12 },
  'hint-safe': { art: hintPin('safe'), reach: 8 },
  'hint-moderate': { art: hintPin('moderate'), reach: 8 },
  'hint-caution': { art: hintPin('caution'), reach: 8 },
  unscored: { art: outlined(disc(5), palette.neutral.fill, 1.5), reach: 7.5 },
  waiting: {
    art: `<circle r="5.5" fill="none" stroke="${WHITE}" stroke-opacity="0.75" stroke-width="3"/>
      <circle r="5.5" fill="none" stroke="${palette.secondary}" stroke-width="1.6"
        pathLength="12" stroke-dasharray="0.9 1.1"/>`,
    reach: 8,
  },
  destination: {
    art: `<g transform="rotate(45) scale(1.06)">
        ${outlined(BAND_ART.moderate.shape, palette.accent.fill)}
      </g>
      <path d="M-4 7V-6.5H6L3.4 -3L6 0.5H-4" fill="${WHITE}" stroke="${WHITE}" stroke-width="1.8"/>`,
  },
};

function starBadge(reach: number): string {
  const points = Array.from({ length: 10 }, (_, index) => {
    const radius = index % 2 === 0 ? 4.3 : 2;
    const angle = (index * Math.PI) / 5;
    return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`;
  });
  return `<g transform="translate(${reach} ${-reach})">
    ${outlined(disc(6.6), palette.text, 1.3)}
    <polygon points="${points.join(' ')}" fill="${WHITE}" stroke="${WHITE}" stroke-width="0.7"/>
  </g>`;
}

const HIGHLIGHT = `<circle r="25" fill="${palette.accent.fill}" fill-opacity="0.2"
    stroke="${WHITE}" stroke-width="4.5"/>
  <circle r="25" fill="none" stroke="${palette.accent.fill}" stroke-width="2.5"/>`;

const POSITION = `<circle r="19" fill="${POSITION_BLUE}" fill-opacity="0.2"/>
  ${outlined(disc(6.5), POSITION_BLUE, 2.5)}`;

function pin(name: string, art: string, size: number = MIN_TARGET): Drawing {
  return { path: `pins/${name}`, svg: centredSvg(size, SHADOW + art), scales: SCREEN_SCALES };
}

export const PIN_DRAWINGS: Drawing[] = [
  ...Object.entries(PINS).flatMap(([kind, { art, reach }]) => [
    pin(kind, art),
    ...(reach ? [pin(`${kind}-starred`, art + starBadge(reach))] : []),
  ]),
  pin('highlight', HIGHLIGHT, RING_SIZE),
  pin('position', POSITION),
];
