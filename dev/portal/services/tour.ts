import type { Row } from '../../data/dataSet';
import { withLocalPhotos } from '../photos';
import { filtered, groupBy, scrambled, withFields } from '../rows';
import type { Operation, Params } from '../types';
import { COMMON_FIELDS, FESTIVAL_FIELDS, INTRO_FIELDS, LIST_FIELDS } from './tourFields';
import { tourCheck, tourService } from './tourService';

const service = tourService('tour', '/B551011/KorService2');

const FESTIVAL_TYPE = '15';
const TYPE_FILTER = { contentTypeId: 'contenttypeid' };
const LIST_FILTERS = {
  lDongRegnCd: 'lDongRegnCd',
  lDongSignguCd: 'lDongSignguCd',
  lclsSystm1: 'lclsSystm1',
  lclsSystm2: 'lclsSystm2',
  lclsSystm3: 'lclsSystm3',
  // Still accepted, but they miss every row that has lost its old codes.
  areaCode: 'areacode',
  sigunguCode: 'sigungucode',
  cat1: 'cat1',
  cat2: 'cat2',
  cat3: 'cat3',
};
const LIST_PARAMS = [...Object.keys(LIST_FILTERS), 'arrange', 'modifiedtime'];

const text = (value: unknown): string => String(value ?? '');

/** By title (A), last change (C) or creation (D). O, Q and R also drop rows with no photo. */
function arranged(rows: Row[], arrange: string | undefined): Row[] {
  if (!arrange) return rows;
  const kept = rows.filter((row) => row.firstimage || 'ACD'.includes(arrange));
  const { compare } = new Intl.Collator('ko');
  if ('AO'.includes(arrange)) return kept.sort((a, b) => compare(text(a.title), text(b.title)));
  const time = 'CQ'.includes(arrange) ? 'modifiedtime' : 'createdtime';
  return kept.sort((a, b) => Number(b[time] ?? 0) - Number(a[time] ?? 0));
}

function presenting(fields: readonly string[]): Operation['present'] {
  return (row, origin) => withFields(withLocalPhotos(row, origin), fields);
}

export function tourOperations(tour: readonly Row[]): Operation[] {
  const all = scrambled(tour);
  const byRegion = groupBy(all, (row) => row.lDongRegnCd);
  const byId = groupBy(all, (row) => row.contentid);

  function list(params: Params): Row[] {
    const region = params.lDongRegnCd ? (byRegion.get(params.lDongRegnCd) ?? []) : all;
    const rows = filtered(region, params, { ...TYPE_FILTER, ...LIST_FILTERS }).filter((row) =>
      text(row.modifiedtime).startsWith(params.modifiedtime ?? ''),
    );
    return arranged(rows, params.arrange);
  }

  /** `eventStartDate` keeps whatever has not ended by then, begun or not. */
  function festivals({ eventStartDate = '', eventEndDate, ...params }: Params): Row[] {
    return list({ ...params, contentTypeId: FESTIVAL_TYPE }).filter(
      (row) =>
        text(row.eventenddate) >= eventStartDate &&
        (!eventEndDate || text(row.eventstartdate) <= eventEndDate),
    );
  }

  const detail = (params: Params): readonly Row[] =>
    filtered(byId.get(text(params.contentId)) ?? [], params, TYPE_FILTER);

  return [
    {
      service,
      name: 'areaBasedList2',
      isList: true,
      check: tourCheck([], [...LIST_PARAMS, 'contentTypeId']),
      select: list,
      present: presenting(LIST_FIELDS),
    },
    {
      service,
      name: 'searchFestival2',
      isList: true,
      check: tourCheck(['eventStartDate'], [...LIST_PARAMS, 'eventEndDate']),
      select: festivals,
      present: presenting(FESTIVAL_FIELDS),
    },
    {
      service,
      name: 'detailCommon2',
      isList: false,
      check: tourCheck(['contentId']),
      select: detail,
      present: presenting(COMMON_FIELDS),
    },
    {
      service,
      name: 'detailIntro2',
      isList: false,
      check: tourCheck(['contentId', 'contentTypeId']),
      select: detail,
      present(row) {
        const ofType = INTRO_FIELDS[text(row.contenttypeid)] ?? [];
        return withFields(row, ['contentid', 'contenttypeid', ...ofType]);
      },
    },
  ];
}
