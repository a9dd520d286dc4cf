import type { LatLng } from './distance';

/** The app's own codes. Providers have theirs, and change them. */
export const REGION_CODES = [
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'gwangju',
  'daejeon',
  'ulsan',
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
] as const;
export type RegionCode = (typeof REGION_CODES)[number];

interface Region {
  /** The `code` of its feature in the bundled outlines. */
  outlineCode: string;
  /** A point well inside the outline. */
  centre: LatLng;
}

export const REGIONS: Record<RegionCode, Region> = {
  seoul: { outlineCode: '11', centre: { lat: 37.552, lng: 126.992 } },
  busan: { outlineCode: '26', centre: { lat: 35.21, lng: 129.069 } },
  daegu: { outlineCode: '27', centre: { lat: 35.834, lng: 128.575 } },
  incheon: { outlineCode: '28', centre: { lat: 37.498, lng: 126.677 } },
  gwangju: { outlineCode: '29', centre: { lat: 35.154, lng: 126.837 } },
  daejeon: { outlineCode: '30', centre: { lat: 36.352, lng: 127.396 } },
  ulsan: { outlineCode: '31', centre: { lat: 35.549, lng: 129.237 } },
  sejong: { outlineCode: '36', centre: { lat: 36.521, lng: 127.264 } },
  gyeonggi: { outlineCode: '41', centre: { lat: 37.399, lng: 127.413 } },
  gangwon: { outlineCode: '51', centre: { lat: 37.727, lng: 128.299 } },
  chungbuk: { outlineCode: '43', centre: { lat: 36.834, lng: 127.713 } },
  chungnam: { outlineCode: '44', centre: { lat: 36.53, lng: 126.86 } },
  jeonbuk: { outlineCode: '52', centre: { lat: 35.741, lng: 127.16 } },
  jeonnam: { outlineCode: '46', centre: { lat: 34.995, lng: 127.21 } },
  gyeongbuk: { outlineCode: '47', centre: { lat: 36.487, lng: 128.783 } },
  gyeongnam: { outlineCode: '48', centre: { lat: 35.341, lng: 128.242 } },
  jeju: { outlineCode: '50', centre: { lat: 33.384, lng: 126.554 } },
};
