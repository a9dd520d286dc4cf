import type { Row } from '../../dev/data/dataSet';
import { offsetBy, restaurantRow, sightRow, storeRow } from '../../dev/sample/rows';
import type { App } from './support/app';
import { buildDishRow, DISHES } from './support/data';
import { expect, test } from './support/fixtures';

const NO_RESTAURANTS_MESSAGE = 'No listed restaurants within walking distance.';

// In Daejeon. The Map stays on Seoul, so Sight Detail has to load these places itself.
const SIGHT_POSITION = { lat: 36.3504, lng: 127.3845 };

function buildRestaurantRow(name: string, northM: number, details: object) {
  return restaurantRow({
    name,
    region: 'daejeon',
    ...offsetBy(SIGHT_POSITION, 0, northM),
    ...details,
  });
}

function buildData(restaurants: Row[]) {
  const sight = sightRow({ name: '한밭수목원', region: 'daejeon', ...SIGHT_POSITION });
  return { dishes: DISHES, tour: [sight, ...restaurants] };
}

async function openSight(app: App) {
  await app.launchAndAcceptNotice();
  await app.openRegion('Daejeon');
  await app.openRow('한밭수목원');
}

test('opens a region from the map of 17 regions', async ({ app, portal }) => {
  portal.setData(buildData([]));
  await app.launchAndAcceptNotice();
  await app.openTab('Travel');
  const regionMap = app.getByRole('region', 'Map of Korea’s regions');
  await expect(regionMap.getByRole('button')).toHaveCount(17);

  await regionMap.getByRole('button', { name: 'Daejeon' }).click();

  await expect(app.getRow('한밭수목원')).toBeVisible();
});

test('lists sights and cultural facilities on separate tabs', async ({ app }) => {
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.expectRowOrder(app.getRows(/서울특별시/), ['덕수궁']);

  await app.openTab('Culture');

  await app.expectRowOrder(app.getRows(/서울특별시/), ['정동미술관']);
});

test('includes a restaurant at 799 m and excludes one at 801 m', async ({ app, portal }) => {
  // Chain branches are scored without a menu request, so only their distance can exclude them.
  const brand = '구름다리버거';
  // On a diagonal, so that the excluded branch is inside the circle's bounding box.
  const diagonalM = -801 * Math.SQRT1_2;
  portal.setData({
    ...buildData([]),
    dishes: [
      buildDishRow('버거_치즈버거', [1000, 0, 0, 0, 333], {
        brand,
        group: '빵 및 과자류',
        grams: 200,
      }),
    ],
    stores: [
      storeRow({ name: brand, branch: '안쪽점', ...offsetBy(SIGHT_POSITION, 0, 799) }),
      storeRow({
        name: brand,
        branch: '바깥점',
        ...offsetBy(SIGHT_POSITION, diagonalM, diagonalM),
      }),
    ],
  });
  await openSight(app);
  await app.waitForMapLoad();

  await app.expectRowOrder(app.getScoredRows(), [`${brand} 안쪽점`]);
});

test('sorts restaurants by descending score, then ascending distance', async ({ app, portal }) => {
  portal.setData(
    buildData([
      buildRestaurantRow('가람집', 100, { menu: '짬뽕' }),
      buildRestaurantRow('나루집', 600, { menu: '된장찌개' }),
      buildRestaurantRow('다솜집', -200, { menu: '비빔밥' }),
      buildRestaurantRow('마루집', -400, { menu: '된장찌개' }),
    ]),
  );
  await openSight(app);
  await app.getRow('마루집').scrollIntoViewIfNeeded();

  await app.expectRowOrder(app.getScoredRows(), ['마루집', '나루집', '다솜집', '가람집']);
});

test('lists cafés only when their chip is selected', async ({ app, portal }) => {
  portal.setData(
    buildData([
      buildRestaurantRow('가람집', 100, { menu: '짬뽕' }),
      buildRestaurantRow('종이배', 300, { menu: '아메리카노', category: 'cafe' }),
    ]),
  );
  await openSight(app);
  await app.waitForMapLoad();
  await app.expectRowOrder(app.getScoredRows(), ['가람집']);

  await app.getChip('Add cafés').click();

  await app.expectRowOrder(app.getScoredRows(), ['종이배', '가람집']);
});

test('reports no restaurants only after a successful load', async ({ app, portal, network }) => {
  portal.setData(buildData([]));
  await app.launchAndAcceptNotice();
  await app.openRegion('Daejeon');
  await network.waitForIdle();
  portal.setBehaviour([{ mode: 'http500', operation: 'areaBasedList2' }]);
  const heldRequests = await network.holdRequests('areaBasedList2');

  await app.openRow('한밭수목원');
  await expect(app.getText('Loading places…')).toBeVisible();
  await expect(app.getText(NO_RESTAURANTS_MESSAGE)).toBeHidden();

  heldRequests.release();
  await expect(app.getText('The places nearby have not all loaded.')).toBeVisible();
  await expect(app.getText(NO_RESTAURANTS_MESSAGE)).toBeHidden();

  portal.setBehaviour([]);
  await app.getButton('Retry').click();
  await expect(app.getText(NO_RESTAURANTS_MESSAGE)).toBeVisible();
});
