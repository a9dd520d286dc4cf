import type { RegionCode } from '@/domain/geo/regions';
import { LANGUAGES, type Language } from '@/domain/language';
import { darkPalette, lightPalette } from '@/theme/palette';

import { SCREEN_SCALES, type Drawing } from './drawing';

const SHORT_NAMES: Record<RegionCode | 'ulleungdo' | 'dokdo', Record<Language, string>> = {
  seoul: { ko: '서울', en: 'Seoul' },
  busan: { ko: '부산', en: 'Busan' },
  daegu: { ko: '대구', en: 'Daegu' },
  incheon: { ko: '인천', en: 'Incheon' },
  gwangju: { ko: '광주', en: 'Gwangju' },
  daejeon: { ko: '대전', en: 'Daejeon' },
  ulsan: { ko: '울산', en: 'Ulsan' },
  sejong: { ko: '세종', en: 'Sejong' },
  gyeonggi: { ko: '경기', en: 'Gyeonggi' },
  gangwon: { ko: '강원', en: 'Gangwon' },
  chungbuk: { ko: '충북', en: 'Chungbuk' },
  chungnam: { ko: '충남', en: 'Chungnam' },
  jeonbuk: { ko: '전북', en: 'Jeonbuk' },
  jeonnam: { ko: '전남', en: 'Jeonnam' },
  gyeongbuk: { ko: '경북', en: 'Gyeongbuk' },
  gyeongnam: { ko: '경남', en: 'Gyeongnam' },
  jeju: { ko: '제주', en: 'Jeju' },
  ulleungdo: { ko: '울릉도 •', en: 'Ulleungdo •' },
  dokdo: { ko: '독도 •', en: 'Dokdo •' },
};

const FONT_SIZES: Record<Language, number> = { ko: 11.5, en: 10.5 };

/** No larger than its text, since a label takes the taps meant for whatever lies under it. */
function label(name: string, language: Language): string {
  return `<svg height="16" data-fit-width>
    <text x="50%" y="12" text-anchor="middle" font-family="Noto Sans CJK KR, sans-serif"
      font-size="${FONT_SIZES[language]}" font-weight="700" text-rendering="geometricPrecision"
      fill="${lightPalette.onAccent}" stroke="${darkPalette.accent.tint}" stroke-width="2.6"
      stroke-linejoin="round" paint-order="stroke">${name}</text>
  </svg>`;
}

export const REGION_LABEL_DRAWINGS: Drawing[] = LANGUAGES.flatMap((language) =>
  Object.entries(SHORT_NAMES).map(([code, names]) => ({
    path: `labels/${language}/${code}`,
    svg: label(names[language], language),
    scales: SCREEN_SCALES,
  })),
);
