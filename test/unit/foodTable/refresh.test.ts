import { controlClock, DAY_MS, disksAfterEachStop, makeFoods } from '../cache/records';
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
const oldFoods = makeFoods(SMALL_TABLE);
// Large enough to be stored in more than one piece.
const newFoods = makeFoods({ ...SMALL_TABLE, canteen: 1100 }, 1);
const ONE_WALK = wholePages(1, 2, 3, 4, 5, 6, 7);

let service, table;
beforeEach(async () => {
  const firstRun = openTable(createService(oldFoods));
  await firstRun.sync();
  service = createService(newFoods);
  table = openTable(service, firstRun.storage);
});

test('a relaunch with a fresh table sends nothing', async () => {
  passTime(29 * DAY_MS);
  await table.sync();
  await table.sync();
  expect(service.calls).toEqual([]);
  expect(table.states).toMatchObject([
    { isComplete: true, isRestoring: false, foodCount: 2300, progress: null },
  ]);
});

test.each([
  ['30 days', () => passTime(30 * DAY_MS)],
  ['a request to refresh', () => table.cache.expireAll()],
])('after %s the old table is served until one walk has replaced it', async (_name, age) => {
  await age();
  await table.sync();
  await table.sync();
  expect(service.calls).toEqual(ONE_WALK);
  expect(table.states.every((state) => state.isComplete)).toBe(true);
  expect(table.states.find((state) => state.foodCount !== 2300)).toMatchObject({
    foodCount: 3400,
    rowsSent: 3400,
  });
  expect(await storedFoods(table.storage)).toEqual(newFoods);
});

test.each([
  ['fails on page 2', 'all 2', failWith('server'), 'server'],
  ['finds no data', 'all 1', () => NO_DATA, 'incomplete'],
  ['ends early', 'all 7', () => NO_DATA, 'incomplete'],
])('a refresh that %s keeps the old table', async (_name, call, answer, failure) => {
  passTime(400 * DAY_MS);
  service.on(call, answer);
  await table.sync();
  expect(table.getState()).toMatchObject({ isComplete: true, foodCount: 2300, failure });
  expect(await storedFoods(table.storage)).toEqual(oldFoods);
  service.recover();
  await table.sync();
  expect(table.getState()).toMatchObject({ foodCount: 3400, failure: null });
});

test('stopping at any write of a refresh leaves a whole table, and the next run ends it', async () => {
  passTime(31 * DAY_MS);
  const disks = await disksAfterEachStop(table.storage.dump(), (disk) =>
    openTable(service, disk).sync(),
  );
  const fingerprint = (foods) => foods.map((food) => food.id + food.sodiumMg).join();
  const editions = [oldFoods, newFoods].map(fingerprint);
  const editionOn = async (disk) => editions.indexOf(fingerprint(await storedFoods(disk)));
  let outcomes = '';
  for (const disk of disks) {
    outcomes += await editionOn(disk);
    await openTable(service, disk).sync();
    expect(await editionOn(disk)).toBe(1);
  }
  expect(outcomes).toMatch(/^0{17,}1+$/);
});

test('pages left over from the table in use do not pass for a refresh', async () => {
  passTime(31 * DAY_MS);
  const { multiRemove } = table.storage;
  table.storage.multiRemove = async () => {};
  await table.sync();
  table.storage.multiRemove = multiRemove;

  service.recover();
  const next = openTable(service, table.storage);
  await next.cache.expireAll();
  await next.sync();
  expect(service.calls).toEqual(ONE_WALK);
});

test('a damaged table is downloaded again', async () => {
  const pieceKey = Object.keys(table.storage.dump()).find((key) => key.includes(':piece:'));
  await table.storage.setItem(pieceKey, '{"count":');
  await table.sync();
  expect(await storedFoods(table.storage)).toEqual(newFoods);
});

test('a reset abandons the download, which then asks for and stores nothing', async () => {
  passTime(31 * DAY_MS);
  service.on('all 2', async () => {
    table.reset();
    await table.cache.clear();
  });
  await table.sync();
  expect(service.calls).toEqual(wholePages(1, 2, 3));
  expect(table.getState()).toMatchObject({
    matcher: null,
    foodCount: 0,
    progress: null,
    failure: null,
  });
  expect(table.storage.dump()).toEqual({});

  service.recover();
  await table.sync();
  expect(await storedFoods(table.storage)).toEqual(newFoods);
});

test('a listener may call sync, and hears nothing once it has left', async () => {
  passTime(31 * DAY_MS);
  const listener = jest.fn(table.sync);
  const leave = table.subscribe(listener);
  await table.sync();
  expect(service.calls).toEqual(ONE_WALK);
  leave();
  listener.mockClear();
  table.reset();
  expect(listener).not.toHaveBeenCalled();
});
