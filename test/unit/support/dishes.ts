import { rateDish } from '@/domain/rating/dish';
import { rateMenu } from '@/domain/rating/menu';

import { row, STEWS } from '../matching/table';

export const GENERAL = ['general'];
export const HYPERTENSION = ['hypertension'];
export const DIABETES = ['diabetes'];
export const BOTH_CONCERNS = ['hypertension', 'diabetes'];

/** A nutrient vector is [sodium mg, sugars g, saturated fat g, cholesterol mg, energy kcal]. */
export function createNutrients([sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal]) {
  return { sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal };
}

/** A dish with preset scores. `score` applies to each concern that `options` does not override. */
export function createDish(name, score, options = {}) {
  const { hypertension = score, diabetes = score } = options;
  const { course = 'meal', dishName = name, vector = [0, 0, 0, 0, 0] } = options;
  return {
    name,
    variants: [],
    status: 'scored',
    scores: { general: score, hypertension, diabetes },
    match: {
      food: row(dishName, STEWS, 400, createNutrients(vector)),
      dishName,
      course,
      closeness: 'same',
      portion: 'stated',
      isSaltedAtTable: false,
    },
  };
}

export const createUnmatchedDish = (name) => rateDish(name, null);

export const createMenu = (dishes, brand = null) => rateMenu(dishes, brand);
