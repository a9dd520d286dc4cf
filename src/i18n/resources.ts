import type { Language } from '@/domain/language';

import { access } from './strings/access';
import { common } from './strings/common';
import { criteria } from './strings/criteria';
import { dish } from './strings/dish';
import { map } from './strings/map';
import { method } from './strings/method';
import { place } from './strings/place';
import { score } from './strings/score';
import { settings } from './strings/settings';
import { sources } from './strings/sources';
import { starred } from './strings/starred';
import { start } from './strings/start';
import { status } from './strings/status';
import { travel } from './strings/travel';

const topics = {
  access,
  common,
  criteria,
  dish,
  map,
  method,
  place,
  score,
  settings,
  sources,
  starred,
  start,
  status,
  travel,
};

type Strings = { [Topic in keyof typeof topics]: (typeof topics)[Topic]['en'] };

export function stringsIn(language: Language): Strings {
  return Object.fromEntries(
    Object.entries(topics).map(([topic, strings]) => [topic, strings[language]]),
  ) as Strings;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}
