import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

import { LIMITS } from '@/domain/limits';

import { busanRow } from '../../../dev/sample/rows';
import { EVERY_CALL, LISTS, openPortal, SAMPLE } from './calls';

const isDamaged = (row) => Object.values(row).every((value) => typeof value === 'object');

async function until(condition) {
  while (!condition()) await wait(5);
}

let portal;
beforeEach(async () => {
  portal = await openPortal();
});
afterEach(() => portal.close());

test.each([
  ['http500', 500, /Server Error/],
  ['http504', 504, /"returnReasonCode":"05"/],
  ['http403', 403, /"returnReasonCode":"30"/],
  ['http429', 429, /"returnReasonCode":"22"/],
  ['perSecondLimit', 429, /"returnReasonCode":"23"/],
  ['errorUnder200', 200, /"(resultCode|code)":"02"/],
  ['xmlError', 200, /^<\?xml.*<returnReasonCode>22</],
  ['plainText', 200, /^Unexpected errors$/],
  ['captivePortal', 200, /^<!DOCTYPE html>/],
  ['empty', 200, /NODATA_ERROR|"totalCount":0/],
])('%s reaches every operation', async (mode, status, body) => {
  portal.setBehaviour([{ mode }]);
  for (const name of EVERY_CALL) {
    const reply = await portal.call(name);
    expect([name, reply.status, await reply.text()]).toEqual([
      name,
      status,
      expect.stringMatching(body),
    ]);
    expect(reply.headers.get('access-control-allow-origin')).toBe('*');
  }
});

describe.each(EVERY_CALL)('%s', (name) => {
  test('can be dropped', async () => {
    portal.setBehaviour([{ mode: 'dropped' }]);
    await expect(portal.call(name)).rejects.toThrow('fetch failed');
  });

  test('can be cut off', async () => {
    portal.setBehaviour([{ mode: 'cutOffJson' }]);
    await expect(portal.json(name)).rejects.toThrow(SyntaxError);
  });

  test('can have only bad rows', async () => {
    portal.setBehaviour([{ mode: 'allRowsBad' }]);
    expect(new Set((await portal.page(name)).rows.map(isDamaged))).toEqual(new Set([true]));
  });
});

describe.each(LISTS)('the list of %s', (name) => {
  test('can have one of its own rows damaged', async () => {
    const sound = await portal.page(name);
    portal.setBehaviour([{ mode: 'oneBadRow' }]);
    const [first, ...rest] = (await portal.page(name)).rows;
    expect(isDamaged(first)).toBe(true);
    expect(rest).toEqual(sound.rows.slice(1));
  });

  test('can fail on page 2 though it would fit on one page', async () => {
    const { totalCount } = await portal.page(name);
    portal.setBehaviour([{ mode: 'failOnPage2' }]);
    const first = await portal.page(name, { numOfRows: 500 });
    expect([first.rows.length, first.totalCount]).toEqual([Math.ceil(totalCount / 2), totalCount]);
    expect((await portal.call(name, { numOfRows: 500, pageNo: 2 })).status).toBe(500);
  });

  test('can end before its count', async () => {
    portal.setBehaviour([{ mode: 'totalNeverReached' }]);
    const first = await portal.page(name, { numOfRows: 500 });
    expect(first.totalCount).toBeGreaterThan(first.rows.length);
    expect((await portal.page(name, { numOfRows: 500, pageNo: 2 })).rows).toEqual([]);
  });
});

test('a list of one row still leads to a page 2', async () => {
  portal.setData({ busanFood: [busanRow({ name: '외딴집', lat: 35.1, lng: 129 })] });
  portal.setBehaviour([{ mode: 'failOnPage2' }]);
  expect(await portal.page('busan')).toMatchObject({ rows: [{}], totalCount: 2 });
});

test('damages the row that a rule names', async () => {
  const [chosen, ...others] = SAMPLE.busanFood.map((row) => row.UC_SEQ);
  portal.setBehaviour([{ mode: 'oneBadRow', rowId: String(chosen) }]);
  const sound = (await portal.page('busan')).rows.filter((row) => !isDamaged(row));
  expect(sound.map((row) => row.UC_SEQ).sort()).toEqual(others.sort());
});

