import type { Grant } from '../src/grants/grant.entity.js';
import type { PlayGateway, PlayPurchase } from '../src/play-store/play.gateway.js';

const SUBSCRIPTION_TOKEN_PATTERN = /^dev-(monthly|yearly)-(\d{1,14})$/;
const PRODUCT_TOKEN_PATTERN = /^dev-lifetime-\d+$/;

/** The grant that the subscription token `dev-retained` matches. */
export const RETAINED_GRANT: Grant = {
  store: 'play_store',
  storeIdentifier: 'GPA.0000-0000-0000-00001',
  guided: true,
  unlimitedFavorites: true,
  expiresAtMs: null,
};

const RETAINED_PURCHASE: PlayPurchase = {
  productId: 'jadeline.guided.yearly',
  isEntitled: false,
  expiresAtMs: Date.UTC(2025, 0, 1),
  orderId: `${RETAINED_GRANT.storeIdentifier}..1`,
  isTest: false,
};

const LIFETIME_PURCHASE: PlayPurchase = {
  productId: 'jadeline.plus.lifetime',
  isEntitled: true,
  expiresAtMs: null,
  orderId: 'GPA.0000-0000-0000-00002',
  isTest: false,
};

function addCalendarMonths(timeMs: number, monthCount: number): number {
  const date = new Date(timeMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  // Clamps to the last day of a shorter month.
  if (date.getUTCDate() !== dayOfMonth) date.setUTCDate(0);
  return date.getTime();
}

function findSubscription(token: string): PlayPurchase | undefined {
  if (token === 'dev-retained') return RETAINED_PURCHASE;
  const [, plan, purchasedAtMs] = SUBSCRIPTION_TOKEN_PATTERN.exec(token) ?? [];
  if (!plan) return undefined;
  const expiresAtMs = addCalendarMonths(Number(purchasedAtMs), plan === 'yearly' ? 12 : 1);
  return {
    productId: `jadeline.guided.${plan}`,
    isEntitled: expiresAtMs > Date.now(),
    expiresAtMs,
    orderId: 'GPA.0000-0000-0000-00003',
    isTest: false,
  };
}

function findProduct(token: string): PlayPurchase | undefined {
  return PRODUCT_TOKEN_PATTERN.test(token) ? LIFETIME_PURCHASE : undefined;
}

/** Recognizes the tokens of the app's fake store: `dev-<source>-<purchasedAtMs>`, `dev-retained`. */
export function createFakePlayGateway(): PlayGateway {
  return {
    queryPurchase: (type, token) => {
      const purchase = type === 'subscription' ? findSubscription(token) : findProduct(token);
      return Promise.resolve(purchase ? { outcome: 'found', purchase } : { outcome: 'invalid' });
    },
  };
}
