import { HALF_NAMES } from './knowledge/menuWords';
import { dishKey, plainText } from './normalise';
import { PRICE, withoutPortions } from './portionWords';
import { anyOf } from './words';

const LINE_BREAK = /<\/?br ?\/?>|[\r\n]/i;
const REMARK = /[※→].*/;
const ET_CETERA =
  /(?: (?:등등|등|외)(?: ?(?:다수|\d{1,3}여? ?(?:종|가지)))?|(?<=[가-힣)]{2})등)[.…]{0,3}$/;

/** A price ends its dish, and becomes a tab. Separators inside a pair of brackets do not count. */
const ENTRY = new RegExp(
  `(?: ?(?:${anyOf(HALF_NAMES).source})/)?(?:[([][^()[\\]]{0,120}[)\\]]|\\d(?:/\\d|,\\d{3})(?!\\d)|[^/,;|·ㆍ•、\\t]){1,4000}`,
  'gi',
);
const EMPTY_BRACKETS = /[([][ /,~-]{0,9}[)\]]/g;
const LOOSE_ENDS = /^[ *:.~-]{1,20}|[ *:.…~-]{1,40}$/g;
const LETTER = /[a-z가-힣\u3040-\u30ff\u4e00-\u9fff]/;
const HANJA_SIZES = /[大中小]/g;

function tidy(entry: string): string {
  return entry
    .replace(/ ?\t/g, '')
    .replace(/\s+/g, ' ')
    .replace(EMPTY_BRACKETS, '')
    .trimEnd()
    .replace(ET_CETERA, '')
    .replace(LOOSE_ENDS, '')
    .trim();
}

/** The dishes of a menu as its owner wrote them, less prices. Sizes of one dish count once. */
export function splitMenu(text: string): string[] {
  const dishes = new Map<string, string>();
  for (const line of plainText(text).split(LINE_BREAK)) {
    for (const entry of line.replace(REMARK, '').replace(PRICE, '\t').match(ENTRY) ?? []) {
      const name = tidy(` ${entry}`);
      const words = withoutPortions(name).replace(HANJA_SIZES, '');
      const key = dishKey(words) || words;
      if (LETTER.test(words) && !dishes.has(key)) dishes.set(key, name);
    }
  }
  return [...dishes.values()];
}
