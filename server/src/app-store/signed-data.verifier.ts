import { compactVerify, type JWSHeaderParameters } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { isKeyValidAt, verifyCertificateChain, type SigningKey } from './certificate-chain.js';
import { InvalidProofError } from './invalid-proof.error.js';

const MAX_CACHED_CHAIN_COUNT = 32;

const certificateListSchema = z.tuple([z.string(), z.string(), z.string()]);
const signingTimeSchema = z.object({
  signedDate: z.number().optional(),
  receiptCreationDate: z.number().optional(),
});

/** Verifies the App Store's JWS offline, against one trusted root certificate. */
export class SignedDataVerifier {
  // Apple signs with few chains, and verifying a chain costs far more than verifying a payload.
  private readonly keysByChain = new LRUCache<string, SigningKey>({ max: MAX_CACHED_CHAIN_COUNT });

  constructor(private readonly rootCertificatePem: string) {}

  /** Returns the payload of `jws`, parsed with `schema`, or rejects with an InvalidProofError. */
  async verifyPayload<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    const payload = await this.verifySignature(jws).catch((cause: unknown) => {
      if (cause instanceof InvalidProofError) throw cause;
      // A library's message can quote the payload, so it must not become the logged message.
      throw new InvalidProofError('The JWS is malformed or its signature is wrong', { cause });
    });
    const result = schema.safeParse(payload);
    if (result.success) return result.data;

    const claimNames = result.error.issues.map(({ path }) => path.join('.'));
    throw new InvalidProofError(`Unexpected value of ${claimNames.join(', ')}`);
  }

  private async verifySignature(jws: string): Promise<unknown> {
    const verified = await compactVerify(
      jws,
      async (header) => (await this.getSigningKey(header)).publicKey,
      { algorithms: ['ES256'] },
    );
    const payload: unknown = JSON.parse(Buffer.from(verified.payload).toString());
    const { signedDate, receiptCreationDate } = signingTimeSchema.parse(payload);
    const signedAtMs = signedDate ?? receiptCreationDate ?? Date.now();
    if (!isKeyValidAt(await this.getSigningKey(verified.protectedHeader), signedAtMs)) {
      throw new InvalidProofError(`The certificate chain is not valid at time ${signedAtMs}`);
    }
    return payload;
  }

  private async getSigningKey(header: JWSHeaderParameters): Promise<SigningKey> {
    // The third certificate is the sender's copy of the root, which is never trusted.
    const [leaf, intermediate] = certificateListSchema.parse(header.x5c);
    const cacheKey = `${leaf}.${intermediate}`;
    let key = this.keysByChain.get(cacheKey);
    if (!key) {
      key = await verifyCertificateChain({ leaf, intermediate, root: this.rootCertificatePem });
      this.keysByChain.set(cacheKey, key);
    }
    return key;
  }
}
