import { useMemo, useState } from 'react';

import { isDishFound } from '@/domain/nearby/filter';
import { byScore } from '@/domain/rating/choices';
import type { Dish } from '@/domain/rating/dish';
import type { Menu } from '@/domain/rating/menu';

import { useConcerns } from './useConcerns';
import { useSearch, type SearchState } from './useSearch';

/** A longer menu gets a filter and starts folded, so that what follows it stays within reach. */
const SHORT_MENU = 12;

interface MenuList extends Omit<SearchState, 'search'> {
  dishes: Dish[];
  isLong: boolean;
  isFolded: boolean;
  unfold: () => void;
}

export function useMenuList(menu: Menu | null): MenuList {
  const concerns = useConcerns();
  const { query, setQuery, search } = useSearch();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const sorted = useMemo(() => byScore(menu?.dishes ?? [], concerns), [menu, concerns]);
  const isLong = sorted.length > SHORT_MENU;
  const isFolded = isLong && !isUnfolded && !search;
  const dishes = useMemo(() => {
    if (search) return sorted.filter((dish) => isDishFound(dish, search));
    return isFolded ? sorted.slice(0, SHORT_MENU) : sorted;
  }, [sorted, search, isFolded]);
  return { query, setQuery, dishes, isLong, isFolded, unfold: () => setIsUnfolded(true) };
}
