import { BAKED, chainRow, DRINKS, FRIED, matcherOf, row, STEWS, TABLE } from './table';

const coffee = (brand) => chainRow(brand, '커피_아메리카노', DRINKS, 350);
const chicken = (brand) => chainRow(brand, '닭튀김_간장 치킨', FRIED, 100);

describe('findChain', () => {
  let matcher;
  beforeAll(async () => {
    matcher = await matcherOf([
      ...['메가커피', '달콤', '공차', '커피베이', '컴포즈', '새벽 로스터스'].map(coffee),
      ...['비비큐', 'KFC'].map(chicken),
      chainRow('고피자', '피자_치즈 피자', BAKED, 300),
      row('부대찌개_간편조리세트_부대찌개', STEWS, 900, { brand: '집밥상자' }),
    ]);
  });

  test.each([
    ['a registered name spelled out', '메가엠지씨커피 강변점', 'cafe', '메가커피'],
    ['Latin letters', 'ＢＢＱ 치킨 강변점', 'restaurant', '비비큐'],
    ['Latin letters spelled out', '케이에프씨강변', 'restaurant', 'KFC'],
    ['a company word in front', '(주)공차 강변', 'cafe', '공차'],
    ['a brand known only from its rows', '강변 새벽로스터스', 'cafe', '새벽 로스터스'],
    ['whichever name the table uses', '강변컴포즈커피', 'cafe', '컴포즈'],
    ['an everyday word with its trade', '달콤커피강변', 'cafe', '달콤'],
  ])('recognises %s', (_, name, category, brand) => {
    expect(matcher.findChain(name, category)).toBe(brand);
  });

  test.each([
    ['an everyday word', '달콤한오후', 'cafe'],
    ['a short brand inside a name', '망고피자', 'restaurant'],
    ['a short brand on another kind of shop', '공차기식당', 'restaurant'],
    ['a longer word that opens like a brand', '커피베이커리', 'cafe'],
    ['a maker of meal kits', '집밥상자', 'restaurant'],
    ['a chain that the table lacks', '스타벅스 강변점', 'cafe'],
  ])('is not misled by %s', (_, name, category) => {
    expect(matcher.findChain(name, category)).toBeNull();
  });
});

describe('chainMenu', () => {
  const menuOf = async (...items) =>
    (await matcherOf([...items.map((item) => chainRow('가', ...item)), coffee('나')])).chainMenu(
      '가',
    );

  test('groups sizes and temperatures, with the middle one standing for them', async () => {
    const [latte, tea] = await menuOf(
      ['홍차_홍차', DRINKS, 350],
      ['커피_카페 라떼 아이스(ICED) (L)', DRINKS, 600],
      ['커피_카페 라떼 핫(HOT) (R)', DRINKS, 300],
      ['커피_카페 라떼 아이스(ICED) (R)', DRINKS, 400],
    );
    expect(latte.name).toBe('카페 라떼');
    expect(latte.variants.map(({ label }) => label)).toEqual(['Hot · R', 'Iced · R', 'Iced · L']);
    expect(latte.match).toBe(latte.variants[1].match);
    expect(latte.variants[2].match).toMatchObject({ portion: 'stated', food: { servingG: 600 } });
    expect(tea).toMatchObject({ name: '홍차', variants: [] });
  });

  test('groups a pizza’s crusts, and serves one person’s share', async () => {
    const menu = await menuOf(
      ['피자_감자 피자 씬 (L)', BAKED, 700],
      ['피자_감자 피자 팬 (L)', BAKED, 900],
    );
    expect(menu).toMatchObject([
      { name: '감자 피자', match: { portion: 'assumed', food: { servingG: 250 } } },
    ]);
    expect(menu[0].variants.map(({ label }) => label).sort()).toEqual(['씬 · L', '팬 · L']);
  });

  test('lets a weighed slice stand for a cake', async () => {
    const [cake] = await menuOf(
      ['케이크_밤 케이크 1호', BAKED, 600],
      ['케이크_밤 케이크 2호', BAKED, 900],
      ['케이크_밤 케이크 (조각)', BAKED, 90],
    );
    expect(cake.match.food.servingG).toBe(90);
  });

  test('leaves out a pizza too lean to be true', async () => {
    expect(await menuOf(['피자_감자 피자 (L)', BAKED, 1000, { energyKcal: 800 }])).toEqual([]);
  });

  test('answers with the same list each time, and an empty one for an unknown brand', async () => {
    const matcher = await matcherOf(TABLE);
    expect(matcher.chainMenu('구름커피')).toBe(matcher.chainMenu('구름커피'));
    expect(matcher.chainMenu('없는곳')).toEqual([]);
  });
});

describe('findHint', () => {
  let matcher;
  beforeAll(async () => {
    matcher = await matcherOf(TABLE);
  });

  test.each([
    ['순이네칼국수', 'restaurant', '칼국수'],
    ['바지락손칼국수 강변점', 'restaurant', '바지락칼국수'],
    ['김밥마을', 'restaurant', '김밥'],
    ['산골누룽지백숙', 'restaurant', '백숙'],
    ['강변냉면', 'restaurant', '냉면'],
    ['순이네국수', 'restaurant', '국수'],
    ['강변숯불치킨', 'restaurant', '닭구이'],
    ['모모카츠', 'restaurant', '돈가스'],
    ['속초오징어국수', 'restaurant', '국수'],
    ['아침베이글', 'bakery', '베이글'],
  ])('%s suggests a dish', (name, category, dishName) => {
    expect(matcher.findHint(name, category).dishName).toBe(dishName);
  });

  test.each([
    ['a kind of shop', '강변분식', 'restaurant'],
    ['coffee', '아메리카노공장', 'cafe'],
    ['a meal on a café’s sign', '김밥골목카페', 'cafe'],
    ['the curry in 베이커리', '강변베이커리', 'restaurant'],
    ['a dish that runs into the next word', '김치전문점', 'restaurant'],
    ['a dish inside a word for a shop', '한라면옥', 'restaurant'],
    ['plain rice', '강변보리밥', 'restaurant'],
    ['a look-alike', '엄마밥버거', 'restaurant'],
  ])('takes no hint from %s', (_, name, category) => {
    expect(matcher.findHint(name, category)).toBeNull();
  });
});
