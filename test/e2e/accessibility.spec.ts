import { visitEveryScreen } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { doubleTextSize, findClippedText } from './support/largeText';
import { findSevereAxeViolations, findSmallTargets } from './support/measurements';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no serious or critical axe violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    await visitEveryScreen(app, async (screenName) => {
      // Polled, because the control that was just pressed is briefly translucent.
      await expect.poll(() => findSevereAxeViolations(page), screenName).toEqual([]);
    });
  });
}

test('has no touch target smaller than 44 points', async ({ app, page }) => {
  await visitEveryScreen(app, async (screenName) => {
    expect.soft(await findSmallTargets(page, 44), screenName).toEqual([]);
  });
});

test('clips no text at 200% size on a 320-point-wide screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(doubleTextSize);

  await visitEveryScreen(app, async (screenName) => {
    // Polled, because sheets and lists resize after their first layout.
    await expect.poll(() => page.evaluate(findClippedText), screenName).toEqual([]);
  });

  await expect(app.getHeading('The formula')).toHaveCSS('font-size', '36px');
});
