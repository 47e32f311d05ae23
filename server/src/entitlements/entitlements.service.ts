import { Injectable, Logger } from '@nestjs/common';

import { AppStoreService } from '../app-store/app-store.service.js';
import { GrantsService } from '../grants/grants.service.js';
import { PlayStoreService } from '../play-store/play-store.service.js';
import type { Store } from '../purchases/store.js';
import type { Verification } from '../purchases/verification.js';
import type { Proof, ProofResult, VerifyRequest, VerifyResponse } from './entitlements.dto.js';

const STORES_BY_PROOF_TYPE: Record<Proof['type'], Store> = {
  app_store_transaction: 'app_store',
  app_store_app_transaction: 'app_store',
  play_subscription: 'play_store',
  play_product: 'play_store',
};

function formatExpiry(expiresAtMs: number | null): string | null {
  return expiresAtMs === null ? null : new Date(expiresAtMs).toISOString();
}

@Injectable()
export class EntitlementsService {
  private readonly logger = new Logger(EntitlementsService.name);

  constructor(
    private readonly appStoreService: AppStoreService,
    private readonly playStoreService: PlayStoreService,
    private readonly grantsService: GrantsService,
  ) {}

  async verifyProofs({ proofs }: VerifyRequest): Promise<VerifyResponse> {
    return { results: await Promise.all(proofs.map((proof) => this.getProofResult(proof))) };
  }

  /** Never rejects, so that a failure affects no other proof of the request. */
  private async getProofResult(proof: Proof): Promise<ProofResult> {
    try {
      const { status, source, expiresAtMs, storeIdentifiers } = await this.verifyProof(proof);
      const store = STORES_BY_PROOF_TYPE[proof.type];
      const grants = await this.grantsService.findUnexpiredGrants(store, storeIdentifiers);
      return {
        status,
        source,
        expiresAt: formatExpiry(expiresAtMs),
        grants: grants.map((grant) => ({
          guided: grant.guided,
          unlimitedFavorites: grant.unlimitedFavorites,
          expiresAt: formatExpiry(grant.expiresAtMs),
        })),
      };
    } catch (error) {
      // Logs the stack only: the properties of a query error include its parameters.
      const stack = error instanceof Error ? error.stack : undefined;
      this.logger.error(`Verification of a proof of type ${proof.type} failed`, stack);
      return { status: 'unknown', source: null, expiresAt: null, grants: [] };
    }
  }

  private verifyProof({ type, value, signedRenewalInfo }: Proof): Promise<Verification> {
    switch (type) {
      case 'app_store_transaction':
        return this.appStoreService.verifyTransaction(value, signedRenewalInfo);
      case 'app_store_app_transaction':
        return this.appStoreService.verifyAppTransaction(value);
      case 'play_subscription':
        return this.playStoreService.verifyPurchase('subscription', value);
      case 'play_product':
        return this.playStoreService.verifyPurchase('product', value);
    }
  }
}
