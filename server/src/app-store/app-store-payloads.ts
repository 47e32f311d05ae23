import { z } from 'zod';

// The App Store does not sign the other environments, Xcode and LocalTesting.
const environmentSchema = z.enum(['Production', 'Sandbox']);
const timestampMsSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 11, 31));

export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  productId: z.string().optional(),
  originalTransactionId: z.string().optional(),
  appTransactionId: z.string().optional(),
  expiresDate: timestampMsSchema.optional(),
  revocationDate: timestampMsSchema.optional(),
  isUpgraded: z.boolean().optional(),
});

export const renewalInfoSchema = z.object({
  environment: environmentSchema,
  originalTransactionId: z.string().optional(),
  gracePeriodExpiresDate: timestampMsSchema.optional(),
});

export const appTransactionSchema = z.object({
  bundleId: z.string(),
  receiptType: environmentSchema,
  appAppleId: z.number().optional(),
  appTransactionId: z.string().optional(),
});

export type Transaction = z.output<typeof transactionSchema>;
export type RenewalInfo = z.output<typeof renewalInfoSchema>;
