import type { Row } from '../../data/dataSet';
import { checkForms, checkRequired } from '../params';
import { filtered, groupBy, scrambled, withFields, words } from '../rows';
import type { Operation, Params, Refusal, Service } from '../types';

const FIELDS = words(`
  bizesId bizesNm brchNm indsLclsCd indsLclsNm indsMclsCd indsMclsNm indsSclsCd indsSclsNm ksicCd
  ksicNm ctprvnCd ctprvnNm signguCd signguNm adongCd adongNm ldongCd ldongNm lnoCd plotSctCd
  plotSctNm lnoMnno lnoSlno lnoAdr rdnmCd rdnm bldMnno bldSlno bldMngNo bldNm rdnmAdr oldZipcd
  newZipcd dongNo flrNo hoNo lon lat
`);
const HEADER = {
  description: '소상공인시장진흥공단 사각형내 상가업소정보',
  columns: words(`
    상가업소번호 상호명 지점명 상권업종대분류코드 상권업종대분류명 상권업종중분류코드
    상권업종중분류명 상권업종소분류코드 상권업종소분류명 표준산업분류코드 표준산업분류명 시도코드
    시도명 시군구코드 시군구명 행정동코드 행정동명 법정동코드 법정동명 PNU코드 대지구분코드
    대지구분명 지번본번지 지번부번지 지번주소 도로명코드 도로명 건물본번지 건물부번지 건물관리번호
    건물명 도로명주소 구우편번호 신우편번호 동정보 층정보 호정보 경도 위도
  `),
};
const FILTERS = { indsLclsCd: 'indsLclsCd', indsMclsCd: 'indsMclsCd', indsSclsCd: 'indsSclsCd' };
const DEGREES = /^-?\d+(\.\d+)?$/;
const EDGES = { minx: DEGREES, miny: DEGREES, maxx: DEGREES, maxy: DEGREES };

function wrapRefusal({ code, message }: Refusal): Row {
  return { header: { ...HEADER, resultCode: code, resultMsg: message }, body: {} };
}

const service: Service = {
  name: 'stores',
  basePath: '/B553077/api/open/sdsc2',
  formatParam: 'type',
  maxPageSize: 1000,
  wrapRefusal,
  wrapPage({ rows, pageNo, pageSize, totalCount }) {
    if (rows.length === 0) return wrapRefusal({ code: '03', message: 'NODATA_ERROR' });
    return {
      header: { ...HEADER, stdrYm: '202609', resultCode: '00', resultMsg: 'NORMAL SERVICE' },
      body: { items: rows, numOfRows: pageSize, pageNo, totalCount },
    };
  },
};

const toTile = (degrees: unknown): number => Math.floor(Number(degrees) * 100);

/** Edges count as inside, so a row on the line between two rectangles is in both. */
function isInside(point: Row, edges: Params, measure: (degrees: unknown) => number): boolean {
  const between = (value: unknown, from: unknown, to: unknown): boolean =>
    measure(value) >= measure(from) && measure(value) <= measure(to);
  return between(point.lon, edges.minx, edges.maxx) && between(point.lat, edges.miny, edges.maxy);
}

export function storesOperation(stores: readonly Row[]): Operation {
  const tiles = groupBy(scrambled(stores), (row) => `${toTile(row.lon)} ${toTile(row.lat)}`);
  return {
    service,
    name: 'storeListInRectangle',
    isList: true,
    check: (params) => checkRequired(params, Object.keys(EDGES)) ?? checkForms(params, EDGES),
    select(params) {
      const inside = [...tiles.values()]
        .filter(([anyRow]) => anyRow && isInside(anyRow, params, toTile))
        .flatMap((tile) => tile.filter((row) => isInside(row, params, Number)));
      return filtered(inside, params, FILTERS);
    },
    present: (row) => withFields(row, FIELDS),
  };
}
