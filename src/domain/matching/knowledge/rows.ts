import type { Words, WordTable } from '../words';

/** A row or family of the table, without spaces: names to use in place of those it suggests. */
export const ROW_NAMES: WordTable = {
  '낙지탕(맑은탕)': '낙지맑은탕',
  '제육(돼지고기수육)': '돼지고기수육',
  '커피(타먹는커피)': '믹스커피',
  '토스트(식빵)': '토스트',
  '완자전_소고기(동그랑땡/육원전)': '동그랑땡',
  '넙치(광어)회덮밥_양념장': '광어회덮밥',
  과ㆍ채주스: '주스',
  곱창볶음_돼지껍데기: '돼지껍데기볶음',
  닭찜_안동찜닭: '안동찜닭',
  '덮밥_돼지고기(제육)': '제육덮밥',
  돼지고기_머리고기: '머리고기',
  돼지불고기_삼겹살_오징어: '오삼불고기',
  된장찌개_우렁_강된장: '강된장',
  냉면_회냉면_홍어: '홍어회냉면',
  소보로빵_맘모스빵: '맘모스빵',
  소탕: '탕국',
  순대볶음_백순대: '백순대볶음',
  앙금빵_앙버터빵: '앙버터빵',
};

/** Rows that no kitchen serves: meal kits, and parts of a dish measured by themselves. */
export const UNSERVED_ROWS: Words = '간편조리세트 소금제외 _국물 _라면만 _김치만 _용기면';

/**
 * Dish: the least sodium, in mg per 100 g, that a restaurant's has. A row with less was measured
 * before salting or calculated from a bland recipe, and would flatter.
 */
export const LEAST_SODIUM: Readonly<Record<string, number>> = {
  곰탕: 60,
  닭백숙: 60,
  도가니탕: 60,
  사골국: 60,
  삼계탕: 60,
  설렁탕: 60,
  갈치찌개: 130,
  곱창전골: 130,
  깐풍기: 150,
  녹두빈대떡: 150,
  미트파스타: 150,
  탕수육: 150,
  피자: 250,
  굴비구이: 300,
  돼지갈비: 300,
};
