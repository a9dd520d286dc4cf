import { busanRow, offsetBy, restaurantRow, storeRow } from '../../dev/sample/rows';
import {
  DEFAULT_PLACE_NAMES,
  DISHES,
  extendDefaultData,
  REMOTE_OFFSET_M,
  REMOTE_STORE,
} from './support/data';
import { expect, test } from './support/fixtures';
import { panMap } from './support/gestures';

const LOCATION_OFF_MESSAGE = 'Location off – pan to search';
const EMPTY_AREA_MESSAGE = 'No listed places here.';

test('shows the notice on first launch only', async ({ app }) => {
  await app.launch();
  await expect(app.getText('Not medical advice')).toBeVisible();
  await app.getButton('Continue').click();
  await app.waitForMapLoad();

  await app.launch();

  await expect(app.getByRole('tab', 'Map')).toBeVisible();
  await expect(app.getText('Not medical advice')).toBeHidden();
});

test('centres on Seoul with a banner when location is denied', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.getPin('뚝배기집').click();

  await expect(app.getBanner(LOCATION_OFF_MESSAGE)).toBeVisible();
  await expect(app.getText('Restaurant · 0 m from the map’s centre')).toBeVisible();
});

test.describe('with the device in Tokyo', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 35.68, longitude: 139.77 } });

  test('centres on Seoul and says why', async ({ app }) => {
    await app.launchAndAcceptNotice();

    await expect(app.getBanner('You are outside Korea, so the map starts in Seoul')).toBeVisible();
    await app.expectPins(DEFAULT_PLACE_NAMES);
  });
});

test.describe('with the device in Busan', () => {
  const position = { lat: 35.1631, lng: 129.1636 };
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: position.lat, longitude: position.lng },
    data: {
      dishes: DISHES,
      busanFood: [busanRow({ name: '동백식당', ...offsetBy(position, 200, 0), menu: '비빔밥' })],
      stores: [storeRow({ name: '갈매기식당', ...offsetBy(position, -200, 0) })],
      tour: [
        restaurantRow({
          name: '달맞이집',
          region: 'busan',
          ...offsetBy(position, 0, -200),
          menu: '짬뽕',
        }),
      ],
    },
  });

  test('centres on the device and measures distance from it', async ({ app }) => {
    await app.launchAndLoadMap();
    await app.getPin('갈매기식당').click();

    await expect(app.getText('Restaurant · 200 m')).toBeVisible();
    await expect(app.getBanner(LOCATION_OFF_MESSAGE)).toBeHidden();
  });

  test('scores a menu from the city list', async ({ app }) => {
    await app.launchAndAcceptNotice();

    await expect(app.getPin('동백식당')).toHaveAccessibleName(/Score 75, safe/);
  });

  test('shows the other sources when the city list fails', async ({ app, portal }) => {
    portal.setBehaviour([{ mode: 'http500', service: 'busan' }]);
    await app.launchAndAcceptNotice();

    await expect(app.getBanner('The data service has a fault.')).toBeVisible();
    await expect(app.getPin('달맞이집')).toHaveAccessibleName(/Score 40, caution/);
    await app.expectPins(['갈매기식당', '달맞이집']);
  });
});

test('loads a panned-to area only on "Search this area"', async ({
  app,
  page,
  portal,
  network,
}) => {
  portal.setData(extendDefaultData({ stores: [REMOTE_STORE] }));
  await app.launchAndLoadMap();
  await expect(app.getButton('Search this area')).toBeHidden();

  expect(await network.captureRequests(() => panMap(page, REMOTE_OFFSET_M))).toEqual([]);
  await app.getButton('Search this area').click();

  await app.expectPins(['동문식당']);
  await expect(app.getButton('Search this area')).toBeHidden();
});

test('reports an empty area only after it has loaded', async ({ app, network }) => {
  await app.launchAndLoadMap();
  const heldRequests = await network.holdRequests('storeListInRectangle');

  await app.panAndSearch(REMOTE_OFFSET_M);
  await expect(app.getText('Loading places…')).toBeVisible();
  await expect(app.getBanner(EMPTY_AREA_MESSAGE)).toBeHidden();

  heldRequests.release();
  await expect(app.getBanner(EMPTY_AREA_MESSAGE)).toBeVisible();
});

test('shows cached places and requests none when zoomed too far out', async ({ app, network }) => {
  await app.launchAndLoadMap();

  const requests = await network.captureRequests(async () => {
    // Shift zooms out by three levels.
    await app.getByRole('region', 'Map of places to eat').press('Shift+Minus');
    await app.getButton('Search this area').click();
    await expect(app.getBanner('Zoom in to see every place')).toBeVisible();
  });

  expect(requests).toEqual([]);
  await expect(app.getText('4 safe')).toBeVisible();
});
