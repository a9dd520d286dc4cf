import type { Row } from '../data/dataSet';

export const SERVICES = ['nutrition', 'stores', 'tour', 'barrierFree', 'busan'] as const;
export type ServiceName = (typeof SERVICES)[number];

export const OPERATIONS = [
  'tn_pubr_public_nutri_food_info_api',
  'storeListInRectangle',
  'areaBasedList2',
  'searchFestival2',
  'detailCommon2',
  'detailIntro2',
  'detailWithTour2',
  'getFoodKr',
] as const;
export type OperationName = (typeof OPERATIONS)[number];

export type Params = Record<string, string>;

export interface Page {
  rows: Row[];
  pageNo: number;
  pageSize: number;
  totalCount: number;
}

export interface Refusal {
  code: string;
  message: string;
}

/** What the operations of one provider share. */
export interface Service {
  name: ServiceName;
  basePath: string;
  /** The parameter that must say `json`, or the reply is XML. */
  formatParam: string;
  maxPageSize: number;
  jsonContentType?: string;
  wrapPage(page: Page): Row;
  wrapRefusal(refusal: Refusal): Row;
}

export interface Operation {
  service: Service;
  name: OperationName;
  isList: boolean;
  check?(params: Params): Refusal | undefined;
  select(params: Params): readonly Row[];
  /** The row as it goes on the wire. */
  present(row: Row, origin: string): Row;
}

export interface Reply {
  status: number;
  contentType: string;
  body: string;
}

export interface LoggedRequest {
  service: ServiceName;
  operation: OperationName;
  /** Without the service key. */
  params: Params;
  /** Null until it is answered, and for good if it never is. */
  status: number | null;
  bytes: number;
  /** Milliseconds since the epoch, with fractions. */
  startedAt: number;
  /** Null while the request is open. */
  endedAt: number | null;
}
