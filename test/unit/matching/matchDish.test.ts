import { LIMITS } from '@/domain/limits';

import { DRINKS, GRILLS, matcherOf, NOODLES, row, TABLE } from './table';

let matcher;
beforeAll(async () => {
  matcher = await matcherOf(TABLE);
});

const match = (name, category = 'restaurant') => matcher.matchDish(name, category);

test.each([
  ['a name after the underscore', '순대국밥', '국밥_순대국밥'],
  ['a detail that people say first', '간장게장', '게장_간장'],
  ['a name in the row’s brackets', '닭갈비', '닭볶음(닭갈비)'],
  ['a drink filed under its family', '아메리카노', '커피_아메리카노'],
  ['a chain’s product', '바닐라라테', '커피_바닐라 라떼 핫(HOT) (R)'],
  ['another spelling', '돈까스', '돈가스'],
  ['another spelling in the table', '짜장면', '자장면'],
  ['a synonym', '돼지국밥', '국밥_돼지고기'],
  ['the everyday dish before one chain’s', '후라이드 치킨', '닭튀김'],
  ['words of praise', '원조 얼큰 김치찌개', '김치찌개'],
  ['a plain word inside the name', '바지락손칼국수', '칼국수_바지락'],
  ['a way of grilling inside the name', '고등어 숯불구이', '고등어구이'],
  ['a size and a price', '김치찌개 대 2인분 18,000원', '김치찌개'],
  ['a size in brackets', '순대(소)', '순대'],
  ['a size in Hanja', '순대大', '순대'],
  ['a 소 that means beef', '소 불고기', '소불고기'],
  ['a beef grade', '한우 1++ 등심', '소등심구이'],
  ['a town that ends in 양', '담양갈비탕', '갈비탕'],
  ['full-width Latin', 'ＩＣＥ Ａｍｅｒｉｃａｎｏ', '커피_아메리카노'],
  ['decomposed Hangul', '된장찌개'.normalize('NFD'), '된장찌개'],
])('finds the same dish through %s', (_, name, foodName) => {
  expect(match(name)).toMatchObject({ food: { foodName }, closeness: 'same' });
});

test.each([
  ['the head word', '누룽지백숙', '닭백숙'],
  ['a meat named before the head', '오리 능이 백숙', '오리백숙'],
  ['pork ribs', '한돈 마늘갈비', '갈비구이_돼지고기'],
  ['a cut of beef', '살치살', '소등심구이'],
  ['a cut of pork', '항정살', '삼겹살구이'],
  ['a beef cut’s name on pork', '이베리코 꽃살', '삼겹살구이'],
  ['a cue before a stand-in', '순대 장국밥', '국밥_순대국밥'],
  ['a sauce and a pasta shape', '버섯 크림 리가토니', '스파게티_크림소스'],
  ['raw beef called sashimi', '한우 사시미', '육회'],
  ['the only variant of a dish', '갈치조림', '갈치조림_무'],
  ['an unknown filling', '낙지파전', '파전'],
  ['a set meal', '제육볶음 정식 B', '돼지고기볶음(제육볶음)'],
  ['a set named by its fish', '고등어백반', '고등어구이'],
  ['a dish served with pot rice', '된장찌개돌솥밥', '된장찌개'],
  ['a dish explained in brackets', '임금님탕(갈비탕)', '갈비탕'],
  ['a kind given in brackets', '냉면(비빔)', '냉면_비빔냉면'],
  ['fruit in a leaf tea', '유자 얼그레이', '유자차_유자차 핫(HOT)'],
  ['a family that one product is named after', '샐러드', '샐러드_채소'],
])('finds a similar dish for %s', (_, name, foodName) => {
  expect(match(name)).toMatchObject({ food: { foodName }, closeness: 'similar' });
});

test.each([
  ['a dish that only opens the name', '누룽지탕'],
  ['a row that only contains the name', '보쌈'],
  ['a dish that starts inside a word', '전복찜'],
  ['noodles that start inside a word', '메밀면'],
  ['a meat with no row', '양갈비'],
  ['goat, which ends like a row', '염소탕'],
  ['a side that would drop the meat', '연어 샐러드'],
  ['a head word too wide to guess', '가지덮밥'],
  ['a house latte', '달빛라떼'],
  ['a word that is only a flavour', '몽쇼콜라'],
  ['a look-alike', '참치밥버거'],
  ['a set known only by its rice', '보리밥 정식'],
  ['alcohol', '보드카 레몬에이드'],
  ['a drink beside an unknown dish', '구름과자+아메리카노'],
  ['a name that is an object’s property', 'constructor'],
  ['nothing', ' '],
  ['a name past the limit', `${'가'.repeat(LIMITS.nameLength)}김밥`],
])('gives no match for %s', (_, name) => {
  expect(match(name)).toBeNull();
});

test('reads a word by the kind of place', () => {
  expect(match('전병').dishName).toBe('메밀전병');
  expect(match('전병', 'bakery')).toBeNull();
  expect(match('모카', 'cafe').dishName).toBe('카페모카');
  expect(match('모카')).toBeNull();
});

test.each(['삼겹살+물냉면', '물냉면 & 삼겹살 세트', '물냉면＋삼겹살＋아메리카노'])(
  'scores %s as its heaviest part, and not as the same dish',
  async (name) => {
    const { matchDish } = await matcherOf([
      row('삼겹살구이', GRILLS, 200, { energyKcal: 900, satFatG: 25 }),
      row('냉면_물냉면', NOODLES, 700, { energyKcal: 400, sodiumMg: 900 }),
      row('커피_아메리카노', DRINKS, 350, { energyKcal: 5, sodiumMg: 5 }),
    ]);
    expect(matchDish(name, 'restaurant')).toMatchObject({
      dishName: '삼겹살',
      closeness: 'similar',
    });
  },
);

test.each([
  ['비빔밥', 'meal'],
  ['햄버거', 'meal'],
  ['고등어구이', 'meal'],
  ['닭가슴살 샐러드', 'meal'],
  ['버섯구이', 'side'],
  ['보리밥', 'side'],
  ['감자튀김', 'side'],
  ['계란찜', 'side'],
  ['샐러드', 'side'],
  ['베이글', 'sweet'],
  ['치즈케이크', 'sweet'],
  ['아메리카노', 'drink'],
])('%s is a %s', (name, course) => {
  expect(match(name).course).toBe(course);
});

test('names a dish as people do', () => {
  expect(match('순댓국').dishName).toBe('순대국밥');
  expect(match('생삼겹').dishName).toBe('삼겹살');
});

test('answers with the same object each time', () => {
  expect(match('목살')).toBe(match('목살'));
  expect(match('할매 김치찌개')).toBe(match('김치찌개 백반'));
});
