import type { FoodNutrition } from '@/domain/food';

import { memoise } from './collections';
import { KINDS_BY_ENDING, KINDS_BY_GROUP, type DishKind } from './knowledge/dishKinds';
import { MAIN_INGREDIENTS } from './knowledge/ingredients';
import { dishKey } from './normalise';
import { hasRealWeight, isOnePortion, toTypicalPortion } from './portions';
import { familyOf, rowNames } from './rowNames';
import type { DishMatch } from './types';
import { anyOf, endingsOf, listOf } from './words';

export type Serving = Pick<DishMatch, 'food' | 'portion' | 'course'>;

const MAIN_INGREDIENT = anyOf(MAIN_INGREDIENTS);
const BY_GROUP = new Map(
  Object.entries(KINDS_BY_GROUP).map(([group, kind]) => [dishKey(group), kind]),
);
const BY_ENDING = new Map(
  KINDS_BY_ENDING.flatMap(([portion, course, endings]) =>
    listOf(endings).map((ending): [string, DishKind] => [ending, { portion, course }]),
  ),
);

const kindOfGroup = memoise((group: string) => BY_GROUP.get(dishKey(group)) ?? null);
const kindOfFamily = memoise((family: string) => {
  const ending = rowNames(family)
    .flatMap(endingsOf)
    .find((each) => BY_ENDING.has(each));
  return BY_ENDING.get(ending ?? '') ?? null;
});

/** A row as one person would be served it. */
export function serve(food: FoodNutrition): Serving {
  const kind = kindOfFamily(familyOf(food.foodName)) ?? kindOfGroup(food.group);
  let { portion, course }: DishKind = kind ?? { portion: 'braise', course: 'meal' };
  if (course === 'byIngredient') {
    course = MAIN_INGREDIENT.test(dishKey(food.foodName)) ? 'meal' : 'side';
    if (course === 'side') portion = 'sideDish';
  }
  // With no kind to judge it by, any real weight is taken at its word.
  return (kind ? isOnePortion(food, portion) : hasRealWeight(food))
    ? { food, portion: 'stated', course }
    : { food: toTypicalPortion(food, portion), portion: 'assumed', course };
}
