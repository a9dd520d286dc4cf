import { disassemble, getChoseong } from 'es-hangul';
import * as fc from 'fast-check';

import { englishDishName } from '@/domain/english/englishDishName';
import { TABLES } from '@/domain/english/glossary/tables';
import { romanise } from '@/domain/english/romanise';
import { LIMITS } from '@/domain/limits';
import { createSearch } from '@/domain/search/createSearch';

const SYLLABLES = Array.from({ length: 11_172 }, (_, at) => String.fromCharCode(0xac00 + at));
const BY_KEYS = new Map(SYLLABLES.map((syllable) => [disassemble(syllable), syllable]));
const hangulName = fc.string({ unit: fc.constantFrom(...SYLLABLES), minLength: 1, maxLength: 6 });

/** What a two-set keyboard shows: each syllable takes all that the next one's vowel leaves it. */
function shown(keys) {
  for (let length = Math.min(5, keys.length); length > 1; length--) {
    const syllable = BY_KEYS.get(keys.slice(0, length));
    const rest = keys.slice(length);
    if (syllable && !/^[ㅏ-ㅣ]/.test(rest)) return syllable + shown(rest);
  }
  return keys;
}

const prefixes = (text) => [...text].map((_, at) => text.slice(0, at + 1));
const missing = (queries, name) =>
  queries.filter((query) => !createSearch(query).matchesName(name));

describe('as one types', () => {
  it('every keystroke of a name finds it', () => {
    expect(prefixes('ㅂㅣㅂㅣㅁㅂ').map(shown)).toEqual([
      'ㅂ',
      '비',
      '빕',
      '비비',
      '비빔',
      '비빔ㅂ',
    ]);
    fc.assert(
      fc.property(hangulName, (name) => {
        expect(missing(prefixes(disassemble(name)).map(shown), name)).toEqual([]);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  it('every initial, and every letter of the romanisation, finds it', () => {
    fc.assert(
      fc.property(hangulName, (name) => {
        expect(missing([getChoseong(name), romanise(name)].flatMap(prefixes), name)).toEqual([]);
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  it('every letter of the English name finds the dish', () => {
    const words = TABLES.flatMap(([, table]) => Object.keys(table).join(' ').split(' '));
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...words), minLength: 1, maxLength: 3 }),
        (name) => {
          const typed = prefixes(englishDishName(name, null).slice(0, LIMITS.searchLength));
          expect(typed.filter((query) => !createSearch(query).matchesDish(name, null))).toEqual([]);
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });

  it('any text finds itself', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'\\^$.*+?()[]{}|-/ ㄱㄳㄸㅘ닭Aé'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(missing([`${text}밥`], `${text}밥`)).toEqual([]);
      }),
      { seed: 8, numRuns: 2000 },
    );
  });
});
