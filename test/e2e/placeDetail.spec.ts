import { restaurantRow, storeRow } from '../../dev/sample/rows';
import { buildDishRow, DISHES, getPosition } from './support/data';
import { expect, test } from './support/fixtures';

function buildRestaurantData(menu: string) {
  return {
    dishes: [...DISHES, buildDishRow('순두부찌개', [900, null, null, null, 200])],
    tour: [restaurantRow({ name: '뚝배기집', ...getPosition(0, 0), menu })],
  };
}

test.describe('kimchi stew', () => {
  const SODIUM_FLAG = 'High sodium · 98% of a day';
  test.use({ data: buildRestaurantData('김치찌개') });

  test('shows its portion, sodium and scores', async ({ app }) => {
    await app.launchAndLoadMap();
    await app.openPlace('뚝배기집');
    await app.openRow('김치찌개');

    await expect(app.getValue('Stated portion')).toHaveText('400 g');
    await expect(app.getByRole('group', 'Sodium')).toContainText('1,964 mg');
    await expect(app.getGauge()).toHaveAccessibleName('Score 79, safe');
    await expect(app.getByRole('group', 'Hypertension, Score 56, moderate')).toBeVisible();
  });

  test('is flagged for sodium on the card, the menu row and the dish', async ({ app }) => {
    await app.launchAndLoadMap();

    await app.getPin('뚝배기집').click();
    await expect(app.getRow('뚝배기집')).toContainText(SODIUM_FLAG);
    await app.openRow('뚝배기집');
    await expect(app.getRow('김치찌개')).toContainText(SODIUM_FLAG);
    await app.openRow('김치찌개');
    await expect(app.getText(SODIUM_FLAG)).toBeVisible();
  });
});

test.describe('a partly scored menu', () => {
  test.use({ data: buildRestaurantData('된장찌개, 비빔밥, 짬뽕, 순두부찌개, 주방장 맡김 코스') });

  test.beforeEach(async ({ app }) => {
    await app.launchAndLoadMap();
    await app.openPlace('뚝배기집');
  });

  test('shows the median with the count and range of scored dishes', async ({ app }) => {
    await expect(app.getGauge()).toHaveAccessibleName('Score 75, safe');
    await expect(app.getText('3 of 5 dishes scored · from 40 to 80')).toBeVisible();
  });

  test('distinguishes an unmatched dish from one with too few nutrients', async ({ app }) => {
    // These rows are not buttons, so each is located from its status line.
    await expect(app.getText('no nutrition match').locator('..')).toContainText('주방장 맡김 코스');
    await expect(app.getText('not enough nutrition data').locator('..')).toContainText(
      '순두부찌개',
    );
  });
});

test.describe('a branch of a chain', () => {
  const brand = '구름다리커피';
  const flavours = '바닐라 녹차 딸기 초코 고구마 연유 흑당 곡물 홍차 민트 밤 단호박 카라멜'.split(
    ' ',
  );
  test.use({
    data: {
      dishes: flavours.map((flavour) =>
        buildDishRow(`라떼_${flavour} 라떼`, [100, 25, 2, 10, 250], {
          brand,
          group: '음료 및 차류',
          unit: 'ml',
        }),
      ),
      stores: [storeRow({ name: brand, ...getPosition(0, 0), industry: 'cafe' })],
    },
  });

  test.beforeEach(async ({ app }) => {
    await app.launchAndLoadMap();
    await app.openPlace(brand);
  });

  test('is scored from the chain’s published menu', async ({ app }) => {
    await expect(app.getText(`Chain’s published menu (${brand})`)).toBeVisible();
    await expect(app.getText('13 of 13 dishes scored')).toBeVisible();
    await expect(app.getGauge()).toHaveAccessibleName('Score 95, safe');
  });

  test('filters its menu by dish name', async ({ app }) => {
    await app.getByRole('searchbox', 'Filter the menu').fill('흑당');

    await app.expectRowOrder(app.getRows(/^\S+ 라떼,/), ['흑당 라떼']);
  });
});
