import { format } from 'date-fns/format';

import type { NutrientValues } from '@/domain/food';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLng } from '@/domain/geo/distance';
import type { RegionCode } from '@/domain/geo/regions';
import type { Category } from '@/domain/places/types';

import type { Row } from '../data/dataSet';
import { seededRandom } from '../data/random';
import { FOOD_CLASSES, INDUSTRIES, ORIGIN_NAMES, PROVINCES, type Industry } from './codes';

interface Named {
  name: string;
  /** The provider's id. Left out, it is made from what sets the row apart. */
  id?: string;
}

interface Located extends Named, LatLng {
  address?: string;
}

interface Visited {
  hours?: string;
  closedDays?: string;
  phone?: string;
}

/** Amounts are for one portion of `grams`. One that is null or left out is blank in the table. */
interface Dish extends Named, Partial<NutrientValues> {
  grams?: number;
  unit?: 'g' | 'ml';
  carbsG?: number | null;
  group?: string;
  origin?: keyof typeof ORIGIN_NAMES;
  brand?: string;
}

interface Content extends Located {
  region?: RegionCode;
  description?: string;
  /** The photo's licence code. Left out, there is no photo. */
  photo?: 'Type1' | 'Type3';
}

function digitsFrom(...parts: unknown[]): string {
  return String(100_000_000 + Math.floor(seededRandom(parts.join())() * 900_000_000));
}

const idOf = ({ id, name, lat, lng }: Located): string => id ?? digitsFrom(name, lat, lng);

export function offsetBy({ lat, lng }: LatLng, eastM: number, northM: number): LatLng {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function dishRow(dish: Dish): Row {
  const { name, brand, grams = 400, unit = 'g', origin = brand ? 2 : 3 } = dish;
  // More decimals than the real table has, so that a portion comes back as it was given.
  const per100 = (amount: number | null = null): string =>
    amount === null ? '' : String(Number(((amount * 100) / grams).toFixed(12)));
  return {
    foodCd: dish.id ?? `D${origin}00-${digitsFrom(name, brand, grams)}-0001`,
    foodNm: name,
    foodOriginCd: String(origin),
    foodOriginNm: ORIGIN_NAMES[origin],
    foodLv3Nm: dish.group ?? '찌개 및 전골류',
    foodLv4Nm: name.split('_')[0],
    nutConSrtrQua: `100${unit}`,
    foodSize: `${grams}${unit}`.slice(0, 5),
    enerc: per100(dish.energyKcal),
    nat: per100(dish.sodiumMg),
    sugar: per100(dish.sugarsG),
    fasat: per100(dish.satFatG),
    chole: per100(dish.cholesterolMg),
    chocdf: per100(dish.carbsG),
    restNm: brand ?? '해당없음',
  };
}

export function storeRow(store: Located & { branch?: string; industry?: Industry }): Row {
  const [code, label] = INDUSTRIES[store.industry ?? 'restaurant'];
  return {
    bizesId: store.id ?? `MA${idOf(store).padStart(18, '0')}`,
    bizesNm: store.name,
    brchNm: store.branch,
    indsLclsCd: 'I2',
    indsLclsNm: '음식',
    indsMclsCd: code.slice(0, 4),
    indsSclsCd: code,
    indsSclsNm: label,
    rdnmAdr: store.address,
    lon: store.lng,
    lat: store.lat,
  };
}

function contentRow(content: Content, type: string, classCode: string): Row {
  const contentid = idOf(content);
  const province = PROVINCES[content.region ?? 'seoul'];
  // Any text will do for a photo: the portal writes its own address over it.
  const photo = content.photo && 'photo';
  return {
    contentid,
    contenttypeid: type,
    title: content.name,
    addr1: content.address ?? province.name,
    mapx: content.lng.toFixed(10),
    mapy: content.lat.toFixed(10),
    firstimage: photo,
    firstimage2: photo,
    cpyrhtDivCd: content.photo,
    overview: content.description,
    lDongRegnCd: province.code,
    lDongSignguCd: province.district,
    // About half of the real rows have lost their old code.
    areacode: Number(contentid) % 2 === 0 ? province.areaCode : '',
    lclsSystm1: classCode.slice(0, 2),
    lclsSystm2: classCode.slice(0, 4),
    lclsSystm3: classCode,
  };
}

export function restaurantRow(
  place: Content & Visited & { category?: Category; firstMenu?: string; menu?: string },
): Row {
  return {
    ...contentRow(place, '39', FOOD_CLASSES[place.category ?? 'restaurant']),
    firstmenu: place.firstMenu,
    treatmenu: place.menu,
    opentimefood: place.hours,
    restdatefood: place.closedDays,
    infocenterfood: place.phone,
  };
}

export function sightRow(sight: Content & Visited & { type?: 'sight' | 'culture' }): Row {
  const isCulture = sight.type === 'culture';
  const suffix = isCulture ? 'culture' : '';
  return {
    ...(isCulture ? contentRow(sight, '14', 'VE070100') : contentRow(sight, '12', 'HS010100')),
    [`usetime${suffix}`]: sight.hours,
    [`restdate${suffix}`]: sight.closedDays,
    [`infocenter${suffix}`]: sight.phone,
  };
}

/** A day is a local date, or text as YYYYMMDD or YYYY-MM-DD. */
export function festivalRow(
  festival: Content & { start: Date | string; end: Date | string; venue?: string; hours?: string },
): Row {
  const day = (date: Date | string): string =>
    typeof date === 'string' ? date.replaceAll('-', '') : format(date, 'yyyyMMdd');
  return {
    ...contentRow(festival, '15', 'EV010100'),
    eventstartdate: day(festival.start),
    eventenddate: day(festival.end),
    eventplace: festival.venue,
    playtime: festival.hours,
    progresstype: '선택안함',
  };
}

/** `fields` are the provider's own, such as `route`, `exit` and `braileblock`. */
export function barrierFreeRow(content: Row, fields: Record<string, string>): Row {
  return { contentid: content.contentid, ...fields };
}

export function busanRow(place: Located & { menu?: string; hours?: string; phone?: string }): Row {
  return {
    UC_SEQ: Number(idOf(place)),
    MAIN_TITLE: place.name,
    PLACE: place.name,
    TITLE: place.name,
    GUGUN_NM: place.address?.split(' ')[0],
    LAT: place.lat,
    LNG: place.lng,
    ADDR1: place.address,
    CNTCT_TEL: place.phone,
    USAGE_DAY_WEEK_AND_TIME: place.hours,
    RPRSNTV_MENU: place.menu,
  };
}
