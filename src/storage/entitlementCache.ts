import * as v from 'valibot';

import { type EntitlementCache, entitlementCacheSchema } from '@/domain/entitlements';

import { createStoredValue } from './storedValue';

export const storedEntitlementCache = createStoredValue<EntitlementCache | null>({
  key: 'entitlements',
  schema: v.nullable(entitlementCacheSchema),
  defaultValue: null,
});
