import type { Row } from '../../data/dataSet';
import { withLocalPhotos } from '../photos';
import { scrambled, withFields, words } from '../rows';
import type { Operation, Service } from '../types';

const FIELDS = words(`
  UC_SEQ MAIN_TITLE GUGUN_NM LAT LNG PLACE TITLE SUBTITLE ADDR1 ADDR2 CNTCT_TEL HOMEPAGE_URL
  USAGE_DAY_WEEK_AND_TIME RPRSNTV_MENU MAIN_IMG_NORMAL MAIN_IMG_THUMB ITEMCNTNTS
`);

const service: Service = {
  name: 'busan',
  basePath: '/6260000/FoodService',
  formatParam: 'resultType',
  maxPageSize: 500,
  jsonContentType: 'text/plain',
  wrapRefusal: (header) => ({ getFoodKr: { header } }),
  wrapPage: ({ rows, pageNo, pageSize, totalCount }) => ({
    getFoodKr: {
      header: { code: '00', message: 'NORMAL_CODE' },
      item: rows,
      numOfRows: pageSize,
      pageNo,
      totalCount,
    },
  }),
};

export function busanOperation(busanFood: readonly Row[]): Operation {
  const all = scrambled(busanFood);
  return {
    service,
    name: 'getFoodKr',
    isList: true,
    select: () => all,
    present: (row, origin) => withFields(withLocalPhotos(row, origin), FIELDS),
  };
}
