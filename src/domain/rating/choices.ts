import { WEIGHTED_NUTRIENT, type Concern } from '@/domain/scoring/constants';
import { lowestScore, type Scores } from '@/domain/scoring/score';

import { isSnack, type ScoredDish } from './dish';
import type { Menu } from './menu';

const MAX_BETTER_CHOICES = 5;

/** Highest first, unscored last, and otherwise in the order given. */
export function byScore<T extends { scores: Scores | null }>(
  items: readonly T[],
  concerns: readonly Concern[],
): T[] {
  return items
    .map((item) => ({ item, score: item.scores ? lowestScore(item.scores, concerns) : -1 }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** A dish whose weighted nutrient is unknown may score well only because it is unknown. */
export function isRecommendable({ match }: ScoredDish, concerns: readonly Concern[]): boolean {
  return concerns.every((concern) => {
    const nutrient = WEIGHTED_NUTRIENT[concern];
    return nutrient === null || match.food[nutrient] !== null;
  });
}

/** The best dish is a meal, unless the menu has no meal or a majority of snacks. */
export function bestDishOf(menu: Menu, concerns: readonly Concern[]): ScoredDish | null {
  const meals = menu.scored.filter(({ match }) => match.course === 'meal');
  const snackCount = menu.scored.filter(({ match }) => isSnack(match)).length;
  const hasSnackMajority = snackCount > menu.scored.length / 2;
  const candidates = meals.length > 0 && !hasSnackMajority ? meals : menu.scored;
  return byScore(candidates, concerns).find((dish) => isRecommendable(dish, concerns)) ?? null;
}

/** Dishes of the same course that score higher. */
export function betterChoices(
  dish: ScoredDish,
  menu: Menu,
  concerns: readonly Concern[],
): ScoredDish[] {
  const score = lowestScore(dish.scores, concerns);
  const better = menu.scored.filter(
    (other) =>
      other.name !== dish.name &&
      other.match.course === dish.match.course &&
      lowestScore(other.scores, concerns) > score &&
      isRecommendable(other, concerns),
  );
  return byScore(better, concerns).slice(0, MAX_BETTER_CHOICES);
}
