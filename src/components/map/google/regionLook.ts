import type { LatLng } from '@/domain/geo/distance';
import type { RegionCode } from '@/domain/geo/regions';

interface RegionLook {
  fill: string;
  labelAt: LatLng;
  /** Which part of the label's width sits on that point: 0 its start, 1 its end. */
  labelAnchor: number;
}

/** The same in both themes, so that one set of labels serves. Neighbours differ in shade. */
const CITY = '#115e59';
const DEEP = '#0d9488';
const MID = '#1aab9c';
const PALE = '#3cc2b1';
const PALEST = '#66d1c1';

/** Crowded labels grow away from each other, which keeps them apart down to 48 points a degree. */
export const REGION_LOOKS: Record<RegionCode, RegionLook> = {
  seoul: { fill: CITY, labelAt: { lat: 37.58, lng: 126.99 }, labelAnchor: 0.4 },
  busan: { fill: CITY, labelAt: { lat: 35.13, lng: 129.07 }, labelAnchor: 0.25 },
  daegu: { fill: CITY, labelAt: { lat: 35.85, lng: 128.575 }, labelAnchor: 0.5 },
  incheon: { fill: CITY, labelAt: { lat: 37.47, lng: 126.7 }, labelAnchor: 1 },
  gwangju: { fill: CITY, labelAt: { lat: 35.17, lng: 126.837 }, labelAnchor: 0.5 },
  daejeon: { fill: CITY, labelAt: { lat: 36.26, lng: 127.4 }, labelAnchor: 0.3 },
  ulsan: { fill: CITY, labelAt: { lat: 35.54, lng: 129.24 }, labelAnchor: 0.3 },
  sejong: { fill: CITY, labelAt: { lat: 36.57, lng: 127.26 }, labelAnchor: 0.2 },
  gyeonggi: { fill: PALE, labelAt: { lat: 37.2, lng: 127.25 }, labelAnchor: 0.5 },
  gangwon: { fill: MID, labelAt: { lat: 37.73, lng: 128.3 }, labelAnchor: 0.5 },
  chungbuk: { fill: DEEP, labelAt: { lat: 36.89, lng: 127.82 }, labelAnchor: 0.5 },
  chungnam: { fill: MID, labelAt: { lat: 36.5, lng: 127.07 }, labelAnchor: 1 },
  jeonbuk: { fill: PALEST, labelAt: { lat: 35.74, lng: 127.14 }, labelAnchor: 0.5 },
  jeonnam: { fill: DEEP, labelAt: { lat: 34.8, lng: 126.95 }, labelAnchor: 0.5 },
  gyeongbuk: { fill: PALE, labelAt: { lat: 36.42, lng: 128.78 }, labelAnchor: 0.5 },
  gyeongnam: { fill: MID, labelAt: { lat: 35.41, lng: 128.25 }, labelAnchor: 0.5 },
  jeju: { fill: MID, labelAt: { lat: 33.384, lng: 126.554 }, labelAnchor: 0.5 },
};
