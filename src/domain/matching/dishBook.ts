import type { FoodNutrition } from '@/domain/food';

import { chooseRow, isSalted } from './chooseRow';
import type { FoodIndex } from './foodIndex';
import { SALTED_AT_TABLE } from './knowledge/dishKinds';
import { SIMILAR_DISHES, VAGUE_NAMES } from './knowledge/similarDishes';
import { SYNONYMS } from './knowledge/synonyms';
import type { DishMatch } from './types';
import { anyOf, keysByWord, listOf, setOf } from './words';

/** The match for a whole dish name, written as `dishKey` writes it. */
export type DishBook = (name: string) => DishMatch | null;

const OTHER_NAMES = new Map(Object.entries(SYNONYMS));
const EVERYDAY_NAMES = keysByWord(SYNONYMS);
const STAND_INS = keysByWord(SIMILAR_DISHES);
const VAGUE = setOf(VAGUE_NAMES);
const SALTED_BY_DINER = anyOf(SALTED_AT_TABLE);

export function everydayName(name: string): string {
  return EVERYDAY_NAMES.get(name) ?? name;
}

/** The names that the tables in knowledge/ add to those of the rows. */
export function addedNames(): string[] {
  return [...OTHER_NAMES.keys(), ...EVERYDAY_NAMES.keys(), ...STAND_INS.keys()];
}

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
  const isSaltedAtTable = SALTED_BY_DINER.test(dishName);
  const serving = chooseRow(isSaltedAtTable ? rows.filter(isSalted) : rows);
  return serving ? { ...serving, dishName, closeness: 'same', isSaltedAtTable } : null;
}

export function createDishBook(index: FoodIndex): DishBook {
  // Only hits are kept: most questions are fragments of a name that will not come again.
  const matches = new Map<string, DishMatch>();
  const named = (name: string): DishMatch | null => matchRows(name, index.rowsNamed(name));

  /** An everyday dish comes before one chain's product of that name: 닭튀김 for 후라이드치킨. */
  function sameDish(name: string): DishMatch | null {
    const everyday = everydayName(name);
    const others = OTHER_NAMES.get(everyday);
    if (others === undefined) return named(name);
    const found = [...new Set([name, everyday, ...listOf(others)])].flatMap(
      (each) => named(each) ?? [],
    );
    return found.find(({ food }) => food.origin !== 'chain') ?? found[0] ?? null;
  }

  function similarDish(name: string): DishMatch | null {
    const standIn = STAND_INS.get(name);
    const match = standIn === undefined ? null : lookUp(standIn);
    return match ?? (VAGUE.has(name) ? null : matchRows(name, index.rowsUnder(name)));
  }

  function lookUp(name: string): DishMatch | null {
    const match = matches.get(name) ?? sameDish(name) ?? asSimilar(similarDish(name));
    if (match) matches.set(name, match);
    return match;
  }

  return lookUp;
}
