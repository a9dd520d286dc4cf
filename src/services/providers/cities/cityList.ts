import type { z } from 'zod';

import type { RegionCode } from '@/domain/geo/regions';
import { makeSourceId } from '@/domain/places/sourceIds';
import type { Place, VisitInfo } from '@/domain/places/types';
import type { Portal, Service } from '@/services/portal/client';
import { listAll, type RowReading } from '@/services/portal/paging';
import type { CityList } from '@/services/sources';

import { categoryFromMenu, categoryFromName } from '../category';
import { toMenuText } from '../menuText';
import { badRow, keptIfInKorea } from '../readings';

interface CityRow extends Pick<Place, 'name' | 'addressText' | 'lat' | 'lng'>, VisitInfo {
  /** The city's own id. */
  id: string;
  menu: string | null;
}

/** All that differs from one city's restaurant list to the next. */
export interface City {
  region: RegionCode;
  service: Service;
  operation: string;
  /** The field by which a damaged row is reported. */
  idKey: string;
  row: z.ZodType<CityRow>;
}

export function readCityRow(city: City, row: unknown): RowReading<Place> {
  const { data } = city.row.safeParse(row);
  if (!data) return badRow(row, city.idKey, city.region);

  const { name, addressText, lat, lng, hours, closedDays, phone } = data;
  const id = makeSourceId(city.region, data.id);
  const menuText = toMenuText(data.menu);
  return keptIfInKorea({
    id,
    sourceIds: [id],
    name,
    branch: '',
    category: categoryFromName(name) ?? categoryFromMenu(menuText),
    addressText,
    lat,
    lng,
    details: { menuText, hours, closedDays, phone },
  });
}

export function createCityList(portal: Portal, city: City): CityList {
  const { region, service, operation } = city;
  return {
    region,
    list: (signal) =>
      listAll(portal, { service, operation, signal }, (row) => readCityRow(city, row)),
  };
}
