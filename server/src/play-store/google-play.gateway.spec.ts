import { Logger } from '@nestjs/common';

import { createFakeServiceAccount } from '../../dev/service-account.fake.js';
import { ACCESS_TOKEN, startGoogleServer, type GoogleReply } from '../../test/google-server.js';
import type { PlayConfig } from '../config/server.config.js';
import { GooglePlayGateway } from './google-play.gateway.js';

const TOKEN = 'purchase-token';
const ORDER_ID = 'GPA.1234-5678-9012-34567';
const PAST = '2024-01-01T00:00:00Z';
const FUTURE = '2090-01-01T00:00:00.123456789Z';
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.jadeline.app/purchases';
const CONFIG: PlayConfig = {
  packageName: 'com.jadeline.app',
  serviceAccount: createFakeServiceAccount(),
  timeoutMs: 20_000,
};

function createSubscriptionReply(state: string, expiryTime?: string, overrides?: object) {
  const lineItems = [{ productId: 'monthly', expiryTime, latestSuccessfulOrderId: ORDER_ID }];
  const body = { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems, ...overrides };
  return { status: 200, body };
}

function createProductReply(purchaseState: string, overrides?: object) {
  const product = { productLineItem: [{ productId: 'lifetime' }], orderId: ORDER_ID };
  const body = { ...product, purchaseStateContext: { purchaseState }, ...overrides };
  return { status: 200, body };
}

async function createGateway(
  apiReply: GoogleReply,
  { tokenReply, ...config }: Partial<PlayConfig> & { tokenReply?: GoogleReply } = {},
) {
  const server = await startGoogleServer(apiReply, tokenReply);
  const gateway = new GooglePlayGateway({ ...CONFIG, ...config }, server.fetch);
  return { gateway, requests: server.requests };
}

describe('GooglePlayGateway', () => {
  it('requests each resource with an encoded token and one access token', async () => {
    const { gateway, requests } = await createGateway({ status: 404 });
    const authorization = `Bearer ${ACCESS_TOKEN}`;

    await gateway.queryPurchase('subscription', '../a?b');
    await gateway.queryPurchase('product', TOKEN);

    expect(requests).toEqual([
      { url: '/token' },
      { url: `${PURCHASES_PATH}/subscriptionsv2/tokens/..%2Fa%3Fb`, authorization },
      { url: `${PURCHASES_PATH}/productsv2/tokens/${TOKEN}`, authorization },
    ]);
  });

  it.each([
    ['ACTIVE', FUTURE, true],
    ['IN_GRACE_PERIOD', FUTURE, true],
    ['CANCELED', FUTURE, true],
    ['CANCELED', PAST, false],
    ['PENDING', undefined, false],
    ['PAUSED', PAST, false],
    ['ON_HOLD', PAST, false],
    ['EXPIRED', PAST, false],
    ['PENDING_PURCHASE_CANCELED', undefined, false],
    ['UNSPECIFIED', FUTURE, false],
  ])('maps state %s with expiryTime %s to isEntitled: %s', async (state, expiry, isEntitled) => {
    const { gateway } = await createGateway(createSubscriptionReply(state, expiry));
    const expiresAtMs = expiry ? Date.parse(expiry) : null;

    expect(await gateway.queryPurchase('subscription', TOKEN)).toEqual({
      outcome: 'found',
      purchase: { productId: 'monthly', isEntitled, expiresAtMs, orderId: ORDER_ID, isTest: false },
    });
  });

  it('selects the line item with the latest expiryTime', async () => {
    const lineItems = [
      { productId: 'monthly', expiryTime: PAST },
      { productId: 'yearly', expiryTime: FUTURE },
    ];
    const { gateway } = await createGateway(createSubscriptionReply('ACTIVE', PAST, { lineItems }));

    const result = await gateway.queryPurchase('subscription', TOKEN);

    expect(result).toMatchObject({ purchase: { productId: 'yearly' } });
  });

  it.each([
    ['PURCHASED', true],
    ['CANCELLED', false],
    ['PENDING', false],
  ])('maps product state %s to isEntitled: %s', async (state, isEntitled) => {
    const { gateway } = await createGateway(createProductReply(state));

    expect(await gateway.queryPurchase('product', TOKEN)).toMatchObject({
      purchase: { productId: 'lifetime', isEntitled, expiresAtMs: null, orderId: ORDER_ID },
    });
  });

  it.each([
    ['subscription', createSubscriptionReply('ACTIVE', FUTURE, { testPurchase: {} })],
    ['product', createProductReply('PURCHASED', { testPurchaseContext: { fopType: 'TEST' } })],
  ] as const)('marks a test %s', async (type, reply) => {
    const { gateway } = await createGateway(reply);

    expect(await gateway.queryPurchase(type, TOKEN)).toMatchObject({ purchase: { isTest: true } });
  });

  it.each([
    [200, 'unexpectedBody', 'unavailable'],
    [400, 'purchaseTokenMismatch', 'invalid'],
    [401, 'authError', 'unavailable'],
    [403, 'userInsufficientPermission', 'unavailable'],
    [404, 'notFound', 'invalid'],
    [404, 'applicationNotFound', 'unavailable'],
    [409, 'concurrentUpdate', 'unavailable'],
    [410, 'subscriptionNoLongerAvailable', 'gone'],
    [429, 'rateLimitExceeded', 'unavailable'],
    [500, 'backendError', 'unavailable'],
    [503, 'backendError', 'unavailable'],
  ])('maps HTTP %i %s to %s without a retry', async (status, reason, outcome) => {
    const body = { error: { errors: [{ reason }] } };
    const { gateway, requests } = await createGateway({ status, body });

    expect(await gateway.queryPurchase('subscription', TOKEN)).toEqual({ outcome });
    expect(requests).toHaveLength(2);
  });

  it('is unavailable after a timeout', async () => {
    const { gateway } = await createGateway('timeout', { timeoutMs: 500 });

    expect(await gateway.queryPurchase('product', TOKEN)).toEqual({ outcome: 'unavailable' });
  });

  it.each<GoogleReply>([{ status: 400, body: { error: 'invalid_grant' } }, 'timeout'])(
    'is unavailable when the token endpoint replies with %j',
    async (tokenReply) => {
      const options = { tokenReply, timeoutMs: 500 };
      const { gateway } = await createGateway(createProductReply('PURCHASED'), options);

      expect(await gateway.queryPurchase('product', TOKEN)).toEqual({ outcome: 'unavailable' });
    },
  );

  it('is unavailable without a service account', async () => {
    const { gateway } = await createGateway({ status: 404 }, { serviceAccount: undefined });

    expect(await gateway.queryPurchase('product', TOKEN)).toEqual({ outcome: 'unavailable' });
  });

  it.each(['.', '..', 'a b', '\ud800'])('rejects the token %j without a request', async (token) => {
    const { gateway, requests } = await createGateway(createProductReply('PURCHASED'));

    expect(await gateway.queryPurchase('product', token)).toEqual({ outcome: 'invalid' });
    expect(requests).toEqual([]);
  });

  it.each<GoogleReply>([{ status: 500, body: { error: { message: TOKEN } } }, 'timeout'])(
    'logs the failure %j without a token',
    async (reply) => {
      const warn = vi.spyOn(Logger.prototype, 'warn');
      const { gateway } = await createGateway(reply, { timeoutMs: 500 });

      await gateway.queryPurchase('product', TOKEN);

      expect(warn.mock.calls).toEqual([[expect.not.stringMatching(`${TOKEN}|${ACCESS_TOKEN}`)]]);
    },
  );
});
