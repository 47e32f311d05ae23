import { PLANS, PRODUCT_IDS } from '@/config/products';
import type { StoreRecord } from '@/domain/entitlementRecord';
import type { NativeProduct, NativePurchase } from '@modules/store-billing';

import type { Product } from './billing';

const STORE_SOURCES = [...PLANS, 'lifetime'] as const;

/** Returns the plans among `nativeProducts` in the order of PLANS. */
export function mapProducts(nativeProducts: readonly NativeProduct[]): Product[] {
  return PLANS.flatMap((plan) =>
    nativeProducts
      .filter(({ id }) => id === PRODUCT_IDS[plan])
      .map(({ id, price }) => ({ id, plan, price })),
  );
}

function getExpiresAt(purchase: NativePurchase, nowMs: number): string | null {
  const { expirationTimeMs, gracePeriodExpirationTimeMs = 0, signedRenewalInfo } = purchase;
  if (expirationTimeMs === undefined) return null;
  // StoreKit lists a subscription past its expiration only during a grace period, and without the
  // renewal info the end of that period is unknown.
  if (signedRenewalInfo === undefined && expirationTimeMs <= nowMs) return null;
  return new Date(Math.max(expirationTimeMs, gracePeriodExpirationTimeMs)).toISOString();
}

/** Returns a record for each of the current `purchases` that is paid and in PRODUCT_IDS. */
export function mapPurchases(purchases: readonly NativePurchase[], nowMs: number): StoreRecord[] {
  return purchases.flatMap((purchase) => {
    const { productId, state, proofType, proofValue, signedRenewalInfo } = purchase;
    const source = STORE_SOURCES.find((candidate) => PRODUCT_IDS[candidate] === productId);
    if (source === undefined || state !== 'purchased') return [];
    return {
      source,
      expiresAt: getExpiresAt(purchase, nowMs),
      proof: { type: proofType, value: proofValue, signedRenewalInfo },
    };
  });
}
