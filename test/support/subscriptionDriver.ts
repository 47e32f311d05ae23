import dayjs from 'dayjs';

import type { EntitlementRecord } from '@/domain/entitlementRecord';
import { storedEntitlementCache } from '@/storage/entitlementCache';

export const PAYWALL_HEADLINE = 'See every stroke on your own face';
export const SUBSCRIBE_YEARLY_LABEL = 'Subscribe for $29.99 a year';

export async function seedEntitlementCache(records: EntitlementRecord[], ageDays: number) {
  const checkedAt = dayjs().subtract(ageDays, 'day').toISOString();
  await storedEntitlementCache.update(() => ({ records, checkedAt }));
}
