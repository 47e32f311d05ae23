import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/api/apiClient';
import type { Billing } from '@/services/billing';
import { createVerifiedBilling } from '@/services/verifiedBilling';
import { storedProofEntries } from '@/storage/proofEntries';

import { createFakeBilling } from './billing.fake';
import type { LaunchOptions } from './launchOptions';
import { getServerUrl } from './serverUrl';

/** Returns a fake Play store whose proofs the development server verifies. */
export function createDevBilling({ userType, billingMode }: LaunchOptions): Billing {
  if (userType !== 'retained') {
    // The account proof of an earlier Restore would give its grant to every other user type.
    void storedProofEntries.update((entries) => entries.filter((entry) => !entry.isAccountProof));
  }
  const storeBilling = createFakeBilling({
    userType,
    mode: billingMode,
    storage: AsyncStorage,
    omitsExpiry: true,
  });
  return createVerifiedBilling(storeBilling, createApiClient(getServerUrl()));
}
