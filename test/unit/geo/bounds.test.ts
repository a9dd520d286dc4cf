import { boundsAround, centreOf, contains, encloses, overlaps } from '@/domain/geo/bounds';
import { distanceM } from '@/domain/geo/distance';

import { ORIGIN } from '../support/places';

const BOUNDS = { south: 36, west: 127, north: 37, east: 129 };

test.each([
  [36.5, 128, true],
  [36, 127, true],
  [37, 129, true],
  [35.99, 128, false],
  [37.01, 128, false],
  [36.5, 126.99, false],
  [36.5, 129.01, false],
  [NaN, 128, false],
])('contains for the point %d, %d is %s', (lat, lng, expected) => {
  expect(contains(BOUNDS, { lat, lng })).toBe(expected);
});

describe.each([
  ['equal bounds', {}, true, true],
  ['smaller bounds', { south: 36.2, east: 128 }, true, true],
  ['bounds that extend north', { north: 38 }, false, true],
  ['bounds that extend west', { west: 126 }, false, true],
  ['disjoint bounds to the east', { west: 130, east: 131 }, false, false],
  ['disjoint bounds to the south', { south: 34, north: 35 }, false, false],
])('for %s', (_description, edges, isEnclosed, isOverlapping) => {
  const other = { ...BOUNDS, ...edges };

  test(`encloses is ${isEnclosed}`, () => {
    expect(encloses(BOUNDS, other)).toBe(isEnclosed);
  });

  test(`overlaps is ${isOverlapping} in both directions`, () => {
    expect(overlaps(BOUNDS, other)).toBe(isOverlapping);
    expect(overlaps(other, BOUNDS)).toBe(isOverlapping);
  });
});

test('centreOf returns the midpoint', () => {
  expect(centreOf(BOUNDS)).toEqual({ lat: 36.5, lng: 128 });
});

test.each([
  ['south', 'lat'],
  ['north', 'lat'],
  ['west', 'lng'],
  ['east', 'lng'],
])('boundsAround puts the %s edge at the radius', (edge, axis) => {
  const edgePoint = { ...ORIGIN, [axis]: boundsAround(ORIGIN, 800)[edge] };
  expect(distanceM(ORIGIN, edgePoint)).toBeCloseTo(800, 2);
});
