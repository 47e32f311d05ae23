import {
  type QueryClient,
  queryOptions,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { isDestinationLocked } from '@/domain/destinationAccess';
import type { EntitlementRecord } from '@/domain/entitlementRecord';
import {
  deriveEntitlements,
  type EntitlementCache,
  type Entitlements,
} from '@/domain/entitlements';
import type { GatedDestination } from '@/navigation/routes';
import type { Billing } from '@/services/billing';
import { storedEntitlementCache } from '@/storage/entitlementCache';

interface EntitlementState {
  cache: EntitlementCache | null;
  /** The request that produced `cache`; 0 when it was read from storage. */
  requestId: number;
  /** The time for which components derive entitlements, so that rendering reads no clock. */
  derivedAtMs: number;
}

let lastRequestId = 0;

function createRequestId(): number {
  lastRequestId += 1;
  return lastRequestId;
}

export const entitlementsQuery = queryOptions({
  queryKey: ['entitlements'],
  queryFn: async (): Promise<EntitlementState> => ({
    // The store can rebuild the cache, so a failed read does not block startup.
    cache: await storedEntitlementCache.read().catch(() => null),
    requestId: 0,
    derivedAtMs: Date.now(),
  }),
});

function selectEntitlements({ cache, derivedAtMs }: EntitlementState): Entitlements {
  return deriveEntitlements(cache, derivedAtMs);
}

/** Derives the entitlements for the current time, and updates the components that show them. */
export function deriveCurrentEntitlements(queryClient: QueryClient): Entitlements {
  const derivedAtMs = Date.now();
  const state = queryClient.setQueryData(
    entitlementsQuery.queryKey,
    (previousState) => previousState && { ...previousState, derivedAtMs },
  );
  return deriveEntitlements(state?.cache ?? null, derivedAtMs);
}

/** Replaces the cache, unless a later request has done so: a slow query cannot undo a purchase. */
function saveRecords(
  queryClient: QueryClient,
  records: EntitlementRecord[],
  requestId: number,
): void {
  const state = queryClient.getQueryData(entitlementsQuery.queryKey);
  if (state && state.requestId > requestId) return;

  const cache = { records, checkedAt: new Date().toISOString() };
  queryClient.setQueryData(entitlementsQuery.queryKey, {
    cache,
    requestId,
    derivedAtMs: Date.now(),
  });
  // After a failed write the records hold for this launch, and the next refresh writes them again.
  storedEntitlementCache.update(() => cache).catch(() => undefined);
}

async function refreshEntitlements(
  queryClient: QueryClient,
  billing: Billing,
): Promise<Entitlements> {
  const requestId = createRequestId();
  // An expiry takes effect now, however long the store takes to answer.
  deriveCurrentEntitlements(queryClient);
  try {
    saveRecords(queryClient, await billing.getActiveEntitlements(), requestId);
  } catch {
    // A failed query does not invalidate the cached records.
  }
  return deriveCurrentEntitlements(queryClient);
}

export function useEntitlements(): Entitlements {
  return useSuspenseQuery({ ...entitlementsQuery, select: selectEntitlements }).data;
}

/** Renders the caller again only when the result changes. */
export function useIsLocked(destination: GatedDestination): boolean {
  return useSuspenseQuery({
    ...entitlementsQuery,
    select: (state) => isDestinationLocked(destination, selectEntitlements(state)),
  }).data;
}

/** The returned function never rejects: when the store fails, it resolves from the cache. */
export function useRefreshEntitlements(): () => Promise<Entitlements> {
  const queryClient = useQueryClient();
  const { billing } = useServices();

  return () => refreshEntitlements(queryClient, billing);
}

/** The returned function grants the result of a purchase or restore at once, then refreshes. */
export function useGrantRecords(): (records: EntitlementRecord[]) => void {
  const queryClient = useQueryClient();
  const { billing } = useServices();

  return (records) => {
    const otherRecords = deriveCurrentEntitlements(queryClient).activeRecords.filter(
      (activeRecord) => records.every(({ source }) => source !== activeRecord.source),
    );
    saveRecords(queryClient, [...otherRecords, ...records], createRequestId());
    void refreshEntitlements(queryClient, billing);
  };
}
