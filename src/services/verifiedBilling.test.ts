import type { ApiClient, ProofResult } from '@/api/apiClient';
import { PRODUCT_IDS } from '@/config/products';
import type { EntitlementRecord, StoreProof, StoreRecord } from '@/domain/entitlementRecord';
import { storedProofEntries } from '@/storage/proofEntries';
import { createFakeBilling } from '@dev/billing.fake';
import { failNextStorageWrite } from '@test/support/storageFailures';

import { BillingError } from './billing';
import { createVerifiedBilling } from './verifiedBilling';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2090-01-01T00:00:00.000Z';
const UNAVAILABLE_ERROR = { code: 'unavailable' };
const GRANT = { guided: true, unlimitedFavorites: false, expiresAt: null };
const RETAINED_RECORD = { source: 'retained', ...GRANT };
const ACCOUNT_PROOF: StoreProof = { type: 'app_store_app_transaction', value: 'app-transaction' };
const PLAY_RECORD: StoreRecord = {
  source: 'monthly',
  expiresAt: null,
  proof: { type: 'play_subscription', value: 'token' },
};

function createAppStoreRecord(value: string): StoreRecord {
  return { source: 'monthly', expiresAt: FUTURE, proof: { type: 'app_store_transaction', value } };
}

function createResult(overrides: Partial<ProofResult> = {}): ProofResult {
  return { status: 'inactive', source: null, expiresAt: null, grants: [], ...overrides };
}

function createFixture(records: EntitlementRecord[] = [], result: Partial<ProofResult> = {}) {
  const omitsExpiry = records.every(({ expiresAt }) => expiresAt === null);
  const store = createFakeBilling({ omitsExpiry });
  store.setRecords(records);
  const getAccountProofs = jest.spyOn(store, 'getAccountProofs').mockResolvedValue([ACCOUNT_PROOF]);
  const verifyProofs: jest.MockedFunction<ApiClient['verifyProofs']> = jest.fn();
  const billing = createVerifiedBilling(store, { verifyProofs });
  const listener = jest.fn();
  const unsubscribe = billing.onEntitlementsChanged(listener);

  function setResult(overrides: Partial<ProofResult>) {
    verifyProofs.mockImplementation((proofs) =>
      Promise.resolve(proofs.map(() => createResult(overrides))),
    );
  }

  /** Returns the records after one completed background verification. */
  async function getVerifiedRecords() {
    await billing.getActiveEntitlements();
    await jest.runAllTimersAsync();
    const verifiedRecords = await billing.getActiveEntitlements();
    await jest.runAllTimersAsync();
    return verifiedRecords;
  }

  setResult(result);
  const mocks = { getAccountProofs, verifyProofs, listener };
  return { ...mocks, store, billing, unsubscribe, setResult, getVerifiedRecords };
}

jest.useFakeTimers();
afterEach(() => jest.runAllTimersAsync());

