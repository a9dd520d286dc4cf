import { darkPalette, lightPalette } from '@/theme/palette';

import { centredSvg, type Drawing } from './drawing';

const TEAL = lightPalette.accent.fill;
const WHITE = lightPalette.onAccent;
const MINT = lightPalette.accent.tint;

const STEPS = 120;
/** Where each dash of the centre line starts and ends, as shares of the road's height. */
const DASHES = [
  [0.07, 0.16],
  [0.28, 0.375],
  [0.45, 0.51],
  [0.575, 0.64],
] as const;

/** Points along the road, which winds up and narrows to a wisp. `side` is -1, 0 (centre) or 1. */
function roadLine(side: number, from: number = 0, to: number = 1): string {
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const along = from + ((to - from) * step) / STEPS;
    const centre = -10 * (1 - 0.25 * along) * Math.sin(along * 2.1 * Math.PI);
    return `${centre + side * 17 * (1 - along) ** 0.9},${0.5 - 38 * along}`;
  }).join(' ');
}

const CENTRE_LINE = DASHES.map(
  ([from, to]) =>
    `<polyline points="${roadLine(0, from, to)}" stroke-width="${2.7 - 2.2 * from}"/>`,
).join('');

const BOWL = `M-28 4H28Q30.2 4 30 6.2C29 17 22 25.6 12 29V32Q12 34 10 34H-10Q-12 34 -12 32V29
  C-22 25.6 -29 17 -30 6.2Q-30.2 4 -28 4Z`;

/** A rice bowl whose steam is a road. It fits a tile 100 units across. */
function mark(bowl: string, road: string): string {
  return `<mask id="dashes">
      <circle r="50" fill="white"/><g fill="none" stroke="black">${CENTRE_LINE}</g>
    </mask>
    <polygon points="${roadLine(-1)} ${roadLine(1, 1, 0)}" fill="${road}" mask="url(#dashes)"/>
    <path d="${BOWL}" fill="${bowl}"/>`;
}

function tile(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${TEAL}"/>
    ${mark(WHITE, MINT)}`;
}

/** Android's launchers may crop all but the middle 61% of an adaptive icon. */
const ADAPTIVE_SPAN = 150;

function brand(name: string, svg: string): Drawing {
  return { path: `brand/${name}`, svg, scales: [1] };
}

export const BRAND_DRAWINGS: Drawing[] = [
  brand('icon', centredSvg(1024, tile(0), 100)),
  brand('adaptive-foreground', centredSvg(1024, mark(WHITE, MINT), ADAPTIVE_SPAN)),
  brand('adaptive-monochrome', centredSvg(1024, mark(WHITE, WHITE), ADAPTIVE_SPAN)),
  brand('splash-light', centredSvg(640, mark(lightPalette.accent.ink, TEAL), 100)),
  brand('splash-dark', centredSvg(640, mark(darkPalette.text, darkPalette.accent.fill), 100)),
  brand('favicon', centredSvg(48, tile(22), 100)),
  // Shown at 72 points. One dense file, because a browser would take the 1x file of a set.
  brand('mark', centredSvg(216, tile(24), 100)),
];
