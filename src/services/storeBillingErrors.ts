import type { NativeErrorCode } from '@modules/store-billing';

import { BillingError } from './billing';

// Google Play reports a failed payment as BILLING_UNAVAILABLE. Outside the payment sheet the same
// code means that the device has no usable Play Store.
const DECLINED_PAYMENT_CODES: readonly NativeErrorCode[] = [
  'ERR_PURCHASE_NOT_ALLOWED',
  'ERR_BILLING_UNAVAILABLE',
];

export function hasErrorCode(error: unknown, code: NativeErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Translates any failure of the native module; an unrecognized one is `unavailable`. */
export function translateStoreError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const code = hasErrorCode(error, 'ERR_USER_CANCELLED') ? 'cancelled' : 'unavailable';
  return new BillingError(code, { cause: error });
}

/** Translates a failure of the payment sheet, the only request that can be `declined`. */
export function translatePaymentError(error: unknown): BillingError {
  return DECLINED_PAYMENT_CODES.some((code) => hasErrorCode(error, code))
    ? new BillingError('declined', { cause: error })
    : translateStoreError(error);
}
