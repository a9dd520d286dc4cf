import { festivalRow } from '../../dev/sample/rows';
import type { App } from './support/app';
import { getPosition } from './support/data';
import { expect, test } from './support/fixtures';

const NO_FESTIVALS_MESSAGE = 'No festivals running now.';

const FESTIVALS = [
  { name: '장기축제', start: '2025-11-01', end: '2026-06-30' },
  { name: '십오일폐막축제', start: '2026-05-10', end: '2026-05-15' },
  { name: '십육일개막축제', start: '2026-05-16', end: '2026-05-20' },
];

test.use({
  data: { tour: FESTIVALS.map((dates) => festivalRow({ ...dates, ...getPosition(0, 0) })) },
});

async function openFestivals(app: App, region = 'Seoul') {
  await app.launchAndAcceptNotice();
  await app.openRegion(region);
  await app.openTab('Festivals');
}

test.describe('at 23:00 on 15 May', () => {
  test.use({ startTime: '2026-05-15T23:00:00+09:00' });
  test.beforeEach(({ app }) => openFestivals(app));

  test('lists a festival on its last day', async ({ app }) => {
    await expect(app.getRow('십오일폐막축제')).toContainText('Last day');
  });

  test('lists a festival that began months ago, but not one yet to begin', async ({ app }) => {
    await expect(app.getRow('장기축제')).toContainText('Nov 1, 2025 – Jun 30, 2026');
    await expect(app.getRow('십육일개막축제')).toBeHidden();
  });

  test('updates the list when midnight passes', async ({ app, page }) => {
    await expect(app.getRow('십오일폐막축제')).toBeVisible();

    await page.clock.fastForward('01:00:00');

    await expect(app.getRow('십육일개막축제')).toBeVisible();
    await expect(app.getRow('십오일폐막축제')).toBeHidden();
  });
});

test.describe('in the Seoul time zone, while the UTC date is still 15 May', () => {
  test.use({ timezoneId: 'Asia/Seoul', startTime: '2026-05-16T00:30:00+09:00' });

  test('lists a festival on its first day by the local date', async ({ app }) => {
    await openFestivals(app);

    await expect(app.getRow('십육일개막축제')).toContainText('4 days left');
    await expect(app.getRow('십오일폐막축제')).toBeHidden();
  });
});

test.describe('in the Los Angeles time zone, while the UTC date is already 16 May', () => {
  test.use({ timezoneId: 'America/Los_Angeles', startTime: '2026-05-15T20:00:00-07:00' });

  test('lists a festival on its last day by the local date', async ({ app }) => {
    await openFestivals(app);

    await expect(app.getRow('십오일폐막축제')).toHaveAccessibleName(
      /May 10, 2026 – May 15, 2026, Last day$/,
    );
    await expect(app.getRow('십육일개막축제')).toBeHidden();
  });
});

test('reports no festivals only after a successful load', async ({ app, portal, network }) => {
  portal.setBehaviour([{ mode: 'http500', operation: 'searchFestival2' }]);
  const heldRequests = await network.holdRequests('searchFestival2');
  await openFestivals(app, 'Sejong');
  await expect(app.getText('Loading…')).toBeVisible();
  await expect(app.getText(NO_FESTIVALS_MESSAGE)).toBeHidden();

  heldRequests.release();
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText(NO_FESTIVALS_MESSAGE)).toBeHidden();

  portal.setBehaviour([]);
  await app.getButton('Retry').click();
  await expect(app.getText(NO_FESTIVALS_MESSAGE)).toBeVisible();
});
