import type { FoodNutrition } from '@/domain/food';
import { memoize } from '@/domain/memoize';

import { chooseRow } from './chooseRow';
import type { FoodIndex } from './foodIndex';
import { SALTED_AT_TABLE } from './knowledge/dishKinds';
import { LEAST_SODIUM } from './knowledge/rows';
import { SIMILAR_DISHES, VAGUE_NAMES } from './knowledge/similarDishes';
import { SYNONYMS } from './knowledge/synonyms';
import { hasRealWeight } from './portions';
import type { DishMatch } from './types';
import { anyOf, keysByWord, listOf, setOf } from './words';

/** The match for a whole dish name, written as `dishKey` writes it. */
export type DishBook = (name: string) => DishMatch | null;

const OTHER_NAMES = new Map(Object.entries(SYNONYMS));
const EVERYDAY_NAMES = keysByWord(SYNONYMS);
const STAND_INS = keysByWord(SIMILAR_DISHES);
const SODIUM_FLOORS = new Map(Object.entries(LEAST_SODIUM));
const VAGUE = setOf(VAGUE_NAMES);
const SALTED_BY_DINER = anyOf(SALTED_AT_TABLE);

export function everydayName(name: string): string {
  return EVERYDAY_NAMES.get(name) ?? name;
}

export function standInFor(name: string): string | undefined {
  return STAND_INS.get(name) ?? STAND_INS.get(everydayName(name));
}

/** The names that the tables in knowledge/ add to those of the rows. */
export const ADDED_NAMES = new Set([
  ...OTHER_NAMES.keys(),
  ...EVERYDAY_NAMES.keys(),
  ...STAND_INS.keys(),
]);

const similarTwins = new WeakMap<DishMatch, DishMatch>();

/** Always the same object for the same match, because scores are cached by identity. */
export function asSimilar(match: DishMatch | null): DishMatch | null {
  if (match === null || match.closeness === 'similar') return match;
  const twin = similarTwins.get(match) ?? { ...match, closeness: 'similar' };
  similarTwins.set(match, twin);
  return twin;
}

function matchRows(name: string, rows: FoodNutrition[]): DishMatch | null {
  if (rows.length === 0) return null;
  const dishName = everydayName(name);
  const floor = (SODIUM_FLOORS.get(dishName) ?? 0) / 100;
  const serving = chooseRow(
    rows.filter(({ sodiumMg, servingG }) => (sodiumMg ?? Infinity) >= servingG * floor),
  );
  if (!serving) return null;
  const { food, portion, course } = serving;
  return {
    food,
    portion,
    course,
    dishName,
    closeness: 'same',
    isSaltedAtTable: SALTED_BY_DINER.test(dishName),
  };
}

/** Tries a name itself, then each of its synonyms. */
function matchAnyName(name: string, rowsOf: (name: string) => FoodNutrition[]): DishMatch | null {
  const everyday = everydayName(name);
  for (const each of new Set([name, everyday, ...listOf(OTHER_NAMES.get(everyday) ?? name)])) {
    const match = matchRows(each, rowsOf(each));
    if (match) return match;
  }
  return null;
}

export function createDishBook(index: FoodIndex): DishBook {
  /** Chains' rows join in where the dish's own have no real weight. */
  function dishRows(name: string): FoodNutrition[] {
    const rows = index.dishesNamed(name);
    return rows.length === 0 || rows.some(hasRealWeight)
      ? rows
      : rows.concat(index.productsNamed(name));
  }

  function standIn(name: string): DishMatch | null {
    const other = standInFor(name);
    return other === undefined ? null : asSimilar(lookUp(other));
  }

  const resolve = memoize(
    (name: string) =>
      matchAnyName(name, dishRows) ??
      // The one product that is called just 샐러드 cannot speak for its whole family.
      (index.isFamily(name) ? standIn(name) : null) ??
      matchAnyName(name, index.productsNamed) ??
      standIn(name) ??
      (VAGUE.has(name) ? null : asSimilar(matchRows(name, index.rowsUnder(name)))),
  );

  function lookUp(name: string): DishMatch | null {
    // Most questions are fragments of a name, which are not worth remembering.
    return ADDED_NAMES.has(name) || index.has(name) ? resolve(name) : null;
  }

  return lookUp;
}
