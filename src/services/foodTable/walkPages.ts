import type { FoodNutrition } from '@/domain/food';
import { LIMITS } from '@/domain/limits';
import { SourceFailure } from '@/services/failure';
import type { FoodPage } from '@/services/sources';

import type { PageShelf } from './pageShelf';
import type { TablePage } from './slots';

/** About 0.5 MB, which arrives within the 10 s timeout on a poor connection. */
export const PAGE_SIZE = 500;
const PAGES_AT_ONCE = 2;

/** A table may list a few codes twice. More repeats mean that rows moved between pages. */
const TOLERATED_REPEATS = 0.01;

interface Walk {
  part: string;
  shelf: PageShelf;
  getPage(number: number): Promise<FoodPage>;
  onProgress(share: number): void;
}

function pageCountOf(totalCount: number): number {
  return Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
}

function distinctFoods(pages: TablePage[]): FoodNutrition[] {
  const byId = new Map<string, FoodNutrition>();
  pages.forEach(({ foods }) => foods.forEach((food) => byId.set(food.id, food)));
  return [...byId.values()];
}

function areOneEdition(pages: TablePage[]): boolean {
  const totalCount = pages[0]?.totalCount ?? 0;
  if (pages.some((page) => page.totalCount !== totalCount)) return false;
  const foodCount = pages.reduce((sum, page) => sum + page.foods.length, 0);
  return foodCount - distinctFoods(pages).length <= Math.ceil(totalCount * TOLERATED_REPEATS);
}

async function fetchPage({ part, shelf, getPage }: Walk, number: number): Promise<void> {
  const { foods, rowCount, totalCount } = await getPage(number);
  if (pageCountOf(totalCount) > LIMITS.tablePages) throw new SourceFailure('tooLarge');
  if (number > 1 && totalCount === 0) {
    // A "no data" reply has no row count, so the next attempt requests page 1 again to get one.
    await shelf.discard(shelf.pagesOf(part).filter((page) => page.number === 1));
    throw new SourceFailure('incomplete');
  }
  const rowsDue = Math.min(PAGE_SIZE, totalCount - (number - 1) * PAGE_SIZE);
  if (rowCount < rowsDue) throw new SourceFailure('incomplete');
  await shelf.put({ part, number, totalCount, foods });
}

/** Fetches the pages of one part that are not on the shelf yet, and gives all of its foods. */
export async function walkPages(walk: Walk): Promise<FoodNutrition[]> {
  let hasStartedOver = false;
  for (;;) {
    const pages = walk.shelf.pagesOf(walk.part);
    if (!areOneEdition(pages)) {
      await walk.shelf.discard(pages);
      if (hasStartedOver) throw new SourceFailure('incomplete');
      hasStartedOver = true;
      continue;
    }

    const pageCount = pageCountOf(pages[0]?.totalCount ?? 0);
    walk.onProgress(pages.length / pageCount);
    const missing = Array.from({ length: pageCount }, (_, index) => index + 1).filter(
      (number) => !pages.some((page) => page.number === number),
    );
    if (missing.length === 0) return distinctFoods(pages);

    // The first page goes alone, because its count says which others there are.
    const next = missing.slice(0, missing[0] === 1 ? 1 : PAGES_AT_ONCE);
    const fetches = next.map((number) => fetchPage(walk, number));
    // A page that arrives beside a failed one has been paid for, so it is waited for and kept.
    await Promise.allSettled(fetches);
    // A failure is ignored if `totalCount` has changed, because the next iteration restarts.
    if (areOneEdition(walk.shelf.pagesOf(walk.part))) await Promise.all(fetches);
  }
}
