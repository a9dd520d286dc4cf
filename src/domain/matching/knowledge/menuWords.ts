import type { Words } from '../words';

/** Dropped only where they stand alone, so 소고기, 순대 and 아이스크림 keep their syllables. */
export const SIZE_WORDS: Words = `
  대 중 소 특 특대 왕 왕특대 대자 중자 소자 대짜 중짜 소짜 보통 곱빼기 곱배기 미니 점보 라지 레귤러 스몰
  사이즈 반 반마리 한마리 한판 반판 조각 홀 인분 이상 기준 주문 가능 시가 싯가
  s m l r xl small medium large regular tall grande venti hot ice iced`;

/** Half a name, which shares its head word with what follows the slash: 물/비빔냉면. */
export const HALF_NAMES: Words = '물 비빔 냉 온 핫 아이스 간장 양념 소금 hot ice iced';

/** After a dish, these mean that it comes with more: the match is then only a similar dish. */
export const SET_WORDS: Words = `
  정식 한정식 백반 세트 셋트 set 코스 한상 밥상 반상 상차림 차림 정찬 도시락 콤보 플래터 플레이트
  무한리필 무한 오마카세 브런치 솥밥 돌솥밥 쌈밥 쌈`;

/** After a dish, these change nothing. */
export const CLOSING_WORDS: Words = `
  메뉴 요리 단품 특선 스페셜 모둠 모리아와세 점심 런치 디너 평일 주말 한마리 반마리 두마리 한판 한접시 한그릇
  대판 곱빼기 보통 특대 사이즈 추가 포장 매운맛 순한맛 보통맛 오리지널 오리지날 클래식 특수부위 특수 보틀
  디카페인 핫 hot ice iced mini 류`;

/** Before a dish, these praise it or name its source, and it is still the same dish. */
export const PLAIN_MODIFIERS: Words = `
  수제 원조 옛날 전통 정통 명품 특제 특선 일품 프리미엄 스페셜 스페셜티 시그니처 오리지널 오리지날 클래식 기본
  플레인 리얼 홈메이드 하우스 오늘의 유기농 국내산 국산 자연산 제주산 제주 시골 토종 한우 암소 한돈 흑돼지
  영양 보양 담양 언양 광양 한양 함양 밀양
  투뿔 숙성 숯불 참숯 직화 연탄 화덕 철판 돌판 뚝배기 가마솥 솥뚜껑 맷돌 수타 즉석 얼큰 매콤 매운 진한 맑은
  아이스 핫 따뜻한 디카페인 조각 접시 hot ice iced 생 왕 특 손 통 활 참`;

/** No dish name starts halfway through one of these: 전복찜 is not 복찜. */
export const WHOLE_WORDS: Words = `
  전복 메밀 한우 된장 육회 초계 나무 국물 섞어 채소 민어 문어 홍어 복어 방어 송어 붕어 장어 연어 광어`;
