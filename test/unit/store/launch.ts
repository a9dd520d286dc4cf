import { createStar } from '@/domain/places/stars';
import { createCache } from '@/services/cache/createCache';
import { createStore } from '@/store/createStore';
import { restoreSettings, restoreStars } from '@/store/persistence';

import { makePlace, settle } from '../cache/records';

/** A higher number is a newer star, unless the minute is given. */
export const makeStar = (number, minute = number) =>
  createStar(makePlace(number), new Date(Date.UTC(2026, 9, 10, 0, minute)));

export function openStore(storage) {
  const store = createStore({ storage, makeRoom: createCache(storage).makeRoom });
  return {
    ...store,
    /** Dispatches, and waits for the saving that follows. */
    async act(action) {
      await store.dispatch(action);
      await settle();
    },
    problems: () => store.getState().storage.problems,
  };
}

export async function launch(storage) {
  const store = openStore(storage);
  await store.act(restoreSettings());
  await store.act(restoreStars());
  return store;
}

export const stateAfterRestart = async (storage) => (await launch(storage)).getState();

/** Holds back the next write until the function that is returned is called. */
export function delayNextWrite(storage) {
  const { setItem } = storage;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  storage.setItem = (...row) => {
    storage.setItem = setItem;
    return released.then(() => setItem(...row));
  };
  return () => {
    release();
    return settle();
  };
}
