import type { EntitlementRecord, RetainedRecord, StoreRecord } from './entitlementRecord';
import { deriveEntitlements, getNextExpiryMs, type EntitlementCache } from './entitlements';

const DAY_MS = 86_400_000;
const CHECKED_AT = '2027-03-10T12:00:00.000Z';
const CHECKED_AT_MS = Date.parse(CHECKED_AT);

function getTimestampAfter(dayCount: number) {
  return new Date(CHECKED_AT_MS + dayCount * DAY_MS).toISOString();
}

function createStoreRecord(source: StoreRecord['source'], expiresAt: string | null): StoreRecord {
  return { source, expiresAt, proof: { type: 'app_store_transaction', value: source } };
}

function createRetainedRecord(overrides: Partial<RetainedRecord> = {}): RetainedRecord {
  return {
    source: 'retained',
    expiresAt: null,
    guided: false,
    unlimitedFavorites: false,
    ...overrides,
  };
}

function createCache(...records: EntitlementRecord[]): EntitlementCache {
  return { records, checkedAt: CHECKED_AT };
}

const monthly = createStoreRecord('monthly', getTimestampAfter(3));
const yearly = createStoreRecord('yearly', getTimestampAfter(300));
const expired = createStoreRecord('monthly', getTimestampAfter(-1));
const lifetime = createStoreRecord('lifetime', null);
const retainedMap = createRetainedRecord();
const retainedGuided = createRetainedRecord({ guided: true });
const retainedFavorites = createRetainedRecord({ unlimitedFavorites: true });

