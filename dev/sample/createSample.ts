import type { DataSet, Row } from '../data/dataSet';
import { cycle } from '../data/random';
import { sampleDishes } from './dishes';
import { sampleBusanFood, sampleRestaurants, sampleStores } from './places';
import { barrierFreeRow } from './rows';
import { sampleFestivals, sampleSights } from './sights';
import { ACCESSIBILITY, SAMPLE_MARK } from './tables/visits';

function accessibilityOf(content: Row, index: number): Row {
  const fields = Object.entries(cycle(ACCESSIBILITY, index));
  const marked = fields.map(([field, text]) => [field, `${SAMPLE_MARK} ${text}`]);
  return barrierFreeRow(content, Object.fromEntries(marked));
}

/** The same rows every time, but for the festivals' dates, which follow `today`. */
export function createSample(today: Date): DataSet {
  const sights = sampleSights();
  const restaurants = sampleRestaurants();
  const described = [
    ...sights.filter((_, index) => index % 4 !== 3),
    ...restaurants.filter((_, index) => index % 8 === 0),
  ];
  return {
    dishes: sampleDishes(),
    stores: sampleStores(),
    tour: [...sights, ...sampleFestivals(today), ...restaurants],
    barrierFree: described.map(accessibilityOf),
    busanFood: sampleBusanFood(),
  };
}
