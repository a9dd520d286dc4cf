import type { Words } from '../words';

/** Each line holds the names of one chain. Whichever the table uses stands for the others. */
export const BRAND_NAMES: readonly Words[] = [
  '7번가피자 칠번가피자 세븐번가피자',
  'bhc bhc치킨 비에이치씨 비에이치시 비에치씨',
  'kfc 케이에프씨 케이에프시',
  '굽네치킨 굽네',
  '달콤 달콤커피 dalkomm',
  '던킨도너츠 던킨도넛 던킨 dunkin',
  '드롭탑 카페드롭탑',
  '뚜레쥬르 뚜레주르',
  '매머드익스프레스 매머드커피 메머드커피 메머드익스프레스',
  '맥도날드 mcdonald',
  '메가커피 메가엠지씨 메가mgc커피 메가엠지시',
  '배스킨라빈스 베스킨라빈스 배스킨로빈스 베스킨로빈스',
  '비비큐 bbq bbq치킨 비비큐치킨',
  '스타벅스 starbucks',
  '써브웨이 서브웨이 subway',
  '아임일리터 아이엠일리터 아임1리터',
  '엔제리너스 엔젤리너스',
  '오구쌀피자 59쌀피자 오구피자 59피자',
  '오르새피자 피자오르새',
  '요거트아이스크림의정석 요거트아이스크림정석 요아정',
  '이디야 이디야커피 ediya',
  '임실n치즈피자 임실엔치즈피자',
  '지정환피자 지정환임실',
  '송사부수제쌀고로케 송사부',
  '카페루앤비 루앤비',
  '카페봄봄 봄봄카페',
  '카페띠아모 띠아모',
  '컴포즈커피 컴포즈',
  '크리스피크림도넛 크리스피크림',
  '탐앤탐스 탐엔탐스',
  '투썸플레이스 투썸',
  '파리바게뜨 파리바게트',
  '파스쿠찌 파스쿠치 파스구찌',
  '피자알볼로 알볼로피자',
  '호식이두마리치킨 호식이치킨 호식이두마리',
];

/** Brands that are also everyday words: they count alone, or before a branch that ends in 점. */
export const EVERYDAY_BRANDS: Words = '달콤';

/** Long brands that can still turn up inside another name, so they have to open the shop's. */
export const OPENING_BRANDS: Words =
  '커피베이 커피마마 청년피자 뉴욕버거 네오피자 비스트로피자 bbq치킨 비비큐치킨';

/** Names that open like a brand and are not it. */
export const NOT_BRANDS: Words = '커피베이커리 커피베이스 커피빈스 커피빈즈';

/** May come before a brand in a registered name. */
export const COMPANY_WORDS: Words = '주식회사 유한회사 주 유 한국 비알코리아 비알 비케이알 카페';

/** On a sign these name a kind of shop, one part of a meal, or nothing to eat at all. */
export const NOT_HINTS: Words = `
  한우 안심 안창 갈매기 맘모스 파운드 소보로 펜네 산자 약식 유과 다식 미음 경단 만주 라구 빠네 교자 오삼
  소면 온면 방어 농어 계탕 어탕 탕국 김국 무국 무밥 항정 목심 티본 살치 꽃살 감튀 비냉
  깍두기 쌈장 기름장 누룽지 공기밥 쌀밥 콩밥 찰밥 보리밥 계란후라이`;

/** Blanked before a sign is read, or 김치전문점 would sell 김치전 and 신라면옥 라면. */
export const SIGN_WORDS: Words = '전문 면옥 밥상 상회 창업 살롱 함박꽃 베가스';

/** Looked for on signs besides the everyday dishes: a head word, and chains' products. */
export const SIGN_DISHES: Words = '가스 호두과자 티라미수 브리또';
