import type L from 'leaflet';

import type { LatLng } from '@/domain/geo/distance';

const BLOCK = { lat: 0.0007, lng: 0.00095 };
const SHARE_LEFT_OUT = 0.2;

/** From 0 to 1, and always the same for one crossing. */
function noise(row: number, column: number): number {
  return Math.abs(Math.sin(row * 12.99 + column * 78.23) * 43_758.55) % 1;
}

function crossing(row: number, column: number): LatLng {
  return {
    lat: (row + 0.3 * Math.sin(column * 0.45) + 0.4 * noise(row, 0)) * BLOCK.lat,
    lng: (column + 0.3 * Math.sin(row * 0.35) + 0.4 * noise(0, column)) * BLOCK.lng,
  };
}

/** A made-up, slightly uneven grid of side streets, which shows scale and movement anywhere. */
export function lanesIn(view: L.LatLngBounds): LatLng[][] {
  const lanes: LatLng[][] = [];
  const firstRow = Math.floor(view.getSouth() / BLOCK.lat) - 1;
  const firstColumn = Math.floor(view.getWest() / BLOCK.lng) - 1;
  for (let row = firstRow; row <= view.getNorth() / BLOCK.lat + 1; row++) {
    for (let column = firstColumn; column <= view.getEast() / BLOCK.lng + 1; column++) {
      const here = crossing(row, column);
      if (noise(row, column) > SHARE_LEFT_OUT) lanes.push([here, crossing(row + 1, column)]);
      if (noise(column, row) > SHARE_LEFT_OUT) lanes.push([here, crossing(row, column + 1)]);
    }
  }
  return lanes;
}
