import { createCache } from '@/services/cache/createCache';
import { createResources } from '@/services/resources';

import entries from '../../fixtures/stored-v1.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import { EVERY_RESOURCE, placeOf } from '../cache/everyResource';
import { controlClock, HOUR_MS } from '../cache/records';
import { createService, openTable } from '../foodTable/service';
import { stateAfterRestart } from './launch';

// The snapshot stands for users' devices. When a test here fails, change the code, not the snapshot.

const SAVED_AT = '2026-10-10T00:00:00.000Z';
const passTime = controlClock();

let storage;
beforeEach(() => {
  storage = createMemoryStorage({ entries });
  passTime(HOUR_MS);
});

test("version 1's criteria, preferences and stars open whole", async () => {
  const details = { menuText: '김치찌개', hours: '11:00~21:00', closedDays: null, phone: null };
  expect(await stateAfterRestart(storage)).toMatchObject({
    criteria: { hypertension: true, diabetes: false, updatedAt: SAVED_AT },
    preferences: { noticeAcceptedAt: SAVED_AT, language: 'ko' },
    stars: [
      {
        createdAt: SAVED_AT,
        place: placeOf('tour:101', '돌담식당', { sourceIds: ['tour:101', 'store:A9'], details }),
        isDelisted: false,
      },
      { place: placeOf('store:A0', '옛날다방', { category: 'cafe' }), isDelisted: true },
    ],
    storage: { problems: [] },
  });
});

test("version 1's cache opens whole, and none of it is taken for an orphan", async () => {
  const cache = createCache(storage);
  await cache.usage();
  expect(storage.dump()).toEqual(entries);
  const resources = createResources({});
  for (const [kind, args, value] of EVERY_RESOURCE) {
    expect(await cache.read(resources[kind](...args))).toEqual({
      value,
      fetchedAt: Date.parse(SAVED_AT),
    });
  }
});

test("version 1's table matches dishes, and its interrupted refresh ends with no call", async () => {
  const service = createService([]);
  const table = openTable(service, storage);
  await table.sync();
  const [restored] = table.states;
  expect(restored).toMatchObject({ isComplete: true, foodCount: 2 });
  expect(restored.matcher.matchDish('김치찌개', 'restaurant').food).toMatchObject({
    id: 'F001',
    servingG: 400,
    sodiumMg: 1500,
    sugarsG: 4,
    satFatG: 2,
    cholesterolMg: 20,
    energyKcal: 180,
  });
  expect(table.getState()).toMatchObject({ foodCount: 3, failure: null });
  expect(service.calls).toEqual([]);
});
