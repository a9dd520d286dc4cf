import { z } from 'zod';

import type { Place } from '@/domain/places/types';
import { optionalCount, rowList, wholeNumber } from '@/services/portal/envelope';

import { degreesField, idField, lineField, nameField, proseField } from '../fields';

import { readCityRow, type City } from './cityList';

const envelope = z
  .object({
    getFoodKr: z.object({
      header: z.object({ code: wholeNumber }),
      item: rowList,
      totalCount: optionalCount,
    }),
  })
  .transform(({ getFoodKr: { header, item, totalCount } }) => ({
    code: header.code,
    rows: item,
    totalCount,
  }));

export const BUSAN: City = {
  region: 'busan',
  service: { path: '/6260000/FoodService', params: { resultType: 'json' }, envelope },
  operation: 'getFoodKr',
  idKey: 'UC_SEQ',
  row: z
    .object({
      UC_SEQ: idField,
      MAIN_TITLE: nameField,
      ADDR1: lineField,
      LAT: degreesField,
      LNG: degreesField,
      RPRSNTV_MENU: proseField,
      USAGE_DAY_WEEK_AND_TIME: proseField,
      CNTCT_TEL: proseField,
    })
    .transform((row) => ({
      id: row.UC_SEQ,
      name: row.MAIN_TITLE,
      // Most addresses leave the city out. 부산진구 is a district.
      addressText: /^부산(광역시|시)?\s/.test(row.ADDR1) ? row.ADDR1 : `부산 ${row.ADDR1}`.trim(),
      lat: row.LAT,
      lng: row.LNG,
      menu: row.RPRSNTV_MENU,
      hours: row.USAGE_DAY_WEEK_AND_TIME,
      closedDays: null,
      phone: row.CNTCT_TEL,
    })),
};

/** Null for a row that the app does not show. */
export function parseBusanRow(row: unknown): Place | null {
  return readCityRow(BUSAN, row).item;
}
