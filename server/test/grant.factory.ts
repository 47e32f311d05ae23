import { ORIGINAL_TRANSACTION_ID } from '../dev/app-store-payloads.fake.js';
import type { Grant } from '../src/grants/grant.entity.js';

export function createGrant(overrides: Partial<Grant> = {}): Grant {
  return {
    store: 'app_store',
    storeIdentifier: ORIGINAL_TRANSACTION_ID,
    guided: true,
    unlimitedFavorites: false,
    expiresAtMs: null,
    ...overrides,
  };
}
