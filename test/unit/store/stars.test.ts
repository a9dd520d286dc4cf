import { descriptionCodec } from '@/services/cache/codecs';
import { createCache } from '@/services/cache/createCache';
import { discardDamaged, restoreStars, retryStorage } from '@/store/persistence';
import { starsAdded, starsRemoved, starsRevised } from '@/store/stars';

import { createMemoryStorage } from '../../support/memoryStorage';
import { range } from '../cache/records';
import { delayNextWrite, launch, makeStar, openStore, stateAfterRestart } from './launch';

const [first, second, third, fourth] = [1, 2, 3, 4].map((number) => makeStar(number));
const secondRow = `star.v1:${second.key}`;

let storage;
const savedStars = async () => (await stateAfterRestart(storage)).stars;

beforeEach(async () => {
  storage = createMemoryStorage();
  await (await launch(storage)).act(starsAdded([second, first, third]));
});

describe('stars', () => {
  test('come back newest first, and a launch writes none of them again', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    expect(await savedStars()).toEqual([third, second, first]);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('return to their place on Undo, once', async () => {
    const store = await launch(storage);
    await store.act(starsRemoved([second.key]));
    expect(await savedStars()).toEqual([third, first]);
    await store.act(starsAdded([second]));
    await store.act(starsAdded([second]));
    expect(store.getState().stars).toEqual([third, second, first]);
    expect(await savedStars()).toEqual([third, second, first]);
  });

  test('are revised only while they are present', async () => {
    const store = await launch(storage);
    await store.act(starsRemoved([first.key]));
    await store.act(starsRevised([first, second].map((star) => ({ ...star, isDelisted: true }))));
    expect(await savedStars()).toEqual([third, { ...second, isDelisted: true }]);
  });

  test('stay removed when their own write was still under way', async () => {
    const store = await launch(storage);
    const release = delayNextWrite(storage);
    await store.act(starsAdded([fourth]));
    await store.act(starsRemoved([fourth.key]));
    await release();
    expect(await savedStars()).toEqual([third, second, first]);
  });

  test('added before the others are read are merged with them, one for each place', async () => {
    const store = openStore(storage);
    const firstAgain = makeStar(1, 9);
    const restoring = store.act(restoreStars());
    await store.act(starsAdded([fourth, firstAgain]));
    await restoring;
    expect(store.getState().stars).toEqual([firstAgain, fourth, third, second]);
    expect(await savedStars()).toEqual([firstAgain, fourth, third, second]);
  });

  test("keep a place's older row while its newer one cannot be saved", async () => {
    const store = openStore(storage);
    const firstAgain = makeStar(1, 9);
    storage.failWrites((key) => key.endsWith(firstAgain.key));
    await store.act(starsAdded([firstAgain]));
    await store.act(restoreStars());
    expect(store.problems()).toEqual(['saveFailed']);
    expect(await savedStars()).toEqual([third, second, first]);
  });
});

describe('a row that cannot be used', () => {
  test.each(['{"key":"1', '{"key":"1"}', ''])('such as %j costs only itself', async (text) => {
    await storage.setItem(secondRow, text);
    const store = await launch(storage);
    expect(store.getState().stars).toEqual([third, first]);

    const secondAgain = makeStar(2, 9);
    await store.act(starsAdded([secondAgain]));
    await store.act(retryStorage());
    expect(store.problems()).toEqual(['starsDamaged']);
    expect(storage.dump()[secondRow]).toBe(text);

    await store.act(discardDamaged());
    expect(store.problems()).toEqual([]);
    expect(await stateAfterRestart(storage)).toMatchObject({
      stars: [secondAgain, third, first],
      storage: { problems: [] },
    });
  });

  test('is not discarded when it is only unreadable, and returns on a retry', async () => {
    storage.failReads((key) => key === secondRow);
    const store = await launch(storage);
    await store.act(starsRemoved([first.key]));
    await store.act(discardDamaged());
    expect([store.getState().stars, store.problems()]).toEqual([[third], ['starsUnreadable']]);
    storage.failReads(false);
    await store.act(retryStorage());
    expect([store.getState().stars, store.problems()]).toEqual([[third, second], []]);
  });

  test('loses nothing when the whole disk is unreadable and a star is added', async () => {
    storage.failReads(true);
    const store = await launch(storage);
    await store.act(starsAdded([fourth]));
    expect(store.problems()).toEqual(['criteriaUnreadable', 'starsUnreadable']);
    storage.failReads(false);
    expect(await savedStars()).toEqual([fourth, third, second, first]);
  });
});

describe('a write that fails', () => {
  test('costs areas, then the table, and only then the star', async () => {
    const cache = createCache(storage);
    const fetched = { value: 'x'.repeat(1000), fetchedAt: 1 };
    await cache.write({ key: 'table', codec: descriptionCodec, isPinned: true }, fetched);
    await cache.write({ key: 'area', codec: descriptionCodec }, fetched);
    storage.setTotalBytes(storage.usedBytes());

    const store = await launch(storage);
    const steps = new Set();
    for (const number of range(10)) {
      await store.act(starsAdded([makeStar(10 + number)]));
      steps.add([...(await cache.keys('')), ...store.problems()].join());
    }
    expect([...steps]).toEqual(['table', '', 'saveFailed']);

    storage.setTotalBytes(Infinity);
    await store.act(retryStorage());
    expect(store.problems()).toEqual([]);
    expect(await savedStars()).toHaveLength(13);
  });

  test('does not bring a removed star back on a retry', async () => {
    const store = await launch(storage);
    storage.failWrites(true);
    await store.act(starsRemoved([second.key]));
    expect(store.problems()).toEqual(['saveFailed']);
    storage.failWrites(false);
    await store.act(retryStorage());
    expect(store.getState().stars).toEqual([third, first]);
    expect(await savedStars()).toEqual([third, first]);
  });
});
