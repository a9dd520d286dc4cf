import type { FoodNutrition } from '@/domain/food';
import { memoize } from '@/domain/memoize';
import type { Category } from '@/domain/places/types';

import {
  BRAND_NAMES,
  COMPANY_WORDS,
  EVERYDAY_BRANDS,
  NOT_BRANDS,
  OPENING_BRANDS,
} from './knowledge/shops';
import { bareText } from './normalise';
import { serve } from './serve';
import type { Matcher } from './types';
import { anyOf, createWordFinder, listOf, setOf, type FoundWord } from './words';

const EVERYDAY = setOf(EVERYDAY_BRANDS);
const OPENING = setOf(OPENING_BRANDS);
const ONLY_COMPANY_WORDS = new RegExp(`^(?:${anyOf(COMPANY_WORDS).source}){0,3}$`);
/** A name of four syllables or six letters is not met by chance. */
const DISTINCTIVE = /^(?:[가-힣\d]{4}|.{6})/;

function brandsBySign(brands: string[]): Map<string, string> {
  const signs = new Map(brands.sort().map((brand) => [bareText(brand), brand]));
  for (const names of BRAND_NAMES.map(listOf)) {
    const brand = names.map((name) => signs.get(name)).find(Boolean);
    for (const name of names) if (brand && !signs.has(name)) signs.set(name, brand);
  }
  return signs;
}

export function createChainFinder(
  rowsByBrand: ReadonlyMap<string, FoodNutrition[]>,
): Matcher['findChain'] {
  const brands = brandsBySign([...rowsByBrand.keys()]);
  const findSigns = createWordFinder(new Set([...brands.keys(), ...listOf(NOT_BRANDS)]));
  const sellsMeals = memoize((brand: string) => {
    const rows = rowsByBrand.get(brand) ?? [];
    return rows.filter((row) => serve(row)?.course === 'meal').length > rows.length / 2;
  });

  function isChain(name: string, sign: FoundWord, brand: string, category: Category): boolean {
    const isDistinctive = DISTINCTIVE.test(sign.word);
    if (isDistinctive && !OPENING.has(sign.word)) return true;
    if (!ONLY_COMPANY_WORDS.test(name.slice(0, sign.start))) return false;
    const isAlone = sign.end === name.length;
    if (EVERYDAY.has(sign.word)) {
      return (isAlone || name.endsWith('점')) && sign.start === 0 && category === 'cafe';
    }
    return isDistinctive || isAlone || sellsMeals(brand) === (category === 'restaurant');
  }

  return (shopName, category) => {
    const name = bareText(shopName);
    for (const sign of findSigns(name)) {
      const brand = brands.get(sign.word);
      if (brand && isChain(name, sign, brand, category)) return brand;
    }
    return null;
  };
}
