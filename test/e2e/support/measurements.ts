import type { Page } from '@playwright/test';

/** Returns the fraction of the viewport's pixels whose luma is below 90 of 255. */
export async function getDarkPixelRatio(page: Page) {
  const screenshot = await page.screenshot({ type: 'jpeg', quality: 30 });
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    let darkPixelCount = 0;
    for (let index = 0; index < data.length; index += 4) {
      const luma = 0.299 * data[index] + 0.587 * data[index + 1] + 0.114 * data[index + 2];
      if (luma < 90) darkPixelCount += 1;
    }
    return darkPixelCount / (bitmap.width * bitmap.height);
  }, screenshot.toString('base64'));
}

const CONTROL_ROLES = [
  'button',
  'tab',
  'checkbox',
  'radio',
  'switch',
  'searchbox',
  'link',
] as const;

/** Returns the label and size of each control that is narrower or shorter than `minSize`. */
export async function findSmallTargets(page: Page, minSize: number) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((a, b) => a.or(b));
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel,
      width: offsetWidth,
      height: offsetHeight,
    })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < minSize)
    .map(({ label, width, height }) => `${label}: ${width}x${height}`);
}
