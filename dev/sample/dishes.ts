import type { Row } from '../data/dataSet';
import { dishRow } from './rows';
import { CAFE_CHAIN, CAFE_DRINKS, CHAIN_FOOD } from './tables/chains';
import { MEALS } from './tables/meals';
import { SNACKS } from './tables/snacks';
import type { Dish, DishTable, Drink } from './tables/types';

const DRINKS_GROUP = '음료 및 차류';

/** `strength` is against a hot regular: ice takes up some of the cup. */
const CUPS = [
  { label: '핫(HOT) (R)', ml: 355, strength: 1 },
  { label: '핫(HOT) (L)', ml: 473, strength: 1.35 },
  { label: '아이스(ICED) (R)', ml: 355, strength: 0.8 },
  { label: '아이스(ICED) (L)', ml: 473, strength: 1.1 },
];

function inEachCup([name, sodium, sugars, satFat, cholesterol, energy, carbs]: Drink): Dish[] {
  return CUPS.map(({ label, ml, strength }) => [
    `${name} ${label}`,
    ml,
    sodium * strength,
    sugars * strength,
    satFat * strength,
    cholesterol * strength,
    energy * strength,
    carbs * strength,
  ]);
}

function tableRows(table: DishTable, brand?: string): Row[] {
  return Object.entries(table).flatMap(([group, dishes]) =>
    dishes.map((dish) => {
      const [name, grams, sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal, carbsG, origin] =
        dish;
      const amounts = { sodiumMg, sugarsG, satFatG, cholesterolMg, energyKcal, carbsG };
      const unit = group === DRINKS_GROUP ? 'ml' : 'g';
      return dishRow({ name, grams, unit, group, origin, brand, ...amounts });
    }),
  );
}

export function sampleDishes(): Row[] {
  return [
    ...tableRows(MEALS),
    ...tableRows(SNACKS),
    ...tableRows({ [DRINKS_GROUP]: CAFE_DRINKS.flatMap(inEachCup) }, CAFE_CHAIN),
    ...Object.entries(CHAIN_FOOD).flatMap(([brand, table]) => tableRows(table, brand)),
  ];
}
