import type { Plan } from '@/config/products';
import type { EntitlementRecord, StoreProof, StoreRecord } from '@/domain/entitlementRecord';

export interface Product {
  readonly id: string;
  readonly plan: Plan;
  /** The renewal price, formatted by the store. */
  readonly price: string;
}

export type BillingErrorCode = 'cancelled' | 'declined' | 'unavailable' | 'pending';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with code ${code}`, options);
    this.code = code;
  }
}

/** Every promise rejects with a BillingError; a failed query never resolves with an empty list. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<StoreRecord>;
  /** May show the store's sign-in prompt, so only a user action calls it. */
  restore: () => Promise<EntitlementRecord[]>;
  getActiveEntitlements: () => Promise<EntitlementRecord[]>;
  /** Reports a change made outside `purchase` and `restore`. Returns an unsubscribe function. */
  onEntitlementsChanged: (listener: () => void) => () => void;
}

export interface StoreBilling extends Billing {
  /**
   * Returns proofs that grant nothing themselves but can match a retained grant, such as Apple's
   * app transaction. May show the store's sign-in prompt, so only Restore calls it.
   */
  getAccountProofs: () => Promise<StoreProof[]>;
}
