import type { ChainProduct, DishMatch } from '@/domain/matching/types';
import { scoreDish, type Scores } from '@/domain/scoring/score';

interface MenuEntry {
  /** As the menu writes it. */
  name: string;
  variants: ChainProduct['variants'];
}

export interface ScoredDish extends MenuEntry {
  status: 'scored';
  match: DishMatch;
  scores: Scores;
}

export interface UnscoredDish extends MenuEntry {
  status: 'noMatch' | 'tooFewNutrients' | 'tableWaiting';
  match: DishMatch | null;
  scores: null;
}

export type Dish = ScoredDish | UnscoredDish;

export function rateDish(
  name: string,
  match: DishMatch | null,
  variants: Dish['variants'] = [],
): Dish {
  if (!match) return { name, variants, match, scores: null, status: 'noMatch' };
  const scores = scoreDish(match.food);
  return scores
    ? { name, variants, match, scores, status: 'scored' }
    : { name, variants, match, scores, status: 'tooFewNutrients' };
}

export function isScored(dish: Dish): dish is ScoredDish {
  return dish.status === 'scored';
}

export function isSnack({ course }: DishMatch): boolean {
  return course === 'drink' || course === 'sweet';
}
