import { useQueries } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/config/typography';
import type { Locale } from '@/domain/locale';

import { entitlementsQuery } from './useEntitlements';
import { favoritesQuery } from './useFavorites';
import { sessionLogsQuery } from './useSessionLogs';
import { settingsQuery } from './useSettings';

interface Startup {
  /** True once the fonts and the first read of each stored value have settled. */
  isSettled: boolean;
  hasStoredData: boolean;
  selectedLocale: Locale | null;
  retryReads: () => void;
}

/** Loads fonts and stored data behind the splash screen, so that no later hook suspends. */
export function useStartup(): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const results = useQueries({
    queries: [settingsQuery, sessionLogsQuery, favoritesQuery, entitlementsQuery],
  });
  const [settings] = results;
  const isSettled =
    (areFontsLoaded || fontError !== null) && results.every((result) => result.isFetched);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return {
    isSettled,
    hasStoredData: results.every((result) => result.isSuccess),
    selectedLocale: settings.data?.locale ?? null,
    retryReads: () => results.forEach((result) => void result.refetch()),
  };
}
