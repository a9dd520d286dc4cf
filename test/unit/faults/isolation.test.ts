import { loadResource } from '@/services/loadResource';

import { LIST_SOURCES, PORTAL_DATA, RECORD_SOURCES } from './fixtures';
import { setUpHarness } from './harness';

const { launchServices, runWithFault } = setUpHarness(PORTAL_DATA);

const SOURCES = [...LIST_SOURCES, ...RECORD_SOURCES];

/** Loads the sources in sequence through one HTTP client, and returns the names that failed. */
async function findFailedSources(sources) {
  const services = launchServices();
  const failedNames = [];
  for (const { name, selectResource } of sources) {
    await loadResource(services.cache, selectResource(services)).catch(() =>
      failedNames.push(name),
    );
  }
  return failedNames;
}

describe.each(['stores', 'tour', 'barrierFree', 'busan'])('the %s service', (service) => {
  const ownSources = SOURCES.filter((source) => source.service === service);
  const otherSources = SOURCES.filter((source) => source.service !== service);

  test.each(['http403', 'http429', 'http500'])(
    'fails only its own sources with %s',
    async (mode) => {
      const failedNames = await runWithFault({ mode, service }, () =>
        findFailedSources([...ownSources, ...otherSources]),
      );
      expect(failedNames).toEqual(ownSources.map(({ name }) => name));
    },
  );
});
