import type { FoodNutrition } from '@/domain/food';
import { memoize } from '@/domain/memoize';

import { addTo } from './collections';
import { UNSERVED_ROWS } from './knowledge/rows';
import { dishKey } from './normalise';
import { readProductName } from './productName';
import { extraEndings, familyNames, familyOf, rowNames } from './rowNames';
import type { Pause } from './types';
import { anyOf } from './words';

type RowGroups = Map<string, FoodNutrition[]>;

export interface FoodIndex {
  /** Whether any row goes by a name or is filed under it. */
  has(name: string): boolean;
  dishesNamed(name: string): FoodNutrition[];
  /** Chains' rows, in every size. */
  productsNamed(name: string): FoodNutrition[];
  /** Whether chains' products are filed under a name. */
  isFamily(name: string): boolean;
  /** The rows filed under a name, such as 갈치조림_무 under 갈치조림. */
  rowsUnder(name: string): FoodNutrition[];
  /** Every name but those of chains' products. */
  dishNames(): string[];
  rowsByBrand: ReadonlyMap<string, FoodNutrition[]>;
}

const UNSERVED = anyOf(UNSERVED_ROWS);
const SLICE_LENGTH = 1000;

async function inSlices<Item>(
  items: readonly Item[],
  pause: Pause,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    items.slice(start, start + SLICE_LENGTH).forEach(visit);
    await pause();
  }
}

/** Chains fill most of the table, so a family's products are only named once it is asked for. */
function indexProducts(rowsByFamily: RowGroups): (name: string) => FoodNutrition[] {
  const keyOf = memoize(dishKey);
  const productsOf = memoize((family: string) => {
    const products: RowGroups = new Map();
    for (const food of rowsByFamily.get(family) ?? []) {
      addTo(products, keyOf(readProductName(food.foodName).product), food);
    }
    return products;
  });

  const byLastLetter = new Map<string, { ending: string; family: string }[]>();
  for (const family of rowsByFamily.keys()) {
    const endings = new Set([...familyNames(family), ...extraEndings(family)]);
    for (const ending of endings) addTo(byLastLetter, ending.slice(-1), { ending, family });
  }

  return (name) => {
    let rows: FoodNutrition[] = [];
    byLastLetter.get(name.slice(-1))?.forEach(({ ending, family }) => {
      if (name.endsWith(ending)) rows = rows.concat(productsOf(family).get(name) ?? []);
    });
    return rows;
  };
}

export async function buildFoodIndex(
  foods: readonly FoodNutrition[],
  pause: Pause,
): Promise<FoodIndex> {
  const dishRows: RowGroups = new Map();
  const rowsByFamily: RowGroups = new Map();
  const rowsByBrand: RowGroups = new Map();
  await inSlices(foods, pause, (food) => {
    if (food.origin !== 'chain') return addTo(dishRows, food.foodName, food);
    addTo(rowsByFamily, familyOf(food.foodName), food);
    if (food.brand !== null) addTo(rowsByBrand, food.brand, food);
  });

  const byName = new Map<string, string[]>();
  const byFamily = new Map<string, string[]>();
  await inSlices([...dishRows.keys()], pause, (foodName) => {
    if (UNSERVED.test(foodName)) return;
    rowNames(foodName).forEach((name) => addTo(byName, name, foodName));
    const family = familyOf(foodName);
    if (family !== foodName) familyNames(family).forEach((name) => addTo(byFamily, name, foodName));
  });

  const chainFamilies = new Map<string, string[]>();
  for (const family of rowsByFamily.keys()) {
    for (const name of familyNames(family)) addTo(chainFamilies, name, family);
  }

  const productsNamed = indexProducts(rowsByFamily);
  const rowsOf = (keys: string[] | undefined, groups: RowGroups): FoodNutrition[] | undefined =>
    keys?.flatMap((key) => groups.get(key) ?? []);

  return {
    has: (name) =>
      byName.has(name) ||
      byFamily.has(name) ||
      chainFamilies.has(name) ||
      productsNamed(name).length > 0,
    dishesNamed: (name) => rowsOf(byName.get(name), dishRows) ?? [],
    productsNamed,
    isFamily: (name) => chainFamilies.has(name),
    rowsUnder: (name) =>
      rowsOf(byFamily.get(name), dishRows) ?? rowsOf(chainFamilies.get(name), rowsByFamily) ?? [],
    dishNames: () => [...byName.keys(), ...byFamily.keys(), ...chainFamilies.keys()],
    rowsByBrand,
  };
}
