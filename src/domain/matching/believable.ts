import type { FoodNutrition, FoodOrigin } from '@/domain/food';

import type { PortionKind } from './portions';

const PURE_FAT_KCAL_PER_G = 9;

/** Dough is never leaner. Some chains' rows divide one slice's figures by the whole pie's weight. */
const LEAST_KCAL_PER_G: Partial<Record<PortionKind, number>> = {
  pizza: 1.6,
  bread: 1.5,
  cake: 1.3,
  sandwich: 1,
};

const SAVOURY = new Set<PortionKind>([
  'soup',
  'stew',
  'noodles',
  'pasta',
  'grill',
  'braise',
  'plate',
]);
const CALCULATED = new Set<FoodOrigin>([
  'restaurantCalculated',
  'canteen',
  'secondarySchool',
  'primarySchool',
]);
/** A savoury recipe with less than this has left its seasoning out. */
const SEASONED_FROM_MG_PER_G = 0.6;

/** False for a row that cannot describe the food as served, such as more sugar than weight. */
export function isBelievable(food: FoodNutrition, kind: PortionKind): boolean {
  const { servingG, energyKcal, sodiumMg, sugarsG, satFatG, origin } = food;
  if ((sugarsG ?? 0) + (satFatG ?? 0) > servingG) return false;
  if (energyKcal !== null) {
    const density = energyKcal / servingG;
    if (density > PURE_FAT_KCAL_PER_G || density < (LEAST_KCAL_PER_G[kind] ?? 0)) return false;
  }
  // Dough is salted, so a chain's 0 stands for a blank.
  if (origin === 'chain' && sodiumMg === 0 && kind in LEAST_KCAL_PER_G) return false;
  const needsSalt = CALCULATED.has(origin) && SAVOURY.has(kind);
  return !needsSalt || sodiumMg === null || sodiumMg >= servingG * SEASONED_FROM_MG_PER_G;
}
