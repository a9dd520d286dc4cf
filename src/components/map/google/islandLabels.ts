import type { ImageRequireSource } from 'react-native';

import type { LatLng } from '@/domain/geo/distance';
import type { Language } from '@/domain/language';

interface IslandLabel {
  position: LatLng;
  /** The fraction of the image's width that lies west of `position`. */
  anchorX: number;
  images: Record<Language, ImageRequireSource>;
}

/** At country zoom these islands are smaller than the border stroke, so each image has a dot. */
export const ISLAND_LABELS: IslandLabel[] = [
  {
    position: { lat: 37.5, lng: 130.87 },
    anchorX: 0.9,
    images: {
      ko: require('../../../../assets/labels/ko/ulleungdo.png'),
      en: require('../../../../assets/labels/en/ulleungdo.png'),
    },
  },
  {
    position: { lat: 37.24, lng: 131.86 },
    anchorX: 0.87,
    images: {
      ko: require('../../../../assets/labels/ko/dokdo.png'),
      en: require('../../../../assets/labels/en/dokdo.png'),
    },
  },
];
