import { expect, test } from './support/fixtures';

/** Simulated time that covers the sheet's layout and animation frames. */
const SHEET_SETTLE_MS = 1000;

test.beforeEach(({ app }) => app.launchAndLoadMap());

test('sorts the places that pass the category filter by score', async ({ app }) => {
  await app.getChip('Restaurant').click();

  await app.openTab('Places');

  await app.expectRowOrder(app.getScoredRows(), ['뚝배기집', '나물마당', '홍등반점']);
});

test('keeps the list open after returning from a place', async ({ app, page }) => {
  await app.openTab('Places');
  await app.openRow('종이배');
  await page.clock.runFor(SHEET_SETTLE_MS);

  await app.goBack();
  await page.clock.runFor(SHEET_SETTLE_MS);

  await expect(app.getByRole('tab', 'Places')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getRow('종이배')).toBeInViewport();
});
