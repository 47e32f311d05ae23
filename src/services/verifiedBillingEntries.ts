import type { ProofResult } from '@/api/apiClient';
import type { EntitlementRecord, RetainedRecord, StoreProof } from '@/domain/entitlementRecord';
import { isRecordActive, isSubscription } from '@/domain/entitlements';
import type { ProofEntry } from '@/storage/proofEntries';

function findEntry(entries: readonly ProofEntry[], proof: StoreProof): ProofEntry | undefined {
  return entries.find((entry) => entry.proof.value === proof.value);
}

function includesGrant(records: readonly EntitlementRecord[], grant: RetainedRecord): boolean {
  return records.some(
    (record) =>
      record.source === 'retained' &&
      record.guided === grant.guided &&
      record.unlimitedFavorites === grant.unlimitedFavorites &&
      record.expiresAt === grant.expiresAt,
  );
}

/** The App Store signs a new JWS at each renewal and Restore, so old ones would accumulate. */
function isSupersededBy(entry: ProofEntry, newerEntry: ProofEntry): boolean {
  return (
    entry.proof.type.startsWith('app_store') &&
    entry.proof.type === newerEntry.proof.type &&
    newerEntry.isPersistent &&
    entry.grants.every((grant) => includesGrant(newerEntry.grants, grant))
  );
}

/** Returns the entries of the reported proofs, then the earlier persistent ones. */
export function addReportedProofs(
  entries: readonly ProofEntry[],
  records: readonly EntitlementRecord[],
  accountProofs: readonly StoreProof[],
): ProofEntry[] {
  const purchaseProofs = records.flatMap((record) => ('proof' in record ? record.proof : []));
  const nextEntries: ProofEntry[] = [...purchaseProofs, ...accountProofs].map((proof) => {
    const isPersistent = accountProofs.includes(proof);
    return { isPersistent, expiresAt: null, grants: [], ...findEntry(entries, proof), proof };
  });

  for (const entry of entries) {
    const isReplaced = nextEntries.some(
      (nextEntry) =>
        nextEntry.proof.value === entry.proof.value || isSupersededBy(entry, nextEntry),
    );
    if (entry.isPersistent && !isReplaced) nextEntries.push(entry);
  }
  return nextEntries;
}

/** `results[i]` answers `proofs[i]`. An entry changes only when the server verifies its proof. */
export function applyProofResults(
  entries: readonly ProofEntry[],
  proofs: readonly StoreProof[],
  results: readonly ProofResult[],
): ProofEntry[] {
  const resultsByValue = new Map(proofs.map(({ value }, index) => [value, results[index]]));
  return entries.map((entry) => {
    const result = resultsByValue.get(entry.proof.value);
    // A proof that was verified once is `invalid` only while the server is misconfigured.
    if (!result || result.status === 'unknown' || result.status === 'invalid') return entry;
    return {
      proof: entry.proof,
      isPersistent: entry.isPersistent || result.grants.length > 0,
      expiresAt: result.status === 'active' ? result.expiresAt : null,
      grants: result.grants.map((grant) => ({ source: 'retained', ...grant })),
    };
  });
}

function addExpiry(
  record: EntitlementRecord,
  entries: readonly ProofEntry[],
  nowMs: number,
): EntitlementRecord {
  if (!isSubscription(record) || record.expiresAt !== null) return record;
  const datedRecord = { ...record, expiresAt: findEntry(entries, record.proof)?.expiresAt ?? null };
  // The store reports the subscription as active, so a past expiry predates a renewal.
  return isRecordActive(datedRecord, nowMs) ? datedRecord : record;
}

/** Returns every record of the store, with its missing expiry, and then each distinct grant. */
export function mergeRecords(
  records: readonly EntitlementRecord[],
  entries: readonly ProofEntry[],
  nowMs: number,
): EntitlementRecord[] {
  const mergedRecords = records.map((record) => addExpiry(record, entries, nowMs));
  for (const grant of entries.flatMap(({ grants }) => grants)) {
    if (isRecordActive(grant, nowMs) && !includesGrant(mergedRecords, grant)) {
      mergedRecords.push(grant);
    }
  }
  return mergedRecords;
}
