import { festivalRow, restaurantRow, sightRow } from '../../dev/sample/rows';
import {
  buildDishRow,
  DEFAULT_PLACE_NAMES,
  DISHES,
  extendDefaultData,
  getPosition,
} from './support/data';
import { visitEveryScreen } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { getDarkPixelRatio } from './support/measurements';

const NO_STARS_MESSAGE = 'Tap ☆ on a place to keep it here.';
const OFFLINE_MESSAGE = 'Offline – showing saved data';

test('Acceptance check 1: default score', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.openPlace('뚝배기집');
  await app.openRow('된장찌개');

  const sodium = app.getByRole('group', 'Sodium');
  await expect(app.getValue('Ratio to one meal (667 mg)', sodium)).toHaveText('1.5');
  await expect(app.getValue('Sub-score', sodium)).toHaveText('0');
  const energy = app.getByRole('group', 'Energy');
  await expect(app.getValue('Ratio to one meal (667 kcal)', energy)).toHaveText('0.5');
  for (const nutrient of ['Energy', 'Sugars', 'Saturated fat', 'Cholesterol']) {
    await expect(app.getValue('Sub-score', app.getByRole('group', nutrient))).toHaveText('100');
  }
  await expect(app.getGauge()).toHaveAccessibleName('Score 80, safe');
});

test('Acceptance check 2: Hypertension weighting', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.setCriteria(['Hypertension']);
  await app.openPlace('뚝배기집');
  await app.openRow('된장찌개');

  await expect(app.getGauge()).toHaveAccessibleName('Score 57, moderate');
  const sodium = app.getByRole('group', 'Sodium');
  await expect(app.getValue('Weight under Hypertension', sodium)).toHaveText('3');
});

test('Acceptance check 3: lowest of several concerns', async ({ app, portal }) => {
  portal.setData({
    dishes: DISHES,
    tour: [restaurantRow({ name: '의정부집', ...getPosition(0, 0), menu: '부대찌개' })],
  });
  await app.launchAndLoadMap();
  await app.setCriteria(['Hypertension', 'Diabetes']);
  await app.openPlace('의정부집');
  await app.openRow('부대찌개');

  await expect(app.getGauge()).toHaveAccessibleName('Score 57, moderate');
  await expect(app.getText('lowest: Hypertension')).toBeVisible();
  await expect(
    app.getByRole('group', 'Hypertension, Score 57, moderate, Lowest, shown'),
  ).toBeVisible();
  await expect(app.getByRole('group', 'Diabetes, Score 80, safe')).toBeVisible();
});

test('Acceptance check 4: band boundaries', async ({ app, portal }) => {
  portal.setData({
    dishes: [
      buildDishRow('된장찌개', [1000, 0, 0, 75, 0]),
      buildDishRow('김치찌개', [1000, 50, 0, 75, 0]),
      buildDishRow('부대찌개', [1000, 50, 0, 80, 0]),
    ],
    tour: [
      restaurantRow({
        name: '뚝배기집',
        ...getPosition(0, 0),
        menu: '된장찌개, 김치찌개, 부대찌개',
      }),
    ],
  });
  await app.launchAndLoadMap();
  await app.openPlace('뚝배기집');

  await expect(app.getRow('된장찌개')).toHaveText(/^75\s*safe/);
  await expect(app.getRow('김치찌개')).toHaveText(/^55\s*moderate/);
  await expect(app.getRow('부대찌개')).toHaveText(/^54\s*caution/);
});

test('Acceptance check 5: unmatched place', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.getPin('계절의방').click();

  await expect(app.getPin('계절의방')).toHaveAttribute('src', /\/pins\/unscored\./);
  await expect(app.getRow('계절의방')).toContainText('Not scored');
});

test('Acceptance check 6: category filter', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.expectPins(DEFAULT_PLACE_NAMES);

  await app.getChip('Café').click();

  await app.expectPins(['종이배']);
});

