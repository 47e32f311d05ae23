import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, useMemo } from 'react';

import { type Locale, resolveLocale } from '@/domain/locale';
import { createTranslator, type Translator } from '@/i18n/translator';

import { useRequiredContext } from './useRequiredContext';

const TranslatorContext = createContext<Translator | null>(null);
TranslatorContext.displayName = 'TranslatorContext';

interface LocaleProviderProps {
  /** Null follows the first device language. */
  selectedLocale: Locale | null;
  children: ReactNode;
}

export function LocaleProvider({ selectedLocale, children }: LocaleProviderProps): ReactNode {
  const [deviceLocale] = useLocales();
  const locale = selectedLocale ?? resolveLocale(deviceLocale.languageTag);
  const translator = useMemo(() => createTranslator(locale), [locale]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslation(): Translator {
  return useRequiredContext(TranslatorContext);
}
