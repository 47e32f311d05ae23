import { z } from 'zod';

import { PROOF_STATUSES, PURCHASE_SOURCES } from '../purchases/verification.js';

export const MAX_PROOF_COUNT = 10;
/** An App Store JWS has about 6,000 characters, most of them its certificate chain. */
export const MAX_PROOF_LENGTH = 16_384;

const proofValueSchema = z.string().min(1).max(MAX_PROOF_LENGTH);

const proofSchema = z
  .object({
    type: z.enum([
      'app_store_transaction',
      'app_store_app_transaction',
      'play_subscription',
      'play_product',
    ]),
    value: proofValueSchema.describe("The App Store's JWS or Google Play's purchase token."),
    signedRenewalInfo: proofValueSchema
      .describe("The App Store's JWS of the renewal info, which holds the end of a grace period.")
      .optional(),
  })
  .meta({ id: 'Proof' });

// Checks the length first, so that an excessive list does not produce an issue per element.
const proofListSchema = z.preprocess((value, context) => {
  if (Array.isArray(value) && value.length > MAX_PROOF_COUNT) {
    context.addIssue(
      `Too big: expected at most ${MAX_PROOF_COUNT} items, received ${value.length}`,
    );
  }
  return value;
}, z.array(proofSchema).max(MAX_PROOF_COUNT));

const retainedGrantSchema = z
  .object({
    guided: z.boolean(),
    unlimitedFavorites: z.boolean(),
    expiresAt: z.string().meta({ format: 'date-time' }).nullable(),
  })
  .meta({ id: 'RetainedGrant' });

const proofResultSchema = z
  .object({
    status: z
      .enum(PROOF_STATUSES)
      .describe('`unknown` means that the proof could not be checked; the others are definite.'),
    source: z.enum(PURCHASE_SOURCES).nullable(),
    expiresAt: retainedGrantSchema.shape.expiresAt,
    grants: z.array(retainedGrantSchema).describe('The unexpired grants that match the proof.'),
  })
  .meta({ id: 'ProofResult' });

export const verifyRequestSchema = z
  .object({ proofs: proofListSchema }, 'Expected a JSON object with Content-Type application/json')
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({ results: z.array(proofResultSchema).describe('One per proof, in request order.') })
  .meta({ id: 'VerifyResponse' });

export type Proof = z.output<typeof proofSchema>;
export type ProofResult = z.output<typeof proofResultSchema>;
export type VerifyRequest = z.output<typeof verifyRequestSchema>;
export type VerifyResponse = z.output<typeof verifyResponseSchema>;
