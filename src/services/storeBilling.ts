import { PLANS, PRODUCT_IDS } from '@/config/products';
import type { StoreProof, StoreRecord } from '@/domain/entitlementRecord';
import { isRecordActive, isSubscription } from '@/domain/entitlements';
import type {
  NativePurchase,
  NativePurchaseResult,
  StoreBillingModule,
} from '@modules/store-billing';

import { BillingError, type Product, type StoreBilling } from './billing';
import { hasErrorCode, translatePaymentError, translateStoreError } from './storeBillingErrors';
import { mapProducts, mapPurchases } from './storeBillingMapping';

const SUBSCRIPTION_IDS = PLANS.map((plan) => PRODUCT_IDS[plan]);

async function getProducts(store: StoreBillingModule): Promise<Product[]> {
  const products = mapProducts(await store.getProducts(SUBSCRIPTION_IDS));
  // Both stores omit a product that they cannot load instead of failing.
  if (products.length === 0) throw new BillingError('unavailable');
  return products;
}

/** Google refunds a purchase that stays unacknowledged for 3 days, so every query calls this. */
async function finishPurchases(store: StoreBillingModule): Promise<void> {
  try {
    await store.finishPurchases();
  } catch {
    // A paid purchase grants access regardless, and the next query retries.
  }
}

async function getRecords(store: StoreBillingModule): Promise<StoreRecord[]> {
  const purchases = await store.getPurchases();
  void finishPurchases(store);
  return mapPurchases(purchases, Date.now());
}

async function restoreRecords(store: StoreBillingModule): Promise<StoreRecord[]> {
  await store.syncPurchases();
  return getRecords(store);
}

async function getAccountProofs(store: StoreBillingModule): Promise<StoreProof[]> {
  const value = await store.getAppTransaction();
  return value === null ? [] : [{ type: 'app_store_app_transaction', value }];
}

function findActiveSubscription(records: readonly StoreRecord[]): StoreRecord | undefined {
  return records.find((record) => isSubscription(record) && isRecordActive(record, Date.now()));
}

/** A pending or suspended subscription can become active beside a new one and bill twice. */
function assertNoUnpaidSubscription(purchases: readonly NativePurchase[]): void {
  const states = purchases
    .filter(({ productId }) => SUBSCRIPTION_IDS.includes(productId))
    .map(({ state }) => state);
  if (states.includes('pending')) throw new BillingError('pending');
  if (states.includes('suspended')) throw new BillingError('declined');
}

async function requestPayment(
  store: StoreBillingModule,
  productId: string,
): Promise<NativePurchaseResult> {
  try {
    return await store.purchase(productId);
  } catch (error) {
    if (hasErrorCode(error, 'ERR_ITEM_ALREADY_OWNED')) return null;
    throw translatePaymentError(error);
  }
}

function isCurrentPurchase(result: NativePurchaseResult): result is NativePurchase {
  return result?.state === 'purchased' && (result.expirationTimeMs ?? Infinity) > Date.now();
}

async function purchaseSubscription(
  store: StoreBillingModule,
  productId: string,
): Promise<StoreRecord> {
  const ownedPurchases = await store.getPurchases();
  // StoreKit answers a purchase with an old transaction for as long as that one is unfinished.
  await finishPurchases(store);
  const ownedSubscription = findActiveSubscription(mapPurchases(ownedPurchases, Date.now()));
  if (ownedSubscription) return ownedSubscription;
  assertNoUnpaidSubscription(ownedPurchases);

  const result = await requestPayment(store, productId);
  if (result?.state === 'pending') throw new BillingError('pending');
  void finishPurchases(store);

  const purchases = isCurrentPurchase(result) ? [result] : await store.getPurchases();
  const subscription = findActiveSubscription(mapPurchases(purchases, Date.now()));
  if (!subscription) throw new BillingError('unavailable');
  return subscription;
}

/** Creates the production billing service. With a null `store`, every request is `unavailable`. */
export function createStoreBilling(store: StoreBillingModule | null): StoreBilling {
  let purchaseInProgress: Promise<StoreRecord> | null = null;

  async function callStore<Result>(
    request: (store: StoreBillingModule) => Promise<Result>,
  ): Promise<Result> {
    if (store === null) throw new BillingError('unavailable');
    try {
      return await request(store);
    } catch (error) {
      throw translateStoreError(error);
    }
  }

  return {
    getProducts: () => callStore(getProducts),
    getActiveEntitlements: () => callStore(getRecords),
    restore: () => callStore(restoreRecords),
    getAccountProofs: () => callStore(getAccountProofs),
    purchase: (productId) => {
      purchaseInProgress ??= callStore((linkedStore) =>
        purchaseSubscription(linkedStore, productId),
      ).finally(() => {
        purchaseInProgress = null;
      });
      return purchaseInProgress;
    },
    onEntitlementsChanged: (listener) => {
      const subscription = store?.addListener('onStoreBillingPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
