import { LIMITS } from '@/domain/limits';
import { FAILURE_KINDS } from '@/services/failure';

import { createMemoryStorage } from '../../support/memoryStorage';
import { controlClock, DAY_MS, FULL_TABLE, makeFoods } from '../cache/records';
import {
  createService,
  failWith,
  NO_DATA,
  openTable,
  SMALL_TABLE,
  storedFoods,
  wholePages,
} from './service';

const passTime = controlClock();
const foods = makeFoods(SMALL_TABLE);
const ONE_WALK = wholePages(1, 2, 3, 4, 5);
const WHOLE = { isComplete: true, foodCount: 2300, progress: null, failure: null };

let service, table;
beforeEach(() => {
  service = createService(foods);
  table = openTable(service);
});

test('a first download gives a matcher early, and the whole table in 46 calls', async () => {
  service.foods = makeFoods(FULL_TABLE);
  expect(table.getState()).toMatchObject({ matcher: null, isRestoring: true });
  await Promise.all([table.sync(), table.sync()]);

  const early = table.states.find((state) => state.matcher);
  expect(early).toMatchObject({ isComplete: false, foodCount: 2138, fetchedAt: null });
  expect(early.rowsSent).toBeLessThan(service.foods.length / 4);
  expect(table.getState()).toMatchObject({ ...WHOLE, foodCount: 19_738, isRestoring: false });
  expect([service.calls.length, service.mostAtOnce]).toEqual([46, 2]);

  const shares = table.states.slice(0, -1).map((state) => state.progress);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
  expect(await storedFoods(table.storage)).toEqual(service.foods);
  expect(await table.cache.keys('')).toEqual(['foodTable']);
});

test.each([
  ['ignored', (request) => service.pageOf({ ...request, origin: undefined })],
  [
    'left out of the count',
    (request) => ({ ...service.pageOf(request), rowCount: 500, totalCount: 19_738 }),
  ],
  ['refused', failWith('rejected')],
  ['answered with a server error', failWith('server')],
  ['answered with no data', () => NO_DATA],
])('an origin filter that is %s costs one call', async (_name, answer) => {
  service.answer = (request) => request.origin && answer(request);
  await table.sync();
  expect(service.calls).toEqual(['restaurantAnalysed 1', ...ONE_WALK]);
  expect(table.states.find((state) => state.matcher).isComplete).toBe(true);
  expect(await storedFoods(table.storage)).toEqual(foods);
});

describe('a download that fails', () => {
  test.each(FAILURE_KINDS)('as %s goes on from that page after a restart', async (kind) => {
    service.on('all 2', failWith(kind));
    await table.sync();
    expect(table.getState()).toMatchObject({
      failure: kind,
      progress: null,
      isComplete: false,
      foodCount: 800,
    });
    expect(await storedFoods(table.storage)).toBeNull();

    service.recover();
    const next = openTable(service, table.storage);
    await next.sync();
    expect(service.calls).toEqual(wholePages(2, 4, 5));
    expect(next.getState()).toMatchObject(WHOLE);
    expect(await storedFoods(table.storage)).toEqual(foods);
  });

  test.each(['quota', 'keyRefused', 'network', 'slow'])(
    'at once as %s makes one call',
    async (kind) => {
      service.answer = failWith(kind);
      await table.sync();
      expect(service.calls).toHaveLength(1);
      expect(table.getState()).toMatchObject({ matcher: null, failure: kind, isRestoring: false });
    },
  );

  test('does not try a refused filter again', async () => {
    service.answer = ({ origin, page }) =>
      origin || page === 4 ? failWith('rejected')() : undefined;
    await table.sync();
    service.recover();
    await openTable(service, table.storage).sync();
    expect(service.calls).toEqual(wholePages(4));
  });

  test('still gives the everyday dishes offline, but resumes from no old page', async () => {
    service.on('all 4', failWith('network'));
    await table.sync();
    passTime(60 * DAY_MS);
    service.answer = failWith('network');
    const next = openTable(service, table.storage);
    await next.sync();
    expect(next.getState()).toMatchObject({
      foodCount: 800,
      isComplete: false,
      failure: 'network',
    });
    service.recover();
    await next.sync();
    expect(service.calls).toEqual(ONE_WALK);
  });
});

describe('a service that misbehaves', () => {
  test.each([
    ['grows', makeFoods({ ...SMALL_TABLE, canteen: 400 }, 1)],
    ['shrinks', makeFoods({ ...SMALL_TABLE, chain: 1300 }, 1)],
    ['is put in another order', [...foods].reverse()],
  ])('an edition that %s midway is not mixed with the one before', async (_name, edition) => {
    service.on('all 4', () => void (service.foods = edition));
    await table.sync();
    expect(await storedFoods(table.storage)).toEqual(edition);
  });

  test('restarts the download when the table has shrunk below the page to resume from', async () => {
    service.on('all 5', failWith('network'));
    await table.sync();
    service.recover();
    service.foods = makeFoods({ ...SMALL_TABLE, chain: 900 }, 1);
    await table.sync();
    expect(await storedFoods(table.storage)).toEqual(service.foods);
  });

  test('a count that is never reached is not complete, and a retry is cheap', async () => {
    service.answer = (request) =>
      request.origin ? undefined : { ...service.pageOf(request), totalCount: 9000 };
    await table.sync();
    service.calls = [];
    await table.sync();
    expect(service.calls).toEqual(wholePages(5, 6));
    expect(table.getState()).toMatchObject({ failure: 'incomplete', isComplete: false });
    expect(await storedFoods(table.storage)).toBeNull();
  });

  test('the same page for every number is given up early', async () => {
    service.foods = makeFoods(FULL_TABLE);
    service.answer = ({ pageSize }) => service.pageOf({ page: 1, pageSize });
    await table.sync();
    expect(service.calls).toHaveLength(7);
    expect(table.getState()).toMatchObject({ failure: 'incomplete', matcher: null });
  });

  test('an empty table is not complete, and is not remembered', async () => {
    service.foods = [];
    await table.sync();
    expect(table.getState()).toMatchObject({ failure: 'incomplete', matcher: null });
    expect(table.storage.dump()).toEqual({});
    service.foods = foods;
    await table.sync();
    expect(table.getState()).toMatchObject(WHOLE);
  });

  test('too many pages are refused at the first', async () => {
    const totalCount = LIMITS.tablePages * 500 + 1;
    service.answer = (request) => ({ ...service.pageOf(request), totalCount });
    await table.sync();
    expect(service.calls).toEqual(['restaurantAnalysed 1', 'all 1']);
    expect(table.getState().failure).toBe('tooLarge');
  });

  test('a damaged row and a code listed twice cost only themselves', async () => {
    service.foods = [...foods, foods[200]];
    service.on('all 2', (request) => ({
      ...service.pageOf(request),
      foods: foods.slice(501, 1000),
    }));
    await table.sync();
    expect(table.getState()).toMatchObject({ ...WHOLE, foodCount: 2299 });
  });
});

test('on a full disk the table resumes and works from memory', async () => {
  table = openTable(service, createMemoryStorage({ totalBytes: 0 }));
  service.on('all 5', failWith('slow'));
  await table.sync();
  service.recover();
  await table.sync();
  await table.sync();
  expect(service.calls).toEqual(wholePages(5));
  expect(table.getState()).toMatchObject(WHOLE);
});
