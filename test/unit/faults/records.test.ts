import { REQUEST_FAULTS } from './faultModes';
import { PORTAL_DATA, RECORD_SOURCES } from './fixtures';
import { setUpHarness } from './harness';

const { runQuery, runWithFault, readCacheEntry, expireCache } = setUpHarness(PORTAL_DATA);

/** A single-record response has no other row to return, so one bad row fails it. */
const RECORD_FAULTS = [...REQUEST_FAULTS, ['oneBadRow', 'unreadable']];

describe.each(RECORD_SOURCES)('$name', ({ rowId, selectResource, expectedValue }) => {
  const loadRecord = () => runQuery(selectResource);

  describe.each(RECORD_FAULTS)('with the fault %s', (mode, failure) => {
    const loadWithFault = () => runWithFault({ mode, rowId }, loadRecord);

    test(`a first load reports ${failure} and returns no blank record`, async () => {
      expect(await loadWithFault()).toMatchObject({ failure, value: undefined });
    });

    test('a first load caches nothing', async () => {
      await loadWithFault();
      expect(await readCacheEntry(selectResource)).toBeNull();
    });

    test(`a refresh reports ${failure} and returns the last good record`, async () => {
      await loadRecord();
      expireCache();
      expect(await loadWithFault()).toMatchObject({ failure, value: expectedValue });
    });

    test('a refresh leaves the cached record and its timestamp unchanged', async () => {
      await loadRecord();
      const { fetchedAt } = await readCacheEntry(selectResource);
      expireCache();
      await loadWithFault();
      expect(await readCacheEntry(selectResource)).toEqual({ value: expectedValue, fetchedAt });
    });
  });
});
