export const STORES = ['app_store', 'play_store'] as const;
export type Store = (typeof STORES)[number];

/** Returns the ID of the first order. Google Play appends `..0`, `..1` and so on for renewals. */
export function removeRenewalSuffix(orderId: string): string {
  return orderId.replace(/\.\.\d+$/, '');
}
