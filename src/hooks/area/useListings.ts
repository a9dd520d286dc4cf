import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { SourceLists } from '@/domain/places/survey';
import type { Place } from '@/domain/places/types';
import { hasLoaded, loadStateOf, type LoadState } from '@/hooks/loadState';
import { resourceQuery, savedQuery } from '@/hooks/resourceQuery';
import { useServices } from '@/hooks/useServices';
import type { Resource } from '@/services/cache/types';
import type { Listing } from '@/services/sources';

interface Listings {
  /** The same object until something in it changes. */
  given: SourceLists;
  load: LoadState;
}

/** Each list loads and fails by itself, so that one never holds up or blanks another. */
export function useListings(resources: Resource<Listing<Place>>[], isSavedOnly: boolean): Listings {
  const { cache } = useServices();
  const enabled = useIsFocused();
  const queryOf = isSavedOnly ? savedQuery : resourceQuery;
  const queries = useQueries({
    queries: resources.map((resource) => ({ ...queryOf(cache, resource), enabled })),
  });

  const latest = queries.flatMap(({ data }) => data?.value ?? []);
  const [lists, setLists] = useState(latest);
  if (!shallowEqual(lists, latest)) setLists(latest);

  const load = loadStateOf(queries);
  const isComplete = !isSavedOnly && hasLoaded(load);
  return { given: useMemo(() => ({ lists, isComplete }), [lists, isComplete]), load };
}
