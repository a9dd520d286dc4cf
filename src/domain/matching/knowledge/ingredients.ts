import type { Words } from '../words';

// 소 by itself would also be found in 소금 and 채소, so beef is known by what follows it.
export const BEEF: Words = `
  한우 소고기 암소 와규 육우 비프 투뿔 차돌 우삼겹 양지 사태 소머리 소갈비 소생 소양념 소왕 소석 소등심 소불고기`;
export const PORK: Words =
  '돼지 퇘지 한돈 흑돈 백돈 포크 이베리코 삼겹 오겹 목살 목심 항정 제육 등갈비 쪽갈비 돈갈비 돈육';
export const CHICKEN: Words = '닭 치킨 오골계 영계';
export const SHELLFISH: Words = `
  해물 삼선 새우 오징어 낙지 문어 주꾸미 꽃게 홍게 대게 게살 크랩 랍스터 조개 바지락 백합 홍합 가리비 관자
  전복 꼬막`;
export const FISH: Words = `
  생선 고등어 갈치 삼치 꽁치 조기 굴비 가자미 임연수 장어 연어 참치 광어 넙치 우럭 도미 옥돔 민어 병어 전어 청어
  대구 동태 명태 황태 북어 코다리 아귀 가오리 홍어 메기 붕어 도루묵 도다리 서대 전갱이 복어 복찜`;

/** What makes a grill, braise or stir-fry a main dish and not a side. */
export const MAIN_INGREDIENTS: Words = `
  ${BEEF} ${PORK} ${CHICKEN} ${SHELLFISH} ${FISH}
  고기 갈비 오리 등심 안심 갈매기 곱창 대창 막창 내장 족발 수육 순대 스테이크 돈가스 유린기`;

/** Sides that stay the same dish whatever goes into them: 낙지파전 is still a 파전. */
export const FILLED_SIDES: Words =
  '전 빈대떡 회무침 계란찜 주먹밥 스프 잡채 육회 오믈렛 그라탕 고로케 핫도그';

/** The table has no row for these meats, and beef or pork would be a guess. */
export const UNLISTED_MEATS: Words =
  '양고기 양갈비 양다리 양등심 양삼겹 램갈비 램등심 염소 사슴 토끼고기 토끼탕 말고기 곰장어';
