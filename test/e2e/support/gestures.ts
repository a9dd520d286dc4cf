import { expect, type Locator, type Page } from '@playwright/test';

const INITIAL_VIEW_WIDTH_M = 900;
const MAX_DRAG_M = 700;
const SWIPE_STEP_COUNT = 10;
const MAX_TAB_COUNT = 100;

/** Drags the map, at its initial zoom, until its centre has moved `eastM` (negative for west). */
export async function panMap(page: Page, eastM: number) {
  const { width, height } = page.viewportSize()!;
  const dragCount = Math.ceil(Math.abs(eastM) / MAX_DRAG_M);
  const dragPx = (eastM / dragCount) * (width / INITIAL_VIEW_WIDTH_M);
  for (let index = 0; index < dragCount; index++) {
    await page.mouse.move((width + dragPx) / 2, height / 2);
    await page.mouse.down();
    await page.mouse.move((width - dragPx) / 2, height / 2, { steps: 2 });
    await page.mouse.up();
  }
}

/** Swipes across `row` with touch events, for which Playwright has no API of its own. */
export async function swipeLeft(row: Locator) {
  await row.click({ trial: true });
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * (0.9 - (0.8 * step) / SWIPE_STEP_COUNT), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Presses Tab until `target` has focus, then presses Enter. */
export async function activateWithKeyboard(target: Locator) {
  await expect(target).toBeVisible();
  const { keyboard } = target.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element.matches(':focus')))
      return keyboard.press('Enter');
    await keyboard.press('Tab');
  }
  throw new Error(`${target} did not receive focus within ${MAX_TAB_COUNT} Tab presses.`);
}
