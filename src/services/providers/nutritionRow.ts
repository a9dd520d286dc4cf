import { z } from 'zod';

import type { FoodNutrition, FoodOrigin } from '@/domain/food';

import { fieldFrom, idField, nameField, textField } from './fields';

export const ORIGIN_CODES: Record<Exclude<FoodOrigin, 'unknown'>, string> = {
  homeAnalysed: '1',
  chain: '2',
  restaurantAnalysed: '3',
  restaurantCalculated: '4',
  primarySchool: '5',
  secondarySchool: '6',
  canteen: '7',
};

const ORIGINS_BY_CODE = new Map(
  Object.entries(ORIGIN_CODES).map(([origin, code]) => [code, origin as FoodOrigin]),
);

const BASIS_G = 100;
const NO_BRAND = '해당없음';
const THOUSANDS_COMMAS = /,(?=\d{3})/g;

/** The table cuts a weight to five characters, so its unit may be half there or gone. */
const WEIGHT = /^\d+\.?\d*\s*(g|ml?)?$/i;

const weightField = fieldFrom((text) => {
  const weight = text.replace(THOUSANDS_COMMAS, '');
  return (WEIGHT.test(weight) && parseFloat(weight)) || BASIS_G;
});

const amountField = fieldFrom((text) => {
  if (text === '' || text === '-') return null;
  const amount = Number(text.replace(THOUSANDS_COMMAS, ''));
  return Number.isFinite(amount) && amount >= 0 ? amount : undefined;
});

const foodRow = z.object({
  foodCd: idField,
  foodNm: nameField,
  foodOriginCd: textField,
  foodLv3Nm: textField,
  restNm: textField,
  nutConSrtrQua: weightField,
  foodSize: weightField,
  enerc: amountField,
  nat: amountField,
  sugar: amountField,
  fasat: amountField,
  chole: amountField,
  chocdf: amountField,
});

/** Null for a damaged row. */
export function parseFoodRow(row: unknown): FoodNutrition | null {
  const { data } = foodRow.safeParse(row);
  if (!data) return null;

  // Amounts and weights have two decimals at most, so six keep every real digit.
  const millionths = (data.foodSize / data.nutConSrtrQua) * 1e6;
  const perServing = (amount: number | null): number | null =>
    amount === null ? null : Math.round(amount * millionths) / 1e6;

  return {
    id: data.foodCd,
    foodName: data.foodNm,
    servingG: data.foodSize,
    energyKcal: perServing(data.enerc),
    sodiumMg: perServing(data.nat),
    sugarsG: perServing(data.sugar),
    satFatG: perServing(data.fasat),
    cholesterolMg: perServing(data.chole),
    carbsG: perServing(data.chocdf),
    origin: ORIGINS_BY_CODE.get(data.foodOriginCd) ?? 'unknown',
    group: data.foodLv3Nm,
    brand: data.restNm === '' || data.restNm === NO_BRAND ? null : data.restNm,
  };
}
