import { AxeBuilder } from '@axe-core/playwright';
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

/**
 * Returns the controls that are narrower or shorter than `minSize`. As in WCAG 2.5.5, a control is
 * exempt if the screen has an equivalent one of full size, as Travel's list has for its map labels.
 */
export async function findSmallTargets(page: Page, minSize: number) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((a, b) => a.or(b));
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      label: element.ariaLabel,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
  const fullSizeLabels = targets.filter(({ size }) => size >= minSize).map(({ label }) => label);
  return targets.filter(({ label }) => !fullSizeLabels.includes(label));
}

/** Runs every default axe rule, and describes each serious or critical violation. */
export async function findSevereAxeViolations(page: Page) {
  // Legacy mode avoids opening a second page. It skips only cross-origin frames, and there are none.
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
