import type { Course } from '@/domain/matching/types';
import type { Place } from '@/domain/places/types';
import { byScore, isRecommendable } from '@/domain/rating/choices';
import type { ScoredDish } from '@/domain/rating/dish';
import type { Menu } from '@/domain/rating/menu';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import type { Scores } from '@/domain/scoring/score';
import type { Search } from '@/domain/search/createSearch';

import { isDishFound, isNameFound } from './filter';
import { nearestPlaces, type Viewpoint } from './placeLists';

export type DishGroup = Course | 'hinted';

export interface Offer {
  dish: ScoredDish;
  place: Place;
  scores: Scores;
}

/** In the order shown. */
const GROUP_SIZES: [DishGroup, number][] = [
  ['meal', 30],
  ['side', 5],
  ['drink', 10],
  ['sweet', 10],
  ['hinted', 15],
];
const MAX_REPEATS = 2;
/** Someone who searches for one dish or one shop wants to see it more than twice. */
const MAX_REPEATS_IN_SEARCH = 10;

function takeVaried(ranked: Offer[], size: number, maxRepeats: number): Offer[] {
  const taken: Offer[] = [];
  const counts = new Map<Place | string, number>();
  for (const offer of ranked) {
    const kinds = [offer.place, offer.dish.match.dishName];
    if (kinds.some((kind) => counts.get(kind) === maxRepeats)) continue;
    for (const kind of kinds) counts.set(kind, (counts.get(kind) ?? 0) + 1);
    if (taken.push(offer) === size) break;
  }
  return taken;
}

/** By score and then distance, course by course. A chain's nearest branch stands for all of them. */
export function bestDishes(
  places: readonly RatedPlace[],
  search: Search | null,
  { from, concerns }: Viewpoint,
): { group: DishGroup; offers: Offer[] }[] {
  const offers: Record<DishGroup, Offer[]> = {
    meal: [],
    side: [],
    drink: [],
    sweet: [],
    hinted: [],
  };
  const seenMenus = new Set<Menu>();
  const serving = places.filter(({ scores, hint }) => scores ?? hint);

  for (const rated of nearestPlaces(serving, from)) {
    const { place, menu, hint } = rated;
    if (menu && seenMenus.has(menu)) continue;
    if (menu) seenMenus.add(menu);
    const dishSearch = search && !isNameFound(rated, search) ? search : null;
    for (const dish of hint ? [hint] : (menu?.scored ?? [])) {
      if (!isRecommendable(dish, concerns) || (dishSearch && !isDishFound(dish, dishSearch)))
        continue;
      offers[hint ? 'hinted' : dish.match.course].push({ dish, place, scores: dish.scores });
    }
  }

  return GROUP_SIZES.map(([group, size]) => {
    const ordered = group === 'hinted' ? offers.hinted : byScore(offers[group], concerns);
    return {
      group,
      offers: takeVaried(ordered, size, search ? MAX_REPEATS_IN_SEARCH : MAX_REPEATS),
    };
  }).filter((section) => section.offers.length > 0);
}
