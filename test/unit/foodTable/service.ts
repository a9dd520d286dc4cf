import { createCache } from '@/services/cache/createCache';
import { SourceFailure } from '@/services/failure';
import { createFoodTable } from '@/services/foodTable/createFoodTable';
import { TABLE_SLOT } from '@/services/foodTable/slots';

import { createMemoryStorage } from '../../support/memoryStorage';
import { settle } from '../cache/records';

/** Four pages of everyday dishes (800 rows), and five pages in all (2,300 rows). */
export const SMALL_TABLE = {
  homeAnalysed: 100,
  chain: 1450,
  restaurantAnalysed: 100,
  restaurantCalculated: 600,
  unknown: 50,
};

export const NO_DATA = { foods: [], rowCount: 0, totalCount: 0 };

export const failWith = (kind) => () => {
  throw new SourceFailure(kind);
};

/** Serves `foods`. A test may replace them, or set `answer` to give another reply. */
export function createService(foods) {
  let open = 0;
  const service = {
    foods,
    answer: () => undefined,
    /** As "origin page". */
    calls: [],
    rowsSent: 0,
    mostAtOnce: 0,
    pageOf({ page, pageSize, origin }) {
      const rows = service.foods.filter((food) => !origin || food.origin === origin);
      const onPage = rows.slice((page - 1) * pageSize, page * pageSize);
      return { foods: onPage, rowCount: onPage.length, totalCount: rows.length };
    },
    /** Sets `answer` for one call only. */
    on(call, answer) {
      service.answer = (request) => (nameOf(request) === call ? answer(request) : undefined);
    },
    recover() {
      service.answer = () => undefined;
      service.calls = [];
    },
    async getPage(request) {
      service.calls.push(nameOf(request));
      open += 1;
      service.mostAtOnce = Math.max(service.mostAtOnce, open);
      await settle();
      open -= 1;
      const reply = (await service.answer(request)) ?? service.pageOf(request);
      service.rowsSent += reply.rowCount;
      return reply;
    },
  };
  return service;
}

const nameOf = ({ origin = 'all', page }) => `${origin} ${page}`;

export const wholePages = (...numbers) => numbers.map((page) => nameOf({ page }));

export function openTable(source, storage = createMemoryStorage()) {
  const cache = createCache(storage);
  const table = createFoodTable({ source, cache });
  const states = [];
  table.subscribe(() => states.push({ ...table.getState(), rowsSent: source.rowsSent }));
  return { ...table, cache, storage, states };
}

export const storedFoods = async (storage) =>
  (await createCache(storage).read(TABLE_SLOT))?.value ?? null;
