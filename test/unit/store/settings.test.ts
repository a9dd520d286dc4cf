import { concernSet } from '@/store/criteria';
import { discardDamaged, restoreSettings, restoreStars, retryStorage } from '@/store/persistence';
import { languageChosen, noticeAccepted } from '@/store/preferences';

import { createMemoryStorage } from '../../support/memoryStorage';
import { delayNextWrite, launch, openStore, stateAfterRestart } from './launch';

const turn = (concern, isOn = true) => concernSet({ concern, isOn });
const WITH_HYPERTENSION = {
  'criteria.v1': '{"hypertension":true,"diabetes":false,"updatedAt":null}',
};
const isoTime = expect.stringMatching(/^\d{4}-\d\d-\d\dT.+Z$/);

test('a first launch has the defaults and writes nothing', async () => {
  const storage = createMemoryStorage();
  expect(await stateAfterRestart(storage)).toEqual({
    criteria: { hypertension: false, diabetes: false, updatedAt: null },
    preferences: { noticeAcceptedAt: null, language: null },
    stars: [],
    storage: { settingsRestored: true, starsRestored: true, problems: [] },
  });
  expect(storage.dump()).toEqual({});
});

test('criteria and preferences outlast a restart', async () => {
  const storage = createMemoryStorage();
  const store = await launch(storage);
  for (const action of [turn('diabetes'), noticeAccepted(), languageChosen('ko')]) {
    await store.act(action);
  }
  expect(await stateAfterRestart(storage)).toMatchObject({
    criteria: { hypertension: false, diabetes: true, updatedAt: isoTime },
    preferences: { noticeAcceptedAt: isoTime, language: 'ko' },
  });
  await store.act(languageChosen(null));
  expect((await stateAfterRestart(storage)).preferences.language).toBeNull();
});

test('settings do not wait for the stars', async () => {
  const storage = createMemoryStorage({ entries: WITH_HYPERTENSION });
  storage.getAllKeys = () => new Promise(() => {});
  const store = openStore(storage);
  store.dispatch(restoreStars());
  await store.act(restoreSettings());
  expect(store.getState()).toMatchObject({
    criteria: { hypertension: true },
    storage: { settingsRestored: true, starsRestored: false },
  });
});

test('a slow write is not overtaken by a later one', async () => {
  const storage = createMemoryStorage();
  const store = await launch(storage);
  const release = delayNextWrite(storage);
  await store.act(turn('diabetes'));
  await store.act(turn('diabetes', false));
  await store.act(turn('hypertension'));
  await release();
  expect((await stateAfterRestart(storage)).criteria).toMatchObject({
    hypertension: true,
    diabetes: false,
  });
});

test('unreadable criteria are left alone, then merged with the choices made meanwhile', async () => {
  const storage = createMemoryStorage({ entries: WITH_HYPERTENSION });
  storage.failReads((key) => key === 'criteria.v1');
  const store = await launch(storage);
  await store.act(turn('diabetes'));
  await store.act(discardDamaged());
  expect(store.problems()).toEqual(['criteriaUnreadable']);
  expect(store.getState().criteria).toMatchObject({ hypertension: false, diabetes: true });
  expect(storage.dump()).toEqual(WITH_HYPERTENSION);

  storage.failReads(false);
  await store.act(retryStorage());
  expect(store.problems()).toEqual([]);
  expect(store.getState().criteria).toMatchObject({ hypertension: true, diabetes: true });
  expect((await stateAfterRestart(storage)).criteria).toEqual(store.getState().criteria);
});

test.each([
  ['criteria.v1', '{"hypertension":tr'],
  ['criteria.v1', '{"hypertension":"yes","diabetes":false,"updatedAt":null}'],
  ['criteria.v1', 'null'],
  ['preferences.v1', '{"noticeAcceptedAt":null,"language":"xx"}'],
])('%s damaged as %s stays until the user gives it up', async (key, text) => {
  const storage = createMemoryStorage({ entries: { [key]: text } });
  const store = await launch(storage);
  for (const action of [turn('diabetes'), languageChosen('en'), retryStorage()]) {
    await store.act(action);
  }
  expect(store.problems()).toEqual(['criteriaDamaged']);
  expect(storage.dump()[key]).toBe(text);

  await store.act(discardDamaged());
  expect(store.problems()).toEqual([]);
  expect(await stateAfterRestart(storage)).toMatchObject({
    criteria: { diabetes: true },
    preferences: { language: 'en' },
  });
});

test('a failed save is reported, and made good by a retry', async () => {
  const storage = createMemoryStorage();
  const store = await launch(storage);
  storage.failWrites(true);
  await store.act(turn('diabetes'));
  expect(store.problems()).toEqual(['saveFailed']);
  storage.failWrites(false);
  await store.act(retryStorage());
  expect(store.problems()).toEqual([]);
  expect((await stateAfterRestart(storage)).criteria.diabetes).toBe(true);
});
