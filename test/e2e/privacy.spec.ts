import type { App } from './support/app';
import { extendDefaultData, REMOTE_OFFSET_M, REMOTE_STORE } from './support/data';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import type { Network } from './support/network';

const CONCERN_SETTINGS = [['Hypertension'], ['Diabetes'], ['Hypertension', 'Diabetes']];

test.use({ data: extendDefaultData({ stores: [REMOTE_STORE] }) });
test.beforeEach(({ app }) => app.launchAndLoadMap());

/** Runs a fixed journey from a cold start with an empty cache. Starts and ends on the Map. */
async function captureJourneyRequests(app: App, network: Network) {
  await app.openSettings();
  await app.clearSavedData();
  return network.captureRequests(async () => {
    await app.launch();
    await app.waitForMapLoad();
    await app.openPlace('뚝배기집');
    await network.waitForIdle();
    await app.goBack();
    await app.openTab('Starred');
    await app.openRegion('Seoul');
    // The thumbnail loads lazily, and leaving the screen first would skip its request.
    await expect(app.getRow('덕수궁').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await app.openRow('덕수궁');
    await app.waitForMapLoad();
    await app.goBack(2);
    await app.openTab('Map');
    await app.getButton('Close').click();
  });
}

test('sends the same requests under each criteria setting', async ({ app, network }) => {
  const expectedRequests = await captureJourneyRequests(app, network);
  expect(expectedRequests).not.toEqual([]);

  for (const concerns of CONCERN_SETTINGS) {
    await app.setCriteria(concerns);
    expect(await captureJourneyRequests(app, network), `concerns: [${concerns}]`).toEqual(
      expectedRequests,
    );
  }
});

test('sends the same requests with stars, under each criteria setting', async ({
  app,
  network,
}) => {
  const expectedRequests = await captureJourneyRequests(app, network);
  expect(expectedRequests).not.toEqual([]);
  await app.starPlace('뚝배기집');
  // The journey never loads this area, so any request for it would reveal the star.
  await app.panAndSearch(REMOTE_OFFSET_M);
  await app.starPlace('동문식당');

  for (const concerns of [[], ...CONCERN_SETTINGS]) {
    await app.setCriteria(concerns);
    expect(await captureJourneyRequests(app, network), `concerns: [${concerns}]`).toEqual(
      expectedRequests,
    );
  }
});

test('sends no request when the criteria change', async ({ app, network }) => {
  const requests = await network.captureRequests(async () => {
    await app.setCriteria(['Hypertension', 'Diabetes']);
    await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/Score 57/);
  });

  expect(requests).toEqual([]);
});

test('sends no request when a place is starred or unstarred', async ({ app, network }) => {
  await app.openPlace('뚝배기집');
  await expect(app.getText('None provided by the source.')).toBeVisible();

  for (const label of ['Star this place', 'Remove star']) {
    expect(await network.captureRequests(() => app.getButton(label).click()), label).toEqual([]);
  }
});

test('sends no request when filtering or searching', async ({ app, network }) => {
  const requests = await network.captureRequests(async () => {
    await app.getByRole('searchbox').fill('비빔밥');
    await app.expectPins(['나물마당']);
    for (const chip of ['Restaurant', 'Bakery', 'Café', 'Starred only'])
      await app.getChip(chip).check();
  });

  expect(requests).toEqual([]);
});

test('sends no request from the Starred tab, even with an empty cache', async ({
  app,
  network,
}) => {
  await app.starPlace('뚝배기집');
  await app.openTab('Travel');
  await app.openSettings();
  await app.clearSavedData();
  await app.goBack();

  const requests = await network.captureRequests(async () => {
    await app.openTab('Starred');
    await swipeLeft(app.getRow('뚝배기집'));
    await app.getButton('Undo').click();
  });

  expect(requests).toEqual([]);
});
