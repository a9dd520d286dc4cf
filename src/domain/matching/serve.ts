import type { FoodNutrition } from '@/domain/food';
import { memoize } from '@/domain/memoize';

import { isBelievable } from './believable';
import { KINDS_BY_ENDING, KINDS_BY_GROUP, type DishKind } from './knowledge/dishKinds';
import { MAIN_INGREDIENTS } from './knowledge/ingredients';
import { dishKey } from './normalise';
import { hasRealWeight, isOnePortion, toTypicalPortion, type PortionKind } from './portions';
import { familyOf, rowNames } from './rowNames';
import type { DishMatch } from './types';
import { anyOf, endingsOf, listOf } from './words';

export interface Serving extends Pick<DishMatch, 'food' | 'portion' | 'course'> {
  kind: PortionKind;
}

const MAIN_INGREDIENT = anyOf(MAIN_INGREDIENTS);
const BY_GROUP = new Map(
  Object.entries(KINDS_BY_GROUP).map(([group, kind]) => [dishKey(group), kind]),
);
const BY_ENDING = new Map(
  KINDS_BY_ENDING.flatMap(([portion, course, endings]) =>
    listOf(endings).map((ending): [string, DishKind] => [ending, { portion, course }]),
  ),
);

const kindOfGroup = memoize((group: string) => BY_GROUP.get(dishKey(group)) ?? null);
const kindOfName = memoize((foodName: string) => {
  const ending = rowNames(foodName)
    .flatMap(endingsOf)
    .find((each) => BY_ENDING.has(each));
  return BY_ENDING.get(ending ?? '') ?? null;
});

/** A lighter sandwich scores well through its size alone, so it is classified with the snacks. */
const MIN_MEAL_SANDWICH_G = 120;

function isSnackSized(row: FoodNutrition): boolean {
  return hasRealWeight(row) && row.servingG < MIN_MEAL_SANDWICH_G;
}

/** A row as one person would be served it, or null if its figures cannot be believed. */
export function serve(row: FoodNutrition): Serving | null {
  // A chain may call its product anything, so only the family says what it is.
  const name = row.origin === 'chain' ? familyOf(row.foodName) : row.foodName;
  const known = kindOfName(name) ?? kindOfGroup(row.group);
  let { portion: kind, course }: DishKind = known ?? { portion: 'braise', course: 'meal' };
  if (course === 'byIngredient') {
    course = MAIN_INGREDIENT.test(dishKey(row.foodName)) ? 'meal' : 'side';
    if (course === 'side') kind = 'sideDish';
  }
  if (course === 'meal' && kind === 'sandwich' && isSnackSized(row)) course = 'sweet';
  if (!isBelievable(row, kind)) return null;
  // With no kind to judge it by, any real weight is taken at its word.
  return (known ? isOnePortion(row, kind, course) : hasRealWeight(row))
    ? { food: row, portion: 'stated', course, kind }
    : { food: toTypicalPortion(row, kind), portion: 'assumed', course, kind };
}
