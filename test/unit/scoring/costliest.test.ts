import { costliestNutrient } from '@/domain/scoring/costliest';

import { createNutrients } from '../support/dishes';

const findCostliest = (vector, concern) => costliestNutrient(createNutrients(vector), concern);

// Sodium has a sub-score of 45 and sugars one of 30.
test.each([
  ['general', { nutrient: 'sugarsG', points: 14 }],
  ['hypertension', { nutrient: 'sodiumMg', points: 24 }],
  ['diabetes', { nutrient: 'sugarsG', points: 30 }],
])('the weights of %s select %j', (concern, expected) => {
  expect(findCostliest([700, 40, 0, 0, 0], concern)).toEqual(expected);
});

test('the cost stops growing at a ratio of 1.5', () => {
  expect(findCostliest([5000, 0, 0, 0, 0], 'general')).toEqual({
    nutrient: 'sodiumMg',
    points: 20,
  });
});

test('blank nutrients are excluded from the total weight', () => {
  expect(findCostliest([1000, null, null, 0, 0], 'general').points).toBe(33);
});

test('a score of 96.5, shown as 97, has a cost of 3 points', () => {
  expect(findCostliest([450, 0, 0, 0, 0], 'general').points).toBe(3);
});

test.each([
  ['exactly 100', [300, 10, 2, 40, 300]],
  ['99.5, shown as 100,', [350, 0, 0, 0, 0]],
])('a score of %s has no costliest nutrient', (_description, vector) => {
  expect(findCostliest(vector, 'general')).toBeNull();
});

test('a dish with no known nutrient has no costliest nutrient', () => {
  expect(findCostliest([null, null, null, null, null], 'general')).toBeNull();
});
