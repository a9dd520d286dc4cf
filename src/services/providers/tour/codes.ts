import type { RegionCode } from '@/domain/geo/regions';

export const CONTENT_TYPES = { sight: '12', culture: '14', festival: '15', food: '39' } as const;
export type ContentType = keyof typeof CONTENT_TYPES;

/** Values of `lDongRegnCd`. The older `areaCode` is blank on about half of the records. */
export const PROVIDER_REGIONS: Record<RegionCode, string> = {
  seoul: '11',
  busan: '26',
  daegu: '27',
  incheon: '28',
  gwangju: '12',
  daejeon: '30',
  ulsan: '31',
  sejong: '36110',
  gyeonggi: '41',
  gangwon: '51',
  chungbuk: '43',
  chungnam: '44',
  jeonbuk: '52',
  jeonnam: '12',
  gyeongbuk: '47',
  gyeongnam: '48',
  jeju: '50',
};

const GWANGJU_DISTRICTS = ['210', '240', '270', '300', '330'];

/** Gwangju and South Jeolla come in one list, and only the district tells them apart. */
export function isDistrictOf(region: RegionCode, district: string): boolean {
  if (PROVIDER_REGIONS[region] !== PROVIDER_REGIONS.gwangju) return true;
  return GWANGJU_DISTRICTS.includes(district) === (region === 'gwangju');
}
