import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Festival } from './types';

/** The device's calendar day. Days are compared as text, so that no time zone can shift them. */
export function localDay(now: Date): string {
  return lightFormat(now, 'yyyy-MM-dd');
}

/** 0 on the last day, and negative after it. */
export function daysLeft({ endDate }: Festival, today: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(today));
}

/** Those that end soonest come first. */
export function runningFestivals(festivals: readonly Festival[], today: string): Festival[] {
  return festivals
    .filter(({ startDate, endDate }) => startDate <= today && today <= endDate)
    .sort((a, b) => Number(a.endDate > b.endDate) - Number(a.endDate < b.endDate));
}
