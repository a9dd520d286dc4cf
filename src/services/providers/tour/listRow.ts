import { z } from 'zod';

import type { RegionCode } from '@/domain/geo/regions';

import { degreesField, idField, lineField, nameField, textField } from '../fields';

import { CONTENT_TYPES, isDistrictOf, type ContentType } from './codes';

/** What the rows of every tourism list share. */
export const listRow = z.object({
  contentid: idField,
  contenttypeid: idField,
  title: nameField,
  addr1: lineField,
  addr2: lineField,
  mapx: degreesField,
  mapy: degreesField,
  lDongSignguCd: textField,
});
type ListRow = z.output<typeof listRow>;

export function belongsIn(
  row: ListRow,
  region: RegionCode | undefined,
  type: ContentType,
): boolean {
  if (row.contenttypeid !== CONTENT_TYPES[type]) return false;
  return region === undefined || isDistrictOf(region, row.lDongSignguCd);
}

export function addressOf({ addr1, addr2 }: ListRow): string {
  return addr1.endsWith(` ${addr2}`) ? addr1 : `${addr1} ${addr2}`.trim();
}
