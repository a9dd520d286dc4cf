import * as fc from 'fast-check';

import { groupIntoPins, pinKindOf, pinOfPlace } from '@/domain/nearby/pins';

import { offsetBy } from '../../../dev/sample/rows';
import { range } from '../cache/records';
import {
  createDish,
  createMenu,
  createUnmatchedDish,
  GENERAL,
  HYPERTENSION,
} from '../support/dishes';
import {
  createHintedPlace,
  createPlaceWithMenu,
  createScoredPlace,
  createUnscoredPlace,
  getPlaceNames,
  ORIGIN,
} from '../support/places';
import { assertProperty } from '../support/properties';

const isNeverStarred = () => false;

/** A view with its south-west corner `offsetM` east and north of ORIGIN. */
function createView(widthM, heightM, offsetM = 0) {
  const southWest = offsetBy(ORIGIN, offsetM, offsetM);
  const northEast = offsetBy(ORIGIN, offsetM + widthM, offsetM + heightM);
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

/** 2,000 places in a 40 by 50 grid that reaches every edge of the view. */
function fillView({ south, west, north, east }) {
  return range(2000).map((index) =>
    createUnscoredPlace(`place ${index}`, {
      lng: west + ((east - west) * (index % 40)) / 39,
      lat: south + ((north - south) * Math.floor(index / 40)) / 49,
    }),
  );
}

const VIEW = createView(900, 1600);

describe('grouping', () => {
  test('a full view has 40 to 110 pins at any zoom, offset and phone aspect ratio', () => {
    const anyView = fc
      .tuple(
        fc.integer({ min: 100, max: 20_000 }),
        fc.integer({ min: 100, max: 230 }),
        fc.nat(5000),
      )
      .map(([widthM, heightPercent, offsetM]) =>
        createView(widthM, (widthM * heightPercent) / 100, offsetM),
      );
    assertProperty(
      fc.property(anyView, (view) => {
        const pinCount = groupIntoPins(fillView(view), view, isNeverStarred).length;
        expect(pinCount).toBeGreaterThanOrEqual(40);
        expect(pinCount).toBeLessThanOrEqual(110);
      }),
      50,
    );
  });

  test('every place belongs to exactly one pin', () => {
    const places = fillView(VIEW);
    const members = groupIntoPins(places, VIEW, isNeverStarred).flatMap((pin) => pin.places);
    expect(getPlaceNames(members).sort()).toEqual(getPlaceNames(places).sort());
  });

  test('places at one point share a pin, and a distant place has its own', () => {
    const places = [
      createUnscoredPlace('first floor'),
      createUnscoredPlace('distant', { northM: 500 }),
      createUnscoredPlace('second floor'),
    ];
    const pins = groupIntoPins(places, VIEW, isNeverStarred);
    expect(pins.map((pin) => getPlaceNames(pin.places))).toEqual([
      ['first floor', 'second floor'],
      ['distant'],
    ]);
  });

  test('a pan does not change the lead places', () => {
    const places = fillView(VIEW);
    const getLeadNames = (view) =>
      groupIntoPins(places, view, isNeverStarred).map(({ lead }) => lead.place.name);
    expect(getLeadNames(createView(900, 1600, 70))).toEqual(getLeadNames(VIEW));
  });
});

describe('the lead place of a pin', () => {
  const PLACES = {
    starred: createUnscoredPlace('starred'),
    registered: createScoredPlace('registered', 20),
    chain: createPlaceWithMenu('chain', createMenu([createDish('tea', 90)], 'brand')),
    hinted: createHintedPlace('hinted', 100),
    unscored: createUnscoredPlace('unscored'),
  };
  const isStarred = ({ name }) => name === 'starred';
  const getLeadName = (places) => groupIntoPins(places, VIEW, isStarred)[0].lead.place.name;

  test.each([
    ['starred', 'registered'],
    ['registered', 'chain'],
    ['chain', 'hinted'],
    ['hinted', 'unscored'],
  ])('is the %s place before the %s place, in either input order', (expected, other) => {
    expect(getLeadName([PLACES[expected], PLACES[other]])).toBe(expected);
    expect(getLeadName([PLACES[other], PLACES[expected]])).toBe(expected);
  });

  test('does not change when two places swap scores', () => {
    const leadName = getLeadName([createScoredPlace('a', 10), createScoredPlace('b', 95)]);
    expect(getLeadName([createScoredPlace('a', 95), createScoredPlace('b', 10)])).toBe(leadName);
  });
});

describe('pinKindOf', () => {
  test.each([
    ['a score of 75', 'safe', createScoredPlace('a', 75)],
    ['a score of 55', 'moderate', createScoredPlace('a', 55)],
    ['a score of 54', 'caution', createScoredPlace('a', 54)],
    ['a hint of 60', 'hint-moderate', createHintedPlace('a', 60)],
    ['no menu', 'unscored', createUnscoredPlace('a')],
    ['no match', 'unscored', createPlaceWithMenu('a', createMenu([createUnmatchedDish('b')]))],
    ['a pending menu', 'waiting', createUnscoredPlace('a', { status: 'menuWaiting' })],
    ['a pending table', 'waiting', createUnscoredPlace('a', { status: 'tableWaiting' })],
  ])('maps %s to %s', (_description, expected, rated) => {
    expect(pinKindOf(rated, GENERAL)).toBe(expected);
  });

  test('uses the active concern', () => {
    const menu = createMenu([createDish('stew', 80, { hypertension: 57 })]);
    expect(pinKindOf(createPlaceWithMenu('a', menu), HYPERTENSION)).toBe('moderate');
  });
});

describe('pinOfPlace', () => {
  const places = [createScoredPlace('scored', 80), createUnscoredPlace('selected')];
  const pins = groupIntoPins(places, VIEW, isNeverStarred);

  test('returns the pin with the selected place as its lead', () => {
    expect(pinOfPlace(pins, 'store:selected')).toEqual({ lead: places[1], places });
  });

  test.each([null, 'store:absent'])('returns null for the id %s', (placeId) => {
    expect(pinOfPlace(pins, placeId)).toBeNull();
  });
});
