import { Inject, Injectable, Logger } from '@nestjs/common';

import { serverConfig, type ServerConfig } from '../config/server.config.js';
import {
  createUnverifiedResult,
  findPurchaseSource,
  type Verification,
} from '../purchases/verification.js';
import {
  appTransactionSchema,
  renewalInfoSchema,
  transactionSchema,
  type RenewalInfo,
  type Transaction,
} from './app-store-payloads.js';
import { InvalidProofError } from './invalid-proof.error.js';
import { SignedDataVerifier } from './signed-data.verifier.js';

function assertClaim<Payload>(
  payload: Payload,
  name: keyof Payload & string,
  expectedValue: unknown,
): void {
  if (payload[name] !== expectedValue) throw new InvalidProofError(`Unexpected value of ${name}`);
}

@Injectable()
export class AppStoreService {
  private readonly logger = new Logger(AppStoreService.name);
  private readonly verifier: SignedDataVerifier | null;

  constructor(@Inject(serverConfig.KEY) private readonly config: ServerConfig) {
    const { rootCertificatePem } = config.appStore;
    this.verifier = rootCertificatePem ? new SignedDataVerifier(rootCertificatePem) : null;
  }

  verifyTransaction(signedTransaction: string, signedRenewalInfo?: string): Promise<Verification> {
    return this.runVerification(async (verifier) => {
      const transaction = await verifier.verifyPayload(signedTransaction, transactionSchema);
      assertClaim(transaction, 'bundleId', this.config.appStore.bundleId);
      if (signedRenewalInfo === undefined) return this.evaluateTransaction(transaction);

      const renewalInfo = await verifier.verifyPayload(signedRenewalInfo, renewalInfoSchema);
      assertClaim(renewalInfo, 'originalTransactionId', transaction.originalTransactionId);
      assertClaim(renewalInfo, 'environment', transaction.environment);
      return this.evaluateTransaction(transaction, renewalInfo);
    });
  }

  /** An app transaction is no purchase, so it is never active, but it can match a grant. */
  verifyAppTransaction(signedAppTransaction: string): Promise<Verification> {
    return this.runVerification(async (verifier) => {
      const payload = await verifier.verifyPayload(signedAppTransaction, appTransactionSchema);
      const isProduction = payload.receiptType === 'Production';
      assertClaim(payload, 'bundleId', this.config.appStore.bundleId);
      // Sandbox app transactions carry no appAppleId.
      if (isProduction) assertClaim(payload, 'appAppleId', this.config.appStore.appAppleId);

      const { appTransactionId } = payload;
      return {
        status: 'inactive',
        source: null,
        expiresAtMs: null,
        storeIdentifiers: isProduction && appTransactionId ? [appTransactionId] : [],
      };
    });
  }

  private async runVerification(
    verify: (verifier: SignedDataVerifier) => Promise<Verification>,
  ): Promise<Verification> {
    if (!this.verifier) return createUnverifiedResult('unknown');
    try {
      return await verify(this.verifier);
    } catch (error) {
      if (!(error instanceof InvalidProofError)) throw error;
      this.logger.warn(`Invalid proof: ${error.message}`);
      return createUnverifiedResult('invalid');
    }
  }

  private evaluateTransaction(transaction: Transaction, renewalInfo?: RenewalInfo): Verification {
    const { expiresDate, originalTransactionId, appTransactionId } = transaction;
    const source = findPurchaseSource(this.config.productCatalog, transaction.productId);
    // During a grace period expiresDate is in the past.
    const expiresAtMs =
      expiresDate === undefined
        ? null
        : Math.max(expiresDate, renewalInfo?.gracePeriodExpiresDate ?? 0);
    const isUnexpired = expiresAtMs === null ? source === 'lifetime' : expiresAtMs > Date.now();
    const isRevokedOrUpgraded = transaction.revocationDate !== undefined || transaction.isUpgraded;
    const identifiers = [originalTransactionId, appTransactionId].filter((id) => id !== undefined);
    return {
      status: source && isUnexpired && !isRevokedOrUpgraded ? 'active' : 'inactive',
      source,
      expiresAtMs,
      storeIdentifiers: transaction.environment === 'Production' ? identifiers : [],
    };
  }
}
