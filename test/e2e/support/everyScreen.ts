import { expect, test, type Locator } from '@playwright/test';

import type { App } from './app';

/** Navigates through every screen and sheet from first launch, calling `check` on each. */
export async function visitEveryScreen(app: App, check: (screenName: string) => Promise<void>) {
  async function checkScreen(screenName: string, loadedContent: Locator) {
    await test.step(screenName, async () => {
      await expect(loadedContent).toBeVisible();
      await check(screenName);
    });
  }

  await app.launch();
  await checkScreen('First launch', app.getButton('Continue'));
  await app.getButton('Continue').click();
  await app.waitForMapLoad();
  await checkScreen('Map', app.getPin('뚝배기집'));
  await app.getPin('뚝배기집').click();
  await checkScreen('Pin card', app.getRow('뚝배기집'));
  await app.openRow('뚝배기집');
  await app.getButton('Star this place').click();
  await checkScreen('Place Detail', app.getText('None provided by the source.'));
  await app.openRow('된장찌개');
  await checkScreen('Menu Item Detail', app.getGauge());
  await app.goBack(2);
  await app.getButton('Close').click();
  await app.openTab('Places');
  await checkScreen('Nearby places', app.getRow('종이배'));
  await app.openTab('Best dishes');
  await checkScreen('Best dishes', app.getRow('된장찌개'));

  await app.openTab('Travel');
  await checkScreen('Travel', app.getHeading('All regions'));
  await app.openRegion('Seoul');
  await checkScreen('Region View', app.getRow('덕수궁'));
  await app.openRow('덕수궁');
  await expect(app.getText('정문에 문턱이 없음')).toBeVisible();
  await checkScreen('Sight Detail', app.getPin('뚝배기집'));
  await app.goBack();
  await app.openTab('Festivals');
  await checkScreen('Festivals', app.getRow('등불축제'));
  await app.openRow('등불축제');
  await checkScreen('Festival Detail', app.getText('서울광장'));
  await app.goBack(2);

  await app.openTab('Starred');
  await checkScreen('Starred', app.getRow('뚝배기집'));
  await app.openSettings();
  await checkScreen('Settings', app.getText(/^\d+ kB$/));
  await app.getRow('My Criteria').click();
  await checkScreen('My Criteria', app.getByRole('switch', 'Diabetes'));
  await app.goBack();
  await app.getRow('Method & Sources').click();
  await checkScreen('Method & Sources', app.getHeading('The formula'));
}
