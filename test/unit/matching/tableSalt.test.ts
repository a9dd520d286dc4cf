import { GRILLS, matcherOf, NOODLES, row, SOUPS, STEWS } from './table';

test.each([
  { foodName: '만두_고기만두', group: NOODLES, menuName: '고기만두', expected: true },
  { foodName: '스테이크_소안심', group: GRILLS, menuName: '한우 안심', expected: true },
  { foodName: '샤브샤브_버섯', group: SOUPS, menuName: '버섯샤브샤브', expected: true },
  { foodName: '부대찌개', group: STEWS, menuName: '부대찌개', expected: false },
])(
  'isSaltedAtTable is $expected for $menuName',
  async ({ foodName, group, menuName, expected }) => {
    const matcher = await matcherOf([row(foodName, group, 400)]);

    expect(matcher.matchDish(menuName, 'restaurant').isSaltedAtTable).toBe(expected);
  },
);
