import { QueryClient } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { createCache } from './cache/createCache';
import type { Cache } from './cache/types';
import { createFoodTable, type FoodTable } from './foodTable/createFoodTable';
import { createMenuShelf, type MenuShelf } from './menuShelf';
import { createResources, type Resources } from './resources';
import type { Sources } from './sources';
import type { DeviceStorage } from './storage';

export interface Services {
  sources: Sources;
  resources: Resources;
  cache: Cache;
  foodTable: FoodTable;
  menus: MenuShelf;
  queryClient: QueryClient;
}

export function createServices(sources: Sources, storage: DeviceStorage): Services {
  const cache = createCache(storage);
  const resources = createResources(sources);
  return {
    sources,
    resources,
    cache,
    foodTable: createFoodTable({ source: sources.nutrition, cache }),
    menus: createMenuShelf(cache, resources.placeDetails),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {
          // Every query reads the device's cache first, so none may pause while offline.
          networkMode: 'always',
          refetchOnReconnect: true,
          // All users share one quota, so only the user asks again.
          retry: false,
          // Comparing thousands of places costs more than drawing them again.
          structuralSharing: false,
          gcTime: minutesToMilliseconds(5),
        },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}
