import type { FoodNutrition } from '@/domain/food';
import type { Place } from '@/domain/places/types';
import { parseBusanRow } from '@/services/providers/cities/busan';
import { parseFoodRow } from '@/services/providers/nutritionRow';
import { parseStoreRow } from '@/services/providers/stores';
import { parsePlaceDetails } from '@/services/providers/tour/detailRows';
import { parseTourRestaurantRow } from '@/services/providers/tour/restaurantRow';

import type { DataSet } from './dataSet';

export function parseFoods({ dishes }: Pick<DataSet, 'dishes'>): FoodNutrition[] {
  return dishes.flatMap((row) => parseFoodRow(row) ?? []);
}

export function parseStores({ stores }: DataSet): Place[] {
  return stores.flatMap((row) => parseStoreRow(row) ?? []);
}

/** The tourism and city restaurants, each with its menu. */
export function parseCuratedPlaces({ tour, busanFood }: DataSet): Place[] {
  const tourPlaces = tour.flatMap((row) => {
    const place = parseTourRestaurantRow(row);
    return place ? { ...place, details: parsePlaceDetails(row) } : [];
  });
  return [...tourPlaces, ...busanFood.flatMap((row) => parseBusanRow(row) ?? [])];
}
