import { buildMatcher } from '@/domain/matching/buildMatcher';
import { splitMenu } from '@/domain/matching/splitMenu';
import type { Category } from '@/domain/places/types';
import { parseBusanRow } from '@/services/providers/cities/busan';
import { parseFoodRow } from '@/services/providers/nutritionRow';
import { parsePlaceDetails } from '@/services/providers/tour/detailRows';
import { parseTourRestaurantRow } from '@/services/providers/tour/restaurantRow';

import type { DataSet } from '../data/dataSet';

export interface Entry {
  menuName: string;
  dishName: string;
}

type Entries = Record<'menus' | 'chains' | 'table', Entry[]>;

/** Every name in a data set that the app shows with a nutrition match. */
export async function matchedEntries({ dishes, tour, busanFood }: DataSet): Promise<Entries> {
  const foods = dishes.flatMap((row) => parseFoodRow(row) ?? []);
  const matcher = await buildMatcher(foods, async () => {});

  const matched = (menuName: string, category: Category): Entry[] => {
    const match = matcher.matchDish(menuName, category);
    return match ? [{ menuName, dishName: match.dishName }] : [];
  };
  const listed = (menuText?: string | null, category?: Category): Entry[] =>
    menuText && category ? splitMenu(menuText).flatMap((name) => matched(name, category)) : [];

  const brands = new Set(foods.flatMap(({ brand }) => brand ?? []));
  const genericNames = new Set(
    foods
      .filter(({ brand }) => !brand)
      .map(({ foodName }) => foodName.split('_').reverse().join(' ')),
  );
  return {
    menus: [
      ...tour.flatMap((row) =>
        listed(parsePlaceDetails(row)?.menuText, parseTourRestaurantRow(row)?.category),
      ),
      ...busanFood
        .map(parseBusanRow)
        .flatMap((place) => listed(place?.details?.menuText, place?.category)),
    ],
    chains: [...brands]
      .flatMap((brand) => matcher.chainMenu(brand))
      .map(({ name, match }) => ({ menuName: name, dishName: match.dishName })),
    table: [...genericNames]
      .flatMap((name) => matched(name, 'restaurant'))
      .map(({ dishName }) => ({ menuName: dishName, dishName })),
  };
}
