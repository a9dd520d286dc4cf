import * as fc from 'fast-check';

import { englishDishName } from '@/domain/english/englishDishName';

const expectName = (menuName, expected) => expect(englishDishName(menuName, null)).toBe(expected);

describe('englishDishName', () => {
  it.each([
    ['김치찌개', 'Kimchi stew'],
    ['비빔냉면', 'Spicy cold noodles'],
    ['비빔밥', 'Bibimbap (mixed rice bowl)'],
    ['해물칼국수', 'Seafood knife-cut noodle soup'],
    ['해물냉면', 'Seafood cold noodles'],
    ['딸기라떼', 'Strawberry latte'],
    ['조개구이', 'Grilled clams'],
    ['조개구이 정식', 'Grilled clam set meal'],
    ['낙지 매운 볶음', 'Spicy stir-fried octopus'],
    ['두부버섯전골', 'Tofu and mushroom hot pot'],
    ['전복삼계탕', 'Ginseng chicken soup with abalone'],
    ['불고기피자', 'Bulgogi pizza'],
    ['한돈 돼지갈비', 'Pork ribs'],
    ['우동+군만두', 'Udon and fried dumplings'],
    ['바질&토마토 피자', 'Basil tomato pizza'],
  ])('builds %s from its words', expectName);

  it.each([
    '김치 찌개',
    '김치찌개(소)',
    '김치찌개 소',
    '김치찌개 2인분 18,000원',
    '[인기] 순덕이네 김치찌개',
    '김치찌게',
    '김치찌개'.normalize('NFD'),
  ])('reads %s as the plain name', (menuName) => expectName(menuName, 'Kimchi stew'));

  it.each([
    ['보쌈', 'Boiled pork wraps'],
    ['오리보쌈', 'Boiled duck wraps'],
    ['오리 누룽지백숙', 'Whole duck soup with scorched rice'],
    ['돼지갈비탕', 'Pork short rib soup'],
    ['민어곰탕', 'Slow-simmered croaker soup'],
    ['말육회', 'Horse meat tartare'],
    ['치킨돈까스', 'Chicken cutlet'],
    ['두부두루치기', 'Spicy tofu stir-fry'],
    ['양념갈비', 'Marinated ribs'],
  ])('gives %s the meat that it states, and guesses none', expectName);

  it.each([
    ['소문난 만두', 'Dumplings'],
    ['소중한단팥빵', 'Sweet bean bun'],
    ['오리지널 버거', 'Burger'],
    ['가오리찜', 'Steamed ray'],
    ['지리산 삼겹살', 'Pork belly'],
    ['뼈 없는 닭갈비', 'Dakgalbi (spicy chicken)'],
    ['채소불고기', 'Vegetable bulgogi (marinated barbecue)'],
  ])('sees no word by chance in %s', expectName);

  it.each([
    ['달빛한스푼', 'Dalbithanseupun'],
    ['뚜뚜구이', 'Ttuttugui'],
    ['바닐라', 'Banilla'],
    ['토끼 라떼', 'Tokki Ratte'],
    ['백숙(오리)', 'Baeksuk (Ori)'],
    ['비건 탕수육', 'Bigeon Tangsuyuk'],
  ])('romanises %s rather than risk a wrong name', expectName);

  it.each([
    ['오리주물럭', '제육볶음', 'Marinated duck'],
    ['뚜뚜쿨러', '딸기스무디', 'Ttuttukulleo'],
    ['삼계탕 잔칫날', '삼계탕', 'Ginseng chicken soup'],
    ['뚜뚜구이', '고등어구이', 'Ttuttugui'],
    ['뚜뚜볶음', '제육볶음', 'Ttuttubokkeum'],
    ['백숙(오리)', '백숙', 'Baeksuk (Ori)'],
    ['Latte', '카페라떼', null],
  ])('names %s, matched to %s, as %s', (menuName, matched, expected) => {
    expect(englishDishName(menuName, matched)).toBe(expected);
  });

  it('names any text that has Hangul', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(text, fc.option(text), (noise, matched) => {
        expect(englishDishName(`${noise}국`, matched)).toEqual(expect.stringMatching(/\w/));
      }),
      { seed: 3 },
    );
  });
});
