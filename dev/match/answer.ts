import { NUTRIENTS } from '@/domain/food';
import type { DishMatch, Matcher } from '@/domain/matching/types';
import { scoreDish, scorePlace } from '@/domain/scoring/score';

import type { Question } from './questions';

type Answer = Record<string, string | number | null>;

const NO_SCORES = { general: null, hypertension: null, diabetes: null };

function dishAnswer(match: DishMatch | null): Answer {
  if (!match) return { foodName: null };
  const { food, dishName, closeness, portion, course } = match;
  return {
    foodName: food.foodName,
    servingG: food.servingG,
    ...Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, food[nutrient]])),
    ...(scoreDish(food) ?? NO_SCORES),
    dishName,
    closeness,
    portion,
    course,
  };
}

export function answer(matcher: Matcher, { kind, name, category }: Question): Answer {
  if (kind === 'menu') return dishAnswer(matcher.matchDish(name, category));
  const brand = matcher.findChain(name, category);
  const products = brand === null ? [] : matcher.chainMenu(brand);
  if (products.length === 0) return dishAnswer(matcher.findHint(name, category));
  const dishScores = products.flatMap(({ match }) => scoreDish(match.food) ?? []);
  return { brand, ...(scorePlace(dishScores) ?? NO_SCORES) };
}
