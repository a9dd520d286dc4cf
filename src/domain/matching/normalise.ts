import { SPELLINGS } from './knowledge/spellings';
import { createWordFinder, keysByWord } from './words';

const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\u3164\ufeff]/g;
const SPACES = /\s+/g;
const ALREADY_FOLDED = /^[가-힣a-z0-9]*$/;

/** Composed Hangul and ordinary-width characters. NFKC would do both, but has crashed Hermes. */
export function plainText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .normalize('NFC');
}

/** The form in which two texts are compared: plain, lower case and without spaces. */
export function foldText(text: string): string {
  if (ALREADY_FOLDED.test(text)) return text;
  const joined = text.replace(SPACES, '').toLowerCase();
  return ALREADY_FOLDED.test(joined) ? joined : plainText(joined);
}

const PUNCTUATION = /[^가-힣a-z0-9]+/g;

/** Folded, and cut down to Hangul, Latin letters and digits. */
export function bareText(text: string): string {
  return ALREADY_FOLDED.test(text) ? text : foldText(text).replace(PUNCTUATION, '');
}

const STANDARD_SPELLING = keysByWord(SPELLINGS);
const findSpellings = createWordFinder(new Set(STANDARD_SPELLING.keys()));

/** The form in which dish names are looked up: bare, with one spelling for each word. */
export function dishKey(text: string): string {
  const bare = bareText(text);
  let key = '';
  let copied = 0;
  for (const { word, start, end } of findSpellings(bare)) {
    if (start < copied) continue;
    key += bare.slice(copied, start) + (STANDARD_SPELLING.get(word) ?? word);
    copied = end;
  }
  return key + bare.slice(copied);
}
