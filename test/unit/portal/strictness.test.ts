import { DEV_SERVICE_KEY } from '../../../dev/portal/key';
import { busanRow, dishRow, festivalRow, storeRow } from '../../../dev/sample/rows';
import { CALLS, EVERY_CALL, LISTS, openPortal, PALACE, SAMPLE } from './calls';

const SPOT = { lat: 37.565, lng: 126.975 };

let portal;
beforeEach(async () => {
  portal = await openPortal();
});
afterEach(() => portal.close());

describe.each(EVERY_CALL)('%s', (name) => {
  test.each([
    ['wrong', 'another'],
    ['twice-encoded', encodeURIComponent(DEV_SERVICE_KEY)],
  ])('refuses a %s key', async (_, serviceKey) => {
    const reply = await portal.call(name, { serviceKey });
    expect(reply.status).toBe(403);
    expect((await reply.json()).OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode).toBe('30');
  });

  test('refuses a missing key', async () => {
    const reply = await portal.call(name, { serviceKey: undefined });
    expect(reply.status).toBe(name === 'dishes' ? 403 : 401);
  });

  test('answers in XML unless asked for JSON', async () => {
    const body = await portal.text(name, {
      type: undefined,
      _type: undefined,
      resultType: undefined,
    });
    expect(body).toMatch(/^<\?xml.*<item>.*<totalCount>\d+<\/totalCount>/s);
  });
});

test('refuses a key that is not encoded at all', async () => {
  const reply = await fetch(`${portal.address}${CALLS.busan.path}?serviceKey=${DEV_SERVICE_KEY}`);
  expect(reply.status).toBe(403);
});

test.each(LISTS)('pages through %s without a gap or a repeat', async (name) => {
  const { rows, totalCount } = await portal.page(name, { numOfRows: 500 });
  const numOfRows = Math.ceil(totalCount / 2);
  const pages = await Promise.all(
    [1, 2, 3].map((pageNo) => portal.page(name, { pageNo, numOfRows })),
  );
  expect(pages.map((page) => page.rows.length)).toEqual([numOfRows, totalCount - numOfRows, 0]);
  expect(pages.flatMap((page) => page.rows)).toEqual(rows);
});

test.each([
  ['dishes', 1000, 'dishes', dishRow],
  ['stores', 1000, 'stores', storeRow],
  ['busan', 500, 'busanFood', busanRow],
])('caps a page of %s at %i rows', async (name, cap, table, build) => {
  const rows = Array.from({ length: cap + 1 }, (_, at) => build({ name: `이름${at}`, ...SPOT }));
  portal.setData({ [table]: rows });
  expect((await portal.page(name, { numOfRows: 5000 })).rows).toHaveLength(cap);
  expect((await portal.page(name, { numOfRows: 5000, pageNo: 2 })).rows).toHaveLength(1);
});

test('says "no data" in the form of each service', async () => {
  portal.setData({});
  expect(await portal.json('dishes')).toMatchObject({ header: { resultCode: '03' }, body: null });
  const stores = await portal.json('stores');
  expect([stores.header.resultCode, stores.body]).toEqual(['03', {}]);
  expect((await portal.json('common')).response).toMatchObject({
    header: { resultCode: '0000' },
    body: { items: '', numOfRows: 0, totalCount: 0 },
  });
});

test.each([
  ['area', { listYN: 'Y' }, '10', 'listYN'],
  ['area', { MobileOS: 'android' }, '10', 'MobileOS'],
  ['area', { pageNo: 0 }, '10', 'pageNo'],
  ['common', { contentTypeId: 12 }, '10', 'contentTypeId'],
  ['festivals', { eventStartDate: '2026-10-10' }, '10', 'eventStartDate'],
  ['area', { MobileApp: undefined }, '11', 'MobileApp'],
  ['area', { lDongSignguCd: 110 }, '11', 'lDongRegnCd'],
  ['festivals', { eventStartDate: undefined }, '11', 'eventStartDate'],
  ['intro', { contentTypeId: undefined }, '11', 'contentTypeId'],
  ['access', { contentId: '' }, '11', 'contentId'],
])('%s refuses %p with code %s, naming %s', async (name, params, resultCode, culprit) => {
  const reply = await portal.call(name, params);
  expect(reply.status).toBe(200);
  expect(await reply.json()).toMatchObject({
    resultCode,
    resultMsg: expect.stringContaining(`(${culprit})`),
  });
});

test.each([
  ['stores', 39, 'bldNm'],
  ['area', 25, 'addr2'],
  ['festivals', 29, 'festivaltype'],
  ['access', 29, 'signguide'],
])('a row of %s has all %i fields, blank where unknown', async (name, count, blank) => {
  const [row] = (await portal.page(name)).rows;
  expect(Object.keys(row)).toHaveLength(count);
  expect(row[blank]).toBe('');
});

test('keeps menus and descriptions for the detail calls', async () => {
  const { contentid, treatmenu } = SAMPLE.tour.find((row) => row.treatmenu);
  expect(await portal.text('area', { numOfRows: 1000 })).not.toMatch(/menu|overview/);
  expect((await portal.page('common')).rows).toMatchObject([{ overview: PALACE.overview }]);
  const intro = await portal.page('intro', { contentId: contentid, contentTypeId: 39 });
  expect(intro.rows).toMatchObject([{ treatmenu }]);
  expect((await portal.page('intro', { contentId: contentid })).rows).toEqual([]);
});

test('the old area code misses records without saying so', async () => {
  const all = await portal.page('area', { lDongRegnCd: 11 });
  const some = await portal.page('area', { areaCode: 1 });
  expect(some.totalCount).toBeGreaterThan(0);
  expect(some.totalCount).toBeLessThan(all.totalCount * 0.7);
});

test('lists the stores of an industry inside a rectangle that spans tiles', async () => {
  portal.setData({
    stores: [
      storeRow({ name: 'inside', lat: 37.566, lng: 126.979 }),
      storeRow({ name: 'on the edge', lat: 37.572, lng: 126.982 }),
      storeRow({ name: 'outside', lat: 37.5721, lng: 126.982 }),
      storeRow({ name: 'café', lat: 37.566, lng: 126.979, industry: 'cafe' }),
    ],
  });
  const { rows } = await portal.page('stores', { maxx: 126.982, maxy: 37.572, indsMclsCd: 'I201' });
  expect(rows.map((row) => row.bizesNm).sort()).toEqual(['inside', 'on the edge']);
});

test('lists every festival that has not ended', async () => {
  portal.setData({
    tour: [
      festivalRow({ name: 'ended', ...SPOT, start: '2026-10-01', end: '2026-10-09' }),
      festivalRow({ name: 'last day', ...SPOT, start: '2026-01-01', end: '2026-10-10' }),
      festivalRow({ name: 'to come', ...SPOT, start: '2026-12-01', end: '2026-12-02' }),
    ],
  });
  const { rows } = await portal.page('festivals', { arrange: 'A' });
  expect(rows.map((row) => row.title)).toEqual(['last day', 'to come']);
});

test('serves each photo itself, the same every time', async () => {
  const { rows } = await portal.page('area', { contentTypeId: 12, arrange: 'O', numOfRows: 2 });
  expect(rows.map((row) => new URL(row.firstimage).origin)).toEqual([
    portal.address,
    portal.address,
  ]);
  const [first, again, other] = await Promise.all(
    [0, 0, 1].map(async (at) => (await fetch(rows[at].firstimage)).text()),
  );
  expect(first).toMatch(/^<svg/);
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});