test('an oversized reply is sound but for its size', async () => {
  portal.setBehaviour([{ mode: 'oversized' }]);
  expect((await portal.page('common')).rows).toHaveLength(1);
  expect(portal.requests[0].bytes).toBeGreaterThan(LIMITS.replyBytes);
});

test('the origin filter can work, be ignored or be refused', async () => {
  const filter = { foodOriginCd: 1, numOfRows: 1000 };
  const origins = async () =>
    new Set((await portal.page('dishes', filter)).rows.map((row) => row.foodOriginCd));
  expect(await origins()).toEqual(new Set('1'));
  portal.setBehaviour([{ mode: 'originIgnored' }]);
  expect(await origins()).toEqual(new Set('12347'));
  portal.setBehaviour([{ mode: 'originRefused' }]);
  expect((await portal.json('dishes', filter)).header.resultCode).toBe('10');
  expect((await portal.page('dishes')).totalCount).toBe(SAMPLE.dishes.length);
});

test.each([{ mode: 'timeout' }, { mode: 'slow', delayMs: 500_000 }])(
  '$mode holds a request open until its caller gives up',
  async (rule) => {
    portal.setBehaviour([{ ...rule, service: 'busan' }]);
    const caller = new AbortController();
    const held = portal.call('busan', {}, { signal: caller.signal }).catch(({ name }) => name);
    await until(() => portal.requests.length === 1);
    expect((await portal.call('stores')).status).toBe(200);
    expect(portal.requests[0]).toMatchObject({ status: null, endedAt: null });
    caller.abort();
    expect(await held).toBe('AbortError');
    await until(() => portal.requests[0].endedAt !== null);
  },
);

test('the first rule that fits a call wins', async () => {
  portal.setBehaviour([
    { mode: 'slow', delayMs: 1, operation: 'detailIntro2' },
    { mode: 'http429', service: 'tour' },
  ]);
  const replies = await Promise.all(['intro', 'common', 'access'].map((name) => portal.call(name)));
  expect(replies.map(({ status }) => status)).toEqual([200, 429, 200]);
});

test('logs a call without its key', async () => {
  const body = await portal.text('busan', { pageNo: 1 });
  expect(portal.requests).toEqual([
    {
      service: 'busan',
      operation: 'getFoodKr',
      params: { resultType: 'json', pageNo: '1' },
      status: 200,
      bytes: Buffer.byteLength(body),
      startedAt: expect.any(Number),
      endedAt: expect.any(Number),
    },
  ]);
  const log = await fetch(`${portal.address}/control/requests`);
  expect(await log.json()).toEqual(portal.requests);
  portal.clearRequests();
  expect(portal.requests).toEqual([]);
});

test.each([
  ['[{"mode":"slwo"}]', /Unknown mode "slwo". Use one of: normal, slow, /],
  ['[{"mode":"slow","service":"shops"}]', /Unknown service "shops"/],
  ['[{"mode":"slow","delay":5}]', /"delay"/],
  ['{"mode":"slow"}', /expected array/],
  ['slow', /JSON/],
])('the control endpoint explains what is wrong with %s and keeps its rules', async (body, why) => {
  const put = (body) => fetch(`${portal.address}/control/behaviour`, { method: 'PUT', body });
  expect((await put('[{"mode":"http500"}]')).status).toBe(200);
  const refusal = await put(body);
  expect([refusal.status, await refusal.text()]).toEqual([400, expect.stringMatching(why)]);
  expect((await portal.call('stores')).status).toBe(500);
});

test('serves a site outside the log and the rules', async () => {
  const site = mkdtempSync(join(tmpdir(), 'bapgil-site-'));
  writeFileSync(join(site, 'index.html'), '<h1>밥길</h1>');
  const host = await openPortal({ site });
  try {
    host.setBehaviour([{ mode: 'http500' }]);
    expect(await (await fetch(host.address)).text()).toBe('<h1>밥길</h1>');
    expect((await fetch(`${host.address}/missing.js`)).status).toBe(404);
    expect(host.requests).toEqual([]);
  } finally {
    await host.close();
    rmSync(site, { recursive: true });
  }
});
