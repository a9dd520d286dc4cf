import { contentIdOf, isMenuPending, makeSourceId, sourceOf } from '@/domain/places/sourceIds';

import { createDetails, createPlace } from '../support/places';

test('sourceOf returns the source when the provider id contains a colon', () => {
  expect(sourceOf(makeSourceId('store', 'tour:1'))).toBe('store');
});

test.each([
  [['tour:101'], '101'],
  [['busan:7', 'tour:101'], '101'],
  [['store:101'], null],
])('the source ids %j have the content id %j', (sourceIds, expected) => {
  expect(contentIdOf(createPlace('솔바람', { sourceIds }))).toBe(expected);
});

test.each([
  ['a tourism place without details', true, { id: 'tour:1' }],
  ['a tourism place with an empty menu', false, { id: 'tour:1', details: createDetails('') }],
  ['a store listing', false, { id: 'store:1' }],
])('isMenuPending for %s is %s', (_description, expected, fields) => {
  expect(isMenuPending(createPlace('솔바람', fields))).toBe(expected);
});
