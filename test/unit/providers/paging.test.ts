import { LIMITS } from '@/domain/limits';

import { gatewayError, kindOf, NO_DATA, serve, storePage, storeRow, TILE } from './support';

const rows = (...ids) => ids.map((id) => storeRow(id));

async function list(...pages) {
  const { places, requests } = await serve(({ params }) => pages[params.pageNo - 1] ?? NO_DATA);
  const outcome = await places.listStores(TILE).then(
    ({ items, skippedIds }) => ({ ids: items.map(({ id }) => id), skippedIds }),
    ({ kind }) => ({ kind }),
  );
  return { ...outcome, calls: requests.length };
}

test('pages to the end and no further, dropping a repeated id', async () => {
  expect(await list(storePage(rows(1, 1), 4), storePage(rows(2, 3), 4))).toEqual({
    ids: ['store:1', 'store:2', 'store:3'],
    skippedIds: [],
    calls: 2,
  });
});

test('a row repeated on a later page is dropped, and reported as one unknown row missed', async () => {
  expect(await list(storePage(rows(1, 2), 4), storePage(rows(2, 3), 4))).toMatchObject({
    ids: ['store:1', 'store:2', 'store:3'],
    skippedIds: [null],
  });
});

test.each([
  ['code 03', NO_DATA],
  ['code 03 with a null body', { ...NO_DATA, body: null }],
  ['code 03 in XML', '<response><header><resultCode>03</resultCode></header></response>'],
  ['an empty array', storePage([])],
  ['an empty string', storePage('', 0)],
  ['an empty object', storePage({}, 0)],
])('%s is an empty list', async (_, page) => {
  expect(await list(page)).toEqual({ ids: [], skippedIds: [], calls: 1 });
});

test.each([
  ['bare', storeRow(1)],
  ['under item', { item: storeRow(1) }],
])('a lone row may come %s', async (_, items) => {
  expect((await list(storePage(items, 1))).ids).toEqual(['store:1']);
});

test.each([
  ['says "no data"', NO_DATA, 'incomplete'],
  ['is empty', storePage([], 4), 'incomplete'],
  ['repeats the first', storePage(rows(1, 2), 4), 'incomplete'],
  ['ends short', storePage(rows(3), 4), 'incomplete'],
  ['lowers the count', storePage(rows(3), 3), 'incomplete'],
  ['fails', gatewayError('05'), 'slow'],
  ['has only bad rows', storePage([{}, null], 4), 'unreadable'],
])('there is no list when the second page %s', async (_, second, kind) => {
  expect((await list(storePage(rows(1, 2), 4), second)).kind).toBe(kind);
});

test('bad rows are skipped and reported, by id where they have one', async () => {
  const page = storePage([
    storeRow(1, { bizesNm: '밥'.repeat(LIMITS.nameLength) }),
    storeRow(2, { bizesNm: '밥'.repeat(LIMITS.nameLength + 1) }),
    storeRow(3, { bizesNm: undefined }),
    storeRow(4, { lat: 'north' }),
    storeRow(5, { bizesNm: {} }),
    storeRow(6, { bizesId: undefined }),
    'text',
  ]);
  expect(await list(page)).toMatchObject({
    ids: ['store:1'],
    skippedIds: ['store:2', 'store:3', 'store:4', 'store:5', null, null],
  });
});

test('a sound copy of a row wins over a damaged one, in either order', async () => {
  const damaged = (id) => storeRow(id, { bizesNm: '' });
  expect(await list(storePage([damaged(1), ...rows(1, 2), damaged(2)]))).toMatchObject({
    ids: ['store:1', 'store:2'],
    skippedIds: [],
  });
});

test('a page of rows that are left out on purpose is an empty list', async () => {
  const page = storePage([
    storeRow(1, { indsSclsCd: 'I21103' }),
    storeRow(2, { indsSclsCd: 'I20701' }),
    storeRow(3, { indsSclsCd: 'G20405' }),
    storeRow(4, { bizesNm: '업소명없음' }),
  ]);
  expect(await list(page)).toEqual({ ids: [], skippedIds: [], calls: 1 });
});

test('impossible positions are reported, and do not spoil their page', async () => {
  const page = storePage([
    storeRow(1, { lat: 19.69, lon: 117.99 }),
    storeRow(2, { lat: '', lon: '' }),
  ]);
  expect(await list(page)).toMatchObject({ ids: [], skippedIds: ['store:1', 'store:2'] });
});

test('a renamed position field is a failure, not an empty street', async () => {
  const page = storePage([storeRow(1, { lat: undefined, latitude: 36.325 })]);
  expect((await list(page)).kind).toBe('unreadable');
});

test('a count past the page limit is refused on the first page', async () => {
  const page = storePage(rows(1), LIMITS.listPages * 1000 + 1);
  expect(await list(page)).toEqual({ kind: 'tooLarge', calls: 1 });
});

test('a service that hands out tiny pages is left at the page limit', async () => {
  const { places, requests } = await serve(({ params }) => storePage(rows(params.pageNo), 500));
  expect(await kindOf(places.listStores(TILE))).toBe('tooLarge');
  expect(requests).toHaveLength(LIMITS.listPages);
});
