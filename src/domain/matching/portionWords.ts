import { SIZE_WORDS } from './knowledge/menuWords';
import { plainText } from './normalise';
import { setOf } from './words';

const SIZES = setOf(SIZE_WORDS);

const AMOUNT = [
  /[₩￦\\] ?\d{1,9}(?:,\d{3}){0,2}원?/,
  /\d{1,7}(?:[,.]\d{1,3}){0,2} ?(?:만 ?(?:\d천)?|천)? ?원(?!조)/,
  /\d{1,3}(?:,\d{3}){1,2}(?![\da-z])/,
  /(?!^)\b\d{2,4}00(?![\da-z가-힣])/,
]
  .map(({ source }) => source)
  .join('|');
/** One amount or a range. Every repeat is bounded, so that no text is slow to search. */
export const PRICE = new RegExp(`(?:${AMOUNT})(?: ?[-~] ?(?:${AMOUNT})?)?`, 'gi');

const BEEF_GRADE = /1\+{1,2}(?!\d)(?:등급)?/g;
const QUANTITY =
  /\d[\d.,~/-]{0,8} ?(?:(?:인분|인용|인치|개입|조각|피스|마리|등급|그램|[인人개])(?:이상|부터|기준)?|(?:pcs|pc|ea|kg|ml|cc|oz|[pgl대줄판종호미알잔병장])(?![a-z가-힣]))/g;
const ONLY_HANGUL = /^[가-힣 ]*$/;
const WORD = /[a-z가-힣]+/g;

/** Plain lower-case text without prices, quantities and sizes. Punctuation stays. */
export function withoutPortions(name: string): string {
  const text = ONLY_HANGUL.test(name)
    ? name
    : plainText(name)
        .toLowerCase()
        .replace(BEEF_GRADE, ' ')
        .replace(QUANTITY, ' ')
        .replace(PRICE, ' ');
  return text.replace(WORD, (word) => (SIZES.has(word) ? '' : word));
}
