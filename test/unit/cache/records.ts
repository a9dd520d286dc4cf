import { CATEGORIES } from '@/domain/places/types';
import { createMemoryStorage } from '../../support/memoryStorage';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const range = (count) => Array.from({ length: count }, (_, index) => index);

const hangul = (seed, length) =>
  String.fromCharCode(...range(length).map((at) => 0xac00 + ((seed * (at + 3) + at * 97) % 11171)));

/** As long as a real listing with its address. */
export function makePlace(number, overrides = {}) {
  const id = `store:MA0101${String(number).padStart(14, '0')}`;
  return {
    id,
    sourceIds: [id],
    name: hangul(number, 7),
    branch: number % 8 === 0 ? `${hangul(number, 3)}점` : '',
    category: CATEGORIES[number % 3],
    lat: 36.3 + number / 7e6,
    lng: 127.4 + number / 3e6,
    addressText: `대전광역시 ${hangul(number, 2)}구 ${hangul(number, 4)}로${number % 900}번길 12`,
    details: null,
    ...overrides,
  };
}

/** The live table's mix of origins, about 20,000 rows. */
export const FULL_TABLE = {
  homeAnalysed: 482,
  chain: 15225,
  restaurantAnalysed: 648,
  restaurantCalculated: 1008,
  primarySchool: 725,
  secondarySchool: 618,
  canteen: 789,
  unknown: 243,
};

export function makeFoods(countsByOrigin, edition = 0) {
  return Object.entries(countsByOrigin)
    .flatMap(([origin, count]) => range(count).map(() => origin))
    .map((origin, number) => ({
      id: `D${edition}06-${String(number).padStart(9, '0')}-0001`,
      foodName: `${hangul(number % 1200, 3)}_${hangul(number, 8)}`,
      servingG: 100 + (number % 700),
      sodiumMg: (number % 200_000) / 100 + 300,
      sugarsG: (number % 4000) / 1000,
      satFatG: (number % 9000) / 1000,
      cholesterolMg: origin === 'chain' ? null : (number % 3000) / 100,
      energyKcal: (number % 90_000) / 100,
      carbsG: (number % 8000) / 100,
      origin,
      group: `${hangul(number % 25, 4)}류`,
      brand: origin === 'chain' ? hangul(number % 118, 5) : null,
    }));
}

/** Time moves by a millisecond each time it is read, and by whatever a test adds. */
export function controlClock() {
  let now;
  beforeEach(() => {
    now = Date.UTC(2026, 9, 10);
    Date.now = () => (now += 1);
  });
  const realNow = Date.now;
  afterEach(() => {
    Date.now = realNow;
  });
  return (ms) => (now += ms);
}

/** Lets every write that is under way end; memory storage uses no timers. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export const restarted = (storage) => createMemoryStorage({ entries: storage.dump() });

export const bytesUnder = (storage, prefix) =>
  Object.entries(storage.dump())
    .filter(([key]) => key.startsWith(prefix))
    .reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);

/** Runs the work once for each of its writes, stopping there, and then once to its end. */
export async function disksAfterEachStop(entries, work) {
  const disks = [];
  for (let nth = 1, hasEnded = false; !hasEnded; nth += 1) {
    const storage = createMemoryStorage({ entries });
    hasEnded = await Promise.race([storage.stopAtWrite(nth), work(storage).then(() => true)]);
    disks.push(restarted(storage));
  }
  return disks;
}
