import { splitMenu } from '@/domain/matching/splitMenu';

test.each([
  [
    'slashes, commas and line breaks',
    '국밥 / 수육, 순대\r\n냉면',
    ['국밥', '수육', '순대', '냉면'],
  ],
  ['<br> and middle dots', '국밥<br>수육<BR />순대·냉면', ['국밥', '수육', '순대', '냉면']],
  [
    'a closing 등 or 외',
    '국밥 등\n수육 외\n순대등\n냉면 외 12종',
    ['국밥', '수육', '순대', '냉면'],
  ],
  ['등 and 외 inside a dish', '등심 / 등갈비 / 참외', ['등심', '등갈비', '참외']],
  ['either won sign', '국밥 ￦9,500\n수육 ₩28,000 / 38,000', ['국밥', '수육']],
  [
    'prices as the only separator',
    '국밥 9,500원 수육 2만8천원 순대 7000',
    ['국밥', '수육', '순대'],
  ],
  ['a range of prices', '수육 - ₩28,000~38,000', ['수육']],
  ['prices in brackets', '국밥(9,500원), 수육(소 28,000/대 38,000)', ['국밥', '수육(소/대)']],
  [
    'numbers that are no price',
    '1900 버거, 족발 1,200g, 통닭 1/2마리',
    ['1900 버거', '족발 1,200g', '통닭 1/2마리'],
  ],
  [
    'separators inside brackets',
    '냉면(물/비빔), 찜닭 [소, 대]',
    ['냉면(물/비빔)', '찜닭 [소, 대]'],
  ],
  ['a bracket left open', '국밥(특, 수육', ['국밥(특', '수육']],
  ['a shared head word', '수육, 물/비빔막국수', ['수육', '물/비빔막국수']],
  ['combinations', '국밥+수육 / 빵&커피', ['국밥+수육', '빵&커피']],
  [
    'sizes of one dish',
    '족발 소/중/대, 족발(특대), 족발大, 만두 5개/10개',
    ['족발 소', '만두 5개'],
  ],
  ['a dish given twice', '돈까스\n돈 가스 / Latte / LATTE', ['돈까스', 'Latte']],
  ['kinds of one dish', '냉면(물), 냉면(비빔)', ['냉면(물)', '냉면(비빔)']],
  ['a remark', '국밥 ※ 주말, 공휴일 제외', ['국밥']],
  [
    'full-width marks and decomposed Hangul',
    '국밥，수육／순대'.normalize('NFD'),
    ['국밥', '수육', '순대'],
  ],
  ['nothing but a price', ' 45,000 / ', []],
])('splits a menu with %s', (_, text, dishes) => {
  expect(splitMenu(text)).toEqual(dishes);
});
