import * as fc from 'fast-check';

import { TABLES } from '@/domain/english/glossary/tables';
import { glossaryName } from '@/domain/english/glossaryName';

const words = TABLES.flatMap(([kind, table]) =>
  Object.keys(table).flatMap((spellings) =>
    spellings.split(' ').map((korean) => ({ kind, korean })),
  ),
);
const spellings = words.map(({ korean }) => korean);
const TIDY = /^[A-Z][A-Za-z',-]*( \(?[A-Za-z',-]+\)?)*$/;

describe('the glossary', () => {
  it('lists each spelling once, in Hangul', () => {
    expect(spellings.filter((korean, at) => spellings.indexOf(korean) !== at)).toEqual([]);
    expect(spellings.filter((korean) => !/^[가-힣]+$/.test(korean))).toEqual([]);
  });

  it('gives each of its dishes a tidy name', () => {
    const dishes = words.filter(({ kind }) => kind === 'dish' || kind === 'treat');
    expect(dishes.filter(({ korean }) => !TIDY.test(glossaryName(korean, null) ?? ''))).toEqual([]);
  });

  it('lets no mark through, however its words combine', () => {
    const names = fc.sample(fc.string({ unit: fc.constantFrom(...spellings), maxLength: 4 }), {
      seed: 4,
      numRuns: 20_000,
    });
    const english = names.flatMap((name) => glossaryName(name, null) ?? []);
    expect(english.length).toBeGreaterThan(5000);
    expect(english.filter((name) => !TIDY.test(name))).toEqual([]);
  });
});
