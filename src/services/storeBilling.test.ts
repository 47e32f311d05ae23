import { PRODUCT_IDS } from '@/config/products';
import { storeBillingModule } from '@modules/store-billing';
import {
  createAppStorePurchase,
  createMockStoreModule,
  createNativeError,
  createPlayPurchase,
  NEXT_WEEK,
  NOW,
  YESTERDAY,
} from '@test/support/storeBillingFactories';

import { createStoreBilling } from './storeBilling';

const expiredTransaction = createAppStorePurchase({
  expirationTimeMs: Date.parse(YESTERDAY),
  signedRenewalInfo: undefined,
});
const lifetimePurchase = createPlayPurchase({
  productId: PRODUCT_IDS.lifetime,
  proofType: 'play_product',
});

function setUpBilling() {
  const store = createMockStoreModule();
  return { store, billing: createStoreBilling(store) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getProducts', () => {
  it('returns the subscriptions with their store prices', async () => {
    const { store, billing } = setUpBilling();
    store.getProducts.mockImplementation((ids) =>
      Promise.resolve(ids.map((id) => ({ id, price: '€5' }))),
    );

    await expect(billing.getProducts()).resolves.toMatchObject([
      { plan: 'yearly', price: '€5' },
      { plan: 'monthly', price: '€5' },
    ]);
  });

  it('rejects with unavailable when the store omits every product', async () => {
    const { billing } = setUpBilling();

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe.each(['getActiveEntitlements', 'restore'] as const)('%s', (methodName) => {
  it('returns a lifetime purchase that the product query omits', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([lifetimePurchase]);

    await expect(billing[methodName]()).resolves.toMatchObject([{ source: 'lifetime' }]);
  });

  it('rejects with unavailable instead of resolving with no records', async () => {
    const { store, billing } = setUpBilling();
    const cause = createNativeError('ERR_BILLING_UNAVAILABLE');
    store.getPurchases.mockRejectedValue(cause);

    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'unavailable', cause });
  });

  it('retries a failed acknowledgement on the next query without withholding access', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([createPlayPurchase()]);
    store.finishPurchases.mockRejectedValueOnce(createNativeError('ERR_PLAY_BILLING'));

    await expect(billing[methodName]()).resolves.toHaveLength(1);
    await billing[methodName]();

    expect(store.finishPurchases).toHaveBeenCalledTimes(2);
  });
});

describe('sign-in prompts', () => {
  it('makes no prompting call in getActiveEntitlements', async () => {
    const { store, billing } = setUpBilling();

    await billing.getActiveEntitlements();

    expect(store.syncPurchases).not.toHaveBeenCalled();
    expect(store.getAppTransaction).not.toHaveBeenCalled();
  });

  it('rejects restore with cancelled when the user dismisses the prompt', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockRejectedValue(createNativeError('ERR_USER_CANCELLED'));

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });

  it.each([
    ['app-jws', [{ type: 'app_store_app_transaction', value: 'app-jws' }]],
    [null, []],
  ])('maps the app transaction %s to account proofs', async (appTransaction, expectedProofs) => {
    const { store, billing } = setUpBilling();
    store.getAppTransaction.mockResolvedValue(appTransaction);

    await expect(billing.getAccountProofs()).resolves.toEqual(expectedProofs);
  });
});

