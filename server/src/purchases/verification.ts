export const PURCHASE_SOURCES = ['monthly', 'yearly', 'lifetime'] as const;
export const PROOF_STATUSES = ['active', 'inactive', 'invalid', 'unknown'] as const;

type PurchaseSource = (typeof PURCHASE_SOURCES)[number];

/** Maps a store product ID to its source. */
export type ProductCatalog = ReadonlyMap<string, PurchaseSource>;

/** The outcome of verifying one proof, in the same form for both stores. */
export interface Verification {
  readonly status: (typeof PROOF_STATUSES)[number];
  readonly source: PurchaseSource | null;
  readonly expiresAtMs: number | null;
  /** The verified identifiers that can match a grant. Empty for sandbox and test purchases. */
  readonly storeIdentifiers: readonly string[];
}

/** Returns null when `productId` is missing or outside `catalog`. */
export function findPurchaseSource(
  catalog: ProductCatalog,
  productId?: string | null,
): PurchaseSource | null {
  return productId ? (catalog.get(productId) ?? null) : null;
}

export function createUnverifiedResult(status: 'invalid' | 'unknown'): Verification {
  return { status, source: null, expiresAtMs: null, storeIdentifiers: [] };
}
