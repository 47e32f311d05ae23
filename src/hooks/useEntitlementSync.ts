import { useSuspenseQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getNextExpiryMs } from '@/domain/entitlements';

import { useAppState } from './useAppState';
import { entitlementsQuery, useRefreshEntitlements } from './useEntitlements';
import { useIsOffline } from './useIsOffline';

/** Refreshes at launch, on foreground, on a connection change, on a store event and at an expiry. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { cache, derivedAtMs } = useSuspenseQuery(entitlementsQuery).data;
  const isInForeground = useAppState() !== 'background';
  const isOffline = useIsOffline();
  const refreshEntitlements = useRefreshEntitlements();
  const startRefresh = useEffectEvent(() => void refreshEntitlements());

  useEffect(() => {
    // Also runs offline, where both stores can answer from their own cache.
    if (isInForeground) startRefresh();
  }, [isInForeground, isOffline]);

  useEffect(() => billing.onEntitlementsChanged(() => startRefresh()), [billing]);

  useEffect(() => {
    const nextExpiryMs = cache && getNextExpiryMs(cache, derivedAtMs);
    if (nextExpiryMs === null) return undefined;
    const timeoutId = setTimeout(() => startRefresh(), nextExpiryMs - derivedAtMs);
    return () => clearTimeout(timeoutId);
  }, [cache, derivedAtMs]);
}
