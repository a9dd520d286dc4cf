export const NUTRIENTS = ['sodiumMg', 'sugarsG', 'satFatG', 'cholesterolMg', 'energyKcal'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** Zero is a known value; null is a blank in the table. */
export type NutrientValues = Record<Nutrient, number | null>;

export const FOOD_ORIGINS = [
  'homeAnalysed',
  'chain',
  'restaurantAnalysed',
  'restaurantCalculated',
  'primarySchool',
  'secondarySchool',
  'canteen',
  'unknown',
] as const;
export type FoodOrigin = (typeof FOOD_ORIGINS)[number];

/** A row of the national dish table. Every amount is for `servingG`, not for 100 g. */
export interface FoodNutrition extends NutrientValues {
  id: string;
  /** As the table writes it, such as 국밥_순대국밥. */
  foodName: string;
  /** Grams or millilitres. The table writes 100 where it does not know the weight. */
  servingG: number;
  carbsG: number | null;
  origin: FoodOrigin;
  /** The table's own food group, such as 찌개 및 전골류. */
  group: string;
  brand: string | null;
}
