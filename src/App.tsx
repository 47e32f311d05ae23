import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastProvider } from '@/components/common/ToastProvider';
import { createQueryClient } from '@/config/queryClient';
import { LocaleProvider } from '@/context/LocaleProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/FailureScreen';
import type { Services } from '@/services/services';

// useStartup hides the splash screen.
void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactNode {
  const { isSettled, hasStoredData, selectedLocale, retryReads } = useStartup();
  if (!isSettled) return null;

  return (
    <LocaleProvider selectedLocale={selectedLocale}>
      <ErrorBoundary
        renderFallback={(resetError) => <FailureScreen cause="render" onRetry={resetError} />}
      >
        <ToastProvider>
          {hasStoredData ? (
            <RootNavigator />
          ) : (
            <FailureScreen cause="storage" onRetry={retryReads} />
          )}
        </ToastProvider>
      </ErrorBoundary>
    </LocaleProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <AppContent />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
