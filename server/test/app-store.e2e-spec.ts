import {
  APP_APPLE_ID,
  APP_TRANSACTION_ID,
  createAppTransaction,
  createRenewalInfo,
  createTransaction,
} from '../dev/app-store-payloads.fake.js';
import { createFakeAppStore } from '../dev/app-store.fake.js';
import type { Proof } from '../src/entitlements/entitlements.dto.js';
import type { Grant } from '../src/grants/grant.entity.js';
import { createGrant } from './grant.factory.js';
import { writeTemporaryFile } from './temporary-file.js';
import { INVALID_RESULT, startTestApp, UNKNOWN_RESULT } from './test-app.js';

const PAST_MS = Date.parse('2024-01-01T00:00:00Z');
const FUTURE = '2090-01-01T00:00:00.000Z';
const FUTURE_MS = Date.parse(FUTURE);
const EXPECTED_GRANT = { guided: true, unlimitedFavorites: false, expiresAt: null };

const appStore = await createFakeAppStore();

function startConfiguredApp(grants: Grant[] = []) {
  const variables = {
    APP_STORE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(appStore.rootCertificatePem),
    APP_STORE_APP_APPLE_ID: String(APP_APPLE_ID),
  };
  return startTestApp({ variables, grants });
}

async function signTransaction(overrides?: object, renewalInfo?: object): Promise<Proof> {
  return {
    type: 'app_store_transaction',
    value: await appStore.signPayload(createTransaction(overrides)),
    signedRenewalInfo: renewalInfo && (await appStore.signPayload(createRenewalInfo(renewalInfo))),
  };
}

async function signAppTransaction(overrides?: object): Promise<Proof> {
  const value = await appStore.signPayload(createAppTransaction(overrides));
  return { type: 'app_store_app_transaction', value };
}

async function verifyProof(proof: Proof, grants?: Grant[]) {
  const { verifyProofs } = await startConfiguredApp(grants);
  const [result] = await verifyProofs(proof);
  return result;
}

describe('App Store transaction', () => {
  it('returns the source and expiry of an active subscription', async () => {
    const result = await verifyProof(await signTransaction({ expiresDate: FUTURE_MS }));

    expect(result).toEqual({ status: 'active', source: 'monthly', expiresAt: FUTURE, grants: [] });
  });

  it('returns no expiry for the lifetime product', async () => {
    const overrides = { productId: 'jadeline.plus.lifetime', expiresDate: undefined };

    const result = await verifyProof(await signTransaction(overrides));

    expect(result).toMatchObject({ status: 'active', source: 'lifetime', expiresAt: null });
  });

  it('returns the end of the grace period as expiresAt', async () => {
    const renewalInfo = { gracePeriodExpiresDate: FUTURE_MS };

    const result = await verifyProof(await signTransaction({ expiresDate: PAST_MS }, renewalInfo));

    expect(result).toMatchObject({ status: 'active', expiresAt: FUTURE });
  });

  it.each([
    { expiresDate: PAST_MS },
    { expiresDate: undefined },
    { revocationDate: PAST_MS },
    { isUpgraded: true },
    { productId: 'jadeline.discontinued' },
    { productId: undefined, originalTransactionId: undefined },
  ])('is inactive with %o', async (overrides) => {
    const result = await verifyProof(await signTransaction(overrides));

    expect(result?.status).toBe('inactive');
  });

  it.each([
    { bundleId: 'com.example.other' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { expiresDate: 1e30 },
  ])('is invalid with %o', async (overrides) => {
    const result = await verifyProof(await signTransaction(overrides), [createGrant()]);

    expect(result).toEqual(INVALID_RESULT);
  });

  it.each([{ originalTransactionId: '1' }, { environment: 'Sandbox' }])(
    'is invalid when the renewal info has %o',
    async (renewalInfo) => {
      expect(await verifyProof(await signTransaction({}, renewalInfo))).toEqual(INVALID_RESULT);
    },
  );

  it('is unknown without a root certificate', async () => {
    const { verifyProofs } = await startTestApp();

    expect(await verifyProofs(await signTransaction())).toEqual([UNKNOWN_RESULT]);
  });

  it('keeps the result of a valid proof beside a forged and a malformed one', async () => {
    const { verifyProofs } = await startConfiguredApp();
    const proof = await signTransaction();
    const forgedValue = await (await createFakeAppStore()).signPayload(createTransaction());

    const results = await verifyProofs({ ...proof, value: forgedValue }, proof, {
      ...proof,
      value: 'a.b.c',
    });

    expect(results.map(({ status }) => status)).toEqual(['invalid', 'active', 'invalid']);
  });

  it.each(['bundleId', 'environment'])('logs a wrong %s without the payload', async (claim) => {
    const { verifyProofs, logLines } = await startConfiguredApp();
    const startupLineCount = logLines.length;

    await verifyProofs(await signTransaction({ [claim]: 'other' }));

    expect(logLines.slice(startupLineCount)).toEqual([
      `Invalid proof: Unexpected value of ${claim} AppStoreService`,
    ]);
  });
});

describe('App Store grants', () => {
  it.each([
    ['original transaction ID', createGrant()],
    ['app transaction ID', createGrant({ storeIdentifier: APP_TRANSACTION_ID })],
  ])('matches an expired transaction by its %s', async (_name, grant) => {
    const result = await verifyProof(await signTransaction({ expiresDate: PAST_MS }), [grant]);

    expect(result?.grants).toEqual([EXPECTED_GRANT]);
  });

  it('returns the expiry of a grant', async () => {
    const grant = createGrant({ expiresAtMs: FUTURE_MS });

    const result = await verifyProof(await signTransaction(), [grant]);

    expect(result?.grants).toEqual([{ ...EXPECTED_GRANT, expiresAt: FUTURE }]);
  });

  it.each<Partial<Grant>>([
    { expiresAtMs: PAST_MS },
    { store: 'play_store' },
    { storeIdentifier: '1' },
  ])('omits a grant with %o', async (overrides) => {
    const result = await verifyProof(await signTransaction(), [createGrant(overrides)]);

    expect(result?.grants).toEqual([]);
  });

  it('verifies a sandbox transaction without matching a grant', async () => {
    const proof = await signTransaction({ environment: 'Sandbox' });

    const result = await verifyProof(proof, [createGrant()]);

    expect(result).toMatchObject({ status: 'active', grants: [] });
  });
});

describe('App Store app transaction', () => {
  const grants = [createGrant({ storeIdentifier: APP_TRANSACTION_ID })];

  it('matches the grant of a user without purchases', async () => {
    const result = await verifyProof(await signAppTransaction(), grants);

    expect(result).toMatchObject({ status: 'inactive', source: null, grants: [EXPECTED_GRANT] });
  });

  it('matches no grant in the sandbox', async () => {
    const proof = await signAppTransaction({ receiptType: 'Sandbox', appAppleId: undefined });

    expect(await verifyProof(proof, grants)).toMatchObject({ status: 'inactive', grants: [] });
  });

  it.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }, { receiptType: 'Xcode' }])(
    'is invalid with %o',
    async (overrides) => {
      const result = await verifyProof(await signAppTransaction(overrides), grants);

      expect(result).toEqual(INVALID_RESULT);
    },
  );
});
