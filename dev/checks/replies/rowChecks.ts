import assert from 'node:assert/strict';

import { REGION_CODES } from '@/domain/geo/regions';
import { parseBusanRow } from '@/services/providers/cities/busan';
import { parseFoodRow } from '@/services/providers/nutritionRow';
import { parseStoreRow } from '@/services/providers/stores';
import { parseAccessibilityRow } from '@/services/providers/tour/accessibilityRow';
import { PROVIDER_REGIONS } from '@/services/providers/tour/codes';
import { readAttractionRow, readFestivalRow } from '@/services/providers/tour/destinationRows';
import { parseDescription, parsePlaceDetails } from '@/services/providers/tour/detailRows';
import { parseTourRestaurantRow } from '@/services/providers/tour/restaurantRow';

import type { DataSet, Row } from '../../data/dataSet';
import { assertEveryWordKept, assertListed, assertSameWords, isInKorea } from './expectations';

const AMOUNT_FIELDS = [
  ['energyKcal', 'enerc'],
  ['sodiumMg', 'nat'],
  ['sugarsG', 'sugar'],
  ['satFatG', 'fasat'],
  ['cholesterolMg', 'chole'],
  ['carbsG', 'chocdf'],
] as const;

function assertConverted(row: Row): void {
  const food = parseFoodRow(row);
  assert.ok(food, `Dish ${row.foodCd} was refused.`);
  const grams = parseFloat(String(row.foodSize)) || 100;
  assert.equal(food.servingG, grams);
  for (const [name, field] of AMOUNT_FIELDS) {
    const error: number = Math.abs((food[name] ?? NaN) - (Number(row[field]) * grams) / 100);
    assert.ok(
      row[field] ? error < 1e-9 : food[name] === null,
      `${name} of ${row.foodCd} is wrong.`,
    );
  }
}

function kept<T>(rows: Row[], parse: (row: Row) => T | null): T[] {
  return rows.map(parse).filter((item) => item !== null);
}

function isEatery(row: Row): boolean {
  return !/주점|생맥주|구내식당/.test(String(row.indsSclsNm)) && row.bizesNm !== '업소명없음';
}

/** Each gives the number of rows that came through. */
export const ROW_CHECKS: Record<string, (data: DataSet) => number> = {
  'dishes convert to a serving': ({ dishes }) => {
    dishes.forEach(assertConverted);
    return dishes.length;
  },
  'stores are kept, but for bars, canteens and nameless ones': ({ stores }) => {
    const places = kept(stores, parseStoreRow);
    assertListed(places, stores.filter(isEatery).filter(isInKorea), 'store:');
    return places.length;
  },
  'Busan places keep their menus': ({ busanFood }) => {
    const places = kept(busanFood, parseBusanRow);
    const rows = busanFood.filter(isInKorea);
    assertListed(places, rows, 'busan:');
    rows.forEach((row, at) => assertSameWords(places[at]?.details?.menuText, row.RPRSNTV_MENU));
    return places.length;
  },
  'tourism restaurants keep their menus and hours': ({ tour }) => {
    const rows = tour.filter((row) => row.contenttypeid === '39' && row.lclsSystm2 !== 'FD04');
    const places = kept(tour, parseTourRestaurantRow);
    assertListed(places, rows.filter(isInKorea), 'tour:');
    for (const row of rows) {
      const details = parsePlaceDetails(row);
      assertSameWords(details?.menuText, row.firstmenu, row.treatmenu);
      assertSameWords(details?.hours, row.opentimefood);
    }
    return places.length;
  },
  'sights, facilities and festivals each fall in one region': ({ tour }) => {
    const rows = tour.filter((row) => row.contenttypeid !== '39');
    const destinations = rows.flatMap((row) =>
      REGION_CODES.filter((region) => PROVIDER_REGIONS[region] === row.lDongRegnCd)
        .flatMap((region) => [
          readAttractionRow(row, 'sight', { region }).item,
          readAttractionRow(row, 'culture', { region }).item,
          readFestivalRow(row, { region }).item,
        ])
        .filter((item) => item !== null),
    );
    assertListed(destinations, rows.filter(isInKorea));
    assert.deepEqual(new Set(destinations.map((item) => item.regionCode)), new Set(REGION_CODES));
    return destinations.length;
  },
  'descriptions keep every word': ({ tour }) => {
    const rows = tour.filter((row) => row.overview);
    rows.forEach((row) => assertSameWords(parseDescription(row)?.description, row.overview));
    return rows.length;
  },
  'barrier-free records keep every word': ({ barrierFree }) => {
    barrierFree.forEach((row) => assertEveryWordKept(parseAccessibilityRow(row), row));
    return barrierFree.length;
  },
};
