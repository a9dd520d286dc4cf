import * as fc from 'fast-check';

import { romanise } from '@/domain/english/romanise';

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));

describe('romanise', () => {
  it.each([
    ['비빔밥', 'Bibimbap'],
    ['떡볶이', 'Tteokbokki'],
    ['닭갈비', 'Dakgalbi'],
    ['라면', 'Ramyeon'],
    ['물냉면', 'Mullaengmyeon'],
    ['종로 설렁탕', 'Jongno Seolleongtang'],
    ['왕십리', 'Wangsimni'],
    ['해돋이', 'Haedoji'],
    ['깻잎전', 'Kkaennipjeon'],
    ['담양', 'Damyang'],
    ['편육', 'Pyeonyuk'],
    ['식용유', 'Sigyongyu'],
    ['육회', 'Yukhoe'],
    ['ABC치킨 2호점', 'ABC Chikin 2 Hojeom'],
    ['밥&면(서울)', 'Bap&Myeon (Seoul)'],
    ['ㅋㅋ 분식', 'Kk Bunsik'],
    ['ㄳ ㅘ ㅇ', 'Gs Wa Ng'],
    ['국수'.normalize('NFD'), 'Guksu'],
  ])('writes %s as %s', (text, expected) => {
    expect(romanise(text)).toBe(expected);
  });

  it.each(['', ' ', 'Cafe 24', '中華', 'constructor'])('has nothing to add to "%s"', (text) => {
    expect(romanise(text)).toBeNull();
  });

  it('turns any syllables into as many Latin ones', () => {
    const latin =
      '(?:[gndrlmbsjktph]|kk|tt|pp|ss|jj|ch)?[wy]?(?:[aeiou]|ae|eo|eu|oe|ui)(?:[kntlmp]|ng)?';
    fc.assert(
      fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 4 }), (text) => {
        expect(romanise(text)).toMatch(new RegExp(`^(?:${latin}){${text.length}}$`, 'i'));
      }),
      { seed: 1, numRuns: 5000 },
    );
  });

  it('leaves no Hangul in any text', () => {
    const unit = fc.oneof(
      syllable,
      fc.constantFrom(...'ㄱㄳㅄㅇㅘㅢ a1('),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(romanise(text) ?? '').not.toMatch(/[가-힣ㄱ-ㅣ]/);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
