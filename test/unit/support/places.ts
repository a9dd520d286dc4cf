import { offsetBy } from '../../../dev/sample/rows';
import { placeOf } from '../cache/everyResource';

import { createDish, createMenu } from './dishes';

/** The centre of a store tile in Daejeon. */
export const ORIGIN = { lat: 36.325, lng: 127.425 };

/** `eastM` and `northM` are offsets from ORIGIN. Other options override the place's fields. */
export function createPlace(name, { id = `store:${name}`, eastM = 0, northM = 0, ...fields } = {}) {
  return placeOf(id, name, { ...offsetBy(ORIGIN, eastM, northM), ...fields });
}

export function createDetails(menuText) {
  return { menuText, hours: null, closedDays: null, phone: null };
}

export function createUnscoredPlace(name, { status = 'noMenu', ...options } = {}) {
  return { place: createPlace(name, options), status, menu: null, scores: null, hint: null };
}

export function createPlaceWithMenu(name, menu, options) {
  const status = menu.scores ? 'scored' : 'nothingScored';
  return { ...createUnscoredPlace(name, options), status, menu, scores: menu.scores };
}

/** A place whose registered menu has one meal with the given score. */
export function createScoredPlace(name, score, options) {
  return createPlaceWithMenu(name, createMenu([createDish(`${name} meal`, score)]), options);
}

export function createHintedPlace(name, hintScore, options) {
  return { ...createUnscoredPlace(name, options), hint: createDish(`${name} hint`, hintScore) };
}

export const getPlaceNames = (entries) => entries.map(({ place }) => place.name);
