import { z } from 'zod';

import type { RegionCode } from '@/domain/geo/regions';
import { SourceFailure } from '@/services/failure';
import type { Call, Portal, Service } from '@/services/portal/client';

import { idField } from '../fields';

import { CONTENT_TYPES, PROVIDER_REGIONS, type ContentType } from './codes';

interface DetailCall extends Call {
  params: { contentId: string; contentTypeId?: string };
}

/** The calls that the app makes. The service rejects any parameter that it does not know. */
export interface TourCalls {
  list(region: RegionCode, type: ContentType): Call;
  festivals(region: RegionCode, day: string): Call;
  common(contentId: string): DetailCall;
  intro(contentId: string, type: ContentType): DetailCall;
  barrierFree(contentId: string): DetailCall;
}

const SYSTEMS: Partial<Record<string, string>> = { ios: 'IOS', android: 'AND', web: 'WEB' };

const detailRow = z.object({ contentid: idField });

export function createTourCalls(platform: string): TourCalls {
  const params = { MobileOS: SYSTEMS[platform] ?? 'ETC', MobileApp: 'Bapgil', _type: 'json' };
  const service: Service = { path: '/B551011/KorService2', params };
  return {
    list: (region, type) => ({
      service,
      operation: 'areaBasedList2',
      params: { lDongRegnCd: PROVIDER_REGIONS[region], contentTypeId: CONTENT_TYPES[type] },
    }),
    festivals: (region, day) => ({
      service,
      operation: 'searchFestival2',
      // Despite its name, this selects the festivals that end on or after the day.
      params: { lDongRegnCd: PROVIDER_REGIONS[region], eventStartDate: day.replace(/-/g, '') },
    }),
    common: (contentId) => ({ service, operation: 'detailCommon2', params: { contentId } }),
    intro: (contentId, type) => ({
      service,
      operation: 'detailIntro2',
      params: { contentId, contentTypeId: CONTENT_TYPES[type] },
    }),
    barrierFree: (contentId) => ({
      service: { path: '/B551011/KorWithService2', params },
      operation: 'detailWithTour2',
      params: { contentId },
    }),
  };
}

/** A listed place may have no record, which reads like one with every field blank. */
export async function getDetail<T>(
  portal: Portal,
  call: DetailCall,
  parse: (row: unknown) => T | null,
): Promise<T> {
  const { rows, totalCount } = await portal.get(call);
  if (rows.length === 0 && totalCount > 0) throw new SourceFailure('incomplete');

  const isAskedFor = (row: unknown): boolean =>
    detailRow.safeParse(row).data?.contentid === call.params.contentId;
  const detail = parse(rows.length === 0 ? {} : rows.find(isAskedFor));
  if (detail === null) throw new SourceFailure('unreadable');
  return detail;
}
