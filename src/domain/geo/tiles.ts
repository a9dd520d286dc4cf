import type { Bounds } from './bounds';

/** A fixed 0.01° square, so that overlapping views ask for, and cache, the same things. */
export interface Tile {
  key: string;
  bounds: Bounds;
}

const TILES_PER_DEGREE = 100;
export const MAX_TILES_PER_SEARCH = 12;

function blockBounds({ south, west, north, east }: Bounds): Bounds {
  return {
    south: south / TILES_PER_DEGREE,
    west: west / TILES_PER_DEGREE,
    north: (north + 1) / TILES_PER_DEGREE,
    east: (east + 1) / TILES_PER_DEGREE,
  };
}

function tileAt(row: number, column: number): Tile {
  return {
    key: `${row},${column}`,
    bounds: blockBounds({ south: row, north: row, west: column, east: column }),
  };
}

/** The first and last row and column that the bounds reach. */
function blockOver({ south, west, north, east }: Bounds): Bounds {
  const index = (degrees: number): number => Math.floor(degrees * TILES_PER_DEGREE);
  return { south: index(south), west: index(west), north: index(north), east: index(east) };
}

export function tileOfKey(key: string): Tile {
  const [row = NaN, column = NaN] = key.split(',').map(Number);
  return tileAt(row, column);
}

/** The bounds grown to the edges of the tiles that cover them. */
export function snapToTiles(bounds: Bounds): Bounds {
  return blockBounds(blockOver(bounds));
}

/** Null when the bounds take more tiles than one search may ask for. */
export function tilesCovering(bounds: Bounds): Tile[] | null {
  const { south, west, north, east } = blockOver(bounds);
  const columns = east - west + 1;
  const count = (north - south + 1) * columns;
  if (count > MAX_TILES_PER_SEARCH || columns < 1) return null;
  return Array.from({ length: count }, (_, index) =>
    tileAt(south + Math.floor(index / columns), west + (index % columns)),
  );
}
