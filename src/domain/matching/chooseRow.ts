import { NUTRIENTS, type FoodNutrition, type FoodOrigin } from '@/domain/food';
import { median } from '@/domain/numbers';
import { mealRatio } from '@/domain/scoring/score';

import { compareText, groupBy, lowestBy } from './collections';
import { hasRealWeight, toTypicalPortion, TYPICAL_PORTIONS_G } from './portions';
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

/** Past this multiple of the typical portion, a size is one chain's and not another shop's. */
const OUTSIZE = 1.3;

/** Few chains give cholesterol: counting it would let those few speak for all. */
function countBlanks(food: FoodNutrition): number {
  const blanks = NUTRIENTS.filter((nutrient) => food[nutrient] === null).length;
  return food.origin === 'chain' ? Math.max(blanks, 1) : blanks;
}

/** The serving nearest the median of every nutrient. */
function typicalOf(servings: readonly Serving[]): Serving | undefined {
  if (servings.length < 2) return servings[0];
  const middles = NUTRIENTS.map((nutrient) =>
    median(servings.map(({ food }) => food[nutrient] ?? 0)),
  );
  const distance = ({ food }: Serving): number =>
    NUTRIENTS.reduce(
      (sum, nutrient, index) =>
        sum + mealRatio(nutrient, Math.abs((food[nutrient] ?? 0) - (middles[index] ?? 0))),
      0,
    );
  const nearest = lowestBy(servings, (serving) => Math.round(distance(serving) * 1e6));
  return nearest.sort((a, b) => heaviestFirst(a.food, b.food))[0];
}

/** A total order, so that the table's own order never decides. */
export function heaviestFirst(a: FoodNutrition, b: FoodNutrition): number {
  return (
    (b.energyKcal ?? 0) - (a.energyKcal ?? 0) ||
    compareText(a.foodName, b.foodName) ||
    compareText(a.id, b.id)
  );
}

/** The weight of a chain's whole cake says as little about a portion as the placeholder does. */
function isWeighed({ food, portion }: Serving, row: FoodNutrition): boolean {
  return food.origin === 'chain' ? portion === 'stated' : hasRealWeight(row);
}

function isOutsize({ food, kind }: Serving): boolean {
  return food.origin === 'chain' && food.servingG > TYPICAL_PORTIONS_G[kind] * OUTSIZE;
}

function inOrdinaryCup(serving: Serving): Serving {
  if (serving.kind !== 'drink' || !isOutsize(serving)) return serving;
  return { ...serving, food: toTypicalPortion(serving.food, 'drink'), portion: 'assumed' };
}

/** The one serving that stands for all the rows of a name. */
export function chooseRow(rows: readonly FoodNutrition[]): Serving | undefined {
  const believable = rows.flatMap((row) => {
    const serving = serve(row);
    return serving ? { row, serving } : [];
  });
  const weighed = lowestBy(believable, ({ row, serving }) => Number(!isWeighed(serving, row)));
  const complete = lowestBy(weighed, ({ row }) => countBlanks(row));
  const preferred = lowestBy(complete, ({ row }) => ORIGIN_ORDER.indexOf(row.origin));
  const best = lowestBy(
    preferred.map(({ serving }) => serving),
    (serving) => Number(isOutsize(serving)),
  );
  // One vote for each brand, however many sizes it lists.
  const byBrand = groupBy(best.map(inOrdinaryCup), ({ food }) => food.brand);
  return typicalOf([...byBrand.values()].flatMap((servings) => typicalOf(servings) ?? []));
}
