import type { Category } from '@/domain/places/types';

function anyOf(...lines: string[]): RegExp {
  return new RegExp(lines.join(' ').replace(/ /g, '|'), 'i');
}

// Not 형제과메기, 국제과학관, a dumpling shop's 찐빵, or 점빵, an old word for any shop.
const BAKERY_NAME = anyOf(
  '베이커리 제과(?![메학일]) 과자점 과자공방 브레드 베이글 도넛 (?<![찐점빵])빵(?!빵)',
  '(?<![팬핫])케이크 파티[세쓰스]리 [블불]랑[제저]리 bakery bread',
);
const CAFE_NAME = anyOf(
  '[카까]페(?!테리아) 커피 로스터[리스] 다방 찻집 디저트 젤라[또토] caf[eé]\\b coffee',
);

const BAKED = anyOf(
  '(?<![찐꽃])빵 바게트 크[루로][아와]상 치아바타 베이글 도넛 스콘 맘모스 크럼블 카스테라',
  '(?<![팬핫])케이크 타르트 마들렌 휘낭시에 [까카][눌늘]레 몽블랑 밀푀유(?!\\s*나베) 구움과자',
);
const CAFE_FARE = anyOf(
  '커피 아메리카노 에스프레소 라[떼테] 카푸치노 핸드드립 블렌드',
  '빙수 말차 홍차 허브차 밀크티 스무디 우유(?![가-힣])',
);

export function categoryFromName(name: string): Category | null {
  if (BAKERY_NAME.test(name)) return 'bakery';
  return CAFE_NAME.test(name) ? 'cafe' : null;
}

function categoryOfDish(dish: string): Category | null {
  if (CAFE_FARE.test(dish)) return 'cafe';
  return BAKED.test(dish) ? 'bakery' : null;
}

/** Takes the first dish or any two, since many a restaurant also lists coffee or a bread. */
export function categoryFromMenu(menuText: string): Category {
  const kinds = menuText.split(/[\n/,]/).map(categoryOfDish);
  const repeated = kinds.find((kind, index) => kind && kinds.lastIndexOf(kind) > index);
  return kinds[0] ?? repeated ?? 'restaurant';
}
