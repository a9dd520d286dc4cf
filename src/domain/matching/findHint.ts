import type { Category } from '@/domain/places/types';

import { memoise } from './collections';
import { ADDED_NAMES, type DishBook } from './dishBook';
import { NOT_HINTS, SIGN_DISHES, SIGN_WORDS } from './knowledge/shops';
import { FALSE_FRIENDS } from './knowledge/similarDishes';
import { dishKey } from './normalise';
import { readDish } from './readDish';
import type { DishMatch, Matcher } from './types';
import { anyOf, createWordFinder, listOf, setOf } from './words';

const IGNORED = setOf(NOT_HINTS);
const BLANKED = anyOf(SIGN_WORDS, 'g');
const BAKED_GOODS = '빵 및 과자류';

/** Any café sells drinks, and one called 국수나무 sells no noodles. */
function suits({ course, food }: DishMatch, category: Category): boolean {
  if (course === 'drink') return false;
  return category === 'restaurant' || course === 'sweet' || food.group === BAKED_GOODS;
}

export function createHintFinder(book: DishBook, tableNames: string[]): Matcher['findHint'] {
  const names = tableNames.concat([...ADDED_NAMES], listOf(SIGN_DISHES), listOf(FALSE_FRIENDS));
  const findDishWords = createWordFinder(names);
  // A sign that says 냉면 does not suggest 물냉면, though that is the row which is scored.
  const calledBy = memoise((word: string) => {
    const match = book(word);
    return match && { ...match, dishName: word };
  });

  return (shopName, category) => {
    const sign = dishKey(shopName).replace(BLANKED, ' ');
    const words = findDishWords(sign).filter(({ word }) => !IGNORED.has(word));
    // Of words that run together the last is the head, so the search goes from the right.
    for (const { word, end } of words.sort((a, b) => b.end - a.end)) {
      const match = readDish(book, sign.slice(0, end), category);
      if (!match || !suits(match, category)) continue;
      const isWiderWord = match.dishName.endsWith(word) && match === book(word);
      return isWiderWord ? calledBy(word) : match;
    }
    return null;
  };
}
