import type { Matcher } from '@/domain/matching/types';
import type { FailureKind } from '@/services/failure';

export interface FoodTableState {
  matcher: Matcher | null;
  /** The matcher holds a whole table, and not only the everyday dishes. */
  isComplete: boolean;
  /** True until the stored table has been looked for. */
  isRestoring: boolean;
  /** From 0 to 1 while downloading. */
  progress: number | null;
  failure: FailureKind | null;
  /** Of the whole table, in milliseconds since the epoch. */
  fetchedAt: number | null;
  foodCount: number;
}

/** An external store for `useSyncExternalStore`. Its methods need no `this`. */
export interface FoodTable {
  getState(): FoodTableState;
  subscribe(listener: () => void): () => void;
  /**
   * Restores the stored table once, then downloads or resumes if it is missing or stale. Never
   * rejects, and calls that overlap share one run.
   */
  sync(): Promise<void>;
  /** Forgets the table and abandons a download, which then stores nothing more. */
  reset(): void;
}
