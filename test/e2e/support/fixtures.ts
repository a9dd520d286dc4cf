import { test as base, expect } from '@playwright/test';

import type { DataSet } from '../../../dev/data/dataSet';
import { type Portal, startPortal } from '../../../dev/portal/startPortal';
import { App } from './app';
import { DEFAULT_DATA, DEFAULT_START_TIME } from './data';
import { Network } from './network';

interface Fixtures {
  /** The rows that the portal serves. */
  data: Partial<DataSet>;
  /** The device clock's initial value, as ISO 8601. The clock keeps running from there. */
  startTime: string;
  portal: Portal;
  network: Network;
  app: App;
}

export { expect };

/** Every test also fails on an uncaught error, or on a request to any origin but the portal's. */
export const test = base.extend<Fixtures>({
  data: [DEFAULT_DATA, { option: true }],
  startTime: [DEFAULT_START_TIME, { option: true }],

  portal: async ({ data }, provide) => {
    const portal = await startPortal({ data, site: process.env.BAPGIL_SITE });
    await provide(portal);
    await portal.close();
  },

  network: async ({ page, portal }, provide) => {
    const network = new Network(page);
    await provide(network);
    expect([...network.origins], 'contacted origins').toEqual([portal.address]);
  },

  app: async ({ page, portal, network, startTime }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.clock.install({ time: startTime });
    await provide(new App(page, network, portal.address));
    expect(errors, 'uncaught errors').toEqual([]);
  },
});
