// @peculiar/x509 requires this polyfill at import time.
import 'reflect-metadata';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

import { RECEIPT_SIGNING_OID, WWDR_INTERMEDIATE_OID } from '../src/app-store/certificate-chain.js';

const DER_NULL = new Uint8Array([0x05, 0x00]);
/** An OID of the arc that is reserved for examples. */
const PADDING_OID = '2.999.1';
/** Brings the chain to the size of Apple's production chain, about 2,450 bytes. */
const PADDING_BYTES = 440;

interface Identity {
  readonly certificate: X509Certificate;
  readonly privateKey: CryptoKey;
}

interface IdentityOptions {
  readonly subject: string;
  readonly namedCurve: 'P-256' | 'P-384';
  readonly isCa: boolean;
  readonly markerOid?: string;
  readonly issuer?: Identity;
  readonly notAfter?: Date;
}

export interface FakeAppStoreOptions {
  readonly leaf?: Partial<IdentityOptions>;
  readonly intermediate?: Partial<IdentityOptions>;
}

export interface FakeAppStore {
  readonly rootCertificatePem: string;
  /** Leaf, intermediate and root, as base64 DER. */
  readonly certificates: string[];
  signPayload: (payload: object, header?: { x5c?: string[] }) => Promise<string>;
}

async function createIdentity(options: IdentityOptions): Promise<Identity> {
  const { subject, namedCurve, markerOid, issuer } = options;
  const algorithm = { name: 'ECDSA', namedCurve };
  const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: options.notAfter ?? new Date('2099-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(options.isCa),
      new Extension(PADDING_OID, false, new Uint8Array(PADDING_BYTES)),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a certificate chain with the structure of Apple's, and signs payloads with it. */
export async function createFakeAppStore(options: FakeAppStoreOptions = {}): Promise<FakeAppStore> {
  const root = await createIdentity({ subject: 'CN=Fake Root', namedCurve: 'P-384', isCa: true });
  const intermediate = await createIdentity({
    subject: 'CN=Fake Intermediate',
    namedCurve: 'P-384',
    isCa: true,
    markerOid: WWDR_INTERMEDIATE_OID,
    issuer: root,
    ...options.intermediate,
  });
  const leaf = await createIdentity({
    subject: 'CN=Fake Leaf',
    namedCurve: 'P-256',
    isCa: false,
    markerOid: RECEIPT_SIGNING_OID,
    issuer: intermediate,
    ...options.leaf,
  });
  const certificates = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );

  return {
    rootCertificatePem: root.certificate.toString('pem'),
    certificates,
    signPayload: (payload, header = { x5c: certificates }) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', ...header })
        .sign(leaf.privateKey),
  };
}
