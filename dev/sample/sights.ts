import { addDays } from 'date-fns/addDays';

import type { LatLng } from '@/domain/geo/distance';
import { REGION_CODES, type RegionCode } from '@/domain/geo/regions';

import type { Row } from '../data/dataSet';
import { cycle } from '../data/random';
import { PROVINCES } from './codes';
import { festivalRow, sightRow } from './rows';
import { FESTIVALS, QUIET_REGION } from './tables/festivals';
import { LANDMARKS } from './tables/landmarks';
import { LANDMARK_HOURS, SAMPLE_MARK } from './tables/visits';

interface Sight extends LatLng {
  name: string;
  type: 'sight' | 'culture';
  region: RegionCode;
  address: string;
  description: string;
}

const PHOTOS = ['Type1', 'Type3', 'Type1', 'Type3', undefined, 'Type1', 'Type3'] as const;

export const SIGHTS: Sight[] = REGION_CODES.flatMap((region) =>
  LANDMARKS[region].map(([name, type, lat, lng, district, description]) => {
    const address = `${PROVINCES[region].name} ${district}`;
    return { name, type, lat, lng, region, address, description };
  }),
);

export function sampleSights(): Row[] {
  return SIGHTS.map((sight, index) =>
    sightRow({ ...sight, ...LANDMARK_HOURS[sight.type], photo: cycle(PHOTOS, index) }),
  );
}

export function sampleFestivals(today: Date): Row[] {
  return REGION_CODES.flatMap((region) => {
    const venues = SIGHTS.filter((sight) => sight.region === region);
    const held = FESTIVALS.filter(
      ([, firstDay, lastDay]) => region !== QUIET_REGION || firstDay > 0 || lastDay < 0,
    );
    return held.map(([name, firstDay, lastDay, description], index) => {
      const venue = cycle(venues, index);
      return festivalRow({
        ...venue,
        name: `${venue.name} ${name}`,
        description: `${SAMPLE_MARK} ${description}`,
        venue: `${venue.name} 일원`,
        hours: '11:00~21:00',
        start: addDays(today, firstDay),
        end: addDays(today, lastDay),
        photo: cycle(PHOTOS, index),
      });
    });
  });
}
