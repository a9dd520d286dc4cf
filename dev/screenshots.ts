import { join } from 'node:path';

import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';

import { PROJECT_ROOT } from './checks/expoCli';
import { chromiumLaunchOptions } from './chromium';
import { exportSite } from './exportSite';
import { startPortal } from './portal/startPortal';
import { createSample } from './sample/createSample';
import { CITY_HALL } from './sample/streets';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'docs/screenshots');
/** Covers the local portal's responses and the longest animation. */
const RENDER_DELAY_MS = 3000;

async function openApp(
  browser: Browser,
  url: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    permissions: ['geolocation'],
    geolocation: { latitude: CITY_HALL.lat, longitude: CITY_HALL.lng },
    ...options,
  });
  await page.goto(url);
  return page;
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
}

async function captureEnglishScreens(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await saveScreenshot(page, 'map.png');
  await page.getByRole('tab', { name: 'Best dishes' }).click();
  await saveScreenshot(page, 'best-dishes.png');
  await page.getByRole('searchbox').fill('kimchi stew');
  await page
    .getByRole('button', { name: /^김치찌개,/ })
    .first()
    .click();
  await saveScreenshot(page, 'dish.png');
}

async function captureKoreanScreens(page: Page): Promise<void> {
  await page.getByRole('button', { name: '계속' }).click();
  await page.getByRole('tab', { name: '여행' }).click();
  await saveScreenshot(page, 'travel.png');
  await page.getByRole('button', { name: /^서울/ }).last().click();
  await page.getByRole('button', { name: /^경복궁,/ }).click();
  await saveScreenshot(page, 'sight.png');
}

async function main(): Promise<void> {
  const portal = await startPortal({ data: createSample(new Date()), site: exportSite() });
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    await captureEnglishScreens(await openApp(browser, portal.address, { locale: 'en-US' }));
    await captureKoreanScreens(
      await openApp(browser, portal.address, { locale: 'ko-KR', colorScheme: 'dark' }),
    );
    console.log(`Wrote the screenshots to ${OUTPUT_DIRECTORY}.`);
  } finally {
    await browser.close();
    await portal.close();
  }
}

void main();
