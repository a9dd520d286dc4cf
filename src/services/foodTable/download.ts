import type { FoodNutrition } from '@/domain/food';
import { SourceFailure, type FailureKind } from '@/services/failure';
import type { FoodPage, NutritionSource } from '@/services/sources';

import type { PageShelf } from './pageShelf';
import { WHOLE_TABLE } from './slots';
import { PAGE_SIZE, walkPages } from './walkPages';

/** The everyday dishes, which are enough to score most menus. */
const EVERYDAY_ORIGINS = ['restaurantAnalysed', 'homeAnalysed', 'restaurantCalculated'] as const;
type EverydayOrigin = (typeof EVERYDAY_ORIGINS)[number];

/** Their share of a first download's pages. */
const EVERYDAY_SHARE = 0.12;

/** The largest of them has about 1,000 rows, so a count above this is the whole table's. */
const MAX_ORIGIN_ROWS = 4000;

/** How a service may answer a parameter that it does not know. */
const FILTER_REFUSALS: FailureKind[] = ['rejected', 'server', 'unreadable', 'incomplete'];

interface Download {
  source: NutritionSource;
  shelf: PageShelf;
  onProgress(share: number): void;
  /** Null in a refresh, when the old table is in use and there is no hurry. */
  onEverydayFoods: ((foods: FoodNutrition[]) => Promise<void>) | null;
}

async function getOriginPage(
  { source, shelf }: Download,
  origin: EverydayOrigin,
  page: number,
): Promise<FoodPage> {
  // An earlier run has already given up on the filter.
  if (shelf.pagesOf(WHOLE_TABLE).length > 0) throw new SourceFailure('rejected');
  const reply = await source.getPage({ page, pageSize: PAGE_SIZE, origin });
  const isFilterIgnored =
    reply.totalCount > MAX_ORIGIN_ROWS ||
    reply.foods.some((food) => food.origin !== origin && food.origin !== 'unknown');
  if (isFilterIgnored) throw new SourceFailure('rejected');
  return reply;
}

/** Empty when the service does not filter by origin. */
async function downloadEverydayFoods(download: Download): Promise<FoodNutrition[]> {
  let foods: FoodNutrition[] = [];
  try {
    for (const [index, origin] of EVERYDAY_ORIGINS.entries()) {
      const ofOrigin = await walkPages({
        part: origin,
        shelf: download.shelf,
        getPage: (page) => getOriginPage(download, origin, page),
        onProgress: (share) =>
          download.onProgress((EVERYDAY_SHARE * (index + share)) / EVERYDAY_ORIGINS.length),
      });
      foods = foods.concat(ofOrigin);
      if (foods.length === 0) break;
    }
    return foods;
  } catch (error) {
    if (error instanceof SourceFailure && FILTER_REFUSALS.includes(error.kind)) return [];
    throw error;
  }
}

/**
 * The table itself always comes from one unfiltered walk. Asking for the other origins one by one
 * would save two or three calls, and miss every row of an origin that the app does not know.
 */
export async function downloadTable(download: Download): Promise<FoodNutrition[]> {
  const { source, shelf, onProgress, onEverydayFoods } = download;
  let start = 0;
  if (onEverydayFoods) {
    const everydayFoods = await downloadEverydayFoods(download);
    if (everydayFoods.length > 0) await onEverydayFoods(everydayFoods);
    start = EVERYDAY_SHARE;
  }

  const foods = await walkPages({
    part: WHOLE_TABLE,
    shelf,
    getPage: (page) => source.getPage({ page, pageSize: PAGE_SIZE }),
    onProgress: (share) => onProgress(start + (1 - start) * share),
  });
  if (foods.length > 0) return foods;

  // A service that had no data at all has said nothing of its filter either.
  const pages = [WHOLE_TABLE, ...EVERYDAY_ORIGINS].flatMap((part) => shelf.pagesOf(part));
  await shelf.discard(pages.filter((page) => page.foods.length === 0));
  throw new SourceFailure('incomplete');
}
