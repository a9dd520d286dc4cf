import { standInFor } from '@/domain/matching/dishBook';
import { CAFE_HEAD_WORDS } from '@/domain/matching/knowledge/cafeHeadWords';
import { KINDS_BY_ENDING } from '@/domain/matching/knowledge/dishKinds';
import { HEAD_WORDS } from '@/domain/matching/knowledge/headWords';
import * as ingredients from '@/domain/matching/knowledge/ingredients';
import { LEAST_SODIUM } from '@/domain/matching/knowledge/rows';
import * as similarDishes from '@/domain/matching/knowledge/similarDishes';
import { SPELLINGS } from '@/domain/matching/knowledge/spellings';
import { SYNONYMS } from '@/domain/matching/knowledge/synonyms';
import { dishKey } from '@/domain/matching/normalise';
import { listOf } from '@/domain/matching/words';

const { SIMILAR_DISHES } = similarDishes;

test('the tables use the standard spellings, or their words would never be met', () => {
  const tables = [
    Object.keys(SPELLINGS),
    SYNONYMS,
    similarDishes,
    HEAD_WORDS,
    CAFE_HEAD_WORDS,
    ingredients,
    KINDS_BY_ENDING,
    LEAST_SODIUM,
  ];
  const words = JSON.stringify(tables).match(/[가-힣]+/g);
  expect(words.filter((word) => dishKey(word) !== word)).toEqual([]);
});

test.each(Object.entries({ SPELLINGS, SYNONYMS, SIMILAR_DISHES }))(
  '%s lists no word twice',
  (_, table) => {
    const words = Object.values(table).flatMap(listOf);
    expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([]);
  },
);

test('no chain of stand-ins goes round in a circle', () => {
  const dishes = Object.keys(SIMILAR_DISHES);
  const endless = dishes.filter((dish) => dishes.reduce((name) => name && standInFor(name), dish));
  expect(endless).toEqual([]);
});
