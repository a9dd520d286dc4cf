import { restaurantRow } from '../../dev/sample/rows';
import { DISHES, getPosition } from './support/data';
import { expect, test } from './support/fixtures';

const RESTAURANT_COUNT = 35;

function countMenuRequests(portal) {
  return portal.requests.filter(({ operation }) => operation === 'detailIntro2').length;
}

test.beforeEach(async ({ app, portal }) => {
  const restaurants = Array.from({ length: RESTAURANT_COUNT }, (_, index) =>
    restaurantRow({ name: `${index + 10}번집`, ...getPosition(index * 12, 0), menu: '된장찌개' }),
  );
  portal.setData({ dishes: DISHES, tour: restaurants });
  await app.launchAndAcceptNotice();
});

test('requests only 30 menus for a new view', async ({ app, network, portal }) => {
  await expect(app.getText('30 safe')).toBeVisible();
  await network.waitForIdle();

  expect(countMenuRequests(portal)).toBe(30);
});

test('"Load more menus" requests the remaining menus', async ({ app, portal }) => {
  await expect(app.getText('30 safe')).toBeVisible();

  await app.getButton('Load more menus').click();

  await expect(app.getText(`${RESTAURANT_COUNT} safe`)).toBeVisible();
  expect(countMenuRequests(portal)).toBe(RESTAURANT_COUNT);
});
