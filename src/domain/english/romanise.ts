import {
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
  romanize,
  standardizePronunciation,
} from 'es-hangul';

import { plainText } from '@/domain/matching/normalise';
import { memoize } from '@/domain/memoize';

const HANGUL = /[가-힣ㄱ-ㅣ]/;

const partsOf = memoize((syllable: string) => {
  const { choseong, jungseong, jongseong } = disassembleCompleteCharacter(syllable)!;
  return {
    opening: combineCharacter(choseong, 'ㅏ'),
    vowel: romanize(combineCharacter('ㅇ', jungseong)),
    closing: combineCharacter('ㅇ', 'ㅏ', jongseong),
  };
});

/** The consonants on each side of a join, given as two syllables around the vowel ㅏ or ㅣ. */
const soundsAt = memoize((pair: string) => {
  const spoken = standardizePronunciation(pair, { hardConversion: false });
  const end = romanize(spoken.charAt(0)).slice(1);
  return {
    end,
    start: romanize(pair)
      .slice(1 + end.length, -1)
      .trim(),
  };
});

function joinOf(closing: string, next: string): { end: string; start: string } {
  const { opening } = partsOf(next);
  if (next === '잎' && closing !== '아') return soundsAt(`${closing}나`);
  if (next === '이' && '앋앝'.includes(closing)) return soundsAt(closing + next);
  // Nouns keep their h: 육회 is yukhoe.
  return soundsAt(opening === '하' ? `${closing} 하` : closing + opening);
}

/**
 * Each syllable of a run of Hangul, as spoken there. es-hangul is asked about joins, not words:
 * there are only a few hundred, and in whole words it inserts sounds (담양 comes out damnyang).
 */
export function romaniseSyllables(hangul: string): string[] {
  const syllables: string[] = [];
  let { start } = joinOf('아', hangul.charAt(0));
  for (let at = 0; at < hangul.length; at++) {
    const { vowel, closing } = partsOf(hangul.charAt(at));
    const next = hangul.charAt(at + 1);
    const join = next ? joinOf(closing, next) : soundsAt(closing);
    syllables.push(start + vowel + join.end);
    start = join.start;
  }
  return syllables;
}

function romaniseWord(word: string): string {
  const latin = word
    .replace(/[가-힣]+/g, (hangul) => romaniseSyllables(hangul).join(''))
    .replace(/[ㄱ-ㅎ]/g, (consonant) => romanize(disassemble(consonant)) || 'ng')
    .replace(/[ㅏ-ㅣ]/g, romanize);
  return capitalise(latin);
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Revised Romanisation, capitalised as a name. Null when there is no Hangul to romanise. */
export function romanise(text: string): string | null {
  const plain = plainText(text);
  if (!HANGUL.test(plain)) return null;
  return plain
    .replace(/[A-Za-z\d](?=[가-힣])|[가-힣](?=[A-Za-z\d(])/g, '$& ')
    .replace(/[가-힣ㄱ-ㅣ]+/g, romaniseWord)
    .replace(/\s+/g, ' ')
    .trim();
}
