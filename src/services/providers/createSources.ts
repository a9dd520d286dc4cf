import { createPortal, type PortalOptions } from '@/services/portal/client';
import type { Sources } from '@/services/sources';

import { BUSAN } from './cities/busan';
import { createCityList } from './cities/cityList';
import { createNutritionSource } from './nutrition';
import { listStores } from './stores';
import { createTourism } from './tour/tourism';

interface SourceOptions extends PortalOptions {
  /** React Native's `Platform.OS`. */
  platform: string;
}

const CITIES = [BUSAN];

export function createSources({ platform, ...options }: SourceOptions): Sources {
  const address = options.address?.replace(/\/$/, '');
  const portal = createPortal({ ...options, address });
  const { restaurants, tour, festivals } = createTourism(portal, platform, address);
  return {
    places: {
      ...restaurants,
      listStores: (bounds, signal) => listStores(portal, bounds, signal),
      cityLists: CITIES.map((city) => createCityList(portal, city)),
    },
    nutrition: createNutritionSource(portal),
    tour,
    festivals,
    forgetRefusals: portal.forgetRefusals,
  };
}
