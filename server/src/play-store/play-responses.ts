import { z } from 'zod';

import type { PlayPurchase } from './play.gateway.js';

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  productLineItem: z.array(z.object({ productId: z.string() })),
  orderId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

function isSubscriptionEntitled(state: string, expiresAtMs: number | null): boolean {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return true;
    case 'SUBSCRIPTION_STATE_CANCELED':
      return expiresAtMs !== null && expiresAtMs > Date.now();
    default:
      return false;
  }
}

/** Parses a SubscriptionPurchaseV2 resource. */
export function parseSubscription(body: unknown): PlayPurchase {
  const { subscriptionState, lineItems, testPurchase } = subscriptionSchema.parse(body);
  // A deferred plan change lists both plans; the current one has the later expiryTime.
  const [lineItem] = lineItems.toSorted((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
  const expiresAtMs = lineItem?.expiryTime ?? null;
  return {
    productId: lineItem?.productId ?? null,
    isEntitled: isSubscriptionEntitled(subscriptionState, expiresAtMs),
    expiresAtMs,
    orderId: lineItem?.latestSuccessfulOrderId ?? null,
    isTest: testPurchase !== undefined,
  };
}

/** Parses a ProductPurchaseV2 resource. */
export function parseProduct(body: unknown): PlayPurchase {
  const product = productSchema.parse(body);
  return {
    productId: product.productLineItem[0]?.productId ?? null,
    isEntitled: product.purchaseStateContext.purchaseState === 'PURCHASED',
    expiresAtMs: null,
    orderId: product.orderId ?? null,
    isTest: product.testPurchaseContext !== undefined,
  };
}

export function parseErrorReason(body: unknown): string | undefined {
  return errorSchema.safeParse(body).data?.error.errors[0]?.reason;
}
