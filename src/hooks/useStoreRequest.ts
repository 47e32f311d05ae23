import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { BillingError } from '@/services/billing';

import { useGrantRecords, useRefreshEntitlements } from './useEntitlements';
import { useSingleFlight } from './useSingleFlight';

type StoreRequest =
  { type: 'purchase'; productId: string } | { type: 'restore' } | { type: 'confirm' };

export type StoreOutcome =
  'purchased' | 'restored' | 'nothingToRestore' | 'pending' | 'declined' | 'unavailable';

export interface StoreRequestController {
  /** The request that the user is waiting for. */
  activeRequestType: StoreRequest['type'] | null;
  /** The result of the last request. Null when there is nothing to report, as after a cancellation. */
  outcome: StoreOutcome | null;
  sendRequest: (request: StoreRequest) => void;
  /** Stops waiting and clears `outcome`. A request that succeeds later still grants access. */
  resetRequest: () => void;
}

function getFailureOutcome(error: unknown): StoreOutcome | null {
  if (!(error instanceof BillingError)) return 'unavailable';
  return error.code === 'cancelled' ? null : error.code;
}

/** Sends the store requests that a user starts. A double tap sends one. */
export function useStoreRequest(): StoreRequestController {
  const { billing } = useServices();
  const grantRecords = useGrantRecords();
  const refreshEntitlements = useRefreshEntitlements();

  const purchaseProduct = useSingleFlight(async (productId: string): Promise<StoreOutcome> => {
    grantRecords([await billing.purchase(productId)]);
    return 'purchased';
  });

  const restorePurchases = useSingleFlight(async (): Promise<StoreOutcome> => {
    const records = await billing.restore();
    grantRecords(records);
    return records.length > 0 ? 'restored' : 'nothingToRestore';
  });

  async function executeRequest(request: StoreRequest): Promise<StoreOutcome | null> {
    switch (request.type) {
      case 'purchase':
        return purchaseProduct(request.productId);
      case 'restore':
        return restorePurchases();
      case 'confirm':
        return (await refreshEntitlements()).needsConfirmation ? 'unavailable' : null;
    }
  }

  const mutation = useMutation({
    mutationFn: (request: StoreRequest) => executeRequest(request).catch(getFailureOutcome),
  });

  return {
    activeRequestType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data ?? null,
    sendRequest: mutation.mutate,
    resetRequest: mutation.reset,
  };
}
