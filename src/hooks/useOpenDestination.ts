import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isDestinationLocked } from '@/domain/destinationAccess';
import type { CameraDestination, GatedDestination } from '@/navigation/routes';

import { deriveCurrentEntitlements } from './useEntitlements';
import { useRootNavigation } from './useRootNavigation';
import { useSingleFlight } from './useSingleFlight';
import { useTimedEntitlementRefresh } from './useTimedEntitlementRefresh';

/** After this timeout the cache is used. The refresh continues, and updates an open Paywall. */
const REFRESH_TIMEOUT_MS = 2000;

type NextRoute =
  | GatedDestination
  | { name: 'Paywall'; params: { destination: GatedDestination } }
  | { name: 'TrackingUnsupported' | 'Permission'; params: { destination: CameraDestination } };

interface DestinationOpener {
  openDestination: (destination: GatedDestination) => void;
  isOpening: boolean;
}

/**
 * Checks entitlement, then tracking support, then camera permission, and opens the destination or
 * the screen of the first check that fails. With `replace`, that screen replaces the calling one.
 */
export function useOpenDestination(stackAction: 'push' | 'replace' = 'push'): DestinationOpener {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const { camera, faceTracker } = useServices();
  const refreshEntitlements = useTimedEntitlementRefresh(REFRESH_TIMEOUT_MS);
  const [isOpening, setIsOpening] = useState(false);

  async function resolveNextRoute(destination: GatedDestination): Promise<NextRoute> {
    if (destination.name === 'Session') await refreshEntitlements();
    if (isDestinationLocked(destination, deriveCurrentEntitlements(queryClient))) {
      return { name: 'Paywall', params: { destination } };
    }
    if (destination.name === 'AcupointDetail') return destination;
    if (!faceTracker.supported()) return { name: 'TrackingUnsupported', params: { destination } };

    const permission = await camera.getPermission().catch(() => 'undetermined');
    return permission === 'granted' ? destination : { name: 'Permission', params: { destination } };
  }

  const openNextRoute = useSingleFlight(async (destination: GatedDestination) => {
    setIsOpening(true);
    const { name, params } = await resolveNextRoute(destination);
    setIsOpening(false);
    if (navigation.isFocused()) navigation.dispatch(StackActions[stackAction](name, params));
  });

  return { openDestination: (destination) => void openNextRoute(destination), isOpening };
}
