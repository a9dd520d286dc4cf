import { DEFAULT_DATA } from './support/data';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

test.beforeEach(async ({ app }) => {
  await app.launchAndLoadMap();
  await app.starPlace('뚝배기집');
});

test('restores a removed star on Undo', async ({ app }) => {
  await app.openTab('Starred');
  await swipeLeft(app.getRow('뚝배기집'));
  await expect(app.getRow('뚝배기집')).toBeHidden();

  await app.getButton('Undo').click();

  await expect(app.getRow('뚝배기집')).toBeInViewport({ ratio: 1 });
});

test('opens a starred place offline after the cache is cleared', async ({ app, network }) => {
  await network.disconnect();
  await app.openSettings();
  await app.clearSavedData();
  await app.launch();
  await expect(app.getBanner('Connect to load this area.')).toBeVisible();

  await app.openTab('Starred');
  await app.openRow('뚝배기집');

  await expect(app.getText('된장찌개')).toBeVisible();
  await expect(app.getText('Not scored')).toBeHidden();
});

test('marks a star "No longer listed" only after a successful load omits it', async ({
  app,
  portal,
  network,
}) => {
  portal.setData({
    ...DEFAULT_DATA,
    tour: DEFAULT_DATA.tour.filter(({ title }) => title !== '뚝배기집'),
  });
  portal.setBehaviour([{ mode: 'http500', service: 'tour' }]);
  await app.openSettings();
  await app.clearSavedData();
  await app.launch();
  await expect(app.getButton('Retry')).toBeVisible();
  await network.waitForIdle();
  await app.openTab('Starred');
  await expect(app.getRow('뚝배기집')).not.toContainText('No longer listed');

  portal.setBehaviour([]);
  await app.launch();
  await app.waitForMapLoad();
  await app.openTab('Starred');
  await expect(app.getRow('뚝배기집')).toContainText('No longer listed');

  await app.openRow('뚝배기집');
  await expect(app.getBanner('No longer listed')).toBeVisible();
  await expect(app.getGauge()).toHaveAccessibleName('Score 80, safe');
});

test('reports a corrupt star and does not overwrite it', async ({ app, page }) => {
  const corruptEntry = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => candidate.startsWith('star.v1:'))!;
    const value = localStorage.getItem(key)!.slice(0, -20);
    localStorage.setItem(key, value);
    return { key, value };
  });

  await app.launch();
  await app.waitForMapLoad();
  await app.starPlace('뚝배기집');
  await app.openTab('Starred');

  await expect(app.getBanner('Some of your stars are damaged')).toBeVisible();
  // Fires any timer that would write later.
  await page.clock.fastForward('10:00');
  const storedValue = await page.evaluate((key) => localStorage.getItem(key), corruptEntry.key);
  expect(storedValue).toBe(corruptEntry.value);
});
