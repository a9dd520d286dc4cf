import { expect, type Page } from '@playwright/test';

import { panMap } from './gestures';
import type { Network } from './network';
import { Screen } from './screen';

export const CONCERNS = ['Hypertension', 'Diabetes'];

/** The multi-step user actions that tests share. */
export class App extends Screen {
  constructor(
    page: Page,
    private readonly network: Network,
    private readonly url: string,
  ) {
    super(page);
  }

  /** Cold-starts the app. Device storage persists between launches within a test. */
  async launch() {
    await this.page.goto(this.url);
  }

  async launchAndAcceptNotice() {
    await this.launch();
    await this.getButton('Continue').click();
  }

  async launchAndLoadMap() {
    await this.launchAndAcceptNotice();
    await this.waitForMapLoad();
  }

  async waitForMapLoad() {
    await expect(this.getPins().first()).toBeVisible();
    await expect(this.getPins(/Menu not loaded yet|Waiting for the nutrition/)).toHaveCount(0);
    await expect(this.getBanner('nutrition table')).toBeHidden();
    await this.network.waitForIdle();
  }

  async panAndSearch(eastM: number) {
    await panMap(this.page, eastM);
    await this.getButton('Search this area').click();
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
    await expect(this.getByRole('tab', name)).toHaveAttribute('aria-selected', 'true');
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index++) await this.getButton('Back').click();
  }

  /** Opens the detail screen of the place, dish, sight or festival in the row named `name`. */
  async openRow(name: string) {
    await this.getRow(name).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async openPlace(name: string) {
    await this.getPin(name).click();
    await this.openRow(name);
  }

  async openRegion(name: string) {
    await this.openTab('Travel');
    await this.getRegionButton(name).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async openSettings() {
    await this.getButton('Settings').click();
  }

  /** Starts and ends on the Map. */
  async starPlace(name: string) {
    await this.openPlace(name);
    await this.getButton('Star this place').click();
    await expect(this.getButton('Remove star')).toBeVisible();
    await this.goBack();
    await this.getButton('Close').click();
  }

  /** Enables `concerns` and disables the rest. Starts and ends on the Map. */
  async setCriteria(concerns: string[]) {
    await this.getButton(/^My Criteria: /).click();
    for (const concern of CONCERNS) {
      await this.getByRole('switch', concern).setChecked(concerns.includes(concern));
    }
    await this.goBack();
  }

  /** Starts and ends on Settings. */
  async clearSavedData() {
    await this.getRow('Clear saved data').click();
    await this.getButton('Clear').click();
    await expect(this.getValue('Last updated')).toHaveText('Nothing saved');
  }
}
