import { LIMITS } from '@/domain/limits';
import { plainText } from '@/domain/matching/normalise';

import { memoise } from './memoise';
import { phrase } from './phrase';
import { readWords } from './readWords';
import { capitalise } from './romanise';

const ASIDE = /[([<].*?(?:[)\]>]|$)/g;
const QUANTITY = /\d\s*(?:인분|인용|인|개입|개|마리|피스|인치|호|원|종|가지|첩|단)/g;
const JOINER = /[+&,/]/;
const ANIMAL = /\b(?:beef|ox|pork|chicken|duck|lamb|goat|pheasant|rabbit|horse|dog|turkey|boar)\b/g;

const animalsIn = (english: string): string[] =>
  (english.match(ANIMAL) ?? []).map((animal) => (animal === 'ox' ? 'beef' : animal));

/** Whether the English names a meat, yet leaves out one that the Korean states. */
function swapsMeat(english: string, korean: string): boolean {
  const named = animalsIn(english);
  if (named.length === 0) return false;
  return readWords(korean)
    .filter(({ kind, english }) => kind === 'meat' && !english.includes('['))
    .some((meat) => animalsIn(meat.english).some((animal) => !named.includes(animal)));
}

const translate = memoise((name) => {
  if (name.length > LIMITS.nameLength) return null;
  const plain = plainText(name);
  const parts = plain
    .replace(ASIDE, ' ')
    .replace(QUANTITY, ' ')
    .split(JOINER)
    .map(readWords)
    .filter((words) => words.length > 0)
    .map(phrase);
  if (parts.length === 0 || parts.includes(null)) return null;
  const english = parts.join(' and ');
  return swapsMeat(english, plain) ? null : english;
});

/** The matched row may be only a similar dish, so it speaks only where the menu's name cannot. */
export function glossaryName(menuName: string, matchedDishName: string | null): string | null {
  const own = translate(menuName);
  if (own) return capitalise(own);
  const matched = matchedDishName && translate(matchedDishName);
  return matched && !swapsMeat(matched, plainText(menuName)) ? capitalise(matched) : null;
}
