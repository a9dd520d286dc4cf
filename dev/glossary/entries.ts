import { buildMatcher } from '@/domain/matching/buildMatcher';
import { splitMenu } from '@/domain/matching/splitMenu';
import type { Category } from '@/domain/places/types';

import type { DataSet } from '../data/dataSet';
import { parseCuratedPlaces, parseFoods } from '../data/parseRecords';

export interface Entry {
  menuName: string;
  dishName: string;
}

type Entries = Record<'menus' | 'chains' | 'table', Entry[]>;

/** Every name in a data set that the app shows with a nutrition match. */
export async function listMatchedEntries(data: DataSet): Promise<Entries> {
  const foods = parseFoods(data);
  const matcher = await buildMatcher(foods, async () => {});

  const matched = (menuName: string, category: Category): Entry[] => {
    const match = matcher.matchDish(menuName, category);
    return match ? [{ menuName, dishName: match.dishName }] : [];
  };

  const brands = new Set(foods.flatMap(({ brand }) => brand ?? []));
  const genericNames = new Set(
    foods
      .filter(({ brand }) => !brand)
      .map(({ foodName }) => foodName.split('_').reverse().join(' ')),
  );
  return {
    menus: parseCuratedPlaces(data).flatMap(({ details, category }) =>
      splitMenu(details?.menuText ?? '').flatMap((name) => matched(name, category)),
    ),
    chains: [...brands]
      .flatMap((brand) => matcher.chainMenu(brand))
      .map(({ name, match }) => ({ menuName: name, dishName: match.dishName })),
    table: [...genericNames]
      .flatMap((name) => matched(name, 'restaurant'))
      .map(({ dishName }) => ({ menuName: dishName, dishName })),
  };
}
