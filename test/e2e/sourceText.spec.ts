import { barrierFreeRow, restaurantRow, sightRow } from '../../dev/sample/rows';
import type { App } from './support/app';
import { DISHES, getPosition, PALACE } from './support/data';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const NOT_VERIFIED_LABEL = 'As provided by the source; not verified.';
const NONE_PROVIDED_MESSAGE = 'None provided by the source.';
const MARKUP_TEXT = '<오징어 게임> {{name}} <script>alert(1)</script>';

async function openSight(app: App, name: string) {
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.openRow(name);
}

test('shows markup in a sight’s name, description and accessibility text literally', async ({
  app,
  portal,
}) => {
  const sight = sightRow({
    name: MARKUP_TEXT,
    ...getPosition(0, 0),
    description: `소개 ${MARKUP_TEXT}`,
  });
  portal.setData({
    tour: [sight],
    barrierFree: [barrierFreeRow(sight, { exit: `출입구 ${MARKUP_TEXT}` })],
  });

  await openSight(app, MARKUP_TEXT);

  await expect(app.getText(`소개 ${MARKUP_TEXT}`)).toBeVisible();
  await expect(app.getText(`출입구 ${MARKUP_TEXT}`)).toBeVisible();
});

test('shows markup literally when a name is interpolated into a message', async ({
  app,
  portal,
}) => {
  portal.setData({
    dishes: DISHES,
    tour: [restaurantRow({ name: MARKUP_TEXT, ...getPosition(0, 0) })],
  });
  await app.launchAndLoadMap();
  await app.starPlace(MARKUP_TEXT);
  await app.openTab('Starred');

  await swipeLeft(app.getRow(MARKUP_TEXT));

  await expect(app.getText(`Removed ${MARKUP_TEXT}`)).toBeVisible();
});

test('shows each accessibility field verbatim under its own label', async ({ app, portal }) => {
  const fields = {
    wheelchair: '대여가능(2대, 매표소)',
    exit: '주출입구는 경사로가 있음<br>후문은 계단 3개_무장애 편의시설',
    braileblock: '점자블록 없음_시각장애인 편의시설',
  };
  portal.setData({ tour: [PALACE], barrierFree: [barrierFreeRow(PALACE, fields)] });

  await openSight(app, '덕수궁');

  await expect(app.getText(NOT_VERIFIED_LABEL)).toBeVisible();
  await expect(app.getValue('Wheelchair loan')).toHaveText(fields.wheelchair);
  await expect(app.getValue('Tactile paving')).toHaveText(fields.braileblock);
  await expect(app.getValue('Entrance')).toHaveJSProperty(
    'innerText',
    fields.exit.replace('<br>', '\n'),
  );
});

test('keeps Sight Detail working when the accessibility service refuses', async ({
  app,
  portal,
}) => {
  portal.setBehaviour([{ mode: 'http403', service: 'barrierFree' }]);

  await openSight(app, '덕수궁');

  await expect(app.getText(/^The accessibility text could not load\./)).toBeVisible();
  await expect(app.getText(NONE_PROVIDED_MESSAGE)).toBeHidden();
  await expect(app.getText('돌담을 따라 걷는 궁궐이다.')).toBeVisible();
  await expect(app.getValue('Hours')).toHaveText('09:00~21:00');
  await expect(app.getRow('뚝배기집')).toHaveAccessibleName(/Score 80, safe/);
});
