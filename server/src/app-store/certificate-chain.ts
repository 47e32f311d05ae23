// @peculiar/x509 requires this polyfill at import time.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';

import { InvalidProofError } from './invalid-proof.error.js';

/** Apple's marker extensions. Without them, any certificate under Apple's root could sign. */
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** Each certificate is PEM or base64 DER. */
interface CertificateChain {
  readonly leaf: string;
  readonly intermediate: string;
  readonly root: string;
}

/** The leaf's key, with the period in which all three certificates are valid. */
export interface SigningKey {
  readonly publicKey: CryptoKey;
  readonly notBeforeMs: number;
  readonly notAfterMs: number;
}

const CLOCK_TOLERANCE_MS = 60_000;

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true })
  );
}

/** Performs the checks that are independent of time; `isKeyValidAt` performs the remaining one. */
export async function verifyCertificateChain(chain: CertificateChain): Promise<SigningKey> {
  const leaf = new X509Certificate(chain.leaf);
  const intermediate = new X509Certificate(chain.intermediate);
  const root = new X509Certificate(chain.root);

  if (!(await isIssuedBy(intermediate, root)) || !(await isIssuedBy(leaf, intermediate))) {
    throw new InvalidProofError('The certificate chain does not end at the configured root');
  }
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) {
    throw new InvalidProofError('The intermediate certificate is not a CA');
  }
  if (!intermediate.getExtension(WWDR_INTERMEDIATE_OID)) {
    throw new InvalidProofError(`The intermediate certificate lacks OID ${WWDR_INTERMEDIATE_OID}`);
  }
  if (!leaf.getExtension(RECEIPT_SIGNING_OID)) {
    throw new InvalidProofError(`The leaf certificate lacks OID ${RECEIPT_SIGNING_OID}`);
  }

  const certificates = [leaf, intermediate, root];
  return {
    publicKey: await leaf.publicKey.export(),
    notBeforeMs: Math.max(...certificates.map(({ notBefore }) => notBefore.getTime())),
    notAfterMs: Math.min(...certificates.map(({ notAfter }) => notAfter.getTime())),
  };
}

export function isKeyValidAt(key: SigningKey, timeMs: number): boolean {
  return (
    timeMs >= key.notBeforeMs - CLOCK_TOLERANCE_MS && timeMs <= key.notAfterMs + CLOCK_TOLERANCE_MS
  );
}
