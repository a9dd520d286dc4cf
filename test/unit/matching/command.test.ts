import { answer } from '../../../dev/match/answer';
import { parseQuestions } from '../../../dev/match/questions';
import { BAKED, chainRow, matcherOf, row, STEWS } from './table';

test('reads questions as people save them', () => {
  const text = '\ufeff{"menu":"라떼","category":" Café "}\r\n\r\n{"shop":"강변식당"}\r\n';
  expect(parseQuestions(text)).toEqual([
    { kind: 'menu', name: '라떼', category: 'cafe' },
    { kind: 'shop', name: '강변식당', category: 'restaurant' },
  ]);
});

test.each([
  ['김치찌개', 'not one line of JSON'],
  ['["김치찌개"]', 'expected one JSON object'],
  ['{"menu":3}', '"menu" must be text'],
  ['{"name":"김치찌개"}', 'expected either "menu" or "shop"'],
  ['{"menu":"국밥","shop":"국밥집"}', 'expected either "menu" or "shop"'],
  ['{"menu":"국밥","category":"bar"}', '"category" must be one of'],
])('names the line and the cause for %s', (line, cause) => {
  expect(() => parseQuestions(`{"menu":"국밥"}\n\n${line}`)).toThrow(`Input line 3: ${cause}`);
});

test('answers for a dish, a hint, a chain and a miss', async () => {
  const burger = (name, sodiumMg) => chainRow('강변버거', `버거_${name}`, BAKED, 150, { sodiumMg });
  const matcher = await matcherOf([
    row('김치찌개', STEWS, 400, { energyKcal: 250 }),
    burger('가', 200),
    burger('나', 1000),
    burger('다', 1200),
  ]);
  const ask = (kind, name) => answer(matcher, { kind, name, category: 'restaurant' });
  const scores = { general: 80, hypertension: 57, diabetes: 86 };

  expect(ask('menu', '김치찌개')).toMatchObject({
    foodName: '김치찌개',
    sodiumMg: 1600,
    ...scores,
  });
  expect(ask('shop', '순이네김치찌개')).toMatchObject({ foodName: '김치찌개', servingG: 400 });
  expect(ask('shop', '강변버거 1호점')).toEqual({
    brand: '강변버거',
    general: 75,
    hypertension: 50,
    diabetes: 83,
  });
  expect(ask('menu', '오늘의 코스')).toEqual({ foodName: null });
});
