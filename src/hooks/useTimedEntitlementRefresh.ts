import { useQueryClient } from '@tanstack/react-query';

import type { Entitlements } from '@/domain/entitlements';

import { deriveCurrentEntitlements, useRefreshEntitlements } from './useEntitlements';

/** The returned function resolves from the cache after `timeoutMs`, while the refresh continues. */
export function useTimedEntitlementRefresh(timeoutMs: number): () => Promise<Entitlements> {
  const queryClient = useQueryClient();
  const refreshEntitlements = useRefreshEntitlements();

  return () =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(
        () => resolve(deriveCurrentEntitlements(queryClient)),
        timeoutMs,
      );
      void refreshEntitlements().then((entitlements) => {
        clearTimeout(timeoutId);
        resolve(entitlements);
      });
    });
}
