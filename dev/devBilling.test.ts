import { storedEntitlementCache } from '@/storage/entitlementCache';
import { storedProofEntries } from '@/storage/proofEntries';

import { createPurchaseRecord } from './billing.fake';
import { switchUserType } from './devBilling';

describe('switchUserType', () => {
  it.each([
    ['free', []],
    ['lifetime', [{ source: 'lifetime' }]],
  ] as const)('replaces the cached records with those of %s', async (userType, records) => {
    await switchUserType('subscriber');
    await switchUserType(userType);

    expect(await storedEntitlementCache.read()).toMatchObject({ records });
  });

  it("removes the previous userType's proofs", async () => {
    const { proof } = createPurchaseRecord('yearly');
    await storedProofEntries.update(() => [
      { proof, isPersistent: true, expiresAt: null, grants: [] },
    ]);
    await switchUserType('lifetime');

    expect(await storedProofEntries.read()).toEqual([]);
  });

  it('keeps the cache when userType is unchanged', async () => {
    await switchUserType('subscriber');
    const cache = { records: [], checkedAt: '2020-01-01T00:00:00.000Z' };
    await storedEntitlementCache.update(() => cache);
    await switchUserType('subscriber');

    expect(await storedEntitlementCache.read()).toEqual(cache);
  });
});
