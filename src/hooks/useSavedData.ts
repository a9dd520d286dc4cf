import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CacheUsage } from '@/services/cache/types';

import { useFoodTable } from './useFoodTable';
import { useServices } from './useServices';

interface SavedData {
  usage: CacheUsage | undefined;
  /** Both tell whether they succeeded. */
  refresh: () => Promise<boolean>;
  clear: () => Promise<boolean>;
}

/** The public data on the device. Stars and criteria are not part of it. */
export function useSavedData(): SavedData {
  const { cache, foodTable, menus, queryClient, sources } = useServices();
  const { fetchedAt } = useFoodTable();
  const { data: usage } = useQuery({
    queryKey: ['cacheUsage', fetchedAt],
    queryFn: () => cache.usage(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  async function refresh(): Promise<boolean> {
    sources.forgetRefusals();
    await cache.expireAll();
    await foodTable.sync();
    const { failure, isComplete } = foodTable.getState();
    return isComplete && !failure;
  }

  async function clear(): Promise<boolean> {
    foodTable.reset();
    await queryClient.cancelQueries();
    const [{ status }] = await Promise.allSettled([cache.clear()]);
    menus.reset();
    await queryClient.resetQueries();
    return status === 'fulfilled';
  }

  return { usage, refresh, clear };
}
