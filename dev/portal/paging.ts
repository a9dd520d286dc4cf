import type { Row } from '../data/dataSet';
import type { Mode, Rule } from './behaviour';
import type { Operation, Page, Params } from './types';

const DEFAULT_PAGE_SIZE = 10;

function selectRows(operation: Operation, params: Params, mode: Mode): readonly Row[] {
  if (mode === 'empty') return [];
  return operation.select(mode === 'originIgnored' ? { ...params, foodOriginCd: '' } : params);
}

export function pageOf(operation: Operation, params: Params, mode: Mode): Page {
  const all = selectRows(operation, params, mode);
  const pageNo = Number(params.pageNo || 1);
  const asked = Number(params.numOfRows || DEFAULT_PAGE_SIZE);
  const pageSize = Math.min(asked, operation.service.maxPageSize);
  const rows = all.slice((pageNo - 1) * pageSize, pageNo * pageSize);
  const page = { rows, pageNo, pageSize, totalCount: all.length };

  if (!operation.isList || all.length === 0) return page;
  if (mode === 'totalNeverReached') return { ...page, totalCount: all.length + pageSize };
  if (mode === 'failOnPage2') {
    // However short the list is, its first page must leave something to ask for.
    const half = Math.ceil(all.length / 2);
    return { ...page, rows: rows.slice(0, half), totalCount: Math.max(all.length, 2) };
  }
  return page;
}

/** No field survives, so the row cannot even be told by its id. */
function damage(row: Row): Row {
  return Object.fromEntries(Object.keys(row).map((field) => [field, {}]));
}

export function withDamage(page: Page, { mode, rowId }: Rule): Page {
  if (mode === 'allRowsBad') return { ...page, rows: page.rows.map(damage) };
  if (mode !== 'oneBadRow') return page;
  // A lone row is spared unless it is named: damaging it would be `allRowsBad`.
  const isChosen = (row: Row, index: number): boolean =>
    rowId === undefined
      ? page.pageNo === 1 && index === 0 && page.rows.length > 1
      : String(row.foodCd ?? row.bizesId ?? row.contentid ?? row.UC_SEQ) === rowId;
  return { ...page, rows: page.rows.map((row, at) => (isChosen(row, at) ? damage(row) : row)) };
}
