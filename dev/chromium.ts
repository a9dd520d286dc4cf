import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** Without these the browser calls its maker's hosts at every start. */
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen) {
    if (existsSync(chosen)) return chosen;
    throw new Error(`CHROMIUM_PATH is ${chosen}, but there is no such file.`);
  }
  const onPath = COMMANDS.flatMap((command) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, command)),
  );
  const found = [...onPath, ...MAC_APPS].find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}

/** Points Playwright at the system's browser, so that it never has to download its own. */
export function chromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: QUIET_FLAGS };
}
