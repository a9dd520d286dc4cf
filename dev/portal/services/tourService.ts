import { checkForms, checkKnown, checkRequired } from '../params';
import type { Operation, Service, ServiceName } from '../types';

const ALWAYS_REQUIRED = ['MobileOS', 'MobileApp'];
const ALWAYS_ALLOWED = ['_type', 'pageNo', 'numOfRows'];
const DAY = /^\d{8}$/;
const FORMS = {
  MobileOS: /^(IOS|AND|WEB|ETC)$/,
  contentTypeId: /^(12|14|15|25|28|32|38|39)$/,
  arrange: /^[ACDOQR]$/,
  modifiedtime: DAY,
  eventStartDate: DAY,
  eventEndDate: DAY,
};
/** A narrower filter is refused without the one above it. */
const WIDER_FILTER: Record<string, string> = {
  lDongSignguCd: 'lDongRegnCd',
  sigunguCode: 'areaCode',
  lclsSystm2: 'lclsSystm1',
  lclsSystm3: 'lclsSystm2',
};

export function tourCheck(required: string[], optional: string[] = []): Operation['check'] {
  const needed = [...ALWAYS_REQUIRED, ...required];
  return (params) =>
    checkKnown(params, [...needed, ...ALWAYS_ALLOWED, ...optional]) ??
    checkRequired(params, needed) ??
    checkRequired(
      params,
      optional.flatMap((name) => (params[name] ? (WIDER_FILTER[name] ?? []) : [])),
    ) ??
    checkForms(params, FORMS);
}

/** The tourism and barrier-free services speak the same format. */
export function tourService(name: ServiceName, basePath: string): Service {
  return {
    name,
    basePath,
    formatParam: '_type',
    maxPageSize: 2000,
    wrapRefusal: ({ code, message }) => ({
      responseTime: new Date().toISOString().replace('Z', ''),
      resultCode: code,
      resultMsg: message,
    }),
    wrapPage: ({ rows, pageNo, totalCount }) => ({
      response: {
        header: { resultCode: '0000', resultMsg: 'OK' },
        body: {
          items: rows.length > 0 ? { item: rows } : '',
          numOfRows: rows.length,
          pageNo,
          totalCount,
        },
      },
    }),
  };
}
