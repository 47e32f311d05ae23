import createClient from 'openapi-fetch';
import * as v from 'valibot';

import { retainedRecordSchema } from '@/domain/entitlementRecord';
import { timestampSchema } from '@/domain/timestamp';

import type { components, paths } from './schema';

export type ProofResult = components['schemas']['ProofResult'];

export interface ApiClient {
  /** Resolves with one result per proof, in order. Rejects on any failure and after the timeout. */
  verifyProofs: (proofs: components['schemas']['Proof'][]) => Promise<ProofResult[]>;
}

/** Exceeds the 6 s that the server waits for Google Play by default. */
export const API_TIMEOUT_MS = 8000;
/** The `maxItems` of `VerifyRequest.proofs` in server/openapi.json. */
export const MAX_PROOFS_PER_REQUEST = 10;

// Results are stored, and a captive portal or proxy can send status 200 with any body.
const proofResultSchema: v.GenericSchema<ProofResult> = v.object({
  status: v.picklist(['active', 'inactive', 'invalid', 'unknown']),
  source: v.nullable(v.picklist(['monthly', 'yearly', 'lifetime'])),
  expiresAt: v.nullable(timestampSchema),
  grants: v.array(v.omit(retainedRecordSchema, ['source'])),
});

export function createApiClient(baseUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl });

  return {
    verifyProofs: async (proofs) => {
      const abortController = new AbortController();
      const timeoutId = setTimeout(() => abortController.abort(), API_TIMEOUT_MS);
      try {
        const { data, response } = await client.POST('/v1/entitlements/verify', {
          body: { proofs },
          signal: abortController.signal,
        });
        if (!data) throw new Error(`Proof verification failed with HTTP ${response.status}`);
        return v.parse(v.pipe(v.array(proofResultSchema), v.length(proofs.length)), data.results);
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
