import { type ApiClient, MAX_PROOFS_PER_REQUEST } from '@/api/apiClient';
import type { EntitlementRecord, StoreProof } from '@/domain/entitlementRecord';
import { type ProofEntry, storedProofEntries } from '@/storage/proofEntries';

import { type Billing, BillingError, type StoreBilling } from './billing';
import { addReportedProofs, applyProofResults, mergeRecords } from './verifiedBillingEntries';

interface Verification {
  entries: ProofEntry[];
  /** False when the request failed or a proof has the status `unknown`. */
  isComplete: boolean;
}

/** Tolerates a failed write. Rejects on a failed read, because the result would omit grants. */
function saveProofs(
  records: readonly EntitlementRecord[],
  accountProofs: readonly StoreProof[] = [],
): Promise<ProofEntry[]> {
  const addProofs = (entries: ProofEntry[]): ProofEntry[] =>
    addReportedProofs(entries, records, accountProofs);
  return storedProofEntries
    .update(addProofs)
    .catch(() => storedProofEntries.read().then(addProofs))
    .catch((cause: unknown) => {
      throw new BillingError('unavailable', { cause });
    });
}

/** Keeps `entries` unchanged on any failure; the next refresh sends them again. */
async function verifyEntries(apiClient: ApiClient, entries: ProofEntry[]): Promise<Verification> {
  if (entries.length === 0) return { entries, isComplete: true };
  const proofs = entries.slice(0, MAX_PROOFS_PER_REQUEST).map(({ proof }) => proof);
  try {
    const results = await apiClient.verifyProofs(proofs);
    return {
      entries: await storedProofEntries.update((currentEntries) =>
        applyProofResults(currentEntries, proofs, results),
      ),
      isComplete: results.every(({ status }) => status !== 'unknown'),
    };
  } catch {
    return { entries, isComplete: false };
  }
}

/** Resolves with an empty list only if both the store and the server have answered. */
async function restoreRecords(
  storeBilling: StoreBilling,
  apiClient: ApiClient,
): Promise<EntitlementRecord[]> {
  const records = await storeBilling.restore();
  const accountProofs = await storeBilling.getAccountProofs().catch((error: unknown) => {
    if (records.length === 0) throw error;
    return [];
  });
  const savedEntries = await saveProofs(records, accountProofs);
  const { entries, isComplete } = await verifyEntries(apiClient, savedEntries);
  const mergedRecords = mergeRecords(records, entries, Date.now());
  if (mergedRecords.length === 0 && !isComplete) throw new BillingError('unavailable');
  return mergedRecords;
}

/**
 * Adds the server's expiry dates and retained grants to the store's records. Only `restore` waits
 * for the server; otherwise a changed answer is reported through `onEntitlementsChanged`.
 */
export function createVerifiedBilling(storeBilling: StoreBilling, apiClient: ApiClient): Billing {
  const listeners = new Set<() => void>();

  async function getActiveEntitlements(): Promise<EntitlementRecord[]> {
    const records = await storeBilling.getActiveEntitlements();
    const entries = await saveProofs(records);
    const mergedRecords = mergeRecords(records, entries, Date.now());
    void verifyEntries(apiClient, entries).then((verification) => {
      const verifiedRecords = mergeRecords(records, verification.entries, Date.now());
      if (JSON.stringify(verifiedRecords) === JSON.stringify(mergedRecords)) return;
      listeners.forEach((listener) => listener());
    });
    return mergedRecords;
  }

  return {
    getProducts: storeBilling.getProducts,
    purchase: storeBilling.purchase,
    restore: () => restoreRecords(storeBilling, apiClient),
    getActiveEntitlements,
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
