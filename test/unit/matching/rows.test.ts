import { TYPICAL_PORTIONS_G } from '@/domain/matching/portions';

import {
  BAKED,
  BRAISES,
  chainRow,
  DRINKS,
  FRIED,
  matcherOf,
  NOODLES,
  row,
  SOUPS,
  STEWS,
} from './table';

const matchIn = async (rows, name) => (await matcherOf(rows)).matchDish(name, 'restaurant');
const stew = (servingG, fields) => row('부대찌개', STEWS, servingG, fields);

describe('choosing among the rows of a name', () => {
  test.each([
    ['a real weight before the placeholder', stew(400, { origin: 'canteen' }), stew(100)],
    [
      'a complete row before one with a blank',
      stew(400, { origin: 'canteen' }),
      stew(400, { sugarsG: null }),
    ],
    ['a restaurant’s row before a home’s', stew(400), stew(400, { origin: 'homeAnalysed' })],
    [
      'a canteen’s before a school’s',
      stew(400, { origin: 'canteen' }),
      stew(400, { origin: 'secondarySchool' }),
    ],
    ['any row before an impossible one', stew(100), stew(400, { sugarsG: 450 })],
    [
      'a seasoned recipe before a bland one',
      stew(100),
      stew(400, { origin: 'restaurantCalculated', sodiumMg: 90 }),
    ],
  ])('takes %s', async (_, better, worse) => {
    expect((await matchIn([better, worse], '부대찌개')).food.id).toBe(better.id);
    expect((await matchIn([worse, better], '부대찌개')).food.id).toBe(better.id);
  });

  test('never takes a meal kit', async () => {
    expect(
      await matchIn([row('부대찌개_간편조리세트_부대찌개', STEWS, 900)], '부대찌개'),
    ).toBeNull();
  });

  test('passes over a soup measured before salting', async () => {
    const unsalted = row('설렁탕', SOUPS, 600, { sodiumMg: 120 });
    const salted = row('설렁탕', SOUPS, 600, { sodiumMg: 800, origin: 'canteen' });
    expect(await matchIn([unsalted, salted], '설렁탕')).toMatchObject({
      food: salted,
      isSaltedAtTable: true,
    });
    expect(await matchIn([unsalted], '설렁탕')).toBeNull();
  });

  test('takes the typical chain, however many sizes another lists', async () => {
    const latte = (brand, size, sugarsG) =>
      chainRow(brand, `라떼_딸기 라떼 (${size})`, DRINKS, 400, { sugarsG });
    const light = ['S', 'M', 'L', 'XL'].map((size) => latte('가', size, 5));
    const match = await matchIn([...light, latte('나', 'M', 35), latte('다', 'M', 70)], '딸기라떼');
    expect(match.food.brand).toBe('나');
  });

  test('takes a chain’s cup before a row of no known weight', async () => {
    const cup = chainRow('가', '커피_카푸치노 핫(HOT)', DRINKS, 300);
    expect((await matchIn([row('커피_카푸치노', DRINKS, 100), cup], '카푸치노')).food).toBe(cup);
  });

  test('does not believe bread without any sodium', async () => {
    expect(
      await matchIn([chainRow('가', '버터빵_소금빵', BAKED, 60, { sodiumMg: 0 })], '소금빵'),
    ).toBeNull();
  });
});

describe('portions', () => {
  test.each([
    ['a restaurant’s bowl', '부대찌개', stew(620)],
    ['a small bun', '마늘빵', row('마늘빵', BAKED, 45, { origin: 'homeAnalysed' })],
    ['a shot of coffee', '에스프레소', chainRow('가', '커피_에스프레소', DRINKS, 30)],
    ['a dish of an unknown group', '별미', row('별미', '새 분류', 870)],
  ])('leaves %s as stated', async (_, name, food) => {
    const match = await matchIn([food], name);
    expect(match.portion).toBe('stated');
    expect(match.food).toBe(food);
  });

  test.each([
    ['the placeholder weight', '마라탕', row('마라탕', STEWS, 100), 'soup'],
    ['a school helping', '우동', row('우동', NOODLES, 250, { origin: 'primarySchool' }), 'noodles'],
    [
      'a main on a canteen tray',
      '탕수육',
      row('탕수육', FRIED, 150, { origin: 'canteen' }),
      'plate',
    ],
    ['a shared platter', '아귀찜', row('아귀찜', BRAISES, 1400), 'braise'],
    ['a whole pizza', '새우피자', chainRow('가', '피자_새우 피자 (L)', BAKED, 900), 'pizza'],
    ['a whole cake', '당근케이크', chainRow('가', '케이크_당근 케이크 2호', BAKED, 800), 'cake'],
    ['one chain’s litre cup', '대추차', chainRow('가', '대추차_대추차', DRINKS, 950), 'drink'],
    [
      'a relish filed with the stews',
      '강된장',
      row('된장찌개_우렁_강된장', STEWS, 100),
      'sideDish',
    ],
  ])('replaces %s with a typical portion', async (_, name, food, kind) => {
    const grams = TYPICAL_PORTIONS_G[kind];
    expect(await matchIn([food], name)).toMatchObject({
      portion: 'assumed',
      food: { servingG: grams, energyKcal: grams * 2, sodiumMg: grams * 4 },
    });
  });

  test('scales carbohydrate too, and keeps a blank blank', async () => {
    const { food } = await matchIn([stew(100, { sugarsG: null, carbsG: 7 })], '부대찌개');
    expect(food).toMatchObject({ servingG: 400, carbsG: 28, sugarsG: null });
  });
});
