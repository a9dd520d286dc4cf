import { fullName } from '@/domain/places/fullName';
import type { IsStarred } from '@/domain/places/stars';
import type { Category } from '@/domain/places/types';
import type { Dish } from '@/domain/rating/dish';
import type { Menu } from '@/domain/rating/menu';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import type { Search } from '@/domain/search/createSearch';
import type { SearchedNames } from '@/domain/search/prepareForSearch';

export interface PlaceFilter {
  /** None means all. */
  categories: readonly Category[];
  starredOnly: boolean;
}

export const NO_FILTER: PlaceFilter = { categories: [], starredOnly: false };

export function toggleCategory(categories: readonly Category[], category: Category): Category[] {
  return categories.includes(category)
    ? categories.filter((each) => each !== category)
    : [...categories, category];
}

export function filterPlaces(
  places: readonly RatedPlace[],
  { categories, starredOnly }: PlaceFilter,
  isStarred: IsStarred,
): RatedPlace[] {
  return places.filter(
    ({ place }) =>
      (categories.length === 0 || categories.includes(place.category)) &&
      (!starredOnly || isStarred(place)),
  );
}

export function isDishFound({ name, match }: Dish, search: Search): boolean {
  return search.matchesDish(name, match?.dishName ?? null);
}

/** A chain is also found by its brand: 메가엠지씨커피 is 메가커피 to everyone else. */
export function isNameFound({ place, menu }: RatedPlace, search: Search): boolean {
  return search.matchesName(fullName(place)) || (!!menu?.brand && search.matchesName(menu.brand));
}

/** Places whose name, menu or hint answers the search. */
export function searchPlaces(places: RatedPlace[], search: Search | null): RatedPlace[] {
  if (!search) return places;
  // Branches of a chain share one menu, which is searched once.
  const menus = new Set<Menu | null>(places.map(({ menu }) => menu));
  const foundMenus = new Set(
    [...menus].filter((menu) => menu?.dishes.some((dish) => isDishFound(dish, search))),
  );
  return places.filter(
    (rated) =>
      foundMenus.has(rated.menu) ||
      isNameFound(rated, search) ||
      (!!rated.hint && isDishFound(rated.hint, search)),
  );
}

/** Every name that `searchPlaces` may look at. */
export function searchedNames(places: readonly RatedPlace[]): SearchedNames {
  const menus = [...new Set(places.flatMap(({ menu }) => menu ?? []))];
  const dishes = [
    ...menus.flatMap((menu) => menu.dishes),
    ...places.flatMap(({ hint }) => hint ?? []),
  ];
  return {
    names: [
      ...places.map(({ place }) => fullName(place)),
      ...menus.flatMap(({ brand }) => brand ?? []),
    ],
    dishNames: dishes.flatMap(({ name, match }) => (match ? [name, match.dishName] : name)),
  };
}
