import { festivalRow } from '../../dev/sample/rows';
import {
  DEFAULT_PLACE_NAMES,
  extendDefaultData,
  getPosition,
  REMOTE_OFFSET_M,
  REMOTE_STORE,
} from './support/data';
import { expect, test } from './support/fixtures';

const OFFLINE_MESSAGE = 'Offline – showing saved data';
const CONNECT_MESSAGE = 'Connect to load this area.';
const ONE_YEAR_LATER = '2027-05-15T12:00:00+09:00';

test.use({
  data: extendDefaultData({
    stores: [REMOTE_STORE],
    tour: [
      festivalRow({
        name: '상설공연',
        ...getPosition(0, 0),
        start: '2026-01-01',
        end: '2027-12-31',
      }),
    ],
  }),
});

test('shows year-old pins, menus and dishes on an offline cold start', async ({
  app,
  page,
  network,
}) => {
  await app.launchAndLoadMap();

  await network.disconnect();
  await page.clock.setSystemTime(ONE_YEAR_LATER);
  await app.launch();

  await app.waitForMapLoad();
  await app.expectPins(DEFAULT_PLACE_NAMES);
  await expect(app.getBanner(OFFLINE_MESSAGE)).toHaveText(OFFLINE_MESSAGE);
  await app.openPlace('뚝배기집');
  await app.openRow('된장찌개');
  await expect(app.getGauge()).toHaveAccessibleName('Score 80, safe');
});

test('shows a year-old region and sight on an offline cold start', async ({
  app,
  page,
  network,
}) => {
  await app.launchAndLoadMap();
  await app.openRegion('Seoul');
  await app.openRow('덕수궁');
  await app.waitForMapLoad();

  await network.disconnect();
  await page.clock.setSystemTime(ONE_YEAR_LATER);
  await app.launch();
  await app.openRegion('Seoul');
  await app.openRow('덕수궁');

  await expect(app.getBanner(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getText('돌담을 따라 걷는 궁궐이다.')).toBeVisible();
  await expect(app.getText('정문에 문턱이 없음')).toBeVisible();
  await expect(app.getRow('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
});

test('shows the year-old festivals that are still running on an offline cold start', async ({
  app,
  page,
  network,
}) => {
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.openTab('Festivals');
  await expect(app.getRow('등불축제')).toBeVisible();

  await network.disconnect();
  await page.clock.setSystemTime(ONE_YEAR_LATER);
  await app.launch();
  await app.openRegion('Seoul');
  await app.openTab('Festivals');

  await expect(app.getBanner(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getRow('상설공연')).toBeVisible();
  await expect(app.getRow('등불축제')).toBeHidden();
});

test('asks for a connection in an uncached area, and loads it on reconnect', async ({
  app,
  network,
}) => {
  await app.launchAndLoadMap();
  await network.disconnect();

  await app.panAndSearch(REMOTE_OFFSET_M);
  await expect(app.getBanner(CONNECT_MESSAGE)).toHaveText(CONNECT_MESSAGE);
  await expect(app.getBanner('No listed places here.')).toBeHidden();

  await network.reconnect();
  await app.expectPins(['동문식당']);
  await expect(app.getBanner(/Connect|Offline|Retry/)).toBeHidden();
});

test('shows the cached part of a view and says that it is partial', async ({ app, network }) => {
  await app.launchAndLoadMap();
  await network.disconnect();

  await app.panAndSearch(700);

  await expect(app.getBanner(OFFLINE_MESSAGE)).toContainText('Only part of this is saved.');
  await app.expectPins(['삼거리식당']);
});

test('recovers on reconnect from a first launch made offline', async ({ app, network }) => {
  await network.disconnect();
  await app.launchAndAcceptNotice();
  await expect(app.getBanner(CONNECT_MESSAGE)).toBeVisible();

  await network.reconnect();

  await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
});