test('Acceptance check 7: starring', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.openTab('Starred');
  await expect(app.getText(NO_STARS_MESSAGE)).toBeVisible();

  await app.openTab('Map');
  await app.starPlace('뚝배기집');
  await app.openTab('Starred');
  await expect(app.getRow('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
  await expect(app.getText(NO_STARS_MESSAGE)).toBeHidden();

  await swipeLeft(app.getRow('뚝배기집'));
  await expect(app.getText(NO_STARS_MESSAGE)).toBeVisible();
});

test('Acceptance check 7: starring, across a restart', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.starPlace('뚝배기집');

  await app.launch();
  await app.openTab('Starred');
  await expect(app.getRow('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
  await swipeLeft(app.getRow('뚝배기집'));
  await expect(app.getText(NO_STARS_MESSAGE)).toBeVisible();

  await app.launch();
  await app.openTab('Starred');
  await expect(app.getText(NO_STARS_MESSAGE)).toBeVisible();
});

test('Acceptance check 8: criteria stay on the device', async ({ app, network }) => {
  await app.launchAndLoadMap();

  const requests = await network.captureRequests(async () => {
    await app.setCriteria(['Hypertension', 'Diabetes']);
    await app.openSettings();
    await app.clearSavedData();
    await app.goBack();
    await app.waitForMapLoad();
  });

  const traffic = requests.join('\n');
  for (const operation of ['nutri_food_info', 'storeListInRectangle', 'detailIntro2']) {
    expect(traffic).toContain(operation);
  }
  expect(decodeURIComponent(traffic)).not.toMatch(
    /hypertension|diabetes|criteria|concern|고혈압|당뇨/i,
  );
});

test('Acceptance check 9: festival dates', async ({ app, page, portal }) => {
  const ended = festivalRow({
    name: '봄꽃축제',
    ...getPosition(0, 0),
    start: '2026-05-01',
    end: '2026-05-08',
  });
  portal.setData(extendDefaultData({ tour: [ended] }));
  // Widens the query, or the portal would omit the ended festival before the app could filter it.
  await page.route(/searchFestival2/, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/eventStartDate=\d+/, 'eventStartDate=20260101'),
    }),
  );
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.openTab('Festivals');

  await expect(app.getRow('등불축제')).toContainText('May 14, 2026 – May 16, 2026');
  await app.expectRowOrder(app.getRows(/축제,/), ['등불축제']);
});

test('Acceptance check 10: walking distance', async ({ app, portal }) => {
  portal.setData({
    dishes: DISHES,
    tour: [
      sightRow({ name: '환구단', ...getPosition(0, 0) }),
      restaurantRow({ name: '가까운집', ...getPosition(0, 700), menu: '짬뽕' }),
      restaurantRow({ name: '먼집', ...getPosition(0, 900), menu: '된장찌개' }),
    ],
  });
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.openRow('환구단');

  await expect(app.getRow('가까운집')).toContainText('700 m');
  await app.waitForMapLoad();
  await app.expectRowOrder(app.getScoredRows(), ['가까운집']);
});

test('Acceptance check 11: offline cache', async ({ app, network }) => {
  await app.launchAndLoadMap();
  await expect(app.getBanner(OFFLINE_MESSAGE)).toBeHidden();
  await app.openTab('Starred');

  await network.disconnect();
  await app.openTab('Map');

  await expect(app.getBanner(OFFLINE_MESSAGE)).toHaveText(OFFLINE_MESSAGE);
  await app.expectPins(DEFAULT_PLACE_NAMES);
});

test('Acceptance check 11: offline cache, across a restart', async ({ app, network }) => {
  await app.launchAndLoadMap();

  await network.disconnect();
  await app.launch();

  await app.expectPins(DEFAULT_PLACE_NAMES);
  await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
  await expect(app.getBanner(OFFLINE_MESSAGE)).toHaveText(OFFLINE_MESSAGE);
});

test('Acceptance check 12: dark mode', async ({ app, page }) => {
  await visitEveryScreen(app, async (screenName) => {
    await expect.poll(() => getDarkPixelRatio(page), `${screenName}, light`).toBeLessThan(0.3);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => getDarkPixelRatio(page), `${screenName}, dark`).toBeGreaterThan(0.6);
    await page.emulateMedia({ colorScheme: 'light' });
  });
});
