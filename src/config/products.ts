import type { StoreRecord } from '@/domain/entitlementRecord';

/** The plans on sale, in the Paywall's order. Lifetime is honored but no longer sold. */
export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** Identical in App Store Connect, the Play Console and the server's configuration. */
export const PRODUCT_IDS: Record<StoreRecord['source'], string> = {
  monthly: 'jadeline.guided.monthly',
  yearly: 'jadeline.guided.yearly',
  lifetime: 'jadeline.plus.lifetime',
};
