import { PRODUCT_IDS } from '@/config/products';

import { createFakeBilling, SLOW_BILLING_DELAY_MS } from './billing.fake';

describe('createFakeBilling', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['free', []],
    ['subscriber', ['yearly']],
    ['lifetime', ['lifetime']],
    ['retained', ['retained']],
    ['expired', []],
  ] as const)('restores the records of userType %s', async (userType, expectedSources) => {
    const records = await createFakeBilling({ userType }).restore();
    expect(records.map(({ source }) => source)).toEqual(expectedSources);
  });

  it.each(['unavailable', 'declined', 'cancelled', 'pending'] as const)(
    'rejects a purchase with code %s and records nothing',
    async (mode) => {
      const billing = createFakeBilling({ mode });
      await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toMatchObject({ code: mode });
      billing.setMode('ok');
      expect(await billing.getActiveEntitlements()).toEqual([]);
    },
  );

  it('resolves after SLOW_BILLING_DELAY_MS in slow mode', async () => {
    jest.useFakeTimers();
    const onResolved = jest.fn();
    void createFakeBilling({ mode: 'slow' }).getProducts().then(onResolved);
    await jest.advanceTimersByTimeAsync(SLOW_BILLING_DELAY_MS - 1);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });

  it('loads earlier purchases from storage', async () => {
    const values = new Map<string, string>();
    const storage = {
      getItem: (key: string) => Promise.resolve(values.get(key) ?? null),
      setItem: (key: string, value: string) => Promise.resolve(void values.set(key, value)),
    };
    const record = await createFakeBilling({ storage }).purchase(PRODUCT_IDS.yearly);
    expect(await createFakeBilling({ storage }).getActiveEntitlements()).toEqual([record]);
  });

  it('reports expiresAt: null with omitsExpiry', async () => {
    const billing = createFakeBilling({ userType: 'subscriber', omitsExpiry: true });
    expect(await billing.getActiveEntitlements()).toMatchObject([{ expiresAt: null }]);
  });
});
