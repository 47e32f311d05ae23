import { z } from 'zod';

import { removeRenewalSuffix, STORES, type Store } from '../purchases/store.js';
import { expirySchema } from './grant-expiry.js';
import type { Grant } from './grant.entity.js';

export const GRANT_COLUMNS = [
  'store',
  'store_identifier',
  'guided',
  'unlimited_favorites',
  'expires_at',
] as const;

const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?E[+-]?\d+$/;

const IDENTIFIER_FORMATS: Record<Store, { pattern: RegExp; description: string }> = {
  app_store: {
    pattern: /^\d{1,20}$/,
    description: 'an original transaction ID or app transaction ID of digits only',
  },
  play_store: {
    // The second form is that of orders placed before the GPA prefix was introduced.
    pattern: /^([A-Z]{3}\.\d{4}-\d{4}-\d{4}-\d{5}|\d{10,}\.\d{10,})$/,
    description: 'an order ID such as GPA.1234-5678-9012-34567',
  },
};

/** Maps "Store Identifier" to "store_identifier" and "App Store" to "app_store". */
export function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

const flagSchema = z.stringbool({ error: 'expected true, false, yes, no, 1 or 0' });

export const grantKeySchema = z
  .object({
    store: z
      .string()
      .transform(normalizeName)
      .pipe(z.enum(STORES, `expected ${STORES.join(' or ')}`)),
    store_identifier: z
      .string()
      .toUpperCase()
      .refine((identifier) => !SCIENTIFIC_NOTATION_PATTERN.test(identifier), {
        error:
          'a spreadsheet converted the identifier to scientific notation, which drops digits; ' +
          'format the column as text and enter the identifier again',
        abort: true,
      })
      .transform(removeRenewalSuffix),
  })
  .superRefine((key, context) => {
    const { pattern, description } = IDENTIFIER_FORMATS[key.store];
    if (pattern.test(key.store_identifier)) return;
    context.addIssue({
      code: 'custom',
      path: ['store_identifier'],
      message: `expected ${description}`,
    });
  });

/** Maps the cells of one row, keyed by column name, to a grant. */
export const grantRowSchema = grantKeySchema
  .and(z.object({ guided: flagSchema, unlimited_favorites: flagSchema, expires_at: expirySchema }))
  .transform((row): Grant => ({
    store: row.store,
    storeIdentifier: row.store_identifier,
    guided: row.guided,
    unlimitedFavorites: row.unlimited_favorites,
    expiresAtMs: row.expires_at,
  }));

/** Returns a CSV row in the order of GRANT_COLUMNS. No valid value needs quoting. */
export function formatGrantRow(grant: Grant): string {
  const { store, storeIdentifier, guided, unlimitedFavorites, expiresAtMs } = grant;
  const expiresAt = expiresAtMs === null ? '' : new Date(expiresAtMs).toISOString();
  return [store, storeIdentifier, guided, unlimitedFavorites, expiresAt].join(',');
}
