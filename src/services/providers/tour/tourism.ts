import pLimit from 'p-limit';

import type { Portal } from '@/services/portal/client';
import { listAll } from '@/services/portal/paging';
import type { FestivalSource, PlacesSource, TourSource } from '@/services/sources';

import { parseAccessibilityRow } from './accessibilityRow';
import { createTourCalls, getDetail } from './api';
import { readAttractionRow, readFestivalRow } from './destinationRows';
import {
  parseDescription,
  parseFestivalDetails,
  parsePlaceDetails,
  VISIT_INFO_PARSERS,
} from './detailRows';
import { readTourRestaurantRow } from './restaurantRow';

interface Tourism {
  restaurants: Pick<PlacesSource, 'listTourRestaurants' | 'getDetails'>;
  tour: TourSource;
  festivals: FestivalSource;
}

/** Menus are asked for by the dozen, and must leave room for lists and the dish table. */
const MENUS_AT_ONCE = 3;

export function createTourism(portal: Portal, platform: string, address?: string): Tourism {
  const calls = createTourCalls(platform);
  const inTurn = pLimit(MENUS_AT_ONCE);
  return {
    restaurants: {
      listTourRestaurants: (region, signal) =>
        listAll(portal, { ...calls.list(region, 'food'), signal }, (row) =>
          readTourRestaurantRow(row, region),
        ),
      getDetails: (contentId, signal) =>
        inTurn(() =>
          getDetail(portal, { ...calls.intro(contentId, 'food'), signal }, parsePlaceDetails),
        ),
    },
    tour: {
      listAttractions: (region, type, signal) =>
        listAll(portal, { ...calls.list(region, type), signal }, (row) =>
          readAttractionRow(row, type, { region, address }),
        ),
      getDescription: async (contentId) =>
        (await getDetail(portal, calls.common(contentId), parseDescription)).description,
      getVisitInfo: (contentId, type) =>
        getDetail(portal, calls.intro(contentId, type), VISIT_INFO_PARSERS[type]),
      getAccessibility: (contentId) =>
        getDetail(portal, calls.barrierFree(contentId), parseAccessibilityRow),
    },
    festivals: {
      listFestivals: (region, day, signal) =>
        listAll(portal, { ...calls.festivals(region, day), signal }, (row) =>
          readFestivalRow(row, { region, address }),
        ),
      getDetails: (contentId) =>
        getDetail(portal, calls.intro(contentId, 'festival'), parseFestivalDetails),
    },
  };
}
