import * as fc from 'fast-check';

import { buildMatcher } from '@/domain/matching/buildMatcher';
import { foldText } from '@/domain/matching/normalise';
import { splitMenu } from '@/domain/matching/splitMenu';
import { CATEGORIES } from '@/domain/places/types';

import { chainRow, DRINKS, matcherOf, row, STEWS, TABLE } from './table';

const SEEDED = { seed: 314, numRuns: 500 };
const DISHES = ['김치찌개', '등심', '소고기국밥', '순대', '냉면(물/비빔)', '참외주스', '국밥+수육'];
const MARKS = [
  ...'()[]/,+&·※₩￦\\ \n\t\u200b\u3000\u1100\u1161ＡİΣ1-등외대',
  '<br>',
  '9,000',
  '원',
  '정식',
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...DISHES, ...MARKS), maxLength: 30 }),
);

test('folds width, case, spacing and composition', () => {
  expect(foldText(` Ｃａｆｅ\u3000${'봄날'.normalize('NFD')}\u200b No.1`)).toBe('cafe봄날no.1');
});

test('folding twice, or folding a decomposed or spaced copy, changes nothing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const folded = foldText(text);
      expect(foldText(folded)).toBe(folded);
      expect(foldText(text.normalize('NFD'))).toBe(folded);
      expect(foldText([...text].join(' '))).toBe(folded);
    }),
    SEEDED,
  );
});

test('any text splits into distinct, trimmed, one-line names', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const names = splitMenu(text);
      expect(new Set(names).size).toBe(names.length);
      for (const name of names) expect(name).toMatch(/^\S(.*\S)?$/);
    }),
    SEEDED,
  );
});

test('a menu gives the same dishes however it is separated, priced and closed', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(DISHES, { minLength: 1 }),
      fc.constantFrom('/', ' / ', ',', ', ', '\n', '\r\n', '<br>', '，'),
      fc.constantFrom('', ' 9,000원', ' ₩12,000', '(8000원)', ' ￦7,000-9,000'),
      fc.constantFrom('', ' 등', ' 외', '\n'),
      (dishes, separator, price, closing) => {
        const text = dishes.map((dish) => dish + price).join(separator) + closing;
        expect(splitMenu(text)).toEqual(dishes);
      },
    ),
    SEEDED,
  );
});

test('no text makes the matcher throw', async () => {
  const { matchDish, findChain, findHint } = await matcherOf(TABLE);
  fc.assert(
    fc.property(anyText, fc.constantFrom(...CATEGORIES), (text, category) => {
      for (const ask of [matchDish, findChain, findHint]) {
        expect(() => ask(text, category)).not.toThrow();
      }
    }),
    SEEDED,
  );
});

test('answers do not depend on the order of the rows', async () => {
  const ties = [
    row('김치찌개', STEWS, 400, { sodiumMg: 1200 }),
    row('김치 찌개', STEWS, 400),
    row('갈치조림_감자', '조림류', 300),
    chainRow('구름커피', '커피_바닐라 라떼 아이스(ICED) (R)', DRINKS, 350),
    chainRow('구름 커피', '라떼_바닐라라떼', DRINKS, 350),
  ];
  const table = [...TABLE, ...ties];
  const answersOf = async (rows) => {
    const matcher = await matcherOf(rows);
    return [
      ...['김치찌개', '갈치조림', '바닐라라떼', '치킨'].map((name) =>
        matcher.matchDish(name, 'cafe'),
      ),
      matcher.findChain('구름커피 강변점', 'cafe'),
      matcher.chainMenu('구름커피'),
      matcher.findHint('강변갈치조림', 'restaurant'),
    ];
  };
  const expected = await answersOf(table);
  expect(expected).not.toContain(null);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(table, { minLength: table.length }), async (rows) => {
      expect(await answersOf(rows)).toEqual(expected);
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

test('pauses more often for a longer table', async () => {
  const pausesFor = async (length) => {
    const pause = jest.fn(async () => {});
    await buildMatcher(
      Array.from({ length }, () => TABLE[0]),
      pause,
    );
    return pause.mock.calls.length;
  };
  expect(await pausesFor(10_000)).toBeGreaterThan(await pausesFor(100));
});
