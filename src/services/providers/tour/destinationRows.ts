import type { z } from 'zod';

import type { RegionCode } from '@/domain/geo/regions';
import type {
  Attraction,
  AttractionType,
  Destination,
  Festival,
  Photo,
} from '@/domain/travel/types';
import type { RowReading } from '@/services/portal/paging';

import { dayField, textField } from '../fields';
import { badRow, keptIfInKorea, leftOut } from '../readings';

import { addressOf, belongsIn, listRow } from './listRow';

interface ListContext {
  region: RegionCode;
  /** The origin that is called in place of the portal, if any. */
  address?: string;
}

const MAY_ALTER = 'Type1';
const CANCELLED_OR_POSTPONED = /취소|연기/;
const BUILDING_NUMBER = /^[\d-]+(\s+|$)/;
/** Nothing, a neighbourhood in brackets, a floor, or "and around". */
const NO_VENUE = /^(|\(.*\)|(지하\s*|B)?\d+층|일원|일대)$/;

const destinationRow = listRow.extend({
  firstimage: textField,
  firstimage2: textField,
  cpyrhtDivCd: textField,
});
type DestinationRow = z.output<typeof destinationRow>;

const festivalRow = destinationRow
  .extend({ eventstartdate: dayField, eventenddate: dayField, progresstype: textField })
  .refine((row) => row.eventstartdate <= row.eventenddate);

/** Phones refuse cleartext, and the photo host serves both. */
function loadableUrl(url: string, address?: string): string | null {
  if (address && url.startsWith(`${address}/`)) return url;
  return /^https?:\/\/./i.test(url) ? url.replace(/^https?/i, 'https') : null;
}

function photoOf(row: DestinationRow, address?: string): Photo | null {
  const thumbnailUrl = loadableUrl(row.firstimage2, address);
  const url = loadableUrl(row.firstimage, address) ?? thumbnailUrl;
  if (url === null) return null;
  return { url, thumbnailUrl: thumbnailUrl ?? url, mayAlter: row.cpyrhtDivCd === MAY_ALTER };
}

/** The second address line often names the venue, but as often just goes on with the address. */
function venueOf(row: DestinationRow): string {
  const venue = row.addr2.replace(BUILDING_NUMBER, '');
  return NO_VENUE.test(venue) ? addressOf(row) : venue;
}

function toDestination(row: DestinationRow, { region, address }: ListContext): Destination {
  return {
    id: row.contentid,
    regionCode: region,
    name: row.title,
    addressText: addressOf(row),
    lat: row.mapy,
    lng: row.mapx,
    photo: photoOf(row, address),
  };
}

export function readAttractionRow(
  row: unknown,
  type: AttractionType,
  context: ListContext,
): RowReading<Attraction> {
  const { data } = destinationRow.safeParse(row);
  if (!data) return badRow(row, 'contentid');
  if (!belongsIn(data, context.region, type)) return leftOut(data.contentid);
  return keptIfInKorea({ ...toDestination(data, context), type });
}

export function readFestivalRow(row: unknown, context: ListContext): RowReading<Festival> {
  const { data } = festivalRow.safeParse(row);
  if (!data) return badRow(row, 'contentid');
  const isOff = CANCELLED_OR_POSTPONED.test(data.progresstype);
  if (isOff || !belongsIn(data, context.region, 'festival')) return leftOut(data.contentid);
  return keptIfInKorea({
    ...toDestination(data, context),
    startDate: data.eventstartdate,
    endDate: data.eventenddate,
    venueText: venueOf(data),
  });
}
