import { z } from 'zod';

import {
  createFakeAppStore,
  type FakeAppStore,
  type FakeAppStoreOptions,
} from '../../dev/app-store.fake.js';
import { InvalidProofError } from './invalid-proof.error.js';
import { SignedDataVerifier } from './signed-data.verifier.js';

const NOT_AFTER = new Date('2025-01-01');
const PAYLOAD = { signedDate: Date.parse('2024-01-01'), productId: 'monthly' };

const appStore = await createFakeAppStore();
const untrustedStore = await createFakeAppStore();
const validJws = await appStore.signPayload(PAYLOAD);
const [header, payload, signature] = validJws.split('.');

function createVerifyFunction(trustedStore: FakeAppStore = appStore) {
  const verifier = new SignedDataVerifier(trustedStore.rootCertificatePem);
  return (jws: string) => verifier.verifyPayload(jws, z.unknown());
}

function encodeSegment(value: unknown) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('SignedDataVerifier', () => {
  it('returns the payload of a valid JWS', async () => {
    expect(await createVerifyFunction()(validJws)).toEqual(PAYLOAD);
  });

  it("ignores the sender's copy of the root certificate", async () => {
    const x5c = appStore.certificates.with(2, 'ignored');
    const jws = await appStore.signPayload(PAYLOAD, { x5c });

    expect(await createVerifyFunction()(jws)).toEqual(PAYLOAD);
  });

  it.each([
    ['a modified payload', `${header}.${encodeSegment({ productId: 'yearly' })}.${signature}`],
    ['an empty signature', `${header}.${payload}.`],
    ['a truncated signature', validJws.slice(0, -4)],
    ['alg none', `${encodeSegment({ alg: 'none', x5c: appStore.certificates })}.${payload}.`],
    ['a null header', `${encodeSegment(null)}.${payload}.${signature}`],
    ['two segments', `${header}.${payload}`],
    ['four segments', `${validJws}.${signature}`],
    ['characters outside base64url', `${validJws}!`],
  ])('rejects %s when the chain is cached', async (_name, jws) => {
    const verifyJws = createVerifyFunction();
    await verifyJws(validJws);

    await expect(verifyJws(jws)).rejects.toThrow(InvalidProofError);
  });

  it.each([
    ['no x5c', appStore, undefined],
    ['two certificates', appStore, appStore.certificates.slice(0, 2)],
    ['four certificates', appStore, [...appStore.certificates, '']],
    ['malformed certificates', appStore, ['AAAA', 'AAAA', 'AAAA']],
    ['an untrusted chain', untrustedStore, untrustedStore.certificates],
    ['a trusted chain and another key', untrustedStore, appStore.certificates],
    [
      'an untrusted leaf under a trusted intermediate',
      untrustedStore,
      [...untrustedStore.certificates.slice(0, 1), ...appStore.certificates.slice(1)],
    ],
  ])('rejects a JWS with %s', async (_name, signer, x5c) => {
    const jws = await signer.signPayload(PAYLOAD, { x5c });

    await expect(createVerifyFunction()(jws)).rejects.toThrow(InvalidProofError);
  });

  it.each<[FakeAppStoreOptions, string]>([
    [{ leaf: { markerOid: undefined } }, 'leaf certificate lacks OID'],
    [{ intermediate: { markerOid: undefined } }, 'intermediate certificate lacks OID'],
    [{ intermediate: { isCa: false } }, 'not a CA'],
    [{ leaf: { notAfter: NOT_AFTER } }, 'not valid at time'],
    [{ intermediate: { notAfter: NOT_AFTER } }, 'not valid at time'],
  ])('rejects a chain with %o', async (options, expectedMessage) => {
    const store = await createFakeAppStore(options);
    const jws = await store.signPayload({});

    await expect(createVerifyFunction(store)(jws)).rejects.toThrow(expectedMessage);
  });

  it.each(['signedDate', 'receiptCreationDate'])(
    'checks a cached chain at %s, with a tolerance of 60 s',
    async (claim) => {
      const store = await createFakeAppStore({ leaf: { notAfter: NOT_AFTER } });
      const verifyJws = createVerifyFunction(store);
      const verifyAfterExpiry = async (delayMs: number) =>
        verifyJws(await store.signPayload({ [claim]: NOT_AFTER.getTime() + delayMs }));

      await expect(verifyAfterExpiry(60_000)).resolves.toHaveProperty(claim);
      await expect(verifyAfterExpiry(60_001)).rejects.toThrow('not valid at time');
    },
  );
});
