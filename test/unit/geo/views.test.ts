import { boundsAround, centreOf } from '@/domain/geo/bounds';
import { distanceM } from '@/domain/geo/distance';
import { hasMoved, streetView } from '@/domain/geo/views';

import { offsetBy } from '../../../dev/sample/rows';
import { ORIGIN } from '../support/places';

describe('streetView', () => {
  const view = streetView(ORIGIN, 2);

  test('is centred on the given point', () => {
    expect(distanceM(centreOf(view), ORIGIN)).toBeCloseTo(0);
  });

  test('has the given aspect ratio in metres', () => {
    const halfHeightM = distanceM(ORIGIN, { ...ORIGIN, lat: view.north });
    const halfWidthM = distanceM(ORIGIN, { ...ORIGIN, lng: view.east });
    expect(halfHeightM / halfWidthM).toBeCloseTo(2);
  });
});

describe('hasMoved', () => {
  const searched = boundsAround(ORIGIN, 450);
  const { south, north } = boundsAround(ORIGIN, 700);

  test.each([
    ['no change', false, searched],
    ['a 5 m pan', false, boundsAround(offsetBy(ORIGIN, 5, 0), 450)],
    ['a change of height only', false, { ...searched, south, north }],
    ['a 200 m pan east', true, boundsAround(offsetBy(ORIGIN, 200, 0), 450)],
    ['a 200 m pan north', true, boundsAround(offsetBy(ORIGIN, 0, 200), 450)],
    ['a zoom out', true, boundsAround(ORIGIN, 900)],
    ['a zoom in', true, boundsAround(ORIGIN, 225)],
  ])('after %s is %s', (_description, expected, view) => {
    expect(hasMoved(view, searched)).toBe(expected);
  });
});
