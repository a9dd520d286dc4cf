import { storeRow } from '../../dev/sample/rows';
import {
  DEFAULT_PLACE_NAMES,
  EXPIRED_CACHE_TIME,
  extendDefaultData,
  getPosition,
  REMOTE_OFFSET_M,
  REMOTE_STORE,
} from './support/data';
import { expect, test } from './support/fixtures';

const REFUSALS = [
  { mode: 'http429', message: 'Today’s limit on the data service has been reached.' },
  { mode: 'http403', message: 'The data service refused the app’s key.' },
] as const;

for (const { mode, message } of REFUSALS) {
  test.describe(`when refreshing an expired cache fails with ${mode}`, () => {
    test.beforeEach(async ({ app, page, portal }) => {
      await app.launchAndLoadMap();
      portal.setBehaviour([{ mode }]);
      await page.clock.setSystemTime(EXPIRED_CACHE_TIME);
      await app.launch();
      await expect(app.getBanner(message)).toBeVisible();
    });

    test('names the cause and keeps the last good data', async ({ app, network }) => {
      await network.waitForIdle();

      await app.expectPins(DEFAULT_PLACE_NAMES);
      await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
    });

    test('sends no further request until Retry is pressed', async ({ app, portal, network }) => {
      const automaticRequests = await network.captureRequests(async () => {
        await app.openTab('Starred');
        await app.openTab('Map');
      });
      expect(automaticRequests).toEqual([]);

      portal.setBehaviour([]);
      const retryRequests = await network.captureRequests(() => app.getButton('Retry').click());
      expect(retryRequests).not.toEqual([]);
      await expect(app.getBanner(message)).toBeHidden();
    });
  });
}

test('reports a slow service after the 10 s timeout and keeps the last good data', async ({
  app,
  page,
  portal,
}) => {
  await app.launchAndLoadMap();
  portal.setBehaviour([{ mode: 'timeout' }]);
  portal.clearRequests();
  await page.clock.setSystemTime(EXPIRED_CACHE_TIME);
  await app.launch();
  await expect.poll(() => portal.requests.length).toBeGreaterThan(0);

  await page.clock.fastForward(10_000);

  await expect(app.getBanner('The data service is slow to answer.')).toContainText('Retry');
  await app.expectPins(DEFAULT_PLACE_NAMES);
});

test('ignores a late response for an earlier view', async ({ app, portal, network }) => {
  const westStore = storeRow({ name: '서문식당', ...getPosition(-REMOTE_OFFSET_M, 0) });
  portal.setData(extendDefaultData({ stores: [REMOTE_STORE, westStore] }));
  await app.launchAndLoadMap();
  const eastRequests = await network.holdRequests(
    'storeListInRectangle',
    (params) => Number(params.get('minx')) > getPosition(0, 0).lng,
  );
  await app.panAndSearch(REMOTE_OFFSET_M);
  await eastRequests.waitForRequest();
  await app.panAndSearch(-2 * REMOTE_OFFSET_M);
  await app.expectPins(['서문식당']);

  eastRequests.release();
  await network.waitForIdle();

  await app.expectPins(['서문식당']);
  await expect(app.getButton('Search this area')).toBeHidden();
});
