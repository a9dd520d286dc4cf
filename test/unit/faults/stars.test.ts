import { createStar, reviseStars } from '@/domain/places/stars';
import { hasLoaded } from '@/hooks/loadState';

import { createTileSurvey } from '../support/surveys';

import { LIST_FAULTS } from './faultModes';
import { PLACE_LIST_SOURCES, PORTAL_DATA, POSITION, ROW_NAMES } from './fixtures';
import { setUpHarness } from './harness';

const { launchServices, runQuery, runWithFault, expireCache } = setUpHarness(PORTAL_DATA);

const FAULT_MODES = [...LIST_FAULTS.map(([mode]) => mode), 'oneBadRow'];

describe.each(PLACE_LIST_SOURCES)('stars on all $name', ({ surveyKey, selectResource }) => {
  const loadList = () => runQuery(selectResource);

  let stars;
  beforeEach(async () => {
    // Bypasses the cache, so that no cached row can keep a star listed.
    const { items } = await selectResource(launchServices()).fetch();
    stars = items.map((place) => createStar(place, new Date()));
  });

  async function findDelistedStars(mode) {
    const result = await runWithFault({ mode }, loadList);
    const sourceLists = {
      lists: result.value ? [result.value] : [],
      isComplete: hasLoaded(result),
    };
    const survey = createTileSurvey({ [surveyKey]: sourceLists }, POSITION);
    return reviseStars(stars, survey).filter(({ isDelisted }) => isDelisted);
  }

  test('are delisted by a successful load of an empty list', async () => {
    expect(await findDelistedStars('empty')).toHaveLength(ROW_NAMES.length);
  });

  test.each(FAULT_MODES)('are not delisted by %s with no cached list', async (mode) => {
    expect(await findDelistedStars(mode)).toEqual([]);
  });

  test.each(FAULT_MODES)(
    'are not delisted by %s with a stale list that lacks them',
    async (mode) => {
      await runWithFault({ mode: 'empty' }, loadList);
      expireCache();
      expect(await findDelistedStars(mode)).toEqual([]);
    },
  );
});
