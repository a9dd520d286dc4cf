import type { Row } from '../../data/dataSet';
import { filtered, groupBy, scrambled, withFields, words } from '../rows';
import type { Operation, Refusal, Service } from '../types';

const FIELDS = words(`
  foodCd foodNm dataCd typeNm foodOriginCd foodOriginNm foodLv3Cd foodLv3Nm foodLv4Cd foodLv4Nm
  foodLv5Cd foodLv5Nm foodLv6Cd foodLv6Nm foodLv7Cd foodLv7Nm nutConSrtrQua enerc water prot fatce
  ash chocdf sugar fibtg ca fe p k nat vitaRae retol cartb thia ribf nia vitc vitd chole fasat fatrn
  srcCd srcNm servSize foodSize restNm dataProdCd dataProdNm crtYmd crtrYmd insttCode insttNm
`);
const ON_EVERY_ROW = {
  dataCd: 'D',
  typeNm: '음식',
  srcNm: '식품의약품안전처',
  insttNm: '식품의약품안전처',
};

function wrapRefusal({ code, message }: Refusal): Row {
  return { header: { resultCode: code, resultMsg: message }, body: null };
}

const service: Service = {
  name: 'nutrition',
  basePath: '/openapi',
  formatParam: 'type',
  maxPageSize: 1000,
  wrapRefusal,
  wrapPage({ rows, pageNo, pageSize, totalCount }) {
    if (rows.length === 0) return wrapRefusal({ code: '03', message: 'NODATA_ERROR' });
    return {
      header: { resultCode: '00', resultMsg: 'NORMAL SERVICE.' },
      body: { items: { item: rows }, numOfRows: pageSize, pageNo, totalCount },
    };
  },
};

export function nutritionOperation(dishes: readonly Row[]): Operation {
  const all = scrambled(dishes);
  const byOrigin = groupBy(all, (row) => row.foodOriginCd);
  return {
    service,
    name: 'tn_pubr_public_nutri_food_info_api',
    isList: true,
    select(params) {
      const rows = params.foodOriginCd ? (byOrigin.get(params.foodOriginCd) ?? []) : all;
      return filtered(rows, params, { foodNm: 'foodNm' });
    },
    present: (row) => withFields({ ...ON_EVERY_ROW, ...row }, FIELDS),
  };
}
