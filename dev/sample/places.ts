import { distanceM } from '@/domain/geo/distance';

import type { Row } from '../data/dataSet';
import { cycle, seededRandom } from '../data/random';
import { busanRow, offsetBy, restaurantRow, storeRow } from './rows';
import { SIGHTS } from './sights';
import { CITY_HALL, seoulDistrict, spotAround, streetAddress } from './streets';
import {
  CITY_HALL_EATERIES,
  EATERY_PREFIXES,
  RESTAURANT_KINDS,
  SNACK_KINDS,
} from './tables/eateries';
import { BUSAN_PLACES, OWNERS, PLACED_SHOPS, SIGNS } from './tables/shops';
import { EATERY_HOURS } from './tables/visits';

/** Past the first view's corners, so that its own menus are the first to be fetched. */
const FIRST_VIEW_RADIUS_M = 720;
const CENTRAL_SEOUL_RADIUS_M = 1400;

/** No real number begins with 000. */
const phoneNumber = (index: number): string => `000-0000-${String(index + 1).padStart(4, '0')}`;

const BY_CITY_HALL = CITY_HALL_EATERIES.map(([eastM, northM, name, category, firstMenu, menu]) => {
  const spot = offsetBy(CITY_HALL, eastM, northM);
  return { ...spot, name, category, firstMenu, menu, district: seoulDistrict(spot) };
});

const BY_SIGHTS = SIGHTS.flatMap((sight, index) => {
  const random = seededRandom(sight.name);
  const restaurants = [0, 1, 2, 3].map((turn) => cycle(RESTAURANT_KINDS, index * 4 + turn));
  return [...restaurants, cycle(SNACK_KINDS, index)].map(
    ([kind, category, firstMenu, menu], turn) => ({
      ...spotAround(sight, [120, 600], random),
      name: `${cycle(EATERY_PREFIXES, index * 5 + turn)} ${kind}`,
      category,
      firstMenu,
      menu,
      region: sight.region,
      district: sight.address,
    }),
  );
}).filter((place) => distanceM(CITY_HALL, place) > FIRST_VIEW_RADIUS_M);

export function sampleRestaurants(): Row[] {
  return [...BY_CITY_HALL, ...BY_SIGHTS].map((place, index) =>
    restaurantRow({
      ...place,
      ...cycle(EATERY_HOURS, index),
      address: streetAddress(place.district, index),
      phone: phoneNumber(index),
    }),
  );
}

/** The same places as the store listings know them: a few steps off, under a registered name. */
function relistedRestaurants(): Row[] {
  return BY_CITY_HALL.flatMap((place, index) => {
    if (index % 4 !== 0) return [];
    const name = index % 8 === 0 ? `주식회사 ${place.name}` : `${place.name} 본점`;
    const address = streetAddress(place.district, index);
    return [storeRow({ ...offsetBy(place, 6, -4), name, address, industry: place.category })];
  });
}

export function sampleStores(): Row[] {
  const random = seededRandom('shops');
  const placed = PLACED_SHOPS.map(([eastM, northM, name, industry, branch]) => ({
    ...offsetBy(CITY_HALL, eastM, northM),
    name,
    industry,
    branch,
  }));
  const scattered = OWNERS.flatMap((owner) =>
    SIGNS.map(([sign, industry]) => ({
      ...spotAround(CITY_HALL, [0, CENTRAL_SEOUL_RADIUS_M], random),
      name: owner + sign,
      industry,
    })),
  );
  const shops = [...placed, ...scattered].map((shop, index) =>
    storeRow({ ...shop, address: streetAddress(seoulDistrict(shop), 100 + index) }),
  );
  return [...shops, ...relistedRestaurants()];
}

export function sampleBusanFood(): Row[] {
  return BUSAN_PLACES.map(([lat, lng, name, district, menu], index) => {
    const address = streetAddress(district, index);
    return busanRow({
      name,
      lat,
      lng,
      menu,
      address,
      hours: '11:00-21:00',
      phone: phoneNumber(index),
    });
  });
}
