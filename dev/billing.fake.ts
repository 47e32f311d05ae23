import dayjs from 'dayjs';
import * as v from 'valibot';

import { PRODUCT_IDS } from '@/config/products';
import {
  entitlementRecordSchema,
  type EntitlementRecord,
  type StoreProof,
  type StoreRecord,
} from '@/domain/entitlementRecord';
import { isRecordActive } from '@/domain/entitlements';
import { BillingError, type Product, type StoreBilling } from '@/services/billing';

export const USER_TYPES = ['free', 'subscriber', 'lifetime', 'retained', 'expired'] as const;
export const BILLING_MODES = [
  'ok',
  'slow',
  'unavailable',
  'declined',
  'cancelled',
  'pending',
] as const;
type UserType = (typeof USER_TYPES)[number];
type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_BILLING_DELAY_MS = 10_000;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.yearly, plan: 'yearly', price: '$29.99' },
  { id: PRODUCT_IDS.monthly, plan: 'monthly', price: '$4.99' },
];
const PERIOD_UNITS = { monthly: 'month', yearly: 'year' } as const;
const RETAINED_ACCOUNT_PROOF: StoreProof = { type: 'play_subscription', value: 'dev-retained' };

interface PurchaseStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

interface FakeBillingOptions {
  userType?: UserType;
  /** `slow` and `unavailable` affect every request; the other failures affect `purchase` only. */
  mode?: BillingMode;
  /** Keeps the purchases of each `userType` across reloads. Without it they are in memory only. */
  storage?: PurchaseStorage;
  /** Reports subscriptions with `expiresAt: null`, as Play Billing does. */
  omitsExpiry?: boolean;
}

export interface FakeBilling extends StoreBilling {
  setMode: (mode: BillingMode) => void;
  /** Replaces what the store account owns. Emits no event. */
  setRecords: (records: EntitlementRecord[]) => void;
  emitEntitlementsChanged: () => void;
  /** Completes the last purchase that was rejected with code `pending`, and emits an event. */
  approvePendingPurchase: () => Promise<void>;
}

/** Creates a record whose Play proof the development server recognizes. */
export function createPurchaseRecord(
  source: StoreRecord['source'],
  purchasedAtMs = Date.now(),
): StoreRecord {
  const value = `dev-${source}-${purchasedAtMs}`;
  if (source === 'lifetime') {
    return { source, expiresAt: null, proof: { type: 'play_product', value } };
  }
  const expiresAt = dayjs(purchasedAtMs).add(1, PERIOD_UNITS[source]).toISOString();
  return { source, expiresAt, proof: { type: 'play_subscription', value } };
}

function createInitialRecords(userType: UserType): EntitlementRecord[] {
  const today = dayjs().startOf('day');
  switch (userType) {
    case 'free':
      return [];
    case 'subscriber':
      return [createPurchaseRecord('yearly', today.valueOf())];
    case 'lifetime':
      return [createPurchaseRecord('lifetime', today.subtract(2, 'year').valueOf())];
    case 'retained':
      return [{ source: 'retained', expiresAt: null, guided: true, unlimitedFavorites: true }];
    case 'expired':
      return [createPurchaseRecord('monthly', today.subtract(2, 'month').valueOf())];
  }
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const { userType = 'free', storage, omitsExpiry = false } = options;
  const storageKey = `dev.purchases.${userType}`;
  const listeners = new Set<() => void>();
  let mode = options.mode ?? 'ok';
  let pendingProduct: Product | undefined;
  let ownedRecords = loadRecords();

  async function loadRecords(): Promise<EntitlementRecord[]> {
    const json = await storage?.getItem(storageKey);
    if (!json) return createInitialRecords(userType);
    return v.parse(v.array(entitlementRecordSchema), JSON.parse(json));
  }

  async function recordPurchase(product: Product): Promise<StoreRecord> {
    const record = createPurchaseRecord(product.plan);
    const records = [...(await ownedRecords), record];
    ownedRecords = Promise.resolve(records);
    await storage?.setItem(storageKey, JSON.stringify(records));
    return record;
  }

  function getReportedRecord<Owned extends EntitlementRecord>(record: Owned): Owned {
    return omitsExpiry && record.source !== 'retained' ? { ...record, expiresAt: null } : record;
  }

  async function connectToStore(): Promise<void> {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_BILLING_DELAY_MS));
    if (mode === 'unavailable') throw new BillingError('unavailable');
  }

  async function getActiveEntitlements(): Promise<EntitlementRecord[]> {
    // Read before the delay, so that a slow answer can be older than a later purchase.
    const records = await ownedRecords;
    await connectToStore();
    return records.filter((record) => isRecordActive(record, Date.now())).map(getReportedRecord);
  }

  async function purchase(productId: string): Promise<StoreRecord> {
    await connectToStore();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new BillingError('unavailable');
    if (mode === 'pending') pendingProduct = product;
    if (mode !== 'ok' && mode !== 'slow') throw new BillingError(mode);
    return getReportedRecord(await recordPurchase(product));
  }

  function emitEntitlementsChanged(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    getProducts: async () => {
      await connectToStore();
      return PRODUCTS;
    },
    purchase,
    restore: getActiveEntitlements,
    getActiveEntitlements,
    getAccountProofs: () =>
      Promise.resolve(userType === 'retained' ? [RETAINED_ACCOUNT_PROOF] : []),
    onEntitlementsChanged: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMode: (nextMode) => {
      mode = nextMode;
    },
    setRecords: (records) => {
      ownedRecords = Promise.resolve(records);
    },
    emitEntitlementsChanged,
    approvePendingPurchase: async () => {
      if (!pendingProduct) throw new Error('Expected a pending purchase, found none');
      await recordPurchase(pendingProduct);
      pendingProduct = undefined;
      emitEntitlementsChanged();
    },
  };
}
