import { distanceM, nearestFirst } from '@/domain/geo/distance';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const DAEJEON = { lat: 36.3504, lng: 127.3845 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };

describe('distanceM', () => {
  // Arc lengths on a sphere with a radius of 6,371 km.
  test.each([
    ['identical points', 0, SEOUL, SEOUL],
    ['1° of latitude', 111_195, { lat: 36, lng: 127 }, { lat: 37, lng: 127 }],
    ['0.01° of longitude at 60° north', 556, { lat: 60, lng: 127 }, { lat: 60, lng: 127.01 }],
    ['1° across the antimeridian', 111_195, { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
    ['a 90° arc over the pole', 10_007_543, { lat: 45, lng: 0 }, { lat: 45, lng: 180 }],
  ])('of %s is %i m', (_description, expected, from, to) => {
    expect(distanceM(from, to)).toBeCloseTo(expected, 0);
  });

  test('between Seoul and Busan is 325 km in both directions', () => {
    expect(distanceM(SEOUL, BUSAN) / 1000).toBeCloseTo(325, 0);
    expect(distanceM(BUSAN, SEOUL) / 1000).toBeCloseTo(325, 0);
  });
});

describe('nearestFirst', () => {
  const getPoint = (point) => point;

  test('sorts by distance ascending', () => {
    expect(nearestFirst([BUSAN, SEOUL, DAEJEON], SEOUL, getPoint)).toEqual([SEOUL, DAEJEON, BUSAN]);
  });

  test('compares metres and not degrees', () => {
    const north = { ...SEOUL, lat: SEOUL.lat + 0.01 };
    const east = { ...SEOUL, lng: SEOUL.lng + 0.011 };
    expect(nearestFirst([north, east], SEOUL, getPoint)).toEqual([east, north]);
  });
});
