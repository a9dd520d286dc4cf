import { QueryObserver } from '@tanstack/react-query';

import { loadStateOf } from '@/hooks/loadState';
import { resourceQuery } from '@/hooks/resourceQuery';
import { createServices } from '@/services/createServices';
import { createSources } from '@/services/providers/createSources';

import { DEV_SERVICE_KEY } from '../../../dev/portal/key';
import { startPortal } from '../../../dev/portal/startPortal';
import { createMemoryStorage } from '../../support/memoryStorage';
import { DAY_MS, settle } from '../cache/records';

const REQUEST_TIMEOUT_MS = 10_000;
/** Exceeds the longest maximum age, which is the nutrition table's 30 days. */
const STALE_AGE_MS = 31 * DAY_MS;

/** Registers hooks that give each test empty storage and a local portal that serves `data`. */
export function setUpHarness(data) {
  let portal;
  let storage;

  beforeEach(async () => {
    portal = await startPortal({ data });
    storage = createMemoryStorage();
  });

  afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await portal.close();
  });

  /** Creates the real services on the test's storage, as a cold start does. */
  function launchServices() {
    const options = { serviceKey: DEV_SERVICE_KEY, platform: 'android', address: portal.address };
    return createServices(createSources(options), storage);
  }

  /** Runs a screen's query after a cold start. Returns its value and its load state. */
  async function runQuery(selectResource) {
    const services = launchServices();
    const query = resourceQuery(services.cache, selectResource(services));
    const result = await new QueryObserver(services.queryClient, query).refetch();
    services.queryClient.clear();
    return { value: result.data?.value, ...loadStateOf([result]) };
  }

  function readCacheEntry(selectResource) {
    const services = launchServices();
    return services.cache.read(selectResource(services));
  }

  function expireCache() {
    const expiredTime = Date.now() + STALE_AGE_MS;
    jest.spyOn(Date, 'now').mockReturnValue(expiredTime);
  }

  /** Advances fake timers by the request timeout once the portal has received a request. */
  async function runUntilTimeout(operation) {
    jest.useFakeTimers({
      doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
    });
    const pendingResult = operation();
    while (portal.requests.length === 0) {
      // Runs the zero-delay timers that long computations use to yield.
      jest.advanceTimersByTime(0);
      await settle();
    }
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    const result = await pendingResult;
    jest.useRealTimers();
    return result;
  }

  /** Applies the portal `rule` for the duration of `operation`, and returns the result. */
  async function runWithFault(rule, operation) {
    portal.clearRequests();
    portal.setBehaviour([rule]);
    const result = await (rule.mode === 'timeout' ? runUntilTimeout(operation) : operation());
    portal.setBehaviour([]);
    return result;
  }

  return { launchServices, runQuery, readCacheEntry, expireCache, runWithFault };
}
