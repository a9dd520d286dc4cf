import { boundsAround, contains, KOREA_BOUNDS } from '@/domain/geo/bounds';
import { REGION_OUTLINES, regionsTouching } from '@/domain/geo/outlines';
import { REGION_CODES, REGIONS } from '@/domain/geo/regions';

/** The approximate position of a city hall in each region. */
const CITY_HALLS = [
  ['seoul', 37.5665, 126.978],
  ['busan', 35.1796, 129.0756],
  ['daegu', 35.8714, 128.6014],
  ['incheon', 37.4563, 126.7052],
  ['gwangju', 35.1595, 126.8526],
  ['daejeon', 36.3504, 127.3845],
  ['ulsan', 35.5384, 129.3114],
  ['sejong', 36.48, 127.289],
  ['gyeonggi', 37.2636, 127.0286],
  ['gangwon', 37.8813, 127.7298],
  ['chungbuk', 36.6424, 127.489],
  ['chungnam', 36.8151, 127.1139],
  ['jeonbuk', 35.8242, 127.148],
  ['jeonnam', 34.9507, 127.4872],
  ['gyeongbuk', 36.5684, 128.7294],
  ['gyeongnam', 35.228, 128.6811],
  ['jeju', 33.4996, 126.5312],
];

const findRegionsAround = (lat, lng) => regionsTouching(boundsAround({ lat, lng }, 500));

test('there are 17 regions', () => {
  expect([...REGION_CODES].sort()).toEqual(CITY_HALLS.map(([code]) => code).sort());
});

describe.each(CITY_HALLS)('%s', (code, lat, lng) => {
  test('is the only region in a view of its city hall', () => {
    expect(findRegionsAround(lat, lng)).toEqual([code]);
  });

  test('has its centre inside its own outline', () => {
    expect(regionsTouching(boundsAround(REGIONS[code].centre, 0))).toEqual([code]);
  });

  test('has an outline inside the bounds of Korea', () => {
    const { polygons } = REGION_OUTLINES.find((outline) => outline.code === code);
    const vertices = polygons.flatMap(({ outer }) => outer);
    expect(vertices.length).toBeGreaterThan(3);
    expect(vertices.filter((vertex) => !contains(KOREA_BOUNDS, vertex))).toEqual([]);
  });
});

describe('regionsTouching', () => {
  test.each([
    ['Namtaeryeong', ['gyeonggi', 'seoul'], 37.4615, 126.9895],
    ['Bugae', ['gyeonggi', 'incheon'], 37.4885, 126.7435],
    ['Hwagae', ['gyeongnam', 'jeonnam'], 35.1875, 127.6225],
    ['Neoritjae', ['gwangju', 'jeonnam'], 35.0775, 126.9555],
  ])('on the border at %s returns %j', (_name, expected, lat, lng) => {
    expect(findRegionsAround(lat, lng).sort()).toEqual(expected);
  });

  test.each([
    ['Ulleungdo', 'gyeongbuk', 37.4845, 130.9057],
    ['Dokdo', 'gyeongbuk', 37.2417, 131.8667],
    ['Ganghwa', 'incheon', 37.7465, 126.488],
    ['Baengnyeongdo', 'incheon', 37.97, 124.71],
    ['Yeonpyeongdo', 'incheon', 37.665, 125.7],
    ['Heuksando', 'jeonnam', 34.684, 125.43],
    ['Geomundo', 'jeonnam', 34.028, 127.309],
    ['Chujado', 'jeju', 33.963, 126.296],
    ['Marado', 'jeju', 33.117, 126.267],
    ['Udo', 'jeju', 33.505, 126.955],
    ['Seonyudo', 'jeonbuk', 35.812, 126.413],
    ['Eocheongdo', 'jeonbuk', 36.119, 125.981],
    ['Jebudo', 'gyeonggi', 37.169, 126.623],
    ['Gunwi', 'daegu', 36.2428, 128.5728],
  ])('at %s includes %s', (_name, expected, lat, lng) => {
    expect(findRegionsAround(lat, lng)).toContain(expected);
  });

  test('returns all 17 regions for a nationwide view', () => {
    expect(regionsTouching(KOREA_BOUNDS)).toHaveLength(17);
  });

  test.each([
    ['Tokyo', 35.68, 139.69],
    ['Fukuoka', 33.59, 130.4],
    ['Tsushima', 34.2, 129.29],
    ['Pyongyang', 39.03, 125.75],
    ['Los Angeles', 34.05, -118.24],
  ])('returns no region at %s', (_name, lat, lng) => {
    expect(findRegionsAround(lat, lng)).toEqual([]);
  });
});
