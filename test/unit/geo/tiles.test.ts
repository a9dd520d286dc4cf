import * as fc from 'fast-check';

import { boundsAround, contains } from '@/domain/geo/bounds';
import { snapToTiles, tileOfKey, tilesCovering } from '@/domain/geo/tiles';
import { streetView } from '@/domain/geo/views';

import { assertProperty } from '../support/properties';

const anyPointInKorea = fc
  .tuple(fc.integer({ min: 330_000, max: 386_000 }), fc.integer({ min: 1_245_000, max: 1_319_000 }))
  .map(([lat, lng]) => ({ lat: lat / 10_000, lng: lng / 10_000 }));

function createViewSpanning(rowCount, columnCount) {
  return {
    south: 36.321,
    west: 127.421,
    north: 36.319 + rowCount / 100,
    east: 127.419 + columnCount / 100,
  };
}

describe('tilesCovering', () => {
  test('returns 0.01° tiles aligned to a fixed grid', () => {
    expect(tilesCovering(createViewSpanning(1, 2)).map(({ bounds }) => bounds)).toEqual([
      { south: 36.32, west: 127.42, north: 36.33, east: 127.43 },
      { south: 36.32, west: 127.43, north: 36.33, east: 127.44 },
    ]);
  });

  test('returns the same tile for different views inside it', () => {
    const smallerView = { south: 36.324, west: 127.426, north: 36.325, east: 127.427 };
    expect(tilesCovering(smallerView)).toEqual(tilesCovering(createViewSpanning(1, 1)));
  });

  test.each([
    [4, 3],
    [2, 6],
    [12, 1],
  ])('returns 12 distinct tiles for %i rows and %i columns', (rowCount, columnCount) => {
    const keys = tilesCovering(createViewSpanning(rowCount, columnCount)).map(({ key }) => key);
    expect(new Set(keys).size).toBe(12);
  });

  test.each([
    [13, 1],
    [4, 4],
    [300, 300],
  ])('returns null for %i rows and %i columns', (rowCount, columnCount) => {
    expect(tilesCovering(createViewSpanning(rowCount, columnCount))).toBeNull();
  });

  test('returns null for a view that wraps around the antimeridian', () => {
    expect(tilesCovering({ south: 30, west: 120, north: 40, east: -170 })).toBeNull();
  });

  test.each([
    ['the initial view of a tall phone', (centre) => streetView(centre, 2.3)],
    ['an 800 m walking radius', (centre) => boundsAround(centre, 800)],
  ])('covers every corner of %s anywhere in Korea', (_description, createView) => {
    assertProperty(
      fc.property(
        anyPointInKorea,
        fc.constantFrom('south', 'north'),
        fc.constantFrom('west', 'east'),
        (centre, latEdge, lngEdge) => {
          const view = createView(centre);
          const corner = { lat: view[latEdge], lng: view[lngEdge] };
          expect(tilesCovering(view).some(({ bounds }) => contains(bounds, corner))).toBe(true);
        },
      ),
    );
  });
});

test('tileOfKey restores a tile from its key', () => {
  const tiles = tilesCovering(createViewSpanning(4, 3));
  expect(tiles.map(({ key }) => tileOfKey(key))).toEqual(tiles);
});

test('snapToTiles expands the bounds to the tile grid', () => {
  const expected = { south: 36.32, west: 127.42, north: 36.36, east: 127.45 };
  expect(snapToTiles(createViewSpanning(4, 3))).toEqual(expected);
});
