import { basisLines, verdict } from '@/components/place/wording';
import { concernLabel, dishCaveats, menuCaveats } from '@/components/score/wording';
import { createI18n } from '@/i18n/createI18n';

import {
  BOTH_CONCERNS,
  createDish,
  createMenu,
  createUnmatchedDish,
  GENERAL,
  HYPERTENSION,
} from '../support/dishes';
import { createHintedPlace, createPlaceWithMenu, createUnscoredPlace } from '../support/places';

const { t } = createI18n('en');
const getTexts = (caveats) => caveats.map(({ text }) => text);

test.each([
  [BOTH_CONCERNS, { hypertension: 57, diabetes: 80 }, 'lowest: Hypertension'],
  [BOTH_CONCERNS, { hypertension: 80, diabetes: 57 }, 'lowest: Diabetes'],
  [BOTH_CONCERNS, { hypertension: 57, diabetes: 57 }, 'lowest: Hypertension and Diabetes'],
  [HYPERTENSION, { hypertension: 80, diabetes: 57 }, 'Hypertension'],
])('the concerns %j with the scores %j are labelled %j', (concerns, scores, expected) => {
  expect(concernLabel(t, { general: 72, ...scores }, concerns)).toBe(expected);
});

describe('caveats', () => {
  test.each([
    ['High sodium · 98% of a day', { vector: [1964, 0, 0, 0, 0] }],
    ['Sodium unknown', { vector: [null, 0, 0, 0, 0] }],
    ['A snack, judged against a whole meal', { course: 'drink' }],
  ])('of a dish include %j', (expected, options) => {
    const { match } = createDish('dish', 80, options);
    expect(getTexts(dishCaveats(t, match, HYPERTENSION))).toEqual([expected]);
  });

  test('of a soup salted at the table say that the salt is not counted', () => {
    const match = { ...createDish('설렁탕', 90).match, isSaltedAtTable: true };
    expect(getTexts(dishCaveats(t, match, GENERAL))).toEqual([
      'Salt added at the table is not counted',
    ]);
  });

  test('of a shop that sells snacks include the snack note', () => {
    const menu = createMenu([createDish('doughnut', 91, { course: 'sweet' })]);
    expect(getTexts(menuCaveats(t, menu, GENERAL))).toEqual([
      'A snack, judged against a whole meal',
    ]);
  });
});

describe('basisLines', () => {
  test('states the menu origin, the scored count and the range', () => {
    const menu = createMenu([
      ...[60, 72, 85].map((score) => createDish('scored', score)),
      createUnmatchedDish('first special'),
      createUnmatchedDish('second special'),
    ]);
    expect(basisLines(t, createPlaceWithMenu('솔바람', menu), GENERAL)).toEqual([
      'Registered menu',
      '3 of 5 dishes scored · from 60 to 85',
    ]);
  });

  test('states a hint with its typical score', () => {
    const rated = { ...createUnscoredPlace('옥이네칼국수'), hint: createDish('칼국수', 60) };
    expect(basisLines(t, rated, GENERAL)).toEqual([
      'No menu listed. Its name suggests 칼국수: typically 60',
    ]);
  });

  test('states that no menu is listed', () => {
    expect(basisLines(t, createUnscoredPlace('솔바람'), GENERAL)).toEqual(['No menu listed']);
  });
});

describe('verdict', () => {
  test.each([
    ['noMenu', 'Not scored'],
    ['nothingScored', 'Not scored'],
    ['menuWaiting', 'Menu not loaded yet'],
    ['tableWaiting', 'Waiting for the nutrition table'],
  ])('for the status %s is %j', (status, expected) => {
    expect(verdict(t, createUnscoredPlace('솔바람', { status }), GENERAL)).toBe(expected);
  });

  test('for a place with a hint is "Not scored"', () => {
    expect(verdict(t, createHintedPlace('옥이네칼국수', 60), GENERAL)).toBe('Not scored');
  });
});
