import type { FoodNutrition } from '@/domain/food';
import { LIMITS } from '@/domain/limits';
import type { Category } from '@/domain/places/types';

import { buildChainMenu } from './chainMenu';
import { memoise } from './collections';
import { createDishBook } from './dishBook';
import { createChainFinder } from './findChain';
import { createHintFinder } from './findHint';
import { buildFoodIndex } from './foodIndex';
import { matchMenuName } from './matchMenuName';
import type { Matcher, Pause } from './types';

type Question<Answer> = (name: string, category: Category) => Answer | null;

/** Answers each name once, and one that is past the limit not at all. */
function remembered<Answer>(ask: Question<Answer>): Question<Answer> {
  const askIn = memoise((category: Category) => memoise((name: string) => ask(name, category)));
  return (name, category) => (name.length > LIMITS.nameLength ? null : askIn(category)(name));
}

export async function buildMatcher(
  foods: readonly FoodNutrition[],
  pause: Pause,
): Promise<Matcher> {
  const index = await buildFoodIndex(foods, pause);
  const book = createDishBook(index);
  return {
    matchDish: remembered((name, category) => matchMenuName(book, name, category)),
    findChain: remembered(createChainFinder(index.rowsByBrand)),
    chainMenu: memoise((brand) => buildChainMenu(index.rowsByBrand.get(brand) ?? [])),
    findHint: remembered(createHintFinder(book, index.dishNames())),
  };
}
