import { useDeferredValue, useMemo, useState } from 'react';

import { LIMITS } from '@/domain/limits';
import { createSearch, type Search } from '@/domain/search/createSearch';

export interface SearchState {
  query: string;
  setQuery: (query: string) => void;
  /** Null while the query is blank or too long. It may trail the typing, which never waits. */
  search: Search | null;
}

export function useSearch(): SearchState {
  const [query, setQuery] = useState('');
  const settled = useDeferredValue(query);
  const search = useMemo(
    () => (settled.length > LIMITS.searchLength ? null : createSearch(settled)),
    [settled],
  );
  return { query, setQuery, search };
}
