import type { FoodNutrition } from '@/domain/food';

import { heaviestFirst } from './chooseRow';
import { addTo, compareText, lowestBy } from './collections';
import { readProductName } from './productName';
import { serve } from './serve';
import type { ChainProduct } from './types';

type Variant = ChainProduct['variants'][number];

function toVariant(row: FoodNutrition): Variant | [] {
  const serving = serve(row);
  if (!serving) return [];
  const { product, variant } = readProductName(row.foodName);
  const { food, portion, course } = serving;
  return {
    label: variant.join(' · ') || `${Math.round(row.servingG)} ${course === 'drink' ? 'ml' : 'g'}`,
    match: { food, portion, course, dishName: product, closeness: 'same', isSaltedAtTable: false },
  };
}

/** The middle variant stands for the product, and the heavier of two. */
function toProduct(variants: Variant[]): ChainProduct[] {
  variants.sort((a, b) => heaviestFirst(b.match.food, a.match.food));
  const surest = lowestBy(variants, ({ match }) => Number(match.portion === 'assumed'));
  const match = surest[Math.floor(surest.length / 2)]?.match;
  return match
    ? [{ name: match.dishName, match, variants: variants.length > 1 ? variants : [] }]
    : [];
}

/** One brand's rows as products, in order of name. */
export function buildChainMenu(rows: readonly FoodNutrition[]): ChainProduct[] {
  const products = new Map<string, Variant[]>();
  for (const variant of rows.flatMap(toVariant)) {
    addTo(products, variant.match.dishName.replaceAll(' ', ''), variant);
  }
  return [...products.values()].flatMap(toProduct).sort((a, b) => compareText(a.name, b.name));
}
