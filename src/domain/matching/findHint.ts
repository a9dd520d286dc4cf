import { memoize } from '@/domain/memoize';
import type { Category } from '@/domain/places/types';

import { ADDED_NAMES, asSimilar, type DishBook } from './dishBook';
import { NOT_HINTS, SIGN_DISHES, SIGN_WORDS } from './knowledge/shops';
import { FALSE_FRIENDS, PLAIN_ONLY } from './knowledge/similarDishes';
import { dishKey } from './normalise';
import { readDish } from './readDish';
import type { DishMatch, Matcher } from './types';
import { anyOf, createWordFinder, listOf, setOf, type FoundWord } from './words';

const IGNORED = setOf(NOT_HINTS);
const PLAIN_DISHES = setOf(PLAIN_ONLY);
const BLANKED = anyOf(SIGN_WORDS, 'g');
const BAKED_GOODS = '빵 및 과자류';

/** Any café sells drinks, and one called 국수나무 sells no noodles. */
function suits({ course, food }: DishMatch, category: Category): boolean {
  if (course === 'drink') return false;
  return category === 'restaurant' || course === 'sweet' || food.group === BAKED_GOODS;
}

export function createHintFinder(book: DishBook, tableNames: string[]): Matcher['findHint'] {
  const names = new Set(
    tableNames.concat([...ADDED_NAMES], listOf(SIGN_DISHES), listOf(FALSE_FRIENDS)),
  );
  // Chains' products stay out: 들꽃피자 has nothing to do with one chain's 꽃 피자.
  const signBook: DishBook = (name) => (names.has(name) ? book(name) : null);
  const findDishWords = createWordFinder(names);
  // A sign that says 냉면 does not suggest 물냉면, though that is the row which is scored.
  const calledBy = memoize((word: string) => {
    const match = book(word);
    return match && { ...match, dishName: word };
  });

  function readWord(sign: string, { word, end }: FoundWord, category: Category): DishMatch | null {
    const match = readDish(signBook, sign.slice(0, end), category);
    // On a sign, an unknown word before 국수 is the owner's name and not a flavour.
    if (!match) return PLAIN_DISHES.has(word) ? calledBy(word) : null;
    const isJustTheWord =
      match.dishName.endsWith(word) && asSimilar(match) === asSimilar(book(word));
    return isJustTheWord ? calledBy(word) : match;
  }

  return (shopName, category) => {
    const sign = dishKey(shopName).replace(BLANKED, ' ');
    let unread = sign.length;
    // Of words that run together the last is the head, so the search goes from the right.
    for (const found of findDishWords(sign).sort((a, b) => b.end - a.end || a.start - b.start)) {
      if (found.end > unread) continue;
      unread = found.start;
      const match = IGNORED.has(found.word) ? null : readWord(sign, found, category);
      if (match && suits(match, category)) return match;
    }
    return null;
  };
}
