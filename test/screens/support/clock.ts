import { act } from '@testing-library/react-native';

const STEP_MS = 50;
/** Longer than the app's batching delays and focus delay, shorter than any of its timeouts. */
export const FLUSH_MS = 500;

/** Advances the fake clock in steps, because React runs effects only when an act() scope ends. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export function flushUpdates() {
  return advanceTime(FLUSH_MS);
}
