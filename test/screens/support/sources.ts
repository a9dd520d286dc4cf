export const SEOUL = { latitude: 37.5665, longitude: 126.978 };
export const BUSAN = { latitude: 35.1796, longitude: 129.0756 };

const METRES_PER_DEGREE_LATITUDE = 111_195;

function getPositionNorthOfSeoul(offsetM) {
  return { lat: SEOUL.latitude + offsetM / METRES_PER_DEGREE_LATITUDE, lng: SEOUL.longitude };
}

function createFood(foodName, group, [sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal]) {
  const nutrients = { sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal, carbsG: 60 };
  const origin = 'restaurantAnalysed';
  return { id: foodName, foodName, group, servingG: 500, origin, brand: null, ...nutrients };
}

function createPlace(id, name, category, offsetM) {
  return {
    id,
    sourceIds: [id],
    name,
    branch: '',
    category,
    addressText: '서울 중구 세종대로 110',
    details: null,
    ...getPositionNorthOfSeoul(offsetM),
  };
}

function createDestination(id, name, fields) {
  const position = getPositionNorthOfSeoul(-700);
  return {
    id,
    name,
    regionCode: 'seoul',
    addressText: '서울 중구',
    photo: null,
    ...position,
    ...fields,
  };
}

function createFestival(id, name, startDate, endDate) {
  return createDestination(id, name, { startDate, endDate, venueText: '서울광장' });
}

const FOODS = [
  // General 80, Hypertension 57, Diabetes 86.
  createFood('비빔밥', '밥류', [1000, 0, 0, 0, 333]),
  // General 55, Hypertension 39.
  createFood('볶음밥', '밥류', [1000, 50, 0, 75, 333]),
  // General 54, Hypertension 39.
  createFood('오므라이스', '밥류', [1000, 50, 0, 80, 333]),
];

// Places are 200 m apart, so each has its own pin.
export const SAFE_PLACE = createPlace('tour:1', '가람식당', 'restaurant', 0);
export const MODERATE_PLACE = createPlace('tour:2', '누리식당', 'restaurant', 200);
export const CAUTION_PLACE = createPlace('tour:3', '다솜식당', 'restaurant', 400);
export const UNMATCHED_PLACE = createPlace('tour:4', '라온식당', 'restaurant', 600);
export const CAFE = createPlace('store:5', '마루카페', 'cafe', -200);
export const BAKERY = createPlace('store:6', '보람제과', 'bakery', -400);

const MENU_TEXT_BY_CONTENT_ID = {
  1: '비빔밥, 오늘의추천',
  2: '볶음밥',
  3: '오므라이스',
  4: '오늘의추천',
};
const VISIT_INFO = { hours: '11:00~21:00', closedDays: null, phone: '02-123-4567' };

/** 700 m from SAFE_PLACE and 900 m from MODERATE_PLACE. */
export const SIGHT = createDestination('11', '숭례문', { type: 'sight' });
export const MUSEUM = createDestination('12', '화폐박물관', { type: 'culture' });
export const DESCRIPTION = '한양도성의 남쪽 문이다.';
export const ACCESSIBILITY_TEXT = '주출입구는 경사로가 있어 휠체어 접근 가능함_무장애 편의시설';

/** The local time at which every test starts. */
export const START_TIME = new Date('2026-10-10T12:00:00');
export const RUNNING_FESTIVAL = createFestival('21', '등불축제', '2026-10-09', '2026-10-11');
export const ENDED_FESTIVAL = createFestival('22', '거리축제', '2026-10-01', '2026-10-03');
export const UPCOMING_FESTIVAL = createFestival('23', '단풍축제', '2026-10-12', '2026-10-14');

const createListing = (items) => ({ items, skippedIds: [] });
const listInRegion = (region, seoulItems) => createListing(region === 'seoul' ? seoulItems : []);

function isInBounds({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat < north && lng >= west && lng < east;
}

/** In-memory sources with records in central Seoul only. */
export function createSources() {
  return {
    places: {
      listStores: async (bounds) =>
        createListing([CAFE, BAKERY].filter((place) => isInBounds(place, bounds))),
      listTourRestaurants: async (region) =>
        listInRegion(region, [SAFE_PLACE, MODERATE_PLACE, CAUTION_PLACE, UNMATCHED_PLACE]),
      getDetails: async (contentId) => ({
        ...VISIT_INFO,
        menuText: MENU_TEXT_BY_CONTENT_ID[contentId],
      }),
      cityLists: [],
    },
    nutrition: {
      async getPage({ origin }) {
        const foods = FOODS.filter((food) => !origin || food.origin === origin);
        return { foods, rowCount: foods.length, totalCount: foods.length };
      },
    },
    tour: {
      listAttractions: async (region, type) =>
        listInRegion(region, type === 'sight' ? [SIGHT] : [MUSEUM]),
      getDescription: async () => DESCRIPTION,
      getVisitInfo: async () => VISIT_INFO,
      getAccessibility: async () => [{ topic: 'entrance', text: ACCESSIBILITY_TEXT }],
    },
    festivals: {
      listFestivals: async (region) =>
        listInRegion(region, [RUNNING_FESTIVAL, ENDED_FESTIVAL, UPCOMING_FESTIVAL]),
      getDetails: async () => ({ venueText: '서울광장', hours: null, price: '무료', phone: null }),
    },
    forgetRefusals() {},
  };
}
