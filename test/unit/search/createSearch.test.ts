import { LIMITS } from '@/domain/limits';
import { createSearch } from '@/domain/search/createSearch';
import { prepareForSearch } from '@/domain/search/prepareForSearch';

function expectFound(query, name) {
  expect(createSearch(query).matchesName(name)).toBe(true);
  expect(createSearch(query).matchesDish(name, null)).toBe(true);
}

function expectMissed(query, name) {
  expect(createSearch(query).matchesName(name)).toBe(false);
  expect(createSearch(query).matchesDish(name, null)).toBe(false);
}

describe('a query', () => {
  it.each(['', '  ', '\u3000', '\u200b'])('is no search when blank: %j', (query) => {
    expect(createSearch(query)).toBeNull();
  });

  it('finds nothing past the length limit', () => {
    const name = '밥'.repeat(LIMITS.searchLength + 1);
    expectFound(name.slice(1), name);
    expectMissed(name, name);
  });

  it.each([
    ['(2인)', '전골(2인)'],
    ['1++', '한우 1++ 등심'],
    ['[', '[신메뉴] 국수'],
    ['\\', '국수 \\5000'],
  ])('takes %s as text', expectFound);

  it.each(['.*', '국.', '[가-힣]', '밥|국', '^', 'g*'])('does not run %s as a pattern', (query) =>
    expectMissed(query, '국수'),
  );
});

describe('in Korean', () => {
  it.each([
    ['비빔 밥', '돌솥비빔밥'],
    ['돌솥비빔', '돌솥 비빔밥'],
    ['죽비빔밥', '순이네 죽&비빔밥'],
    ['비빔밥'.normalize('NFD'), '비빔밥'],
    ['비빔밥', '비빔밥'.normalize('NFD')],
    ['ＡＢＣ치킨', 'abc 치킨'],
    ['abc치', 'ＡＢＣ치킨'],
    ['ㅂㅂㅂ', '산채 비빔밥'],
    ['\u1107\u1107\u1107', '비빔밥'],
    ['비ㅂㅂ', '비빔밥'],
    ['빕ㅂ', '비빔밥'],
    ['갋ㅌ', '갈비탕'],
    ['ㅋㄳ', '칼국수'],
    ['빕', '비빔밥'],
    ['비비', '비빔밥'],
    ['비빔ㅂ', '비빔밥'],
    ['도', '돼지국밥'],
    ['달', '닭갈비'],
    ['갋', '갈비'],
    ['냉ㅁㆍ', '냉면'],
    ['돈까스', '왕돈가스'],
    ['돈가스', '치즈 돈카츠'],
    ['자장며', '짜장면'],
    ['모듬까스', '모둠가스'],
    ['쭈꾸미ㅂ', '주꾸미볶음'],
  ])('%s finds %s', expectFound);

  it.each([
    ['도가스', '돈가스'],
    ['달갈비', '닭갈비'],
    ['감자', '가마자리'],
    ['국', '굴'],
    ['ㅂㅂㅂ', '볶음밥'],
    ['밥비빔', '비빔밥'],
  ])('%s does not find %s', expectMissed);

  it('finds a dish by the name of its match', () => {
    expect(createSearch('제육').matchesDish('돼지 두루치기', '제육볶음')).toBe(true);
  });
});

describe('in Latin letters', () => {
  it.each([
    ['cold noodles', '냉면'],
    ['Noodle COLD', '물냉면'],
    ['col noo', '비빔냉면'],
    ['stews', '된장찌개'],
    ['sandwiches', '샌드위치'],
    ['pastries', '페이스트리'],
    ['hotpot', '만두전골'],
    ['donuts', '도넛'],
    ['chicken', '순이네 치킨'],
    ['bibimbap', '돌솥비빔밥'],
    ['bibim bap', '비빔밥'],
    ['bibim-bab', '비빔밥'],
    ['kimchi', '김치찌개'],
    ['gimchi jigae', '김치찌개'],
    ['kimbap', '김밥마당'],
    ['tteokbokki', '떡볶이'],
    ['ddukbokki', '떡볶이'],
    ['soondubu', '순두부'],
    ['samgyupsal', '삼겹살'],
    ['naengmyeon', '물냉면'],
    ['mullaengmyeon', '물냉면'],
    ['gyeongbokgung', '경복궁'],
    ['moon', 'BLUEMOON'],
    ['café', 'CAFÉ 달'],
  ])('%s finds %s', expectFound);

  it.each([
    ['ice', '볶음밥'],
    ['ice', 'Rice House'],
    ['ham', '참치'],
    ['cold noodles', '칼국수'],
    ['ribs', '꽃등심'],
    ['duck', '오리지널 버거'],
    ['pork', '오리보쌈'],
    ['constructor', '국수'],
  ])('%s does not find %s', expectMissed);

  it('mixes English with romanised words', () => {
    expect(createSearch('seafood kalguksu').matchesDish('해물칼국수', null)).toBe(true);
    expect(createSearch('Gyeongbokgung Palace').matchesName('경복궁')).toBe(true);
    expect(createSearch('Gyeongbokgung Palace').matchesName('덕수궁')).toBe(false);
  });

  it('does not find a dish by the meat of a similar one', () => {
    expect(createSearch('pork').matchesDish('오리주물럭', '제육볶음')).toBe(false);
  });

  it('prepares in slices, and then finds the same', async () => {
    const pause = jest.fn(async () => {});
    await prepareForSearch({ names: ['달빛만두'], dishNames: ['꿩만두', '잣죽'] }, pause);
    expect(pause).toHaveBeenCalledTimes(3);
    expectFound('dumpling', '꿩만두');
    expectMissed('dumpling', '잣죽');
  });
});
