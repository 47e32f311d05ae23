import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AcupointId } from '@/content/acupointIds';
import type { Method } from '@/content/methods';
import type { ScenarioId } from '@/content/scenarioIds';
import type { SessionLog } from '@/domain/sessionLog';

interface SessionParams {
  scenarioId: ScenarioId;
  method: Method;
}

interface AcupointParams {
  acupointId: AcupointId;
}

/** A screen that needs face tracking and camera permission. */
export type CameraDestination =
  { name: 'Session'; params: SessionParams } | { name: 'FindAcupoint'; params: AcupointParams };

/** A screen that can need an entitlement. AcupointDetail does only when opened from the map. */
export type GatedDestination =
  CameraDestination | { name: 'AcupointDetail'; params: AcupointParams };

export type LegalDocumentId = 'disclaimer' | 'privacy' | 'terms';

export type TabParamList = {
  Routines: undefined;
  Acupoints: { view: 'explore' | 'map' } | undefined;
  Favorites: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScenarioDetail: { scenarioId: ScenarioId };
  Safety: undefined;
  Paywall: { destination?: GatedDestination };
  TrackingUnsupported: { destination: CameraDestination };
  Permission: { destination: CameraDestination };
  Session: SessionParams;
  PostSession: { log: SessionLog };
  AcupointDetail: AcupointParams;
  FindAcupoint: AcupointParams;
  History: undefined;
  SessionLog: { logId: string };
  Reminder: undefined;
  Backup: undefined;
  Legal: { documentId: LegalDocumentId };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