describe('deriveEntitlements', () => {
  it.each`
    userKind                            | records                                | guided   | fullMap  | unlimitedFavorites | source
    ${'free'}                           | ${[]}                                  | ${false} | ${false} | ${false}           | ${'none'}
    ${'monthly'}                        | ${[monthly]}                           | ${true}  | ${true}  | ${false}           | ${'monthly'}
    ${'yearly'}                         | ${[yearly]}                            | ${true}  | ${true}  | ${false}           | ${'yearly'}
    ${'expired'}                        | ${[expired]}                           | ${false} | ${false} | ${false}           | ${'none'}
    ${'lifetime'}                       | ${[lifetime]}                          | ${false} | ${true}  | ${true}            | ${'lifetime'}
    ${'retained map'}                   | ${[retainedMap]}                       | ${false} | ${true}  | ${false}           | ${'retained'}
    ${'retained guided'}                | ${[retainedGuided]}                    | ${true}  | ${true}  | ${false}           | ${'retained'}
    ${'retained favorites'}             | ${[retainedFavorites]}                 | ${false} | ${true}  | ${true}            | ${'retained'}
    ${'two retained grants'}            | ${[retainedGuided, retainedFavorites]} | ${true}  | ${true}  | ${true}            | ${'retained'}
    ${'lifetime and monthly'}           | ${[lifetime, monthly]}                 | ${true}  | ${true}  | ${true}            | ${'monthly'}
    ${'lifetime and yearly'}            | ${[lifetime, yearly]}                  | ${true}  | ${true}  | ${true}            | ${'yearly'}
    ${'lifetime and expired'}           | ${[expired, lifetime]}                 | ${false} | ${true}  | ${true}            | ${'lifetime'}
    ${'lifetime and retained guided'}   | ${[retainedGuided, lifetime]}          | ${true}  | ${true}  | ${true}            | ${'lifetime'}
    ${'monthly and yearly'}             | ${[monthly, yearly]}                   | ${true}  | ${true}  | ${false}           | ${'yearly'}
    ${'monthly and retained map'}       | ${[retainedMap, monthly]}              | ${true}  | ${true}  | ${false}           | ${'monthly'}
    ${'monthly and retained favorites'} | ${[retainedFavorites, monthly]}        | ${true}  | ${true}  | ${true}            | ${'monthly'}
  `(
    'returns guided: $guided, fullMap: $fullMap, unlimitedFavorites: $unlimitedFavorites for $userKind',
    ({
      records,
      guided,
      fullMap,
      unlimitedFavorites,
      source,
    }: { records: EntitlementRecord[] } & Record<string, unknown>) => {
      expect(deriveEntitlements(createCache(...records), CHECKED_AT_MS)).toMatchObject({
        guided,
        fullMap,
        unlimitedFavorites,
        source,
        needsConfirmation: false,
      });
    },
  );

  it('grants nothing before the store has answered', () => {
    expect(deriveEntitlements(null, CHECKED_AT_MS)).toEqual({
      guided: false,
      fullMap: false,
      unlimitedFavorites: false,
      source: 'none',
      expiresAt: null,
      checkedAt: null,
      activeRecords: [],
      needsConfirmation: false,
      needsFavoritesConfirmation: false,
    });
  });

  it("reports the subscription's expiresAt for a lifetime owner who subscribes", () => {
    const { expiresAt } = deriveEntitlements(createCache(lifetime, yearly), CHECKED_AT_MS);
    expect(expiresAt).toBe(yearly.expiresAt);
  });

  it.each([
    ['exactly 7 days old', 7 * DAY_MS, true],
    ['7 days and 1 ms old', 7 * DAY_MS + 1, false],
    ['exactly 1 day in the future', -DAY_MS, true],
    ['1 day and 1 ms in the future', -DAY_MS - 1, false],
  ])(
    'when checkedAt is %s (age %d ms), returns every benefit as %s',
    (_description, ageMs, isGranted) => {
      expect(
        deriveEntitlements(createCache(yearly, lifetime), CHECKED_AT_MS + ageMs),
      ).toMatchObject({
        guided: isGranted,
        fullMap: isGranted,
        unlimitedFavorites: isGranted,
        needsConfirmation: !isGranted,
      });
    },
  );

  it.each([
    ['1 ms before', -1, true],
    ['at', 0, false],
  ])('%s expiresAt (offset %d ms), returns guided: %s', (_description, offsetMs, guided) => {
    const nowMs = CHECKED_AT_MS + 3 * DAY_MS + offsetMs;
    expect(deriveEntitlements(createCache(monthly), nowMs).guided).toBe(guided);
  });

  it('honors a subscription without expiresAt while the cache is valid', () => {
    const cache = createCache(createStoreRecord('monthly', null));
    expect(deriveEntitlements(cache, CHECKED_AT_MS + 7 * DAY_MS).guided).toBe(true);
  });

  it('keeps the lifetime benefits when a subscription expires offline', () => {
    const entitlements = deriveEntitlements(
      createCache(monthly, lifetime),
      CHECKED_AT_MS + 4 * DAY_MS,
    );
    expect(entitlements).toMatchObject({ guided: false, fullMap: true, unlimitedFavorites: true });
  });

  it.each([
    ['a subscription expired after checkedAt', true, [monthly], 4],
    [
      'a retained grant expired after checkedAt',
      false,
      [createRetainedRecord({ expiresAt: getTimestampAfter(3) })],
      4,
    ],
    ['a stale cache has no records', false, [], 8],
  ])(
    'when %s, returns needsConfirmation: %s',
    (_description, needsConfirmation, records, ageDays) => {
      const entitlements = deriveEntitlements(
        createCache(...records),
        CHECKED_AT_MS + ageDays * DAY_MS,
      );
      expect(entitlements).toMatchObject({ source: 'none', needsConfirmation });
    },
  );

  it.each([
    ['lifetime', true, lifetime],
    ['retained favorites', true, retainedFavorites],
    ['yearly', false, yearly],
  ])(
    'for a stale %s record, returns needsFavoritesConfirmation: %s',
    (_description, expected, record) => {
      const entitlements = deriveEntitlements(createCache(record), CHECKED_AT_MS + 8 * DAY_MS);
      expect(entitlements.needsFavoritesConfirmation).toBe(expected);
    },
  );
});

describe('getNextExpiryMs', () => {
  it('returns the earliest expiresAt within the cache lifetime', () => {
    const cache = createCache(yearly, monthly, expired);
    expect(getNextExpiryMs(cache, CHECKED_AT_MS)).toBe(CHECKED_AT_MS + 3 * DAY_MS);
  });

  it('returns the first stale millisecond when no record expires before it', () => {
    const cache = createCache(yearly, lifetime);
    expect(getNextExpiryMs(cache, CHECKED_AT_MS)).toBe(CHECKED_AT_MS + 7 * DAY_MS + 1);
  });

  it('returns null when no record is active', () => {
    expect(getNextExpiryMs(createCache(yearly), CHECKED_AT_MS + 8 * DAY_MS)).toBeNull();
  });
});
