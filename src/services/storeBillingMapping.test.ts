import { PRODUCT_IDS } from '@/config/products';
import {
  createAppStorePurchase,
  createPlayPurchase,
  NEXT_WEEK,
  NOW,
  YESTERDAY,
} from '@test/support/storeBillingFactories';

import { mapProducts, mapPurchases } from './storeBillingMapping';

const NOW_MS = Date.parse(NOW);

describe('mapProducts', () => {
  it('returns the plans in PLANS order and omits other products', () => {
    const products = mapProducts([
      { id: PRODUCT_IDS.monthly, price: '¥600' },
      { id: PRODUCT_IDS.lifetime, price: '¥9,800' },
      { id: PRODUCT_IDS.yearly, price: '¥3,800' },
    ]);

    expect(products).toEqual([
      { id: PRODUCT_IDS.yearly, plan: 'yearly', price: '¥3,800' },
      { id: PRODUCT_IDS.monthly, plan: 'monthly', price: '¥600' },
    ]);
  });
});

describe('mapPurchases', () => {
  it('maps an App Store subscription with its expiry and both signed payloads', () => {
    expect(mapPurchases([createAppStorePurchase()], NOW_MS)).toEqual([
      {
        source: 'monthly',
        expiresAt: NEXT_WEEK,
        proof: {
          type: 'app_store_transaction',
          value: 'transaction-jws',
          signedRenewalInfo: 'renewal-jws',
        },
      },
    ]);
  });

  it('maps a Play subscription, which has neither a base plan nor an expiry', () => {
    const purchase = createPlayPurchase({ productId: PRODUCT_IDS.yearly });

    expect(mapPurchases([purchase], NOW_MS)).toEqual([
      {
        source: 'yearly',
        expiresAt: null,
        proof: { type: 'play_subscription', value: 'purchase-token' },
      },
    ]);
  });

  it('sets expiresAt to the end of the grace period', () => {
    const purchase = createAppStorePurchase({
      expirationTimeMs: Date.parse(YESTERDAY),
      gracePeriodExpirationTimeMs: Date.parse(NEXT_WEEK),
    });

    expect(mapPurchases([purchase], NOW_MS)).toMatchObject([{ expiresAt: NEXT_WEEK }]);
  });

  it('ignores a grace period that ended before the current expiration', () => {
    const purchase = createAppStorePurchase({ gracePeriodExpirationTimeMs: Date.parse(YESTERDAY) });

    expect(mapPurchases([purchase], NOW_MS)).toMatchObject([{ expiresAt: NEXT_WEEK }]);
  });

  it.each([
    [YESTERDAY, null],
    [NEXT_WEEK, NEXT_WEEK],
  ])('maps expiration %s without renewal info to expiresAt %s', (expiration, expiresAt) => {
    const purchase = createAppStorePurchase({
      expirationTimeMs: Date.parse(expiration),
      signedRenewalInfo: undefined,
    });

    expect(mapPurchases([purchase], NOW_MS)).toMatchObject([{ expiresAt }]);
  });

  it('keeps a past expiresAt when the renewal info has no grace period', () => {
    const purchase = createAppStorePurchase({ expirationTimeMs: Date.parse(YESTERDAY) });

    expect(mapPurchases([purchase], NOW_MS)).toMatchObject([{ expiresAt: YESTERDAY }]);
  });

  it.each(['pending', 'suspended', 'revoked'] as const)('omits a %s purchase', (state) => {
    expect(mapPurchases([createPlayPurchase({ state })], NOW_MS)).toEqual([]);
  });

  it('omits a purchase with an unknown productId', () => {
    expect(mapPurchases([createPlayPurchase({ productId: 'unknown' })], NOW_MS)).toEqual([]);
  });
});
