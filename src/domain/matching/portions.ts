import { NUTRIENTS, type FoodNutrition, type FoodOrigin } from '@/domain/food';

import type { Course } from './types';

/** One person's restaurant portion, in grams or millilitres. */
export const TYPICAL_PORTIONS_G = {
  soup: 600,
  stew: 400,
  noodles: 600,
  pasta: 400,
  riceBowl: 400,
  riceRoll: 250,
  plainRice: 210,
  grill: 200,
  braise: 300,
  plate: 200,
  friedChicken: 300,
  pizza: 250,
  sandwich: 200,
  sideDish: 100,
  bread: 100,
  cake: 120,
  biscuit: 40,
  iceCream: 120,
  shavedIce: 400,
  drink: 400,
} as const;
export type PortionKind = keyof typeof TYPICAL_PORTIONS_G;

/** Anything heavier is for sharing. */
const LARGEST_PORTIONS_G: Record<PortionKind, number> = {
  soup: 1200,
  stew: 1000,
  noodles: 1100,
  pasta: 750,
  riceBowl: 900,
  riceRoll: 500,
  plainRice: 350,
  grill: 400,
  braise: 650,
  plate: 500,
  friedChicken: 500,
  pizza: 400,
  sandwich: 500,
  sideDish: 400,
  bread: 250,
  cake: 250,
  biscuit: 140,
  iceCream: 470,
  shavedIce: 600,
  drink: 1000,
};

/** The share of a typical portion under which a weight is a taste, or a home or school helping. */
const SMALLEST_SHARE = { asSold: 0.6, other: 0.7, mainOnTray: 0.85 };
const TRAYS = new Set<FoodOrigin>(['canteen', 'secondarySchool', 'primarySchool']);
/** These come by the piece or the cup, so one that was weighed is a portion however small. */
const PIECES = new Set<PortionKind>([
  'sandwich',
  'sideDish',
  'bread',
  'cake',
  'biscuit',
  'iceCream',
  'shavedIce',
  'drink',
]);
const PLACEHOLDER_G = 100;

export function hasRealWeight(food: FoodNutrition): boolean {
  return food.servingG !== PLACEHOLDER_G;
}

function smallestShare(origin: FoodOrigin, kind: PortionKind, course: Course): number {
  const isAsSold = origin === 'chain' || origin === 'restaurantAnalysed';
  if (PIECES.has(kind)) return isAsSold || origin === 'homeAnalysed' ? 0 : SMALLEST_SHARE.asSold;
  if (isAsSold) return SMALLEST_SHARE.asSold;
  return TRAYS.has(origin) && course === 'meal' ? SMALLEST_SHARE.mainOnTray : SMALLEST_SHARE.other;
}

export function isOnePortion(food: FoodNutrition, kind: PortionKind, course: Course): boolean {
  return (
    hasRealWeight(food) &&
    food.servingG >= TYPICAL_PORTIONS_G[kind] * smallestShare(food.origin, kind, course) &&
    food.servingG <= LARGEST_PORTIONS_G[kind]
  );
}

const AMOUNTS = [...NUTRIENTS, 'carbsG'] as const;

export function toTypicalPortion(food: FoodNutrition, kind: PortionKind): FoodNutrition {
  const portion = { ...food, servingG: TYPICAL_PORTIONS_G[kind] };
  for (const field of AMOUNTS) {
    const amount = food[field];
    if (amount !== null) portion[field] = (amount * portion.servingG) / food.servingG;
  }
  return portion;
}
