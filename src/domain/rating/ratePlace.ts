import { LIMITS } from '@/domain/limits';
import { splitMenu } from '@/domain/matching/splitMenu';
import type { Matcher } from '@/domain/matching/types';
import { isMenuPending } from '@/domain/places/sourceIds';
import type { Place } from '@/domain/places/types';
import type { Scores } from '@/domain/scoring/score';

import { isScored, rateDish, type Dish, type ScoredDish } from './dish';
import { rateMenu, type Menu } from './menu';

export type PlaceStatus =
  'scored' | 'nothingScored' | 'noMenu' | 'menuTooLong' | 'menuWaiting' | 'tableWaiting';

export interface RatedPlace {
  place: Place;
  status: PlaceStatus;
  menu: Menu | null;
  scores: Scores | null;
  /** The dish on the sign of a place with no menu. It is never the place's score. */
  hint: ScoredDish | null;
}

export type RatePlace = (place: Place) => RatedPlace;

export function isWaiting({ status }: { status: PlaceStatus | Dish['status'] }): boolean {
  return status === 'menuWaiting' || status === 'tableWaiting';
}

/** Ratings hold every concern's score and are remembered, so criteria never cause a new match. */
export function createRater(matcher: Matcher | null, isTableComplete: boolean): RatePlace {
  const ratings = new WeakMap<Place, RatedPlace>();
  const chainMenus = new Map<string, Menu>();

  function withoutMenu(
    place: Place,
    status: PlaceStatus,
    hint: ScoredDish | null = null,
  ): RatedPlace {
    return { place, status, menu: null, scores: null, hint };
  }

  function withMenu(place: Place, menu: Menu): RatedPlace {
    const otherwise = isTableComplete ? 'nothingScored' : 'tableWaiting';
    return {
      place,
      status: menu.scores ? 'scored' : otherwise,
      menu,
      scores: menu.scores,
      hint: null,
    };
  }

  function registeredDish(name: string, { category }: Place): Dish {
    const dish = rateDish(name, matcher?.matchDish(name, category) ?? null);
    return isScored(dish) || isTableComplete ? dish : { ...dish, status: 'tableWaiting' };
  }

  function rateByName(place: Place, table: Matcher): RatedPlace {
    const brand = table.findChain(place.name, place.category);
    if (brand) {
      const menu =
        chainMenus.get(brand) ??
        rateMenu(
          table
            .chainMenu(brand)
            .map(({ name, match, variants }) => rateDish(name, match, variants)),
          brand,
        );
      chainMenus.set(brand, menu);
      if (menu.dishes.length > 0) return withMenu(place, menu);
    }
    const match = table.findHint(place.name, place.category);
    const hint = match && rateDish(match.dishName, match);
    return withoutMenu(place, 'noMenu', hint && isScored(hint) ? hint : null);
  }

  function rate(place: Place): RatedPlace {
    if (isMenuPending(place)) return withoutMenu(place, 'menuWaiting');
    const menuText = place.details?.menuText ?? '';
    if (menuText.length > LIMITS.menuTextLength) return withoutMenu(place, 'menuTooLong');

    const dishes = menuText ? splitMenu(menuText).map((name) => registeredDish(name, place)) : [];
    if (dishes.length > 0) return withMenu(place, rateMenu(dishes, null));
    // Chains come last in the table, so until it is whole any shop may turn out to be one.
    return matcher && isTableComplete
      ? rateByName(place, matcher)
      : withoutMenu(place, 'tableWaiting');
  }

  return (place) => {
    let rated = ratings.get(place);
    if (!rated) ratings.set(place, (rated = rate(place)));
    return rated;
  };
}
