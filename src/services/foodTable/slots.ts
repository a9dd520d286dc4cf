import { z } from 'zod';

import type { FoodNutrition } from '@/domain/food';
import { foodsCodec } from '@/services/cache/codecs';
import type { CacheSlot, Codec } from '@/services/cache/types';

/** A page of a download that has not ended yet. */
export interface TablePage {
  /** The origin that it was asked for by, or `WHOLE_TABLE`. */
  part: string;
  number: number;
  totalCount: number;
  foods: FoodNutrition[];
}

export const WHOLE_TABLE = 'all';
export const PAGE_PREFIX = 'foodPage/';

export const TABLE_SLOT: CacheSlot<FoodNutrition[]> = {
  key: 'foodTable',
  codec: foodsCodec,
  isPinned: true,
};

const storedPage = z.object({
  part: z.string(),
  number: z.int(),
  totalCount: z.int(),
  foods: z.unknown(),
});

export const pageCodec: Codec<TablePage> = {
  encode: (page) => ({ ...page, foods: foodsCodec.encode(page.foods) }),
  decode(stored) {
    const page = storedPage.parse(stored);
    return { ...page, foods: foodsCodec.decode(page.foods) };
  },
};

/** Ends in a slash, so that page 1's key is no prefix of page 10's. */
export function pageKeyOf({ part, number }: TablePage): string {
  return `${PAGE_PREFIX}${part}/${number}/`;
}
