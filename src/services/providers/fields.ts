import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

import { htmlToText } from './htmlToText';

const DATE = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATED_DATE = /^(\d{4})[-./년 ]+(\d\d?)[-./월 ]+(\d\d?)[.일]?$/;

/**
 * Providers mix strings with numbers, and write an absent value as "", null or no key.
 * `read` gives undefined for text that makes the row bad. This is a single zod step, since a
 * chain of them takes twice as long on every row.
 */
export function fieldFrom<T>(read: (text: string) => T | undefined): z.ZodType<T> {
  return z.transform((input, context) => {
    const text = typeof input === 'number' ? String(input) : (input ?? '');
    const value = typeof text === 'string' ? read(text.trim()) : undefined;
    if (value !== undefined) return value;
    context.issues.push({ code: 'custom', input });
    return z.NEVER;
  });
}

function toName(text: string): string | undefined {
  return text.length > 0 && text.length <= LIMITS.nameLength ? text : undefined;
}

function toOneLine(html: string): string {
  return htmlToText(html).replace(/\n+/g, ' ');
}

function toDay(text: string): string | undefined {
  const [, year = '', month = '', day = ''] = DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export const textField = fieldFrom((text) => text);

export const idField = fieldFrom(toName);

export const lineField = fieldFrom(toOneLine);

export const nameField = fieldFrom((html) => toName(toOneLine(html)));

/** Free text that may hold HTML. Null when blank. */
export const proseField = fieldFrom((html) => htmlToText(html) || null);

/** A blank reads as zero, which is outside Korea. A row with no such field at all is bad. */
export const degreesField = z.preprocess(
  (value) => (typeof value === 'string' || value === null ? Number(value) : value),
  z.number(),
);

/** YYYY-MM-DD. */
export const dayField = fieldFrom(toDay);
