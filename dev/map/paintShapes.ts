import L from 'leaflet';

import type { LatLng } from '@/domain/geo/distance';
import { REGION_OUTLINES } from '@/domain/geo/outlines';

import { lanesIn } from './lanes';
import { ZOOM, type Scene } from './scene';
import { SKETCH } from './sketch';
import type { Feature } from './sketch/features';

const LANE_WIDTH_M = 8;

const LAND = REGION_OUTLINES.flatMap(({ polygons }) =>
  polygons.map(({ outer }) => ({ outer, bounds: L.latLngBounds(outer) })),
);

function pathOf({ project }: Scene, lines: LatLng[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.map(project).forEach(({ x, y }, index) => (index ? path.lineTo(x, y) : path.moveTo(x, y)));
  }
  return path;
}

function stroke(scene: Scene, lines: LatLng[][], colour: string, widthM: number): void {
  scene.pen.strokeStyle = colour;
  scene.pen.lineWidth = Math.max(1.2, widthM * scene.pointsPerMetre);
  scene.pen.stroke(pathOf(scene, lines));
}

export function paintShapes(scene: Scene): void {
  const { pen, colours, size, view, zoom } = scene;
  const near = view.pad(2);
  const sketched = (kind: Feature['kind']): Feature[] =>
    SKETCH.filter((it) => it.kind === kind && zoom >= it.minZoom && near.intersects(it.bounds));

  pen.fillStyle = colours.water;
  pen.fillRect(0, 0, size.x, size.y);

  const shores = LAND.filter(({ bounds }) => view.intersects(bounds)).map(({ outer }) => outer);
  const land = pathOf(scene, shores);
  pen.fillStyle = colours.land;
  pen.fill(land);

  if (zoom >= ZOOM.district) {
    pen.save();
    pen.clip(land);
    stroke(scene, lanesIn(view), colours.lane, LANE_WIDTH_M);
    pen.restore();
  } else {
    stroke(scene, shores, colours.street, 0);
  }

  pen.fillStyle = colours.park;
  for (const { line, widthM } of sketched('park')) {
    pen.fill(pathOf(scene, [line]));
    stroke(scene, [[...line, ...line.slice(0, 1)]], colours.park, widthM);
  }
  for (const { line, widthM } of sketched('river')) stroke(scene, [line], colours.water, widthM);
  for (const { line, widthM } of sketched('street')) stroke(scene, [line], colours.street, widthM);
}
