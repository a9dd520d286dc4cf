import type { UseQueryResult } from '@tanstack/react-query';

import { failureKindOf, type FailureKind } from '@/services/failure';

export interface LoadState {
  isLoading: boolean;
  failure: FailureKind | null;
  /** How much of what was asked for failed with nothing saved to show in its place. */
  missing: 'none' | 'some' | 'all';
}

export const NOTHING_TO_LOAD: LoadState = { isLoading: false, failure: null, missing: 'none' };

export function loadStateOf(queries: readonly UseQueryResult<unknown>[]): LoadState {
  const failed = queries.filter(({ error, isFetching }) => error && !isFetching);
  const missing = failed.filter(({ data }) => data === undefined).length;
  return {
    isLoading: queries.some(({ isFetching, isPending }) => isFetching || isPending),
    failure: failed[0] ? failureKindOf(failed[0].error) : null,
    missing: missing === 0 ? 'none' : missing < queries.length ? 'some' : 'all',
  };
}

/** Whether all is missing is decided by the main part; the others can only make it "some". */
export function combineLoads(main: LoadState, ...others: LoadState[]): LoadState {
  const parts = [main, ...others];
  const isAnyMissing = others.some(({ missing }) => missing !== 'none');
  return {
    isLoading: parts.some(({ isLoading }) => isLoading),
    failure: parts.find(({ failure }) => failure)?.failure ?? null,
    missing: main.missing === 'none' && isAnyMissing ? 'some' : main.missing,
  };
}

/** Only then may a screen say that there is nothing. */
export function hasLoaded({ isLoading, failure }: LoadState): boolean {
  return !isLoading && !failure;
}
