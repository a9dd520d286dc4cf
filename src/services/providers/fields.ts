import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

/** Providers mix strings with numbers, and write an absent value as "", null or no key. */
export const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

export const idField = textField.pipe(z.string().min(1).max(LIMITS.nameLength));

export const nameField = textField.pipe(z.string().min(1).max(LIMITS.nameLength));
