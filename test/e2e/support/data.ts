import type { DataSet } from '../../../dev/data/dataSet';
import {
  barrierFreeRow,
  dishRow,
  festivalRow,
  offsetBy,
  restaurantRow,
  sightRow,
  storeRow,
} from '../../../dev/sample/rows';
import { CITY_HALL } from '../../../dev/sample/streets';

/** `nutrients` is [sodium mg, sugars g, saturated fat g, cholesterol mg, kcal] per portion. */
export function buildDishRow(name: string, nutrients: (number | null)[], overrides = {}) {
  const [sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal] = nutrients;
  return dishRow({ name, sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal, ...overrides });
}

/** Offsets the map's default centre. The initial view extends 450 m east and west of it. */
export function getPosition(eastM: number, northM: number) {
  return offsetBy(CITY_HALL, eastM, northM);
}

// Trailing comments give the scores under General, Hypertension and Diabetes.
export const DISHES = [
  buildDishRow('된장찌개', [1000, 0, 0, 0, 333], { carbsG: 20 }), // 80, 57, 86
  buildDishRow('김치찌개', [1964, 4, 2.8, 30, 244]), // 79, 56, 85
  buildDishRow('부대찌개', [870, 10, 5.5, 0, 300]), // 72, 57, 80
  buildDishRow('비빔밥', [300, 50, 0, 75, 300], { group: '밥류' }), // 75, 82, 54
  buildDishRow('짬뽕', [2000, 0, 7.5, 150, 333], { group: '면 및 만두류', grams: 800 }), // 40, 29, 57
  buildDishRow('칼국수', [2000, 0, 7.5, 0, 333], { group: '면 및 만두류', grams: 700 }), // 60, 43, 71
  buildDishRow('단팥빵', [200, 25, 2, 10, 300], { group: '빵 및 과자류', grams: 90 }), // 95, 96, 89
  buildDishRow('커피_아메리카노', [5, 0, 0, 0, 10], { group: '음료 및 차류', unit: 'ml' }), // 100
];

export const PALACE = sightRow({
  name: '덕수궁',
  ...getPosition(-250, -80),
  description: '돌담을 따라 걷는 궁궐이다.',
  hours: '09:00~21:00',
  photo: 'Type1',
});

/** One place of each category and band, spaced so that each has its own pin. */
export const DEFAULT_DATA: DataSet = {
  dishes: DISHES,
  tour: [
    restaurantRow({ name: '뚝배기집', ...getPosition(0, 0), menu: '된장찌개' }),
    restaurantRow({ name: '나물마당', ...getPosition(-200, 100), menu: '비빔밥' }),
    restaurantRow({ name: '홍등반점', ...getPosition(200, 100), menu: '짬뽕' }),
    restaurantRow({ name: '계절의방', ...getPosition(-370, 0), menu: '주방장 맡김 코스' }),
    restaurantRow({
      name: '아침결제과',
      ...getPosition(-200, -150),
      menu: '단팥빵',
      category: 'bakery',
    }),
    restaurantRow({
      name: '종이배',
      ...getPosition(200, -150),
      menu: '아메리카노',
      category: 'cafe',
    }),
    PALACE,
    sightRow({ name: '정동미술관', ...getPosition(-300, -250), type: 'culture' }),
    festivalRow({
      name: '등불축제',
      ...getPosition(0, -60),
      start: '2026-05-14',
      end: '2026-05-16',
      venue: '서울광장',
    }),
  ],
  stores: [
    storeRow({ name: '옥이네칼국수', ...getPosition(0, -200) }),
    storeRow({ name: '삼거리식당', ...getPosition(370, 0) }),
  ],
  barrierFree: [barrierFreeRow(PALACE, { exit: '정문에 문턱이 없음' })],
  busanFood: [],
};

export const DEFAULT_PLACE_NAMES = [
  '뚝배기집',
  '나물마당',
  '홍등반점',
  '계절의방',
  '아침결제과',
  '종이배',
  '옥이네칼국수',
  '삼거리식당',
];

/** Far enough east that a view centred there shares no tile with the initial view. */
export const REMOTE_OFFSET_M = 2000;
export const REMOTE_STORE = storeRow({ name: '동문식당', ...getPosition(REMOTE_OFFSET_M, 0) });

export const DEFAULT_START_TIME = '2026-05-15T12:00:00+09:00';
/** 8 days after DEFAULT_START_TIME. Cached places and menus expire after 7. */
export const EXPIRED_CACHE_TIME = '2026-05-23T12:00:00+09:00';

export function extendDefaultData(extraRows: Partial<DataSet>) {
  return Object.fromEntries(
    Object.entries(DEFAULT_DATA).map(([table, rows]) => [
      table,
      [...rows, ...(extraRows[table as keyof DataSet] ?? [])],
    ]),
  );
}
