import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/language';

import { stringsIn } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((each) => [each, { translation: stringsIn(each) }]),
    ),
    // Text is never parsed as markup here, so escaping would only show up as &amp;.
    interpolation: { escapeValue: false },
  });
  return instance;
}
