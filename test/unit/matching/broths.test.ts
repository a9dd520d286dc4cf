import { matcherOf, RICE, row, SOUPS, STEWS } from './table';

const ROWS = [
  row('순두부찌개_해물', STEWS, 400),
  row('짬뽕밥', RICE, 900),
  row('마라탕', SOUPS, 600),
];

test.each([
  { menuName: '차돌짬뽕순두부', expectedFoodName: '짬뽕밥' },
  { menuName: '해물짬뽕순두부찌개', expectedFoodName: '짬뽕밥' },
  { menuName: '마라순두부', expectedFoodName: '마라탕' },
  { menuName: '바지락순두부', expectedFoodName: '순두부찌개_해물' },
])('$menuName matches the row with the same broth', async ({ menuName, expectedFoodName }) => {
  const matcher = await matcherOf(ROWS);

  expect(matcher.matchDish(menuName, 'restaurant').food.foodName).toBe(expectedFoodName);
});
