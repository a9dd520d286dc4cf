import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/chromium';

const DISABLED_FEATURES = [
  // Preloading the address bar's popups costs about 2 s of CPU time per browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // Chromium reads only the last --disable-features flag, so Playwright's defaults are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

const { executablePath, args = [] } = chromiumLaunchOptions();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts allow for a heavily loaded machine. No test asserts on elapsed time.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: {
      executablePath,
      args: [...args, `--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    // An empty list denies the location permission.
    permissions: [],
    // Disables the map's inertia, so that a drag pans by an exact distance.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
