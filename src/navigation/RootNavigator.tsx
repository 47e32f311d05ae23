import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { colors } from '@/config/theme';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useSettings } from '@/hooks/useSettings';
import { AcupointDetailScreen } from '@/screens/AcupointDetailScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { FindAcupointScreen } from '@/screens/FindAcupointScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PermissionScreen } from '@/screens/PermissionScreen';
import { PostSessionScreen } from '@/screens/PostSessionScreen';
import { ReminderScreen } from '@/screens/ReminderScreen';
import { SafetyScreen } from '@/screens/SafetyScreen';
import { ScenarioDetailScreen } from '@/screens/ScenarioDetailScreen';
import { SessionLogScreen } from '@/screens/SessionLogScreen';
import { SessionScreen } from '@/screens/SessionScreen';
import { TrackingUnsupportedScreen } from '@/screens/TrackingUnsupportedScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.backgroundStart },
};

export function RootNavigator(): ReactNode {
  const { disclaimerAccepted } = useSettings();
  useEntitlementSync();
  useReminderSync();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {disclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="ScenarioDetail"
              component={ScenarioDetailScreen}
              getId={({ params }) => params.scenarioId}
            />
            <Stack.Screen name="Safety" component={SafetyScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen
              name="TrackingUnsupported"
              component={TrackingUnsupportedScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
            <Stack.Screen name="Permission" component={PermissionScreen} />
            <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="PostSession" component={PostSessionScreen} />
            </Stack.Group>
            <Stack.Screen
              name="AcupointDetail"
              component={AcupointDetailScreen}
              getId={({ params }) => params.acupointId}
            />
            <Stack.Screen name="FindAcupoint" component={FindAcupointScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            {/* iOS can freeze when a Modal opens while it cancels a prevented back swipe. */}
            <Stack.Screen
              name="SessionLog"
              component={SessionLogScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Reminder" component={ReminderScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
