import AsyncStorage from '@react-native-async-storage/async-storage';

import { storedEntitlementCache } from '@/storage/entitlementCache';
import { storedFavorites } from '@/storage/favorites';
import { storedProofEntries } from '@/storage/proofEntries';
import { readSessionLogs } from '@/storage/sessionLogs';
import { storedSettings } from '@/storage/settings';
import fixture from '@test/fixtures/storage-v1.json';

describe('storage format version 1', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

  it.each([
    ['settings', storedSettings],
    ['favorites', storedFavorites],
    ['entitlements', storedEntitlementCache],
    ['proofs', storedProofEntries],
  ] as const)('opens %s', async (key, storedValue) => {
    expect(await storedValue.read()).toEqual(fixture[key].data);
  });

  it('opens the session logs', async () => {
    expect(await readSessionLogs()).toEqual([
      fixture['sessionLog:6f1c2a34-8b5d-4e7f-9a01-23456789abcd'].data,
      fixture['sessionLog:0d9e8f7a-6b5c-4d3e-8f21-fedcba987654'].data,
    ]);
  });
});
