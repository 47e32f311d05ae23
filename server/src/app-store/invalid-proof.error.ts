/** A proof that is malformed, forged or issued for another app. */
export class InvalidProofError extends Error {
  override readonly name = 'InvalidProofError';
}
