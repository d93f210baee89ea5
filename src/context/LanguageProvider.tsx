import { useLocales } from 'expo-localization';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createTranslator } from '../i18n/createTranslator';
import { resolveLanguage } from '../i18n/languages';
import { useStores } from './AppContext';

export function LanguageProvider({ children }: PropsWithChildren) {
  const setting = useStore(useStores().language, (state) => state.value);
  const systemCodes = useLocales().map(({ languageCode }) => languageCode);
  const language = resolveLanguage(setting, systemCodes);
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
