import { createSources } from '@/services/providers/createSources';

import { startReplyServer } from '../../../dev/checks/replies/replyServer';

export const TILE = { south: 36.32, west: 127.42, north: 36.33, east: 127.43 };
export const FIRST_PAGE = { page: 1, pageSize: 500 };

const servers = [];
afterEach(() => {
  servers.splice(0).forEach((server) => server.close());
  jest.restoreAllMocks();
});

/** Real sources on a server that sends what `answer` returns, or nothing if that is undefined. */
export async function serve(answer, options = {}) {
  const requests = [];
  const server = await startReplyServer(async ({ url, headers }, response) => {
    const { pathname, searchParams, origin } = new URL(url, `http://${headers.host}`);
    const request = { url, origin, path: pathname, params: Object.fromEntries(searchParams) };
    requests.push(request);
    const body = typeof answer === 'function' ? await answer(request, response) : answer;
    if (body !== undefined) response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  servers.push(server);
  const { address } = server;
  const sources = createSources({ serviceKey: 'key', platform: 'ios', address, ...options });
  return { ...sources, requests, address };
}

export const withStatus = (status, body) => (_, response) => {
  response.statusCode = status;
  return body;
};

export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export const kindOf = (promise) =>
  promise.then(
    () => 'no failure',
    (error) => error.kind,
  );

export const NO_DATA = { header: { resultCode: '03' }, body: {} };

export const gatewayError = (code) => ({
  OpenAPI_ServiceResponse: { cmmMsgHeader: { errMsg: 'ERROR', returnReasonCode: code } },
});

export const storePage = (items, totalCount = items.length) => ({
  header: { resultCode: '00' },
  body: { items, totalCount },
});

export const tourPage = (item, totalCount = item.length) => ({
  response: {
    header: { resultCode: '0000' },
    body: { items: item.length === 0 ? '' : { item }, totalCount },
  },
});

export const storeRow = (id, fields = {}) => ({
  bizesId: String(id),
  bizesNm: '느티나무식당',
  indsSclsCd: 'I20101',
  lat: 36.325,
  lon: 127.425,
  ...fields,
});

export const tourRow = (id, fields = {}) => ({
  contentid: String(id),
  contenttypeid: '39',
  title: '솔바람',
  addr1: '서울 종로구 솔길 1',
  mapy: '37.57',
  mapx: '126.98',
  ...fields,
});

export const foodRow = (fields = {}) => ({
  foodCd: 'D1',
  foodNm: '찌개_두부',
  foodOriginCd: '3',
  foodLv3Nm: '찌개 및 전골류',
  nutConSrtrQua: '100g',
  foodSize: '350g',
  enerc: '60',
  nat: '400',
  sugar: '1.1',
  fasat: '0',
  chole: '',
  chocdf: '4.35',
  restNm: '해당없음',
  ...fields,
});
