import { PRODUCT_IDS } from '@/config/products';
import type { NativePurchase, StoreBillingModule } from '@modules/store-billing';

export const NOW = '2027-01-10T12:00:00.000Z';
export const YESTERDAY = '2027-01-09T12:00:00.000Z';
export const NEXT_WEEK = '2027-01-17T12:00:00.000Z';

export function createPlayPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    productId: PRODUCT_IDS.monthly,
    state: 'purchased',
    proofType: 'play_subscription',
    proofValue: 'purchase-token',
    ...overrides,
  };
}

export function createAppStorePurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    productId: PRODUCT_IDS.monthly,
    state: 'purchased',
    proofType: 'app_store_transaction',
    proofValue: 'transaction-jws',
    signedRenewalInfo: 'renewal-jws',
    expirationTimeMs: Date.parse(NEXT_WEEK),
    ...overrides,
  };
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native call failed with code ${code}`), { code });
}

/** Returns a native module for an account that owns nothing and whose payments succeed. */
export function createMockStoreModule(): jest.Mocked<StoreBillingModule> {
  return {
    getProducts: jest.fn().mockResolvedValue([]),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue(createPlayPurchase()),
    finishPurchases: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    getAppTransaction: jest.fn().mockResolvedValue(null),
    addListener: jest.fn(),
  };
}
