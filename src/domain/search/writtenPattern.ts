import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';

import { otherSpellings } from './otherSpellings';

/** Spaces and punctuation in a name need not be typed. */
const SKIPPED = /[^가-힣ㄱ-ㅣA-Za-z0-9]/;
const GAP = `${SKIPPED.source}*`;
const CONSONANT = /[ㄱ-ㅎ]/;
/** A syllable grows into one at most this far on in Unicode: four vowels of 28 endings each. */
const GROWTH_RANGE = 4 * 28;

const either = (patterns: string[]): string => `(?:${patterns.join('|')})`;

/** Syllables that start with these consonants, one each. */
function initials(consonants: string): string {
  return [...consonants]
    .filter(canBeChoseong)
    .map((it) => `[${it}${combineCharacter(it, 'ㅏ')}-${combineCharacter(it, 'ㅣ', 'ㅎ')}]`)
    .join(GAP);
}

/** What more keystrokes can turn a syllable into: 도 into 돈 or 돼, 달 into 닭. */
function grown(syllable: string): string {
  const typed = disassemble(syllable);
  const nearby = Array.from({ length: GROWTH_RANGE }, (_, step) =>
    String.fromCharCode(syllable.charCodeAt(0) + step),
  );
  return `[${nearby.filter((other) => disassemble(other).startsWith(typed)).join('')}]`;
}

function characterPattern(character: string, next: string | undefined): string {
  if (canBeChoseong(character)) return initials(character);
  // Keyboards fuse two initials where they can: ㄱ and ㅅ show as ㄳ.
  if (CONSONANT.test(character)) return either([character, initials(disassemble(character))]);
  // The `i` flag would have the engine fold the case of every Hangul range.
  if (/[a-z]/.test(character)) return `[${character}${character.toUpperCase()}]`;
  const parts = disassembleCompleteCharacter(character);
  if (!parts) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  if (next && !CONSONANT.test(next)) return character;

  // Until a vowel follows, a keyboard hangs the next initial under this syllable: 비ㅂ shows as 빕.
  const { choseong, jungseong, jongseong } = parts;
  const handedOn = [...jongseong].map(
    (_, kept) =>
      combineCharacter(choseong, jungseong, jongseong.slice(0, kept)) +
      GAP +
      initials(jongseong.slice(kept)),
  );
  return either([next ? character : grown(character), ...handedOn]);
}

function textPattern(text: string, isFinished: boolean): string {
  return [...text]
    .map((character, at, all) => {
      const next = all[at + 1];
      if (!next) return characterPattern(character, isFinished ? ' ' : undefined);
      // A gap that could swallow the mark after it would make a run of marks very slow to test.
      return characterPattern(character, next) + (SKIPPED.test(next) ? '\\s*' : GAP);
    })
    .join('');
}

/** Finds a folded query, perhaps half typed, in names as they are written. */
export function writtenPattern(folded: string): RegExp {
  const respelled = otherSpellings(folded).map((other) =>
    textPattern(other, !other.endsWith(folded.slice(-1))),
  );
  // A few Latin letters count only at the start of a word: "ice" is not in "Rice".
  const start = /^[a-z]{1,3}$/.test(folded) ? '(?:^|[^A-Za-z])' : '';
  return new RegExp(start + either([textPattern(folded, false), ...respelled]));
}
