import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

import { htmlToText } from './htmlToText';

const DATE = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATED_DATE = /^(\d{4})[-./년 ]+(\d\d?)[-./월 ]+(\d\d?)[.일]?$/;

/** Providers mix strings with numbers, and write an absent value as "", null or no key. */
const scalar = z.custom<string | number>(
  (value) => typeof value === 'string' || typeof value === 'number',
);

/** A field that is read from its text. One step, since every step of a schema costs on each row. */
export function fieldFrom<T>(read: (text: string) => T): z.ZodType<T> {
  return scalar.nullish().transform((value) => read(String(value ?? '').trim()));
}

function isName(text: string): boolean {
  return text.length > 0 && text.length <= LIMITS.nameLength;
}

function toOneLine(html: string): string {
  return htmlToText(html).replace(/\n+/g, ' ');
}

function toDay(text: string): string {
  const [, year = '', month = '', day = ''] = DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return '';
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export const textField = fieldFrom((text) => text);

export const idField = textField.refine(isName);

export const lineField = fieldFrom(toOneLine);

export const nameField = lineField.refine(isName);

/** Free text that may hold HTML. Null when blank. */
export const proseField = fieldFrom((html) => htmlToText(html) || null);

/** A blank reads as zero, which is nowhere in Korea. Anything else must be a number. */
export const degreesField = scalar.transform(Number).refine(Number.isFinite);

/** YYYY-MM-DD. */
export const dayField = fieldFrom(toDay).refine(Boolean);
