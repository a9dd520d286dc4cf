import { METRES_PER_DEGREE } from '@/domain/geo/distance';
import { mergePlaces } from '@/domain/places/merge';

function buildPlace(id, name, northM = 0, overrides = {}) {
  return {
    id,
    sourceIds: [id],
    name,
    branch: '',
    category: 'restaurant',
    addressText: '',
    details: null,
    lat: 36.35 + northM / METRES_PER_DEGREE,
    lng: 127.38,
    ...overrides,
  };
}

function mergeTourWithStore(tourName, storeName, distanceM) {
  return mergePlaces(
    [buildPlace('tour:1', tourName)],
    [buildPlace('store:1', storeName, distanceM)],
  );
}

describe('mergePlaces', () => {
  test.each([
    ['an identical name', '솔밭집', '솔밭집', 99],
    ['a company prefix', '솔밭집', '주식회사 솔밭집', 99],
    ['different spacing and case', 'Cafe 솔밭', 'CAFE솔밭', 99],
    ['a branch suffix', '솔밭집 둔산점', '솔밭집', 99],
    ['a shared prefix', '솔밭집손두부', '솔밭집', 39],
    ['a partial name at the same entrance', '솔밭돈까스', '솔밭', 9],
  ])('merges listings with %s', (_description, tourName, storeName, distanceM) => {
    expect(mergeTourWithStore(tourName, storeName, distanceM)).toMatchObject([
      { name: tourName, sourceIds: ['tour:1', 'store:1'] },
    ]);
  });

  test.each([
    ['an identical name over 100 m apart', '솔밭집', '솔밭집', 101],
    ['a shared prefix over 40 m apart', '솔밭집손두부', '솔밭집', 41],
    ['a partial name over 10 m apart', '솔밭돈까스', '솔밭', 11],
    ['only a dish name in common', '솔밭칼국수', '들녘칼국수', 0],
    ['only a generic name in common', '솔밭카페', '카페', 0],
    ['only one syllable in common', '솔밭집', '솔', 0],
  ])('keeps apart listings with %s', (_description, tourName, storeName, distanceM) => {
    expect(mergeTourWithStore(tourName, storeName, distanceM)).toHaveLength(2);
  });

  test('prefers an identical name to a nearer similar name', () => {
    const curated = [buildPlace('tour:1', '솔밭집손두부', 1), buildPlace('tour:2', '솔밭집', 60)];

    const places = mergePlaces(curated, [buildPlace('store:1', '솔밭집')]);

    expect(places.map(({ sourceIds }) => sourceIds)).toEqual([['tour:1'], ['tour:2', 'store:1']]);
  });

  test('merges a store that is listed twice in one building', () => {
    const stores = [buildPlace('store:1', '솔밭집'), buildPlace('store:2', '솔밭집', 14)];

    expect(mergePlaces([], stores)).toMatchObject([{ sourceIds: ['store:1', 'store:2'] }]);
  });

  test('keeps apart two branches of a chain on one street', () => {
    const stores = [buildPlace('store:1', '솔밭커피'), buildPlace('store:2', '솔밭커피', 60)];

    expect(mergePlaces([], stores)).toHaveLength(2);
  });

  test('uses the city list menu for a place that the tourism service also lists', () => {
    const details = { menuText: '돼지국밥', hours: null, closedDays: null, phone: null };
    const curated = [
      buildPlace('tour:1', '솔밭집'),
      buildPlace('busan:1', '솔밭집', 5, { details }),
    ];

    expect(mergePlaces(curated, [])).toMatchObject([{ id: 'tour:1', details }]);
  });
});
