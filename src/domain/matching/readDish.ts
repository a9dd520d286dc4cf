import { memoize } from '@/domain/memoize';
import type { Category } from '@/domain/places/types';

import { ADDED_NAMES, asSimilar, everydayName, standInFor, type DishBook } from './dishBook';
import { CAFE_HEAD_WORDS } from './knowledge/cafeHeadWords';
import { HEAD_WORDS, NO_DISH } from './knowledge/headWords';
import { FILLED_SIDES, MAIN_INGREDIENTS, UNLISTED_MEATS } from './knowledge/ingredients';
import { PLAIN_MODIFIERS, WHOLE_WORDS } from './knowledge/menuWords';
import {
  FALSE_FRIENDS,
  PLAIN_ONLY,
  SIMILAR_IN_CAFES,
  SIMILAR_IN_RESTAURANTS,
} from './knowledge/similarDishes';
import type { DishMatch } from './types';
import { anyOf, endingsOf, keysByWord, setOf, type WordTable } from './words';

const HEADS = new Map(Object.entries({ ...HEAD_WORDS, ...CAFE_HEAD_WORDS }));
const STOPS = setOf(FALSE_FRIENDS);
const UNBROKEN = setOf(WHOLE_WORDS);
const NEVER_GUESSED = setOf(PLAIN_ONLY);
const UNLISTED_MEAT = anyOf(UNLISTED_MEATS);
const FILLED_SIDE = anyOf(FILLED_SIDES);
const PLAIN = anyOf(PLAIN_MODIFIERS, 'g');
const MAIN_INGREDIENT = anyOf(MAIN_INGREDIENTS);
const IN_CAFES = keysByWord(SIMILAR_IN_CAFES);
const IN_RESTAURANTS = keysByWord(SIMILAR_IN_RESTAURANTS);

/** One syllable is too little to go on: the 무 of 무농약 is no radish. */
const INGREDIENT_LENGTH = { shortest: 2, longest: 5 };

const cuesOf = memoize((table: WordTable) =>
  Object.entries(table).map(([dish, words]) => ({ dish, words: anyOf(words) })),
);

/** 항정 reads as 삼겹살 does, and 링귀니 as 파스타. */
function headBehind(name: string): WordTable | undefined {
  if (!ADDED_NAMES.has(name)) return undefined;
  return HEADS.get(everydayName(name)) ?? HEADS.get(standInFor(name) ?? '');
}

/** Undefined where no word points anywhere, and null where one rules every row out. */
function byCue(book: DishBook, cues: WordTable, text: string): DishMatch | null | undefined {
  for (const { dish, words } of cuesOf(cues)) {
    if (!words.test(text)) continue;
    if (dish === NO_DISH) return null;
    const match = book(dish);
    if (match) return match;
  }
  return undefined;
}

/** Skips the words between an ingredient and the head: 바지락손칼국수 is 바지락칼국수. */
function byIngredient(book: DishBook, modifiers: string, head: string): DishMatch | null {
  for (let length = INGREDIENT_LENGTH.longest; length >= INGREDIENT_LENGTH.shortest; length--) {
    for (let start = 0; start + length <= modifiers.length; start++) {
      const match = book(modifiers.slice(start, start + length) + head);
      if (match) return match;
    }
  }
  return null;
}

/** 오리버섯구이 is no plate of mushrooms. */
function dropsTheMeat(match: DishMatch, modifiers: string): boolean {
  return (
    match.course === 'side' &&
    !FILLED_SIDE.test(match.dishName) &&
    MAIN_INGREDIENT.test(modifiers) &&
    !MAIN_INGREDIENT.test(match.dishName)
  );
}

/**
 * A Korean dish name ends in its head word, so only endings are looked up, longest first. What
 * comes before the ending, and any bracketed `note`, then picks among the kinds of that dish.
 */
export function readDish(
  book: DishBook,
  name: string,
  category: Category,
  note = '',
): DishMatch | null {
  // The second test lets 담양갈비 through, which is no 양갈비.
  if (UNLISTED_MEAT.test(name) && UNLISTED_MEAT.test(name.replace(PLAIN, ''))) return book(name);
  const localNames = category === 'restaurant' ? IN_RESTAURANTS : IN_CAFES;
  for (const head of endingsOf(name)) {
    const before = name.slice(0, -head.length);
    if (UNBROKEN.has(before.slice(-1) + head.charAt(0))) continue;
    const localName = localNames.get(head);
    const plain = localName ? asSimilar(book(localName)) : book(head);
    if (!plain && STOPS.has(head)) return null;
    if (head === name && plain?.closeness === 'same') return plain;

    const cues = HEADS.get(head) ?? headBehind(head);
    if (!plain && !cues) continue;
    const cued = cues && byCue(book, cues, `${note} ${name}`);
    if (cued === null) return null;

    const modifiers = before && before.replace(PLAIN, '');
    const whole = modifiers === '' ? plain : book(modifiers + head);
    if (whole?.closeness === 'same' && modifiers !== '') return whole;

    // Cues outrank plain words: 숯불 changes nothing in 숯불닭갈비, but 숯불치킨 is not fried.
    const kind = asSimilar(cued ?? byIngredient(book, modifiers, head)) ?? whole;
    if (!kind && NEVER_GUESSED.has(everydayName(head))) return null;
    const match = kind ?? asSimilar(plain);
    if (match && !dropsTheMeat(match, before)) return match;
  }
  return null;
}
