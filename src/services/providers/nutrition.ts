import { LIMITS } from '@/domain/limits';
import { SourceFailure } from '@/services/failure';
import type { Portal, Service } from '@/services/portal/client';
import { readRows } from '@/services/portal/paging';
import type { NutritionSource } from '@/services/sources';

import { ORIGIN_CODES, parseFoodRow } from './nutritionRow';

const service: Service = {
  origin: 'https://api.data.go.kr',
  path: '/openapi',
  params: { type: 'json' },
};

export function createNutritionSource(portal: Portal): NutritionSource {
  return {
    async getPage({ page, pageSize, origin }) {
      const { rows, totalCount } = await portal.get({
        service,
        operation: 'tn_pubr_public_nutri_food_info_api',
        params: {
          pageNo: page,
          numOfRows: pageSize,
          ...(origin && { foodOriginCd: ORIGIN_CODES[origin] }),
        },
      });
      if (totalCount > LIMITS.tablePages * pageSize) throw new SourceFailure('tooLarge');

      const foods = (await readRows(rows, parseFoodRow)).filter((food) => food !== null);
      if (rows.length > 0 && foods.length === 0) throw new SourceFailure('unreadable');
      return { foods, rowCount: rows.length, totalCount };
    },
  };
}
