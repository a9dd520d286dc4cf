import { TABLE_SLOT } from '@/services/foodTable/slots';

import { dishRow } from '../../../dev/sample/rows';
import { range } from '../cache/records';
import { createNutrients } from '../support/dishes';

import { LIST_FAULTS } from './faultModes';
import { setUpHarness } from './harness';

/** Three pages of 500 rows, so that page 1 is full when page 2 fails. */
const ROW_COUNT = 1001;
const NUTRIENTS = createNutrients([1200, 4, 2, 20, 240]);
const dishes = range(ROW_COUNT).map((index) =>
  dishRow({ id: `D${index}`, name: '김치찌개', ...NUTRIENTS }),
);

const { launchServices, runWithFault, readCacheEntry, expireCache } = setUpHarness({ dishes });

const readCachedTable = () => readCacheEntry(() => TABLE_SLOT);

async function syncTable() {
  const { foodTable } = launchServices();
  await foodTable.sync();
  return foodTable.getState();
}

describe.each(LIST_FAULTS)('with the fault %s', (mode, failure) => {
  test(`a first download reports ${failure} and caches no table`, async () => {
    expect(await runWithFault({ mode }, syncTable)).toMatchObject({ failure, isComplete: false });
    expect(await readCachedTable()).toBeNull();
  });

  test(`a refresh reports ${failure} and keeps the last good table`, async () => {
    const { fetchedAt } = await syncTable();
    const cachedTable = await readCachedTable();
    expireCache();
    const state = await runWithFault({ mode }, syncTable);
    expect(state).toMatchObject({ failure, fetchedAt, isComplete: true, foodCount: ROW_COUNT });
    expect(state.matcher.matchDish('김치찌개', 'restaurant').food).toMatchObject(NUTRIENTS);
    expect(await readCachedTable()).toEqual(cachedTable);
  });

  test('the first retry after the fault ends completes the table', async () => {
    await runWithFault({ mode }, syncTable);
    expect(await syncTable()).toMatchObject({
      failure: null,
      isComplete: true,
      foodCount: ROW_COUNT,
    });
  });
});

test('with the fault oneBadRow, a download skips only that row', async () => {
  const state = await runWithFault({ mode: 'oneBadRow' }, syncTable);
  expect(state).toMatchObject({ failure: null, isComplete: true, foodCount: ROW_COUNT - 1 });
});
