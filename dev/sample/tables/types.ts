import type { Category } from '@/domain/places/types';

export type Dish = [
  name: string,
  grams: number,
  sodiumMg: number | null,
  sugarsG: number | null,
  satFatG: number | null,
  cholesterolMg: number | null,
  energyKcal: number,
  carbsG: number,
  origin?: 1 | 4 | 7,
];

/** Typical figures for one portion, not measurements, under the national table's food groups. */
export type DishTable = Record<string, Dish[]>;

export type Drink = [
  name: string,
  sodiumMg: number,
  sugarsG: number,
  satFatG: number,
  cholesterolMg: number,
  energyKcal: number,
  carbsG: number,
];

export type Eatery = [name: string, category: Category, firstMenu: string, menu: string];

export type Landmark = [
  name: string,
  type: 'sight' | 'culture',
  lat: number,
  lng: number,
  district: string,
  description: string,
];