describe('purchase', () => {
  const productId = PRODUCT_IDS.monthly;

  it('purchases a subscription when the account owns lifetime', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([lifetimePurchase]);

    await expect(billing.purchase(productId)).resolves.toMatchObject({ source: 'monthly' });
    expect(store.purchase).toHaveBeenCalledWith(productId);
  });

  it('finishes purchases before and after the payment', async () => {
    const { store, billing } = setUpBilling();
    let finishCountAtPayment = 0;
    store.purchase.mockImplementation(() => {
      finishCountAtPayment = store.finishPurchases.mock.calls.length;
      return Promise.resolve(createPlayPurchase());
    });

    await billing.purchase(productId);

    expect(finishCountAtPayment).toBe(1);
    expect(store.finishPurchases).toHaveBeenCalledTimes(2);
  });

  it('resolves when the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling();
    store.finishPurchases.mockRejectedValue(createNativeError('ERR_PLAY_BILLING'));

    await expect(billing.purchase(productId)).resolves.toMatchObject({ source: 'monthly' });
  });

  it('opens one payment sheet for concurrent calls', async () => {
    const { store, billing } = setUpBilling();

    await Promise.all([billing.purchase(productId), billing.purchase(PRODUCT_IDS.yearly)]);

    expect(store.purchase).toHaveBeenCalledTimes(1);
  });

  it('returns the active subscription instead of buying a second plan', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([createPlayPurchase({ productId: PRODUCT_IDS.yearly })]);

    await expect(billing.purchase(productId)).resolves.toMatchObject({ source: 'yearly' });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'pending'],
    ['suspended', 'declined'],
  ] as const)('starts no payment while a subscription is %s', async (state, code) => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([createPlayPurchase({ state })]);

    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ code });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it('starts no payment when the owned purchases are unknown', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockRejectedValue(createNativeError('ERR_BILLING_UNAVAILABLE'));

    await expect(billing.purchase(productId)).rejects.toMatchObject({ code: 'unavailable' });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it.each([
    ['Ask to Buy without a transaction', 'pending', { state: 'pending' } as const],
    ['a pending Play payment', 'pending', createPlayPurchase({ state: 'pending' })],
    ['an expired transaction', 'unavailable', expiredTransaction],
    ['a revoked transaction', 'unavailable', createAppStorePurchase({ state: 'revoked' })],
    ['a success without a purchase', 'unavailable', null],
  ])('rejects %s with %s', async (_description, code, result) => {
    const { store, billing } = setUpBilling();
    store.purchase.mockResolvedValue(result);

    await expect(billing.purchase(productId)).rejects.toMatchObject({ code });
  });

  it('returns the current subscription when the result is an old expired transaction', async () => {
    const { store, billing } = setUpBilling();
    store.purchase.mockResolvedValue(expiredTransaction);
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([createAppStorePurchase()]);

    await expect(billing.purchase(productId)).resolves.toMatchObject({ expiresAt: NEXT_WEEK });
  });

  it('queries again when Play reports that the product is already owned', async () => {
    const { store, billing } = setUpBilling();
    store.purchase.mockRejectedValue(createNativeError('ERR_ITEM_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([createPlayPurchase()]);

    await expect(billing.purchase(productId)).resolves.toMatchObject({ source: 'monthly' });
  });

  it.each([
    ['ERR_USER_CANCELLED', 'cancelled'],
    ['ERR_PURCHASE_NOT_ALLOWED', 'declined'],
    ['ERR_BILLING_UNAVAILABLE', 'declined'],
    ['ERR_PLAY_BILLING', 'unavailable'],
    ['ERR_UNEXPECTED', 'unavailable'],
  ])('translates %s to %s', async (nativeCode, code) => {
    const { store, billing } = setUpBilling();
    store.purchase.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.purchase(productId)).rejects.toMatchObject({ name: 'BillingError', code });
  });

  it('allows a new purchase after an Ask to Buy request', async () => {
    const { store, billing } = setUpBilling();
    store.purchase.mockResolvedValueOnce({ state: 'pending' });

    await expect(billing.purchase(productId)).rejects.toMatchObject({ code: 'pending' });
    await expect(billing.purchase(productId)).resolves.toMatchObject({ source: 'monthly' });
  });
});

describe('onEntitlementsChanged', () => {
  it('registers one native listener and removes it on unsubscribe', () => {
    const { store, billing } = setUpBilling();
    const listener = jest.fn();
    const remove = jest.fn();
    store.addListener.mockReturnValue({ remove });

    const unsubscribe = billing.onEntitlementsChanged(listener);
    unsubscribe();

    expect(store.addListener.mock.calls).toEqual([['onStoreBillingPurchasesChanged', listener]]);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('without the native module', () => {
  it('rejects with unavailable', async () => {
    const billing = createStoreBilling(storeBillingModule);

    await expect(billing.getActiveEntitlements()).rejects.toMatchObject({ code: 'unavailable' });
  });
});
