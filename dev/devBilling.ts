import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/api/apiClient';
import type { Billing } from '@/services/billing';
import { createVerifiedBilling } from '@/services/verifiedBilling';
import { storedEntitlementCache } from '@/storage/entitlementCache';
import { storedProofEntries } from '@/storage/proofEntries';

import { createFakeBilling } from './billing.fake';
import type { LaunchOptions } from './launchOptions';
import { getServerUrl } from './serverUrl';

const USER_TYPE_KEY = 'dev.userType';

/** Replaces the previous user's cache and proofs, which a slow or unavailable store would keep. */
export async function switchUserType(userType: LaunchOptions['userType'] = 'free'): Promise<void> {
  const previousUserType = (await AsyncStorage.getItem(USER_TYPE_KEY)) ?? 'free';
  if (userType === previousUserType) return;

  const storeBilling = createFakeBilling({ userType, storage: AsyncStorage, omitsExpiry: true });
  const records = await storeBilling.getActiveEntitlements();
  await storedEntitlementCache.update(() => ({ records, checkedAt: new Date().toISOString() }));
  await storedProofEntries.update(() => []);
  await AsyncStorage.setItem(USER_TYPE_KEY, userType);
}

/** Returns a fake Play store whose proofs the development server verifies. */
export function createDevBilling({ userType, billingMode }: LaunchOptions): Billing {
  const storeBilling = createFakeBilling({
    userType,
    mode: billingMode,
    storage: AsyncStorage,
    omitsExpiry: true,
  });
  return createVerifiedBilling(storeBilling, createApiClient(getServerUrl()));
}
