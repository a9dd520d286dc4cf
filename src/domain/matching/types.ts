import type { FoodNutrition } from '@/domain/food';
import type { Category } from '@/domain/places/types';

/** `side` is whatever is not a meal by itself: plain rice, kimchi, fries, steamed egg. */
export type Course = 'meal' | 'side' | 'drink' | 'sweet';

export interface DishMatch {
  /** The chosen row, with its weight and amounts converted to one portion. */
  food: FoodNutrition;
  /** What people call the matched food, in plain Korean: 순대국밥, never 국밥_순대국밥. */
  dishName: string;
  closeness: 'same' | 'similar';
  portion: 'stated' | 'assumed';
  course: Course;
  /** A soup that diners salt for themselves, or a dish that they dip or dress. */
  isSaltedAtTable: boolean;
}

/** One product of a chain, with its sizes and hot or iced forms together. */
export interface ChainProduct {
  name: string;
  /** The variant that stands for the product in lists and in the place's score. */
  match: DishMatch;
  /** Every variant, that one included, as "Iced · L" reads in the table. Empty for a lone row. */
  variants: { label: string; match: DishMatch }[];
}

/** Answers do not depend on the order of the table's rows. */
export interface Matcher {
  matchDish(menuName: string, category: Category): DishMatch | null;
  /** The brand as the table spells it. */
  findChain(shopName: string, category: Category): string | null;
  chainMenu(brand: string): ChainProduct[];
  /** The specific dish that a shop's sign names. */
  findHint(shopName: string, category: Category): DishMatch | null;
}

/** Awaited between slices of long work, so that the screen keeps moving. */
export type Pause = () => Promise<void>;
