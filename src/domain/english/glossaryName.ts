import { LIMITS } from '@/domain/limits';
import { dishKey, plainText } from '@/domain/matching/normalise';
import { withoutPortions } from '@/domain/matching/portionWords';
import { memoize } from '@/domain/memoize';

import { phrase } from './phrase';
import { readWords } from './readWords';
import { capitalise } from './romanise';

const ASIDE = /[([<].*?(?:[)\]>]|$)/g;
const LEFT_OUT = /[가-힣]{1,4} ?(?:없는|뺀)/g;
const JOINER = /[+&,/]/;
/** After a dish, a lone 소 is "small"; before one it may be "beef". */
const SMALL = /[^가-힣]소(?![가-힣])/g;
const ANIMAL =
  /\b(?:beef|ox|pork|chicken|duck|lamb|goat|pheasant|rabbit|horse|dog meat|turkey|boar|venison|whale|soy meat|vegan)/g;

const animalsIn = (english: string): string[] =>
  (english.toLowerCase().match(ANIMAL) ?? []).map((animal) => (animal === 'ox' ? 'beef' : animal));

const statedAnimals = memoize((name: string) =>
  readWords(plainText(name).replace(SMALL, ' ')).flatMap(({ english }) =>
    animalsIn(english.replace(/[[{].*?[\]}]/, '')),
  ),
);

/** Whether the English names a meat that the Korean speaks against. */
function swapsMeat(english: string, korean: string): boolean {
  const stated = statedAnimals(korean);
  const named = stated.length > 0 ? animalsIn(english).filter((animal) => animal !== 'vegan') : [];
  return named.length > 0 && stated.some((animal) => !named.includes(animal));
}

const translate = memoize((name: string) => {
  if (name.length > LIMITS.nameLength) return null;
  const parts = withoutPortions(name)
    .replace(ASIDE, ' ')
    .replace(LEFT_OUT, ' ')
    .split(JOINER)
    .map(readWords)
    .filter((words) => words.length > 0);
  const dishes = parts.length > 1 ? parts.map(phrase) : [null];
  // Where a part is no dish, the sign joins ingredients: 바질&토마토 피자.
  const english = dishes.includes(null) ? phrase(parts.flat()) : dishes.join(' and ');
  return english && !swapsMeat(english, name) ? capitalise(english) : null;
});

/** The matched row may be only a similar dish, so its name counts only if the menu's holds it. */
export function glossaryName(menuName: string, matchedDishName: string | null): string | null {
  const own = translate(menuName);
  if (own || !matchedDishName) return own;
  const matched = translate(matchedDishName);
  if (!matched || !dishKey(menuName).includes(dishKey(matchedDishName))) return null;
  return swapsMeat(matched, menuName) ? null : matched;
}
