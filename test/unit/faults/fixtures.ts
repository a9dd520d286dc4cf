import { boundsAround } from '@/domain/geo/bounds';
import { tilesCovering } from '@/domain/geo/tiles';

import {
  barrierFreeRow,
  busanRow,
  festivalRow,
  restaurantRow,
  sightRow,
  storeRow,
} from '../../../dev/sample/rows';

/** The centre of a store tile in Busan, the region that every source covers. */
export const POSITION = { lat: 35.165, lng: 129.165 };
/** Every list has one row for each name. Sorted. */
export const ROW_NAMES = ['갈매기', '돌담', '솔바람', '파도'];

const [TILE] = tilesCovering(boundsAround(POSITION, 0));

function createRows(createRow, firstId, fields = {}) {
  return ROW_NAMES.map((name, index) =>
    createRow({ id: String(firstId + index), name, region: 'busan', ...POSITION, ...fields }),
  );
}

export const PORTAL_DATA = {
  tour: [
    ...createRows(restaurantRow, 100, { menu: '돼지국밥' }),
    ...createRows(sightRow, 200, { description: '바닷가 산책로', hours: '09:00~18:00' }),
    ...createRows(sightRow, 300, { type: 'culture' }),
    ...createRows(festivalRow, 400, { start: '2020-01-01', end: '2999-12-31', venue: '백사장' }),
  ],
  stores: createRows(storeRow, 500),
  busanFood: createRows(busanRow, 600, { menu: '밀면' }),
  barrierFree: [barrierFreeRow({ contentid: '200' }, { exit: '경사로 있음' })],
};

/** `service` is the portal service that a source calls. `surveyKey` is its key in `Survey.sources`. */
export const PLACE_LIST_SOURCES = [
  {
    name: 'stores',
    service: 'stores',
    surveyKey: 'stores',
    selectResource: ({ resources }) => resources.storeTile(TILE),
  },
  {
    name: 'tourism restaurants',
    service: 'tour',
    surveyKey: 'tour',
    selectResource: ({ resources }) => resources.tourRestaurants('busan'),
  },
  {
    name: 'Busan restaurants',
    service: 'busan',
    surveyKey: 'cities',
    selectResource: ({ resources, sources }) => resources.cityList(sources.places.cityLists[0]),
  },
];

export const LIST_SOURCES = [
  ...PLACE_LIST_SOURCES,
  {
    name: 'sights',
    service: 'tour',
    selectResource: ({ resources }) => resources.attractions('busan', 'sight'),
  },
  {
    name: 'cultural facilities',
    service: 'tour',
    selectResource: ({ resources }) => resources.attractions('busan', 'culture'),
  },
  {
    name: 'festivals',
    service: 'tour',
    selectResource: ({ resources }) => resources.festivals('busan'),
  },
];

export const RECORD_SOURCES = [
  {
    name: 'menu',
    service: 'tour',
    rowId: '100',
    selectResource: ({ resources }) => resources.placeDetails('100'),
    expectedValue: { menuText: '돼지국밥', hours: null, closedDays: null, phone: null },
  },
  {
    name: 'description',
    service: 'tour',
    rowId: '200',
    selectResource: ({ resources }) => resources.description('200'),
    expectedValue: '바닷가 산책로',
  },
  {
    name: 'visit information',
    service: 'tour',
    rowId: '200',
    selectResource: ({ resources }) => resources.visitInfo('200', 'sight'),
    expectedValue: { hours: '09:00~18:00', closedDays: null, phone: null },
  },
  {
    name: 'festival details',
    service: 'tour',
    rowId: '400',
    selectResource: ({ resources }) => resources.festivalDetails('400'),
    expectedValue: { venueText: '백사장', hours: null, price: null, phone: null },
  },
  {
    name: 'accessibility',
    service: 'barrierFree',
    rowId: '200',
    selectResource: ({ resources }) => resources.accessibility('200'),
    expectedValue: [{ topic: 'entrance', text: '경사로 있음' }],
  },
];
