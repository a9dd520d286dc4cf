import { contains, KOREA_BOUNDS } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';
import { makeSourceId } from '@/domain/places/sourceIds';
import type { RowReading } from '@/services/portal/paging';

import { idField } from './fields';

export function keptIfInKorea<T extends LatLng & { id: string }>(item: T): RowReading<T> {
  return contains(KOREA_BOUNDS, item)
    ? { outcome: 'kept', id: item.id, item }
    : { outcome: 'misplaced', id: item.id, item: null };
}

export function leftOut(id: string): RowReading<never> {
  return { outcome: 'leftOut', id, item: null };
}

/** Saves the id if it can, so that a starred place is not taken for gone. Places name a source. */
export function badRow(row: unknown, idKey: string, source?: string): RowReading<never> {
  const id = idField.safeParse(Object(row)[idKey]).data ?? null;
  return { outcome: 'bad', id: id && source ? makeSourceId(source, id) : id, item: null };
}
