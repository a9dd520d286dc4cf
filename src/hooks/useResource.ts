import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { Resource } from '@/services/cache/types';
import type { Resources } from '@/services/resources';

import { loadStateOf, type LoadState } from './loadState';
import { resourceQuery } from './resourceQuery';
import { useServices } from './useServices';

export interface Loaded<T> {
  /** Undefined until there is something to show. */
  value: T | undefined;
  load: LoadState;
}

export function useResource<T>(pick: (resources: Resources) => Resource<T>): Loaded<T> {
  const { cache, resources } = useServices();
  const query = useQuery({ ...resourceQuery(cache, pick(resources)), enabled: useIsFocused() });
  return { value: query.data?.value, load: loadStateOf([query]) };
}
