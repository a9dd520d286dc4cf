import type { ImageRequireSource } from 'react-native';

import type { RegionCode } from '@/domain/geo/regions';
import type { Language } from '@/domain/language';

/** Pictures of the names, because Android draws a marker with child views slowly and clips it. */
export const REGION_LABEL_IMAGES: Record<Language, Record<RegionCode, ImageRequireSource>> = {
  ko: {
    seoul: require('../../../../assets/labels/ko/seoul.png'),
    busan: require('../../../../assets/labels/ko/busan.png'),
    daegu: require('../../../../assets/labels/ko/daegu.png'),
    incheon: require('../../../../assets/labels/ko/incheon.png'),
    gwangju: require('../../../../assets/labels/ko/gwangju.png'),
    daejeon: require('../../../../assets/labels/ko/daejeon.png'),
    ulsan: require('../../../../assets/labels/ko/ulsan.png'),
    sejong: require('../../../../assets/labels/ko/sejong.png'),
    gyeonggi: require('../../../../assets/labels/ko/gyeonggi.png'),
    gangwon: require('../../../../assets/labels/ko/gangwon.png'),
    chungbuk: require('../../../../assets/labels/ko/chungbuk.png'),
    chungnam: require('../../../../assets/labels/ko/chungnam.png'),
    jeonbuk: require('../../../../assets/labels/ko/jeonbuk.png'),
    jeonnam: require('../../../../assets/labels/ko/jeonnam.png'),
    gyeongbuk: require('../../../../assets/labels/ko/gyeongbuk.png'),
    gyeongnam: require('../../../../assets/labels/ko/gyeongnam.png'),
    jeju: require('../../../../assets/labels/ko/jeju.png'),
  },
  en: {
    seoul: require('../../../../assets/labels/en/seoul.png'),
    busan: require('../../../../assets/labels/en/busan.png'),
    daegu: require('../../../../assets/labels/en/daegu.png'),
    incheon: require('../../../../assets/labels/en/incheon.png'),
    gwangju: require('../../../../assets/labels/en/gwangju.png'),
    daejeon: require('../../../../assets/labels/en/daejeon.png'),
    ulsan: require('../../../../assets/labels/en/ulsan.png'),
    sejong: require('../../../../assets/labels/en/sejong.png'),
    gyeonggi: require('../../../../assets/labels/en/gyeonggi.png'),
    gangwon: require('../../../../assets/labels/en/gangwon.png'),
    chungbuk: require('../../../../assets/labels/en/chungbuk.png'),
    chungnam: require('../../../../assets/labels/en/chungnam.png'),
    jeonbuk: require('../../../../assets/labels/en/jeonbuk.png'),
    jeonnam: require('../../../../assets/labels/en/jeonnam.png'),
    gyeongbuk: require('../../../../assets/labels/en/gyeongbuk.png'),
    gyeongnam: require('../../../../assets/labels/en/gyeongnam.png'),
    jeju: require('../../../../assets/labels/en/jeju.png'),
  },
};
