import { getChoseong } from 'es-hangul';

import { glossaryName } from '@/domain/english/glossaryName';
import { LIMITS } from '@/domain/limits';
import { foldText, plainText } from '@/domain/matching/normalise';

import { englishPattern } from './englishPattern';
import { signKey, soundKey } from './searchKeys';
import { soundPattern } from './soundPattern';
import { writtenPattern } from './writtenPattern';

export interface Search {
  /** For places, sights and festivals. */
  matchesName(name: string): boolean;
  matchesDish(menuName: string, matchedDishName: string | null): boolean;
}

const LATIN_QUERY = /^[a-z\d\s'’,.!()&-]+$/;
/** The Cheonjiin keypad shows these dots while a vowel is being built. */
const VOWEL_STROKE = /[\u318d\u119e\u11a2]+$/;
/** Decomposed text has initials of its own, which stay apart where no vowel follows. */
const DECOMPOSED_INITIAL = /[\u1100-\u1112]/g;
const NEEDS_FOLDING = /[^가-힣 -~]/;
/** Shorter words sound like part of too many names to count apart from the rest of the query. */
const SOUND_FROM_LETTERS = 4;

type LatinTest = (name: string, english: string | null) => boolean;

function latinTest(words: string[]): LatinTest {
  const wholeSound = soundPattern(words.join(''));
  const wholeEnglish = englishPattern(words.join(''));
  const patterns = words.map((word) => ({
    english: englishPattern(word),
    sound: word.length >= SOUND_FROM_LETTERS ? soundPattern(word) : null,
  }));
  return (name, english) => {
    const sound = soundKey(name);
    if (wholeSound.test(sound)) return true;
    if (english && wholeEnglish.test(english)) return true;
    return (
      patterns.length > 1 &&
      patterns.every((word) => (english && word.english.test(english)) || word.sound?.test(sound))
    );
  };
}

/** Compiles the query once, to be tried on thousands of names. Null for a blank query. */
export function createSearch(query: string): Search | null {
  const plain = plainText(query).trim().toLowerCase();
  if (plain.length > LIMITS.searchLength) {
    return { matchesName: () => false, matchesDish: () => false };
  }
  const folded = foldText(plain)
    .replace(VOWEL_STROKE, '')
    .replace(DECOMPOSED_INITIAL, (initial) => getChoseong(initial));
  if (!folded) return null;

  const written = writtenPattern(folded);
  const isWritten = (name: string | null): boolean =>
    name !== null && written.test(NEEDS_FOLDING.test(name) ? plainText(name).toLowerCase() : name);
  const words = LATIN_QUERY.test(plain) && /[a-z]/.test(plain) && plain.match(/[a-z\d]+/g);
  const isLatin = words ? latinTest(words) : null;

  return {
    matchesName: (name) => isWritten(name) || !!isLatin?.(name, signKey(name)),
    matchesDish(menuName, matchedDishName) {
      const other = matchedDishName === menuName ? null : matchedDishName;
      if (isWritten(menuName) || isWritten(other)) return true;
      if (!isLatin) return false;
      return isLatin(menuName, glossaryName(menuName, other)) || (!!other && isLatin(other, null));
    },
  };
}
