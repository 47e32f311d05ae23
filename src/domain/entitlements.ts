import dayjs from 'dayjs';
import * as v from 'valibot';

import type { Plan } from '@/config/products';

import {
  entitlementRecordSchema,
  type EntitlementRecord,
  type StoreRecord,
} from './entitlementRecord';
import { timestampSchema } from './timestamp';

// In hours, because a calendar day is 23 or 25 hours long when daylight saving time changes.
const CACHE_LIFETIME_HOURS = 7 * 24;
const MAX_CLOCK_SKEW_HOURS = 24;

/** The order in which a source is reported when several records are active. */
const SOURCE_PRIORITY = ['yearly', 'monthly', 'lifetime', 'retained'] as const;

/** The last successful answer from the store. */
export const entitlementCacheSchema = v.object({
  records: v.array(entitlementRecordSchema),
  checkedAt: timestampSchema,
});

export type EntitlementCache = v.InferOutput<typeof entitlementCacheSchema>;
export type SubscriptionRecord = StoreRecord & { source: Plan };
type Benefit = 'guided' | 'fullMap' | 'unlimitedFavorites';

export interface Entitlements extends Readonly<Record<Benefit, boolean>> {
  /** The source of the first of `activeRecords`. */
  readonly source: EntitlementRecord['source'] | 'none';
  /** The expiry of the first of `activeRecords`. */
  readonly expiresAt: string | null;
  /** Null until the store has answered once. */
  readonly checkedAt: string | null;
  /** The records that grant access now, ordered by SOURCE_PRIORITY. */
  readonly activeRecords: readonly EntitlementRecord[];
  /** True when a cached purchase may still be valid but grants nothing until the store answers. */
  readonly needsConfirmation: boolean;
  /** True when such a purchase includes unlimited favorites. */
  readonly needsFavoritesConfirmation: boolean;
}

export function isSubscription(record: EntitlementRecord): record is SubscriptionRecord {
  return record.source === 'monthly' || record.source === 'yearly';
}

function getExpiryMs({ expiresAt }: EntitlementRecord): number {
  return expiresAt === null ? Infinity : dayjs(expiresAt).valueOf();
}

export function isRecordActive(record: EntitlementRecord, timeMs: number): boolean {
  return timeMs < getExpiryMs(record);
}

export function getRecordBenefits(record: EntitlementRecord): Record<Benefit, boolean> {
  switch (record.source) {
    case 'monthly':
    case 'yearly':
      return { guided: true, fullMap: true, unlimitedFavorites: false };
    case 'lifetime':
      return { guided: false, fullMap: true, unlimitedFavorites: true };
    case 'retained':
      return {
        guided: record.guided,
        fullMap: true,
        unlimitedFavorites: record.unlimitedFavorites,
      };
  }
}

/** Returns the last millisecond at which `cache` is valid. */
function getCacheDeadlineMs(cache: EntitlementCache): number {
  return dayjs(cache.checkedAt).add(CACHE_LIFETIME_HOURS, 'hour').valueOf();
}

function isCacheValid(cache: EntitlementCache, nowMs: number): boolean {
  // The lower bound keeps a clock that was set back from extending the cache.
  const earliestMs = dayjs(cache.checkedAt).subtract(MAX_CLOCK_SKEW_HOURS, 'hour').valueOf();
  return nowMs >= earliestMs && nowMs <= getCacheDeadlineMs(cache);
}

function getActiveRecords(cache: EntitlementCache, nowMs: number): EntitlementRecord[] {
  if (!isCacheValid(cache, nowMs)) return [];
  return SOURCE_PRIORITY.flatMap((source) =>
    cache.records.filter((record) => record.source === source && isRecordActive(record, nowMs)),
  );
}

function getUnconfirmedRecords(cache: EntitlementCache, nowMs: number): EntitlementRecord[] {
  if (!isCacheValid(cache, nowMs)) return cache.records;
  // A subscription that expired after `checkedAt` may have renewed since.
  const checkedAtMs = dayjs(cache.checkedAt).valueOf();
  return cache.records
    .filter(isSubscription)
    .filter((record) => isRecordActive(record, checkedAtMs) && !isRecordActive(record, nowMs));
}

/** Returns what the user may use at `nowMs`. `cache` is null until the store has answered once. */
export function deriveEntitlements(cache: EntitlementCache | null, nowMs: number): Entitlements {
  const activeRecords = cache ? getActiveRecords(cache, nowMs) : [];
  const unconfirmedRecords = cache ? getUnconfirmedRecords(cache, nowMs) : [];
  const benefits = activeRecords.map(getRecordBenefits);
  const [primaryRecord] = activeRecords;
  return {
    guided: benefits.some(({ guided }) => guided),
    fullMap: benefits.some(({ fullMap }) => fullMap),
    unlimitedFavorites: benefits.some(({ unlimitedFavorites }) => unlimitedFavorites),
    source: primaryRecord?.source ?? 'none',
    expiresAt: primaryRecord?.expiresAt ?? null,
    checkedAt: cache?.checkedAt ?? null,
    activeRecords,
    needsConfirmation: unconfirmedRecords.length > 0,
    needsFavoritesConfirmation: unconfirmedRecords.some(
      (record) => getRecordBenefits(record).unlimitedFavorites,
    ),
  };
}

/** Returns the first time after `nowMs` at which a record or `cache` expires, or null if none does. */
export function getNextExpiryMs(cache: EntitlementCache, nowMs: number): number | null {
  const activeRecords = getActiveRecords(cache, nowMs);
  if (activeRecords.length === 0) return null;
  return Math.min(getCacheDeadlineMs(cache) + 1, ...activeRecords.map(getExpiryMs));
}
