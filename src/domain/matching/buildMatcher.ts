import type { FoodNutrition } from '@/domain/food';
import { LIMITS } from '@/domain/limits';
import { memoize } from '@/domain/memoize';
import type { Category } from '@/domain/places/types';

import { buildChainMenu } from './chainMenu';
import { createDishBook } from './dishBook';
import { createChainFinder } from './findChain';
import { createHintFinder } from './findHint';
import { buildFoodIndex } from './foodIndex';
import { matchMenuName } from './matchMenuName';
import type { Matcher, Pause } from './types';

type Question<Answer> = (name: string, category: Category) => Answer | null;

/** Answers each name once, and one that is past the limit not at all. */
function memoizeByName<Answer extends object | string>(ask: Question<Answer>): Question<Answer> {
  const askIn = memoize((category: Category) => memoize((name: string) => ask(name, category)));
  return (name, category) => (name.length > LIMITS.nameLength ? null : askIn(category)(name));
}

export async function buildMatcher(
  foods: readonly FoodNutrition[],
  pause: Pause,
): Promise<Matcher> {
  const index = await buildFoodIndex(foods, pause);
  const book = createDishBook(index);
  return {
    matchDish: memoizeByName((name, category) => matchMenuName(book, name, category)),
    findChain: memoizeByName(createChainFinder(index.rowsByBrand)),
    chainMenu: memoize((brand: string) => buildChainMenu(index.rowsByBrand.get(brand) ?? [])),
    findHint: memoizeByName(createHintFinder(book, index.dishNames())),
  };
}
