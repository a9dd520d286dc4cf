import { z } from 'zod';

import { foldText } from '@/domain/matching/normalise';
import { CATEGORIES, type Category } from '@/domain/places/types';

export interface Question {
  kind: 'menu' | 'shop';
  name: string;
  category: Category;
}

const questionLine = z.object(
  {
    menu: z.string('"menu" must be text').nullish(),
    shop: z.string('"shop" must be text').nullish(),
    category: z
      .string('"category" must be text')
      .nullish()
      .transform((text) => foldText(text ?? '').replace('é', 'e') || 'restaurant')
      .pipe(z.enum(CATEGORIES, `"category" must be one of ${CATEGORIES.join(', ')}`)),
  },
  'expected one JSON object',
);

function parseQuestion(json: string): Question {
  const { data, error } = questionLine.safeParse(JSON.parse(json));
  if (error) throw new Error(error.issues.map(({ message }) => message).join('; '));
  const { menu = null, shop = null, category } = data;
  if (menu !== null && shop === null) return { kind: 'menu', name: menu, category };
  if (shop !== null && menu === null) return { kind: 'shop', name: shop, category };
  throw new Error('expected either "menu" or "shop"');
}

export function parseQuestions(text: string): Question[] {
  return text.split(/\r\n|\r|\n/).flatMap((line, index) => {
    // trim() also takes off a byte order mark.
    const json = line.trim();
    try {
      return json === '' ? [] : [parseQuestion(json)];
    } catch (cause) {
      const { message } = cause as Error;
      const reason = cause instanceof SyntaxError ? `not one line of JSON (${message})` : message;
      throw new Error(`Input line ${index + 1}: ${reason}.`, { cause });
    }
  });
}
