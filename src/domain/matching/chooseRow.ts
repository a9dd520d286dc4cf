import { NUTRIENTS, type FoodNutrition, type FoodOrigin } from '@/domain/food';
import { median } from '@/domain/numbers';
import { mealRatio } from '@/domain/scoring/score';

import { compareText, groupBy, lowestBy } from './collections';
import { hasRealWeight } from './portions';
import { serve, type Serving } from './serve';

const ORIGIN_ORDER: readonly FoodOrigin[] = [
  'restaurantAnalysed',
  'homeAnalysed',
  'restaurantCalculated',
  'canteen',
  'secondarySchool',
  'primarySchool',
  'unknown',
  'chain',
];

const PURE_FAT_KCAL_PER_G = 9;
/** Seasoned soups have 1.3 mg or more; broth that has had no salt has well under this. */
const SALTED_FROM_MG_PER_G = 0.6;

/** False for a row with a slipped figure, such as more sugar than food. */
export function isPossible({ servingG, sugarsG, satFatG, energyKcal }: FoodNutrition): boolean {
  return (
    (sugarsG ?? 0) + (satFatG ?? 0) <= servingG &&
    (energyKcal ?? 0) <= servingG * PURE_FAT_KCAL_PER_G
  );
}

export function isSalted({ sodiumMg, servingG }: FoodNutrition): boolean {
  return sodiumMg === null || sodiumMg >= servingG * SALTED_FROM_MG_PER_G;
}

/** Few chains give cholesterol: counting it would let those few speak for all. */
function countBlanks(food: FoodNutrition): number {
  const blanks = NUTRIENTS.filter((nutrient) => food[nutrient] === null).length;
  return food.origin === 'chain' ? Math.max(blanks, 1) : blanks;
}

/** The serving nearest the median of every nutrient. */
export function typicalOf<Item extends Serving>(servings: readonly Item[]): Item | undefined {
  if (servings.length < 2) return servings[0];
  const middles = NUTRIENTS.map((nutrient) =>
    median(servings.map(({ food }) => food[nutrient] ?? 0)),
  );
  const distance = ({ food }: Item): number =>
    NUTRIENTS.reduce(
      (sum, nutrient, index) =>
        sum + mealRatio(nutrient, Math.abs((food[nutrient] ?? 0) - (middles[index] ?? 0))),
      0,
    );
  return lowestBy(servings, (serving) => Math.round(distance(serving) * 1e6)).sort(
    heaviestFirst,
  )[0];
}

/** A total order, so that the table's own order never decides. */
export function heaviestFirst({ food: a }: Serving, { food: b }: Serving): number {
  return (
    (b.energyKcal ?? 0) - (a.energyKcal ?? 0) ||
    compareText(a.foodName, b.foodName) ||
    compareText(a.id, b.id)
  );
}

/** The one serving that stands for all the rows of a name. */
export function chooseRow(rows: readonly FoodNutrition[]): Serving | undefined {
  const weighed = lowestBy(rows.filter(isPossible), (food) => Number(!hasRealWeight(food)));
  const complete = lowestBy(weighed, countBlanks);
  const best = lowestBy(complete, ({ origin }) => ORIGIN_ORDER.indexOf(origin));
  // One vote for each brand, however many sizes it lists.
  const byBrand = groupBy(best.map(serve), ({ food }) => food.brand);
  return typicalOf([...byBrand.values()].flatMap((servings) => typicalOf(servings) ?? []));
}
