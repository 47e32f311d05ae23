import * as v from 'valibot';

import { retainedRecordSchema, storeProofSchema } from '@/domain/entitlementRecord';
import { timestampSchema } from '@/domain/timestamp';

import { createStoredValue } from './storedValue';

const proofEntrySchema = v.object({
  proof: storeProofSchema,
  /**
   * True for an account proof and for a proof that has ever matched a grant. The store may never
   * report it again, so it is kept and sent at each refresh.
   */
  isPersistent: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
  grants: v.array(retainedRecordSchema),
});

/** A store proof with the server's last definite answer for it. */
export type ProofEntry = v.InferOutput<typeof proofEntrySchema>;

/** Ordered from the most recently reported proof to the least. */
export const storedProofEntries = createStoredValue<ProofEntry[]>({
  key: 'proofs',
  schema: v.array(proofEntrySchema),
  defaultValue: [],
});
