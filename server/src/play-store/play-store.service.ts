import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { createHash } from 'node:crypto';
import { Repository } from 'typeorm';

import { serverConfig, type ServerConfig } from '../config/server.config.js';
import { removeRenewalSuffix } from '../purchases/store.js';
import {
  createUnverifiedResult,
  findPurchaseSource,
  type Verification,
} from '../purchases/verification.js';
import { CachedPurchase } from './cached-purchase.entity.js';
import { PlayGateway, type PlayPurchase, type PlayPurchaseType } from './play.gateway.js';

export const CACHE_TTL_MS = 60 * 60 * 1000;

const DISCARDED_PURCHASE: PlayPurchase = {
  productId: null,
  isEntitled: false,
  expiresAtMs: null,
  orderId: null,
  isTest: false,
};

function isStillEntitled({ isEntitled, expiresAtMs }: PlayPurchase): boolean {
  return isEntitled && (expiresAtMs === null || expiresAtMs > Date.now());
}

function isFresh(cached: CachedPurchase): boolean {
  const mayHaveRenewed = cached.isEntitled && !isStillEntitled(cached);
  return Date.now() - cached.checkedAtMs < CACHE_TTL_MS && !mayHaveRenewed;
}

@Injectable()
export class PlayStoreService {
  private readonly pendingVerifications = new Map<string, Promise<Verification>>();

  constructor(
    private readonly gateway: PlayGateway,
    @InjectRepository(CachedPurchase) private readonly cache: Repository<CachedPurchase>,
    @Inject(serverConfig.KEY) private readonly config: ServerConfig,
  ) {}

  /** Concurrent calls for one token share one query. */
  verifyPurchase(type: PlayPurchaseType, token: string): Promise<Verification> {
    const tokenHash = createHash('sha256').update(`${type}:${token}`).digest('hex');
    let verification = this.pendingVerifications.get(tokenHash);
    if (!verification) {
      verification = this.resolvePurchase(type, token, tokenHash).finally(() =>
        this.pendingVerifications.delete(tokenHash),
      );
      this.pendingVerifications.set(tokenHash, verification);
    }
    return verification;
  }

  private async resolvePurchase(
    type: PlayPurchaseType,
    token: string,
    tokenHash: string,
  ): Promise<Verification> {
    const cached = await this.cache.findOneBy({ tokenHash });
    if (cached && isFresh(cached)) return this.evaluatePurchase(cached);

    const result = await this.gateway.queryPurchase(type, token);
    if (result.outcome === 'unavailable') {
      return cached && isStillEntitled(cached)
        ? this.evaluatePurchase(cached)
        : createUnverifiedResult('unknown');
    }
    // Not cached, so that arbitrary tokens cannot grow the table.
    if (result.outcome === 'invalid' && !cached) return createUnverifiedResult('invalid');

    // A token that Google Play no longer knows keeps its cached orderId, and with it its grant.
    const previousPurchase: PlayPurchase = cached ?? DISCARDED_PURCHASE;
    const purchase =
      result.outcome === 'found' ? result.purchase : { ...previousPurchase, isEntitled: false };
    await this.cache.upsert({ ...purchase, tokenHash, checkedAtMs: Date.now() }, ['tokenHash']);
    return this.evaluatePurchase(purchase);
  }

  private evaluatePurchase(purchase: PlayPurchase): Verification {
    const { productId, orderId } = purchase;
    const source = findPurchaseSource(this.config.productCatalog, productId);
    return {
      status: source && purchase.isEntitled ? 'active' : 'inactive',
      source,
      expiresAtMs: purchase.expiresAtMs,
      storeIdentifiers: orderId && !purchase.isTest ? [removeRenewalSuffix(orderId)] : [],
    };
  }
}
