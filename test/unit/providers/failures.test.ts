import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';

import { LIMITS } from '@/domain/limits';

import {
  gatewayError,
  kindOf,
  NO_DATA,
  serve,
  storePage,
  storeRow,
  TILE,
  withStatus,
} from './support';

const xmlError = (code) =>
  `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;
const WEB_PAGE = '<!DOCTYPE html><html><body>Sign in</body></html>';
const GOOD = JSON.stringify(storePage([storeRow(1)]));

test.each([
  ['an unknown key', 403, gatewayError('30'), 'keyRefused'],
  ['an expired key under 200', 200, gatewayError('31'), 'keyRefused'],
  ['no key', 401, gatewayError('20'), 'keyRefused'],
  ['a spent quota', 429, gatewayError('22'), 'quota'],
  ['a gateway timeout', 504, gatewayError('05'), 'slow'],
  ['a retired path', 400, gatewayError('12'), 'rejected'],
  ['a code that is new to us', 200, gatewayError('77'), 'server'],
  ['an XML refusal', 200, xmlError('30'), 'keyRefused'],
  ['an XML quota error', 200, xmlError('22'), 'quota'],
  ['an XML success', 200, '<header><resultCode>00</resultCode></header>', 'unreadable'],
  ['a bad parameter', 200, { resultCode: '10', resultMsg: 'INVALID' }, 'rejected'],
  ['an error in the header', 200, { header: { resultCode: '02' }, body: null }, 'server'],
  ['a wrapped error', 200, { response: { header: { resultCode: '0022' } } }, 'quota'],
  ['Unauthorized', 401, 'Unauthorized', 'keyRefused'],
  ['Forbidden', 403, 'Forbidden\n', 'keyRefused'],
  ['a quota in words', 200, 'API token quota exceeded', 'quota'],
  ['an error in words', 200, 'Unexpected errors', 'server'],
  ['a bare 403', 403, '', 'keyRefused'],
  ['a bare 404', 404, '', 'rejected'],
  ['a bare 429', 429, '', 'quota'],
  ['a bare 504', 504, '', 'slow'],
  ["a proxy's error page", 502, WEB_PAGE, 'server'],
  ['"no data" under 500', 500, NO_DATA, 'server'],
  ['a Wi-Fi sign-in page', 200, WEB_PAGE, 'unreadable'],
  ['a Wi-Fi sign-in page under 403', 403, WEB_PAGE, 'unreadable'],
  ['a Wi-Fi sign-in page under 511', 511, WEB_PAGE, 'unreadable'],
  ['cut-off JSON', 200, GOOD.slice(0, -20), 'unreadable'],
  ['an empty body', 200, '', 'unreadable'],
  ['JSON null', 200, 'null', 'unreadable'],
  ['JSON of another shape', 200, { rows: [] }, 'unreadable'],
  ['a success with no body', 200, { header: { resultCode: '00' } }, 'unreadable'],
])('%s is named, and not tried again', async (_, status, body, kind) => {
  const { places, requests } = await serve(withStatus(status, body));
  expect(await kindOf(places.listStores(TILE))).toBe(kind);
  expect(requests).toHaveLength(1);
});

test('a connection that drops before or during the reply is a network failure', async () => {
  const before = await serve((_, response) => void response.destroy());
  const during = await serve((_, response) => void response.write('{', () => response.destroy()));
  expect(await kindOf(before.places.listStores(TILE))).toBe('network');
  expect(await kindOf(during.places.listStores(TILE))).toBe('network');
});

test('a service that never answers is slow', async () => {
  const { places } = await serve(() => undefined, { timeoutMs: 50 });
  expect(await kindOf(places.listStores(TILE))).toBe('slow');
});

test('a reply that trickles on is slow too', async () => {
  const trickle = (_, response) => {
    const timer = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(timer));
  };
  const { places } = await serve(trickle, { timeoutMs: 200 });
  expect(await kindOf(places.listStores(TILE))).toBe('slow');
});

describe('the size of a reply', () => {
  const padded = (bytes) => GOOD + ' '.repeat(bytes - Buffer.byteLength(GOOD));

  test('may reach the limit', async () => {
    const { places } = await serve(padded(LIMITS.replyBytes));
    expect((await places.listStores(TILE)).items).toHaveLength(1);
  });

  test.each([
    ['one byte over', (response) => response.end(padded(LIMITS.replyBytes + 1))],
    [
      'in bytes, though not in characters',
      (response) => response.write('밥'.repeat(LIMITS.replyBytes / 2), () => response.end()),
    ],
    [
      'as soon as it is announced',
      (response) => response.writeHead(200, { 'Content-Length': LIMITS.replyBytes + 1 }).write('{'),
    ],
    [
      'once unpacked',
      (response) =>
        response
          .writeHead(200, { 'Content-Encoding': 'gzip' })
          .end(gzipSync(padded(LIMITS.replyBytes + 1000))),
    ],
  ])('is refused %s', async (_, write) => {
    const { places } = await serve((_request, response) => void write(response));
    expect(await kindOf(places.listStores(TILE))).toBe('tooLarge');
  });
});

describe('the service key', () => {
  test.each([
    'ab+c/d==',
    'ab%2Bc%2Fd%3D%3D',
    'ab%2bc%2fd%3d%3d',
    ' ab+c/d==\n',
    'ab%2Bc %2Fd%3D%3D ',
  ])('%j is encoded exactly once', async (serviceKey) => {
    const { places, requests } = await serve(NO_DATA, { serviceKey });
    await places.listStores(TILE);
    expect(requests[0].url).toContain('?serviceKey=ab%2Bc%2Fd%3D%3D&');
  });

  test('is left to the service to refuse when it was cut short', async () => {
    const { places } = await serve(gatewayError('30'), { serviceKey: 'ab%2Bc%3' });
    expect(await kindOf(places.listStores(TILE))).toBe('keyRefused');
  });

  test.each([
    ['a dropped connection', (_, response) => void response.destroy()],
    ['a timeout', () => undefined],
    ['a reply that echoes it', ({ url }) => ({ resultCode: '10', resultMsg: url })],
  ])('is not in the error after %s', async (_, answer) => {
    const { places } = await serve(answer, { serviceKey: 'hush-hush', timeoutMs: 100 });
    const error = await places.listStores(TILE).catch((failure) => failure);
    expect(error.name).toBe('SourceFailure');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('hush-hush');
  });
});
