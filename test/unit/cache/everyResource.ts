import { tileOfKey } from '@/domain/geo/tiles';

const visit = { hours: '11:00~21:00', closedDays: '매주 월요일', phone: null };
const menu = { ...visit, menuText: '김치찌개\n된장찌개 / 비빔밥' };
const position = { lat: 36.3271, lng: 127.4283, addressText: '대전광역시 중구 밥길로 1' };
const listing = (items, skippedIds = []) => ({ items, skippedIds });

export const placeOf = (id, name, overrides = {}) => ({
  id,
  sourceIds: [id],
  name,
  branch: '',
  category: 'restaurant',
  ...position,
  details: null,
  ...overrides,
});

const photo = {
  url: 'https://example.org/1.jpg',
  thumbnailUrl: 'https://example.org/1s.jpg',
  mayAlter: true,
};
const destination = { regionCode: 'daejeon', ...position, photo: null };

/** A factory of `Resources`, its arguments, and a value that it may hold. */
export const EVERY_RESOURCE = [
  [
    'storeTile',
    [tileOfKey('3632,12742')],
    listing(
      [
        placeOf('store:A1', '느티나무칼국수'),
        placeOf('store:A2', '구름커피', { branch: '은행점', category: 'cafe' }),
        placeOf('store:A3', '새벽빵집', { category: 'bakery', addressText: '' }),
      ],
      ['store:A4', null],
    ),
  ],
  ['storeTile', [tileOfKey('3640,12750')], listing([])],
  ['tourRestaurants', ['daejeon'], listing([placeOf('tour:101', '돌담식당')])],
  [
    'cityList',
    [{ region: 'busan' }],
    listing([placeOf('busan:7', '갈매기밥상', { details: menu }), placeOf('busan:8', '파도국밥')]),
  ],
  ['placeDetails', ['101'], menu],
  [
    'attractions',
    ['daejeon', 'sight'],
    listing([
      { ...destination, id: '201', name: '솔바람공원', type: 'sight', photo },
      { ...destination, id: '202', name: '달빛전망대', type: 'sight' },
    ]),
  ],
  [
    'attractions',
    ['daejeon', 'culture'],
    listing([{ ...destination, id: '203', name: '옹기박물관', type: 'culture' }]),
  ],
  ['description', ['201'], '소나무가 많은 공원.\n산책로가 있다.'],
  ['description', ['202'], null],
  ['visitInfo', ['201', 'sight'], visit],
  ['accessibility', ['201'], [{ topic: 'entrance', text: '주출입구에 턱이 있음' }]],
  ['accessibility', ['202'], []],
  [
    'festivals',
    ['daejeon'],
    listing([
      {
        ...destination,
        id: '301',
        name: '가을등불축제',
        startDate: '2026-10-09',
        endDate: '2026-10-11',
        venueText: '솔바람공원',
      },
    ]),
  ],
  ['festivalDetails', ['301'], { venueText: '잔디밭', hours: null, price: '무료', phone: null }],
];
