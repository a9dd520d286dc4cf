import { storeRow } from '../../dev/sample/rows';
import type { App } from './support/app';
import { buildDishRow, extendDefaultData, getPosition } from './support/data';
import { expect, test } from './support/fixtures';

async function refreshData(app: App) {
  const tableResponse = app.page.waitForResponse(/nutri_food_info/);
  await app.getRow('Refresh data').click();
  await tableResponse;
  // The row is disabled until the download completes.
  await expect(app.getRow('Refresh data')).toBeEnabled();
}

test('shows the time and size of the saved data', async ({ app }) => {
  await app.launchAndLoadMap();

  await app.openSettings();

  await expect(app.getValue('Last updated')).toHaveText(/^May 15, 2026, 12:\d\d\sPM$/);
  await expect(app.getValue('Stored on this device')).toHaveText(/^[1-9]\d* kB$/);
});

test('downloads the nutrition table and the places again on refresh', async ({ app, portal }) => {
  await app.launchAndLoadMap();
  portal.setData({
    ...extendDefaultData({ stores: [storeRow({ name: '새터식당', ...getPosition(0, 200) })] }),
    dishes: [buildDishRow('된장찌개', [1000, 50, 0, 0, 333])],
  });

  await app.openSettings();
  await refreshData(app);
  await app.goBack();

  await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/Score 60, moderate/);
  await expect(app.getPin('새터식당')).toBeVisible();
});

const DATA_ACTIONS = { refreshing: refreshData, clearing: (app: App) => app.clearSavedData() };

for (const [actionName, runAction] of Object.entries(DATA_ACTIONS)) {
  test(`keeps stars and criteria after ${actionName} the saved data`, async ({ app }) => {
    await app.launchAndLoadMap();
    await app.starPlace('뚝배기집');
    await app.setCriteria(['Hypertension']);

    await app.openSettings();
    await runAction(app);
    await app.launch();

    await expect(app.getButton('My Criteria: Hypertension')).toBeVisible();
    await app.openTab('Starred');
    await expect(app.getRow('뚝배기집')).toHaveAccessibleName(/Score 57, moderate/);
  });
}

test('applies a language choice immediately and after a restart', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.openSettings();

  await app.getByRole('radio', '한국어').click();
  await expect(app.getHeading('설정')).toBeVisible();

  await app.launch();
  await expect(app.getPin('뚝배기집')).toHaveAccessibleName('뚝배기집, 음식점, 80점, 안심');
});
