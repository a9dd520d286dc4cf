import type { RegionCode } from '@/domain/geo/regions';
import type { Category } from '@/domain/places/types';

export const ORIGIN_NAMES = {
  1: '가정식(분석 함량)',
  2: '외식(프랜차이즈 등 업체 제공 영양정보)',
  3: '외식(분석함량)',
  4: '외식(재료량 기반 산출함량)',
  5: '초등학교급식(재료량 기반 산출 함량)',
  6: '중고등학교급식(재료량 기반 산출함량)',
  7: '산업체급식(재료량 기반 산출 함량)',
} as const;

export const INDUSTRIES = {
  restaurant: ['I20101', '백반/한정식'],
  soup: ['I20102', '국/탕/찌개류'],
  noodles: ['I20105', '국수/칼국수'],
  grill: ['I20107', '돼지고기 구이/찜'],
  chinese: ['I20201', '중국집'],
  japanese: ['I20301', '일식 회/초밥'],
  western: ['I20401', '경양식'],
  canteen: ['I20701', '구내식당'],
  bakery: ['I21001', '빵/도넛'],
  burger: ['I21004', '버거'],
  snacks: ['I21007', '김밥/만두/분식'],
  bar: ['I21103', '생맥주 전문'],
  cafe: ['I21201', '카페'],
} as const;
export type Industry = keyof typeof INDUSTRIES;

export const FOOD_CLASSES: Record<Category, string> = {
  restaurant: 'FD010100',
  bakery: 'FD030100',
  cafe: 'FD050100',
};

interface Province {
  name: string;
  code: string;
  /** One district stands for all. It is what tells Gwangju from South Jeolla. */
  district: string;
  areaCode: string;
}

export const PROVINCES: Record<RegionCode, Province> = {
  seoul: { name: '서울특별시', code: '11', district: '140', areaCode: '1' },
  busan: { name: '부산광역시', code: '26', district: '110', areaCode: '6' },
  daegu: { name: '대구광역시', code: '27', district: '110', areaCode: '4' },
  incheon: { name: '인천광역시', code: '28', district: '125', areaCode: '2' },
  gwangju: { name: '전남광주통합특별시', code: '12', district: '210', areaCode: '5' },
  daejeon: { name: '대전광역시', code: '30', district: '140', areaCode: '3' },
  ulsan: { name: '울산광역시', code: '31', district: '110', areaCode: '7' },
  sejong: { name: '세종특별자치시', code: '36110', district: '36110', areaCode: '8' },
  gyeonggi: { name: '경기도', code: '41', district: '115', areaCode: '31' },
  gangwon: { name: '강원특별자치도', code: '51', district: '150', areaCode: '32' },
  chungbuk: { name: '충청북도', code: '43', district: '111', areaCode: '33' },
  chungnam: { name: '충청남도', code: '44', district: '150', areaCode: '34' },
  jeonbuk: { name: '전북특별자치도', code: '52', district: '111', areaCode: '37' },
  jeonnam: { name: '전남광주통합특별시', code: '12', district: '150', areaCode: '38' },
  gyeongbuk: { name: '경상북도', code: '47', district: '130', areaCode: '35' },
  gyeongnam: { name: '경상남도', code: '48', district: '170', areaCode: '36' },
  jeju: { name: '제주특별자치도', code: '50', district: '110', areaCode: '39' },
};
