import { DataSource } from 'typeorm';

import { RETAINED_GRANT } from '../dev/play-gateway.fake.js';
import type { Proof } from '../src/entitlements/entitlements.dto.js';
import { CachedPurchase } from '../src/play-store/cached-purchase.entity.js';
import { CACHE_TTL_MS } from '../src/play-store/play-store.service.js';
import type { PlayGateway, PlayPurchase } from '../src/play-store/play.gateway.js';
import { createGrant } from './grant.factory.js';
import { INVALID_RESULT, startTestApp, UNKNOWN_RESULT } from './test-app.js';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');
const EXPIRES_AT = '2027-02-01T00:00:00.000Z';
const ORDER_ID = 'GPA.1234-5678-9012-34567';
const PROOF: Proof = { type: 'play_subscription', value: 'purchase-token' };
const PURCHASE: PlayPurchase = {
  productId: 'jadeline.guided.yearly',
  isEntitled: true,
  expiresAtMs: Date.parse(EXPIRES_AT),
  orderId: `${ORDER_ID}..12`,
  isTest: false,
};
const ACTIVE_RESULT = {
  status: 'active',
  source: 'yearly',
  expiresAt: EXPIRES_AT,
  grants: [{ guided: true, unlimitedFavorites: false, expiresAt: null }],
};

async function startPlayApp(overrides: Partial<PlayPurchase> = {}) {
  const queryPurchase = vi
    .fn<PlayGateway['queryPurchase']>()
    .mockResolvedValue({ outcome: 'found', purchase: { ...PURCHASE, ...overrides } });
  const grants = [createGrant({ store: 'play_store', storeIdentifier: ORDER_ID })];
  const testApp = await startTestApp({ playGateway: { queryPurchase }, grants });
  const cache = testApp.app.get(DataSource).getRepository(CachedPurchase);
  return { ...testApp, queryPurchase, cache };
}

async function startWithStaleCache(overrides?: Partial<PlayPurchase>) {
  const playApp = await startPlayApp(overrides);
  await playApp.verifyProofs(PROOF);
  vi.setSystemTime(NOW_MS + CACHE_TTL_MS);
  return playApp;
}

beforeEach(() => {
  vi.setSystemTime(NOW_MS);
});

afterEach(() => {
  vi.useRealTimers();
});

describe('Google Play purchase', () => {
  it('returns the expiry, and the grant of the order ID without its renewal suffix', async () => {
    const { verifyProofs } = await startPlayApp();

    expect(await verifyProofs(PROOF)).toEqual([ACTIVE_RESULT]);
  });

  it('verifies a test purchase without matching a grant', async () => {
    const { verifyProofs } = await startPlayApp({ isTest: true });

    expect(await verifyProofs(PROOF)).toEqual([{ ...ACTIVE_RESULT, grants: [] }]);
  });

  it('is inactive for a product outside the catalog', async () => {
    const { verifyProofs } = await startPlayApp({ productId: 'jadeline.discontinued' });

    expect(await verifyProofs(PROOF)).toMatchObject([{ status: 'inactive', source: null }]);
  });

  it.each([
    ['invalid', INVALID_RESULT],
    ['unavailable', UNKNOWN_RESULT],
    ['gone', { ...INVALID_RESULT, status: 'inactive' }],
  ] as const)('maps the outcome %s of an uncached token', async (outcome, expectedResult) => {
    const { verifyProofs, queryPurchase } = await startPlayApp();
    queryPurchase.mockResolvedValue({ outcome });

    expect(await verifyProofs(PROOF)).toEqual([expectedResult]);
  });

  it('is unknown when the database fails', async () => {
    const { verifyProofs, cache } = await startPlayApp();
    await cache.query('DROP TABLE grants');

    expect(await verifyProofs(PROOF)).toEqual([UNKNOWN_RESULT]);
  });
});

describe('Google Play cache', () => {
  it('queries once for concurrent and repeated proofs', async () => {
    const { verifyProofs, queryPurchase } = await startPlayApp();
    await verifyProofs(PROOF, PROOF);

    expect(await verifyProofs(PROOF)).toEqual([ACTIVE_RESULT]);
    expect(queryPurchase).toHaveBeenCalledOnce();
  });

  it('stores no token', async () => {
    const { verifyProofs, cache } = await startPlayApp();
    await verifyProofs(PROOF);

    const rows = await cache.find();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(PROOF.value);
  });

  it('stores no row for an invalid token', async () => {
    const { verifyProofs, queryPurchase, cache } = await startPlayApp();
    queryPurchase.mockResolvedValue({ outcome: 'invalid' });

    await verifyProofs(PROOF);

    expect(await cache.count()).toBe(0);
  });

  it('queries again within CACHE_TTL_MS once the subscription expires', async () => {
    const { verifyProofs, queryPurchase } = await startPlayApp({ expiresAtMs: NOW_MS + 1 });
    await verifyProofs(PROOF);
    queryPurchase.mockResolvedValue({ outcome: 'found', purchase: PURCHASE });
    vi.setSystemTime(NOW_MS + 1);

    expect(await verifyProofs(PROOF)).toEqual([ACTIVE_RESULT]);
  });

  it('answers from a stale row during an outage', async () => {
    const { verifyProofs, queryPurchase } = await startWithStaleCache();
    queryPurchase.mockResolvedValue({ outcome: 'unavailable' });

    expect(await verifyProofs(PROOF)).toEqual([ACTIVE_RESULT]);
    expect(queryPurchase).toHaveBeenCalledTimes(2);
  });

  it.each([{ isEntitled: false }, { expiresAtMs: NOW_MS + 1 }])(
    'is unknown during an outage when the stale row has %o',
    async (overrides) => {
      const { verifyProofs, queryPurchase } = await startWithStaleCache(overrides);
      queryPurchase.mockResolvedValue({ outcome: 'unavailable' });

      expect(await verifyProofs(PROOF)).toEqual([UNKNOWN_RESULT]);
    },
  );

  it.each(['gone', 'invalid'] as const)(
    'keeps the grant of a verified token whose outcome becomes %s',
    async (outcome) => {
      const { verifyProofs, queryPurchase } = await startWithStaleCache();
      queryPurchase.mockResolvedValue({ outcome });

      expect(await verifyProofs(PROOF)).toEqual([{ ...ACTIVE_RESULT, status: 'inactive' }]);
    },
  );
});

describe('fake Play gateway', () => {
  const purchasedAtMs = Date.parse('2027-01-31T12:00:00Z');

  it.each([
    [
      'play_subscription',
      `dev-monthly-${purchasedAtMs}`,
      { expiresAt: '2027-02-28T12:00:00.000Z' },
    ],
    ['play_subscription', `dev-yearly-${purchasedAtMs}`, { expiresAt: '2028-01-31T12:00:00.000Z' }],
    ['play_subscription', 'dev-monthly-0', { status: 'inactive' }],
    ['play_subscription', 'dev-retained', { grants: [{ guided: true, unlimitedFavorites: true }] }],
    ['play_product', 'dev-lifetime-0', { status: 'active', source: 'lifetime' }],
    ['play_product', 'dev-retained', { status: 'invalid' }],
  ] as const)('answers %s %s with %o', async (type, value, expectedResult) => {
    const { verifyProofs } = await startTestApp({ grants: [RETAINED_GRANT] });

    expect(await verifyProofs({ type, value })).toMatchObject([expectedResult]);
  });
});
