export const APP_APPLE_ID = 1234567890;
export const ORIGINAL_TRANSACTION_ID = '2000000123456789';
export const APP_TRANSACTION_ID = '704000000123456789';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns the transaction of an active monthly subscription in production. */
export function createTransaction(overrides: object = {}): object {
  const nowMs = Date.now();
  return {
    transactionId: '2000000987654321',
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    appTransactionId: APP_TRANSACTION_ID,
    webOrderLineItemId: '2000000011223344',
    bundleId: 'com.jadeline.app',
    productId: 'jadeline.guided.monthly',
    subscriptionGroupIdentifier: '21000001',
    purchaseDate: nowMs,
    originalPurchaseDate: nowMs,
    expiresDate: nowMs + SUBSCRIPTION_PERIOD_MS,
    signedDate: nowMs,
    quantity: 1,
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    transactionReason: 'PURCHASE',
    storefront: 'USA',
    storefrontId: '143441',
    price: 4990,
    currency: 'USD',
    ...overrides,
  };
}

export function createRenewalInfo(overrides: object = {}): object {
  return {
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    productId: 'jadeline.guided.monthly',
    autoRenewProductId: 'jadeline.guided.monthly',
    autoRenewStatus: 1,
    environment: 'Production',
    signedDate: Date.now(),
    ...overrides,
  };
}

export function createAppTransaction(overrides: object = {}): object {
  return {
    receiptType: 'Production',
    appAppleId: APP_APPLE_ID,
    bundleId: 'com.jadeline.app',
    appTransactionId: APP_TRANSACTION_ID,
    originalApplicationVersion: '1',
    receiptCreationDate: Date.now(),
    ...overrides,
  };
}
