import { restaurantRow } from '../../dev/sample/rows';
import { DEFAULT_PLACE_NAMES, extendDefaultData, getPosition } from './support/data';
import { expect, test } from './support/fixtures';

const SEARCH_CASES = [
  {
    description: 'a place name without its spaces',
    query: '할머니손맛',
    expected: '할머니 손맛 식당',
  },
  { description: 'initial consonants', query: 'ㅂㅂㅂ', expected: '나물마당' },
  { description: 'an incomplete syllable', query: '비빔바', expected: '나물마당' },
  { description: 'an English dish name', query: 'bibimbap', expected: '나물마당' },
];

test.use({
  data: extendDefaultData({
    tour: [restaurantRow({ name: '할머니 손맛 식당', ...getPosition(0, 200), menu: '김치찌개' })],
  }),
});
test.beforeEach(({ app }) => app.launchAndLoadMap());

for (const { description, query, expected } of SEARCH_CASES) {
  test(`filters the pins and the list by ${description}`, async ({ app }) => {
    await app.getByRole('searchbox').fill(query);
    await app.expectPins([expected]);

    await app.getByRole('searchbox').press('Enter');
    await app.expectRowOrder(app.getScoredRows(), [expected]);
  });
}

test('explains an empty result and restores every pin on "Show all"', async ({ app }) => {
  await app.getByRole('searchbox').fill('피자');
  await expect(app.getBanner('No place in view matches')).toContainText(
    'Searching the loaded area only',
  );
  await app.expectPins([]);

  await app.getButton('Show all').click();

  await app.expectPins([...DEFAULT_PLACE_NAMES, '할머니 손맛 식당']);
});
