import type { Industry } from '../codes';
import { BAKERY_CHAIN, BURGER_CHAIN, CAFE_CHAIN } from './chains';

type Shop = [eastM: number, northM: number, name: string, industry: Industry, branch?: string];

/** Store listings that are there for a reason, placed in metres from City Hall. */
export const PLACED_SHOPS: Shop[] = [
  // Chains. The listings often run the branch into the name.
  [-60, 330, CAFE_CHAIN, 'cafe', '광화문점'],
  [280, 10, `${CAFE_CHAIN}을지로`, 'cafe', '입구점'],
  [560, 760, `${CAFE_CHAIN}인사동점`, 'cafe'],
  [640, -330, CAFE_CHAIN, 'cafe', '명동점'],
  [-560, 1150, CAFE_CHAIN, 'cafe', '서촌점'],
  [250, -270, BAKERY_CHAIN, 'bakery', '소공점'],
  [620, 420, `${BAKERY_CHAIN}종각점`, 'bakery'],
  [-310, -350, BURGER_CHAIN, 'burger', '서소문점'],
  [760, -180, `${BURGER_CHAIN}명동점`, 'burger'],
  // One building, so one point.
  [160, 170, '지하상가김밥', 'snacks'],
  [160, 170, '이층집돈까스', 'western'],
  [160, 170, '옥상정원', 'cafe'],
  [160, 170, '일층식당', 'restaurant'],
  // The app leaves these out.
  [-260, 220, '퇴근길호프', 'bar'],
  [90, 120, '한빛빌딩구내식당', 'canteen'],
];

/** The rest of the street: each owner with each sign. */
export const OWNERS =
  '순이네 영자네 덕배네 막내네 삼거리 골목안 큰언니 형제 오뚝이 한결 새봄 온누리'.split(' ');

export const SIGNS: [sign: string, industry: Industry][] = [
  // These name a dish.
  ['칼국수', 'noodles'],
  ['콩국수', 'noodles'],
  ['순대국밥', 'soup'],
  ['삼계탕', 'soup'],
  ['김치찌개', 'soup'],
  ['김밥', 'snacks'],
  ['짬뽕', 'chinese'],
  // These do not.
  ['식당', 'restaurant'],
  ['밥집', 'restaurant'],
  ['회관', 'restaurant'],
  ['가든', 'grill'],
  ['분식', 'snacks'],
  ['일식', 'japanese'],
  ['키친', 'western'],
  ['카페', 'cafe'],
  ['로스터리', 'cafe'],
  ['베이커리', 'bakery'],
];

type CityPlace = [lat: number, lng: number, name: string, district: string, menu: string];

export const BUSAN_PLACES: CityPlace[] = [
  [35.1618, 129.1612, '갈매기뚝배기', '해운대구', '돼지국밥 ￦9,500\n순대국밥 ￦10,000'],
  [35.1625, 129.1578, '동백아침', '해운대구', '전복죽, 회덮밥'],
  [35.1621, 129.1648, '파도소리식당', '해운대구', '대구매운탕 ₩13,000, 아귀찜 소/중 ₩35,000'],
  [35.0992, 129.0298, '등대석쇠', '중구', '고등어구이, 된장찌개'],
  [35.1028, 129.0291, '뱃고동전집', '중구', '해물파전 ￦18,000\n비빔국수 ￦7,000'],
  [35.1565, 129.0578, '서면골목면가', '부산진구', '칼국수, 김밥'],
];
