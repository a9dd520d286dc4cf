import L from 'leaflet';

import { ZOOM, type Scene } from './scene';
import { SKETCH } from './sketch';
import type { Feature } from './sketch/features';

const FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const CLEARANCE = 10;
const HALOS = {
  city: 'land',
  landmark: 'land',
  park: 'park',
  river: 'water',
  street: 'street',
} as const;

interface Spot {
  at: L.Point;
  angle: number;
}

/** The middle of the longest stretch on screen, turned to read from left to right. */
function spotAlong(points: L.Point[], screen: L.Bounds, textWidth: number): Spot | undefined {
  const [longest] = points
    .slice(1)
    .map((to, index) => L.LineUtil.clipSegment(points[index] ?? to, to, screen))
    .filter((stretch) => stretch !== false)
    .map(([from, to]) => ({ from, to, length: from.distanceTo(to) }))
    .sort((a, b) => b.length - a.length);
  if (!longest || longest.length < textWidth) return undefined;
  const { from, to } = longest;
  return { at: from.add(to).divideBy(2), angle: Math.atan((to.y - from.y) / (to.x - from.x)) };
}

function isLine({ kind }: Feature): boolean {
  return kind === 'street' || kind === 'river';
}

/** Places are named before streets, and a name that would touch another or an edge is left out. */
export function paintLabels({ pen, colours, language, project, size, view, zoom }: Scene): void {
  const screen = L.bounds([0, 0], size);
  const taken: L.Bounds[] = [];
  const inView = SKETCH.filter(({ bounds, minZoom }) => zoom >= minZoom && view.intersects(bounds))
    .filter(({ kind }) => (kind === 'city' ? zoom < ZOOM.city : zoom >= ZOOM.city))
    .sort((a, b) => Number(isLine(a)) - Number(isLine(b)));

  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillStyle = colours.label;
  pen.lineWidth = 3;

  for (const feature of inView) {
    const text = feature.name[language];
    if (!text) continue;
    pen.font = `${isLine(feature) ? '400 10px' : '600 11px'} ${FONT}`;
    const { width } = pen.measureText(text);
    const spot = isLine(feature)
      ? spotAlong(feature.line.map(project), screen, width)
      : { at: project(feature.bounds.getCenter()), angle: 0 };
    if (!spot) continue;

    const reach = L.point(Math.abs(Math.cos(spot.angle)), Math.abs(Math.sin(spot.angle)))
      .multiplyBy(width / 2)
      .add([CLEARANCE, CLEARANCE]);
    const box = L.bounds(spot.at.subtract(reach), spot.at.add(reach));
    if (!screen.contains(box) || taken.some((other) => other.overlaps(box))) continue;
    taken.push(box);

    pen.save();
    pen.translate(spot.at.x, spot.at.y);
    pen.rotate(spot.angle);
    pen.strokeStyle = colours[HALOS[feature.kind]];
    pen.strokeText(text, 0, 0);
    pen.fillText(text, 0, 0);
    pen.restore();
  }
}
