import { onlineManager, type UseQueryOptions } from '@tanstack/react-query';

import type { Cache, Fetched, Resource } from '@/services/cache/types';
import { loadResource } from '@/services/loadResource';

export type ResourceQuery<T> = UseQueryOptions<Fetched<T> | null>;

/** Saved data first, then a refresh if it is due. A failed refresh leaves both data and error. */
export function resourceQuery<T>(cache: Cache, resource: Resource<T>): ResourceQuery<T> {
  return {
    queryKey: [resource.key],
    queryFn: async ({ client, queryKey, signal }) => {
      const startedAt = Date.now();
      const loaded = await loadResource(cache, resource, {
        signal,
        onStale: (saved) => client.setQueryData(queryKey, (shown) => shown ?? saved),
      });
      // A reply overrules the system, which can go on reporting "offline" after a resume.
      if (loaded.fetchedAt > startedAt) onlineManager.setOnline(true);
      return loaded;
    },
    staleTime: ({ state: { data } }) =>
      data && !cache.isStale(data.fetchedAt, resource.maxAgeMs) ? Infinity : 0,
  };
}

/** Whatever is saved, of any age, with no request. */
export function savedQuery<T>(cache: Cache, resource: Resource<T>): ResourceQuery<T> {
  return {
    queryKey: ['saved', resource.key],
    queryFn: () => cache.read(resource),
    gcTime: 0,
    staleTime: Infinity,
  };
}
