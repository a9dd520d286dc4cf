import pLimit from 'p-limit';

import type { Star } from '@/domain/places/stars';

import { STAR_PREFIX } from '../formats';
import { starsAdded } from '../stars';
import type { StorageProblem } from '../storageStatus';
import { changeMakingRoom, type Disk } from './disk';
import { readStars } from './readStars';
import type { Keeper, StoreAccess } from './types';

/** Keeps each star in a row of its own, and removes only rows that it has read or written. */
export function createStarKeeper(disk: Disk): Keeper {
  const inTurn = pLimit(1);
  const saved = new Map<string, Star>();
  let damagedKeys: string[] = [];
  let hasReadFailed = false;
  let hasSaveFailed = false;

  async function removeRows(rowKeys: string[]): Promise<boolean> {
    return rowKeys.length === 0 || changeMakingRoom(disk, () => disk.storage.multiRemove(rowKeys));
  }

  async function save(store: StoreAccess): Promise<void> {
    const wanted = new Map(store.getState().stars.map((star) => [STAR_PREFIX + star.key, star]));
    const unsavedIds = new Set<string>();
    for (const [rowKey, star] of wanted) {
      if (saved.get(rowKey) === star) continue;
      const write = (): Promise<void> => disk.storage.setItem(rowKey, JSON.stringify(star));
      if (await changeMakingRoom(disk, write)) saved.set(rowKey, star);
      else star.place.sourceIds.forEach((id) => unsavedIds.add(id));
    }

    // A place's older row stays until its newer one is on disk.
    const unwanted: string[] = [];
    saved.forEach(({ place }, rowKey) => {
      if (wanted.has(rowKey) || place.sourceIds.some((id) => unsavedIds.has(id))) return;
      unwanted.push(rowKey);
    });
    const areRemoved = await removeRows(unwanted);
    if (areRemoved) unwanted.forEach((rowKey) => saved.delete(rowKey));
    hasSaveFailed = unsavedIds.size > 0 || !areRemoved;
  }

  return {
    restore: (store) =>
      inTurn(async () => {
        const found = await readStars(disk.storage, saved);
        ({ damagedKeys, hasReadFailed } = found);
        found.stars.forEach((star, rowKey) => saved.set(rowKey, star));
        if (found.stars.size > 0) store.dispatch(starsAdded([...found.stars.values()]));
        await save(store);
      }),
    async saveChange(store, previous) {
      if (store.getState().stars !== previous.stars) await inTurn(() => save(store));
    },
    discardDamaged: () =>
      inTurn(async () => {
        if (await removeRows(damagedKeys)) damagedKeys = [];
      }),
    problems() {
      const problems: StorageProblem[] = [];
      if (hasReadFailed) problems.push('starsUnreadable');
      if (damagedKeys.length > 0) problems.push('starsDamaged');
      if (hasSaveFailed) problems.push('saveFailed');
      return problems;
    },
  };
}
