import { type ApiClient, MAX_PROOFS_PER_REQUEST } from '@/api/apiClient';
import type { EntitlementRecord, StoreProof } from '@/domain/entitlementRecord';
import { type ProofEntry, storedProofEntries } from '@/storage/proofEntries';

import type { Billing, StoreBilling } from './billing';
import { addReportedProofs, applyProofResults, mergeRecords } from './verifiedBillingEntries';

/** Never rejects: a failed write keeps the stored entries, and a failed read yields none. */
function saveProofs(
  records: readonly EntitlementRecord[],
  accountProofs: readonly StoreProof[] = [],
): Promise<ProofEntry[]> {
  return storedProofEntries
    .update((entries) => addReportedProofs(entries, records, accountProofs))
    .catch(() => storedProofEntries.read())
    .catch(() => []);
}

/** Resolves with `entries` unchanged on any failure; the next refresh sends them again. */
async function verifyEntries(apiClient: ApiClient, entries: ProofEntry[]): Promise<ProofEntry[]> {
  if (entries.length === 0) return entries;
  const proofs = entries.slice(0, MAX_PROOFS_PER_REQUEST).map(({ proof }) => proof);
  try {
    const results = await apiClient.verifyProofs(proofs);
    return await storedProofEntries.update((currentEntries) =>
      applyProofResults(currentEntries, proofs, results),
    );
  } catch {
    return entries;
  }
}

/**
 * Adds the server's expiry dates and retained grants to the store's records. Only `restore` waits
 * for the server; otherwise a changed answer is reported through `onEntitlementsChanged`.
 */
export function createVerifiedBilling(storeBilling: StoreBilling, apiClient: ApiClient): Billing {
  const listeners = new Set<() => void>();

  async function mergeAndRevalidate(records: EntitlementRecord[]): Promise<EntitlementRecord[]> {
    const entries = await saveProofs(records);
    const mergedRecords = mergeRecords(records, entries, Date.now());
    void verifyEntries(apiClient, entries).then((verifiedEntries) => {
      const verifiedRecords = mergeRecords(records, verifiedEntries, Date.now());
      if (JSON.stringify(verifiedRecords) === JSON.stringify(mergedRecords)) return;
      listeners.forEach((listener) => listener());
    });
    return mergedRecords;
  }

  return {
    getProducts: storeBilling.getProducts,
    getActiveEntitlements: () => storeBilling.getActiveEntitlements().then(mergeAndRevalidate),
    purchase: async (productId) => {
      const record = await storeBilling.purchase(productId);
      void mergeAndRevalidate([record]);
      return record;
    },
    restore: async () => {
      const records = await storeBilling.restore();
      // A failure here must not discard the purchases that the store has just restored.
      const accountProofs = await storeBilling.getAccountProofs().catch(() => []);
      const entries = await saveProofs(records, accountProofs);
      return mergeRecords(records, await verifyEntries(apiClient, entries), Date.now());
    },
    onEntitlementsChanged: (listener) => {
      const unsubscribeFromStore = storeBilling.onEntitlementsChanged(listener);
      listeners.add(listener);
      return () => {
        unsubscribeFromStore();
        listeners.delete(listener);
      };
    },
  };
}
