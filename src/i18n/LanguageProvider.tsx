import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LANGUAGES, type Language } from '@/domain/language';
import { useAppSelector } from '@/store/hooks';

import { createI18n } from './createI18n';

function useDeviceLanguage(): Language {
  const [first] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return first ?? 'en';
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const deviceLanguage = useDeviceLanguage();
  const language = useAppSelector((state) => state.preferences.language) ?? deviceLanguage;
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
