import type { WordTable } from '../words';

import { NO_DISH } from './headWords';

/** Made with syrup or preserve, and so nothing like a plain leaf tea. */
const SWEET_TEAS: WordTable = {
  유자차: '유자',
  자몽차: '자몽',
  레몬차: '레몬',
  청귤차: '귤',
  한라봉차: '한라봉',
  생강차: '생강 진저',
  대추차: '대추',
  오미자차: '오미자',
  사과차: '사과 애플',
};

const TEAS: WordTable = {
  ...SWEET_TEAS,
  얼그레이: '얼그레이',
  캐모마일: '캐모마일 허브 국화',
  페퍼민트: '민트',
  루이보스: '루이보스',
  히비스커스: '히비스커스',
  우롱티: '우롱',
};

const SWEET_COFFEES: WordTable = {
  아인슈페너: '크림',
  [NO_DISH]: '오렌지 자몽 레몬 꿀 허니 바닐라 헤이즐넛 카라멜 초코 카카오 흑당 연유 돌체',
};

const LATTES: WordTable = {
  바닐라라떼: '바닐라',
  녹차라떼: '녹차',
  흑임자라떼: '흑임자',
  초코라떼: '초코',
  카라멜라떼: '카라멜 버터스카치',
  연유라떼: '연유',
  곡물라떼: '인절미 미숫 콩가루',
  아이스크림라떼: '아이스크림 아포가토',
  카페모카: '모카',
  밀크티: '밀크티 홍차 블랙티 얼그레이',
  크림라떼: '크림',
  두유카페라떼: '두유 소이 오트 귀리',
};

/** Head words of drinks, bread and sweets, read as those of headWords.ts are. */
export const CAFE_HEAD_WORDS: Readonly<Record<string, WordTable>> = {
  차: TEAS,
  티: TEAS,
  홍차: SWEET_TEAS,
  녹차: SWEET_TEAS,
  얼그레이: SWEET_TEAS,
  캐모마일: SWEET_TEAS,
  히비스커스: SWEET_TEAS,
  아메리카노: SWEET_COFFEES,
  콜드브루: SWEET_COFFEES,
  에스프레소: SWEET_COFFEES,
  카페라떼: LATTES,
  크림라떼: LATTES,
  커피: {
    아인슈페너: '크림',
    연유라떼: '연유 베트남',
    카페라떼: '밀크 우유',
    바닐라라떼: '바닐라',
    아메리카노: '드립 필터 filter 브루 사이폰 원두 블렌 싱글',
  },
  우유: { 딸기라떼: '딸기', 초코라떼: '초코' },
  요거트: { 플레인요거트: '요거트' },

  빵: { 단팥빵: '팥', 크림빵: '크림', 마늘빵: '마늘 갈릭' },
  브레드: { 허니브레드: '허니' },
  바게트: { 마늘바게트: '마늘 갈릭' },
  케이크: { 티라미수: '티라미수', 치즈케이크: '치즈', 초코케이크: '초코 가나슈' },
  토스트: { 햄치즈토스트: '햄 베이컨 에그 계란' },
  파이: {},
};
