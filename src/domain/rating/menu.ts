import { NUTRIENTS, type NutrientValues } from '@/domain/food';
import type { DishMatch } from '@/domain/matching/types';
import { median } from '@/domain/numbers';
import type { Concern } from '@/domain/scoring/constants';
import { flagsFor, type Flag } from '@/domain/scoring/flags';
import { lowestScore, scorePlace, type Scores } from '@/domain/scoring/score';

import { isScored, isSnack, type Dish, type ScoredDish } from './dish';

export interface Menu {
  /** Set for a chain's published menu; null for the place's own registered one. */
  brand: string | null;
  dishes: Dish[];
  scored: ScoredDish[];
  scores: Scores | null;
}

export function rateMenu(dishes: Dish[], brand: string | null): Menu {
  const scored = dishes.filter(isScored);
  return { brand, dishes, scored, scores: scorePlace(scored.map(({ scores }) => scores)) };
}

/** True of at least half the scored dishes, and so of those that decide the place's score. */
export function holdsForMedian({ scored }: Menu, test: (match: DishMatch) => boolean): boolean {
  return scored.length > 0 && scored.filter(({ match }) => test(match)).length * 2 >= scored.length;
}

export function isSnackMenu(menu: Menu): boolean {
  return holdsForMedian(menu, isSnack);
}

/** The flags of the median dish, in which a nutrient that half the dishes lack is unknown. */
export function menuFlags(menu: Menu, concerns: readonly Concern[]): Flag[] {
  if (!menu.scores) return [];
  const medians = NUTRIENTS.map((nutrient) => {
    const known = menu.scored
      .map(({ match }) => match.food[nutrient])
      .filter((value) => value !== null);
    return [nutrient, known.length * 2 > menu.scored.length ? median(known) : null];
  });
  return flagsFor(Object.fromEntries(medians) as NutrientValues, concerns, isSnackMenu(menu));
}

export function scoreRange(
  { scored }: Menu,
  concerns: readonly Concern[],
): { low: number; high: number } {
  const scores = scored.map((dish) => lowestScore(dish.scores, concerns));
  return { low: Math.min(...scores), high: Math.max(...scores) };
}
