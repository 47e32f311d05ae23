import * as v from 'valibot';

import { timestampSchema } from './timestamp';

/** Evidence from a store that the server can verify. */
export const storeProofSchema = v.object({
  type: v.picklist([
    'app_store_transaction',
    'app_store_app_transaction',
    'play_subscription',
    'play_product',
  ]),
  /** The App Store's JWS or Google Play's purchase token. */
  value: v.string(),
  /** The App Store's JWS of the renewal info, which holds the end of a grace period. */
  signedRenewalInfo: v.optional(v.string()),
});

const storeRecordSchema = v.object({
  source: v.picklist(['monthly', 'yearly', 'lifetime']),
  /** Null for lifetime, and for a Play subscription whose expiry the server has not supplied. */
  expiresAt: v.nullable(timestampSchema),
  proof: storeProofSchema,
});

export const retainedRecordSchema = v.object({
  source: v.literal('retained'),
  expiresAt: v.nullable(timestampSchema),
  guided: v.boolean(),
  unlimitedFavorites: v.boolean(),
});

export const entitlementRecordSchema = v.variant('source', [
  storeRecordSchema,
  retainedRecordSchema,
]);

export type StoreProof = v.InferOutput<typeof storeProofSchema>;
export type StoreRecord = v.InferOutput<typeof storeRecordSchema>;
export type RetainedRecord = v.InferOutput<typeof retainedRecordSchema>;
export type EntitlementRecord = v.InferOutput<typeof entitlementRecordSchema>;
