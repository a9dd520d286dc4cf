import type { Pause } from '@/domain/matching/types';

const SLICE_MS = 24;

/** Gives the thread back once a slice of time is used up; calling it more often costs little. */
export function createPause(): Pause {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