describe('store records', () => {
  it("adds the server's expiry to a Play subscription and emits one event", async () => {
    const fixture = createFixture([PLAY_RECORD], { status: 'active', expiresAt: FUTURE });

    expect(await fixture.getVerifiedRecords()).toEqual([{ ...PLAY_RECORD, expiresAt: FUTURE }]);
    expect(fixture.listener).toHaveBeenCalledTimes(1);
  });

  it("keeps the store's own expiry", async () => {
    const record = createAppStoreRecord('transaction');
    const fixture = createFixture([record], {
      status: 'active',
      expiresAt: '2080-01-01T00:00:00Z',
    });

    expect(await fixture.getVerifiedRecords()).toEqual([record]);
  });

  it.each<Partial<ProofResult>>([
    { status: 'active', expiresAt: PAST },
    { status: 'inactive', expiresAt: PAST },
    { status: 'invalid' },
    { status: 'unknown' },
  ])('keeps an active subscription when the server answers %j', async (result) => {
    expect(await createFixture([PLAY_RECORD], result).getVerifiedRecords()).toEqual([PLAY_RECORD]);
  });

  it('resolves a purchase and a query while the server request is pending', async () => {
    const { billing, verifyProofs } = createFixture();
    verifyProofs.mockReturnValue(new Promise(() => undefined));

    const record = await billing.purchase(PRODUCT_IDS.monthly);

    expect(await billing.getActiveEntitlements()).toEqual([record]);
  });

  it('sends no request without a proof', async () => {
    const { getVerifiedRecords, verifyProofs } = createFixture();

    await getVerifiedRecords();

    expect(verifyProofs).not.toHaveBeenCalled();
  });

  it('rejects when the store query fails', async () => {
    const { billing, store } = createFixture();
    store.setMode('unavailable');

    await expect(billing.getActiveEntitlements()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it('forwards store events until the listener unsubscribes', () => {
    const { store, listener, unsubscribe } = createFixture();

    store.emitEntitlementsChanged();
    unsubscribe();
    store.emitEntitlementsChanged();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  it('returns the grant of the account proof', async () => {
    const { billing } = createFixture([], { grants: [GRANT] });

    expect(await billing.restore()).toEqual([RETAINED_RECORD]);
  });

  it('returns the purchases when the account proof is unavailable', async () => {
    const { billing, getAccountProofs } = createFixture([PLAY_RECORD]);
    getAccountProofs.mockRejectedValue(new BillingError('unavailable'));

    expect(await billing.restore()).toEqual([PLAY_RECORD]);
  });

  it('returns no records after a definite answer without a grant', async () => {
    expect(await createFixture().billing.restore()).toEqual([]);
  });

  it.each(['getAccountProofs', 'verifyProofs'] as const)(
    'rejects instead of returning no records when %s fails',
    async (methodName) => {
      const fixture = createFixture();
      fixture[methodName].mockRejectedValue(new BillingError('unavailable'));

      await expect(fixture.billing.restore()).rejects.toMatchObject(UNAVAILABLE_ERROR);
    },
  );

  it('rejects instead of returning no records when the status is unknown', async () => {
    const { billing } = createFixture([], { status: 'unknown' });

    await expect(billing.restore()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it('sends the stored account proof again after a server failure', async () => {
    const fixture = createFixture([], { grants: [GRANT] });
    fixture.verifyProofs.mockRejectedValueOnce(new Error('Network request failed'));
    await fixture.billing.restore().catch(() => undefined);

    expect(await fixture.getVerifiedRecords()).toEqual([RETAINED_RECORD]);
    expect(fixture.getAccountProofs).toHaveBeenCalledTimes(1);
  });
});

describe('retained grants', () => {
  /** The grant belongs to a subscription that the store no longer reports. */
  async function createRetainedFixture() {
    await createFixture([PLAY_RECORD], { grants: [GRANT] }).getVerifiedRecords();
    return createFixture([], { status: 'unknown' });
  }

  it('keeps a grant and sends its proof again after a restart', async () => {
    const { getVerifiedRecords, verifyProofs } = await createRetainedFixture();

    expect(await getVerifiedRecords()).toEqual([RETAINED_RECORD]);
    expect(verifyProofs).toHaveBeenLastCalledWith([PLAY_RECORD.proof]);
  });

  it('keeps a grant when the server fails', async () => {
    const { getVerifiedRecords, verifyProofs } = await createRetainedFixture();
    verifyProofs.mockRejectedValue(new Error('Network request failed'));

    expect(await getVerifiedRecords()).toEqual([RETAINED_RECORD]);
  });

  it('keeps a grant when a storage write fails', async () => {
    const { billing } = await createRetainedFixture();
    failNextStorageWrite();

    expect(await billing.getActiveEntitlements()).toEqual([RETAINED_RECORD]);
  });

  it('rejects instead of omitting a grant when storage is unreadable', async () => {
    const { billing } = await createRetainedFixture();
    jest.spyOn(storedProofEntries, 'update').mockRejectedValueOnce(new Error('Read failed'));
    jest.spyOn(storedProofEntries, 'read').mockRejectedValueOnce(new Error('Read failed'));

    await expect(billing.getActiveEntitlements()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it('keeps a grant when its previously verified proof has the status invalid', async () => {
    const { getVerifiedRecords, setResult } = await createRetainedFixture();
    setResult({ status: 'invalid' });

    expect(await getVerifiedRecords()).toEqual([RETAINED_RECORD]);
  });

  it('recovers a removed grant once the server returns it again', async () => {
    const { getVerifiedRecords, setResult } = await createRetainedFixture();
    setResult({ grants: [] });
    await getVerifiedRecords();
    setResult({ grants: [GRANT] });

    expect(await getVerifiedRecords()).toEqual([RETAINED_RECORD]);
  });

  it('keeps a grant on a definite answer for another proof', async () => {
    const { billing, verifyProofs } = await createRetainedFixture();
    verifyProofs.mockResolvedValue([createResult(), createResult({ status: 'unknown' })]);

    expect(await billing.restore()).toEqual([RETAINED_RECORD]);
  });

  it.each<Partial<ProofResult>>([
    { status: 'inactive' },
    { grants: [{ ...GRANT, expiresAt: PAST }] },
  ])('removes a grant when its own proof has the answer %j', async (result) => {
    const { getVerifiedRecords, setResult } = await createRetainedFixture();
    setResult(result);

    expect(await getVerifiedRecords()).toEqual([]);
  });

  it('replaces an App Store proof with a renewal that has the same grant', async () => {
    const fixture = createFixture([createAppStoreRecord('first')], { grants: [GRANT] });
    await fixture.getVerifiedRecords();
    const renewal = createAppStoreRecord('renewal');
    fixture.store.setRecords([renewal]);

    expect(await fixture.getVerifiedRecords()).toEqual([renewal, RETAINED_RECORD]);
    expect(fixture.verifyProofs).toHaveBeenLastCalledWith([renewal.proof]);
  });
});
