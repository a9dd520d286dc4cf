import { createStar, reviseStars, starredTest } from '@/domain/places/stars';

import { createDetails, createPlace } from '../support/places';
import { createSourceLists, createTileSurvey } from '../support/surveys';

const NAME = '솔바람식당';
const CREATED_AT = new Date('2026-10-10T03:00:00.000Z');

const starPlace = (id, fields) => createStar(createPlace(NAME, { id, ...fields }), CREATED_AT);
const reviseStar = (star, sources) => reviseStars([star], createTileSurvey(sources));

test('a new star stores its place, menu and creation time', () => {
  expect(starPlace('tour:1', { details: createDetails('비빔밥') })).toMatchObject({
    createdAt: '2026-10-10T03:00:00.000Z',
    isDelisted: false,
    place: { name: NAME, details: { menuText: '비빔밥' } },
  });
});

test.each([
  [['tour:1'], true],
  [['store:2'], true],
  [['busan:3', 'store:2'], true],
  [['store:1'], false],
])('a star on tour:1 and store:2 matches the source ids %j: %s', (sourceIds, expected) => {
  const isStarred = starredTest([starPlace('tour:1', { sourceIds: ['tour:1', 'store:2'] })]);
  expect(isStarred(createPlace(NAME, { id: sourceIds[0], sourceIds }))).toBe(expected);
});

describe.each([
  ['stores', 'store:1', 'store:2'],
  ['tour', 'tour:1', 'tour:2'],
  ['cities', 'busan:1', 'busan:2'],
])('a star from the %s source', (source, id, otherId) => {
  const star = starPlace(id);
  const delistedStar = { ...star, isDelisted: true };
  const reviseWithList = (items, options) =>
    reviseStar(star, { [source]: createSourceLists(items, options) });

  test('is delisted when a complete list lacks its id and its name', () => {
    expect(reviseWithList([createPlace('돌담집', { id: otherId })])).toEqual([delistedStar]);
  });

  test('is delisted when its name is listed only 400 m away', () => {
    expect(reviseWithList([createPlace(NAME, { id: otherId, northM: 400 })])).toEqual([
      delistedStar,
    ]);
  });

  test('is delisted when the only skipped row has another id', () => {
    expect(reviseWithList([], { skippedIds: [otherId] })).toEqual([delistedStar]);
  });

  test('is unchanged by an incomplete list', () => {
    expect(reviseWithList([], { isComplete: false })).toEqual([]);
  });

  test.each([id, null])('is unchanged when a row with the id %s was skipped', (skippedId) => {
    expect(reviseWithList([], { skippedIds: [skippedId] })).toEqual([]);
  });

  test('is unchanged when the list has an equal record', () => {
    const reorderedPlace = Object.fromEntries(Object.entries(star.place).reverse());
    expect(reviseWithList([reorderedPlace])).toEqual([]);
  });

  test('takes the new id of a nearby place with its name', () => {
    const place = createPlace(NAME, { id: otherId, eastM: 20 });
    expect(reviseWithList([place])).toEqual([{ ...star, place }]);
  });

  test('takes the new name of the place with its id', () => {
    const place = createPlace('돌담집', { id });
    expect(reviseWithList([place])).toEqual([{ ...star, place }]);
  });
});

describe('a delisted star', () => {
  const star = starPlace('store:1');
  const delistedStar = { ...star, isDelisted: true };

  test('is not revised again while its place is absent', () => {
    expect(reviseStar(delistedStar)).toEqual([]);
  });

  test('is listed again when its place returns', () => {
    expect(reviseStar(delistedStar, { stores: createSourceLists([star.place]) })).toEqual([star]);
  });
});

describe('a star on a merged place', () => {
  const star = starPlace('tour:1', { sourceIds: ['tour:1', 'store:2'] });

  test('is delisted when both complete lists lack it', () => {
    expect(reviseStar(star)).toEqual([{ ...star, isDelisted: true }]);
  });

  test.each(['tour', 'stores'])('is unchanged while the %s list is incomplete', (source) => {
    expect(reviseStar(star, { [source]: createSourceLists([], { isComplete: false }) })).toEqual(
      [],
    );
  });

  test('stays listed when one source still has it', () => {
    const place = createPlace(NAME, { id: 'store:2' });
    expect(reviseStar(star, { stores: createSourceLists([place]) })).toEqual([{ ...star, place }]);
  });
});

describe('a star on a tourism place with a saved menu', () => {
  const star = starPlace('tour:1', { details: createDetails('비빔밥') });
  const reviseWithFields = (fields) =>
    reviseStar(star, { tour: createSourceLists([createPlace(NAME, { id: 'tour:1', ...fields })]) });

  test('keeps the menu while the current one has not loaded', () => {
    const [revised] = reviseWithFields({ addressText: '밥길로 2' });
    expect(revised.place).toMatchObject({
      addressText: '밥길로 2',
      details: { menuText: '비빔밥' },
    });
  });

  test('takes the current menu once it has loaded', () => {
    const [revised] = reviseWithFields({ details: createDetails('냉면') });
    expect(revised.place.details.menuText).toBe('냉면');
  });

  test('is not delisted when the place has moved out of the surveyed bounds', () => {
    expect(reviseWithFields({ northM: 5000 })).toEqual([]);
  });
});
