import type { UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { z } from 'zod';

import { parseRow } from '@/services/cache/parseRow';

import type { RootState } from '../rootReducer';
import type { StorageProblem } from '../storageStatus';
import { changeMakingRoom, type Disk } from './disk';
import type { Keeper, StoreAccess } from './types';

export interface SettingFormat<T> {
  key: string;
  schema: z.ZodType<T>;
  select(state: RootState): T;
  restored(value: T): UnknownAction;
}

/** Keeps a small slice in one row, and writes that row only after it has been read. */
export function createSettingKeeper<T extends object>(
  disk: Disk,
  { key, schema, select, restored }: SettingFormat<T>,
): Keeper {
  const inTurn = pLimit(1);
  let row: 'unread' | 'unreadable' | 'damaged' | 'writable' = 'unread';
  /** What the user chose in this run, which outranks a row that is read late. */
  const choices: Partial<T> = {};
  let lastRestored: T | null = null;
  let isUnsaved = false;
  let hasSaveFailed = false;

  async function read(store: StoreAccess): Promise<void> {
    let text: string | null;
    try {
      text = await disk.storage.getItem(key);
    } catch {
      row = 'unreadable';
      return;
    }
    const stored = text === null ? null : parseRow(text, schema);
    row = text !== null && !stored ? 'damaged' : 'writable';
    if (stored) {
      lastRestored = { ...stored, ...choices };
      store.dispatch(restored(lastRestored));
    }
  }

  async function save(store: StoreAccess): Promise<void> {
    if (row !== 'writable' || !(isUnsaved || hasSaveFailed)) return;
    isUnsaved = false;
    const text = JSON.stringify(select(store.getState()));
    hasSaveFailed = !(await changeMakingRoom(disk, () => disk.storage.setItem(key, text)));
  }

  return {
    restore: (store) =>
      inTurn(async () => {
        if (row !== 'writable') await read(store);
        await save(store);
      }),
    async saveChange(store, previous) {
      const [before, after] = [select(previous), select(store.getState())];
      if (after === before || after === lastRestored) return;
      for (const field in after) {
        if (after[field] !== before[field]) choices[field] = after[field];
      }
      isUnsaved = true;
      await inTurn(() => save(store));
    },
    discardDamaged: (store) =>
      inTurn(async () => {
        if (row !== 'damaged') return;
        row = 'writable';
        isUnsaved = true;
        await save(store);
      }),
    problems() {
      const problems: StorageProblem[] = [];
      if (row === 'unreadable') problems.push('criteriaUnreadable');
      if (row === 'damaged') problems.push('criteriaDamaged');
      if (hasSaveFailed) problems.push('saveFailed');
      return problems;
    },
  };
}
