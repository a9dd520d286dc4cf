import { LIST_FAULTS } from './faultModes';
import { LIST_SOURCES, PORTAL_DATA, ROW_NAMES } from './fixtures';
import { setUpHarness } from './harness';

const { runQuery, runWithFault, readCacheEntry, expireCache } = setUpHarness(PORTAL_DATA);

const getSortedNames = (listing) => listing.items.map(({ name }) => name).sort();

describe.each(LIST_SOURCES)('$name', ({ selectResource }) => {
  const loadList = () => runQuery(selectResource);

  describe.each(LIST_FAULTS)('with the fault %s', (mode, failure) => {
    test(`a first load reports ${failure} and returns no partial list`, async () => {
      const result = await runWithFault({ mode }, loadList);
      expect(result).toMatchObject({ failure, value: undefined, missing: 'all' });
    });

    test('a first load caches nothing', async () => {
      await runWithFault({ mode }, loadList);
      expect(await readCacheEntry(selectResource)).toBeNull();
    });

    test(`a refresh reports ${failure} and returns the last good list`, async () => {
      await loadList();
      expireCache();
      const result = await runWithFault({ mode }, loadList);
      expect(result).toMatchObject({ failure, missing: 'none' });
      expect(getSortedNames(result.value)).toEqual(ROW_NAMES);
    });

    test('a refresh leaves the cached list and its timestamp unchanged', async () => {
      const { value } = await loadList();
      const { fetchedAt } = await readCacheEntry(selectResource);
      expireCache();
      await runWithFault({ mode }, loadList);
      expect(await readCacheEntry(selectResource)).toEqual({ value, fetchedAt });
    });
  });

  describe('with the fault oneBadRow', () => {
    test('a load returns the other rows and no failure', async () => {
      const { failure, value } = await runWithFault({ mode: 'oneBadRow' }, loadList);
      expect(failure).toBeNull();
      expect(value.items).toHaveLength(ROW_NAMES.length - 1);
    });

    test('the cached list records the skipped row', async () => {
      await runWithFault({ mode: 'oneBadRow' }, loadList);
      const { value } = await readCacheEntry(selectResource);
      expect(value.skippedIds).toEqual([null]);
    });
  });

  test('a "no data" response is cached as an empty list', async () => {
    await runWithFault({ mode: 'empty' }, loadList);
    const { value } = await readCacheEntry(selectResource);
    expect(value).toEqual({ items: [], skippedIds: [] });
  });
});
