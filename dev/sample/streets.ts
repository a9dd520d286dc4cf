import { distanceM, type LatLng } from '@/domain/geo/distance';

import type { Random } from '../data/random';
import { offsetBy } from './rows';

export const CITY_HALL: LatLng = { lat: 37.5665, lng: 126.978 };

/** Palace grounds and squares in central Seoul, where a shop would look wrong. */
const OPEN_GROUNDS = [
  { lat: 37.566, lng: 126.978, radiusM: 110 },
  { lat: 37.5658, lng: 126.9751, radiusM: 150 },
  { lat: 37.5785, lng: 126.977, radiusM: 290 },
  { lat: 37.5815, lng: 126.977, radiusM: 290 },
  { lat: 37.5805, lng: 126.9925, radiusM: 330 },
  { lat: 37.5745, lng: 126.994, radiusM: 230 },
];

/** A point in a ring around `centre`, evenly by area. */
export function spotAround(centre: LatLng, [fromM, toM]: [number, number], random: Random): LatLng {
  for (;;) {
    const metres = Math.sqrt(fromM ** 2 + random() * (toM ** 2 - fromM ** 2));
    const angle = random() * 2 * Math.PI;
    const spot = offsetBy(centre, metres * Math.cos(angle), metres * Math.sin(angle));
    if (OPEN_GROUNDS.every((ground) => distanceM(ground, spot) > ground.radiusM)) return spot;
  }
}

/** On a street that does not exist: 예시로 is "Sample Road". */
export function streetAddress(district: string, index: number): string {
  return `${district} 예시로 ${index + 1}`;
}

export function seoulDistrict({ lat }: LatLng): string {
  return lat > 37.569 ? '서울특별시 종로구' : '서울특별시 중구';
}
