import { lookUp } from '@/domain/places/survey';

import { createPlace } from '../support/places';
import { createSourceLists, createTileSurvey } from '../support/surveys';

const getSourceIds = ({ places }) => places.map(({ sourceIds }) => sourceIds).sort();

const store = createPlace('솔바람식당', { id: 'store:1' });

describe('createSurvey', () => {
  test('includes the places of every source', () => {
    const survey = createTileSurvey({
      stores: createSourceLists([store]),
      tour: createSourceLists([createPlace('돌담집', { id: 'tour:1' })]),
      cities: createSourceLists([createPlace('파도국밥', { id: 'busan:1' })]),
    });
    expect(getSourceIds(survey)).toEqual([['busan:1'], ['store:1'], ['tour:1']]);
  });

  test.each([
    ['tour', 'tour:1'],
    ['cities', 'busan:1'],
  ])('clips the region-wide %s list to the bounds', (source, id) => {
    const distantPlace = createPlace('돌담집', { id, northM: 5000 });
    expect(createTileSurvey({ [source]: createSourceLists([distantPlace]) }).places).toEqual([]);
  });

  test('merges a place that two sources list', () => {
    const survey = createTileSurvey({
      stores: createSourceLists([store]),
      tour: createSourceLists([createPlace(store.name, { id: 'tour:1' })]),
    });
    expect(getSourceIds(survey)).toEqual([['tour:1', 'store:1']]);
  });

  test('deduplicates a store that two adjacent tiles list', () => {
    const listing = { items: [store], skippedIds: [] };
    const stores = { lists: [listing, structuredClone(listing)], isComplete: true };
    expect(getSourceIds(createTileSurvey({ stores }))).toEqual([['store:1']]);
  });

  test('includes the loaded places of an incomplete source', () => {
    const survey = createTileSurvey({ stores: createSourceLists([store], { isComplete: false }) });
    expect(survey.places).toEqual([store]);
  });
});

describe('lookUp', () => {
  test('prefers a match by id to a match by name', () => {
    const sameName = createPlace(store.name, { id: 'store:2' });
    const sameId = createPlace('돌담집', { id: store.id, eastM: 50 });
    const survey = createTileSurvey({ stores: createSourceLists([sameName, sameId]) });
    expect(lookUp(store, survey)).toEqual(sameId);
  });

  test('returns unknown for a place outside the bounds', () => {
    expect(lookUp(createPlace('돌담집', { northM: 5000 }), createTileSurvey())).toBe('unknown');
  });

  test('returns unknown near the edge, where an adjacent tile may list the place', () => {
    expect(lookUp(createPlace('돌담집', { northM: 550 }), createTileSurvey())).toBe('unknown');
  });
});
