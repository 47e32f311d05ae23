import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, Repository } from 'typeorm';

import type { Store } from '../purchases/store.js';
import { Grant } from './grant.entity.js';

/** Rows per INSERT statement; SQLite limits the number of parameters. */
export const IMPORT_BATCH_SIZE = 200;

@Injectable()
export class GrantsService {
  constructor(@InjectRepository(Grant) private readonly repository: Repository<Grant>) {}

  async findUnexpiredGrants(store: Store, storeIdentifiers: readonly string[]): Promise<Grant[]> {
    if (storeIdentifiers.length === 0) return [];
    const grants = await this.repository.findBy({ store, storeIdentifier: In(storeIdentifiers) });
    return grants.filter(({ expiresAtMs }) => expiresAtMs === null || expiresAtMs > Date.now());
  }

  countGrants(): Promise<number> {
    return this.repository.count();
  }

  listGrants(): Promise<Grant[]> {
    return this.repository.find({ order: { store: 'ASC', storeIdentifier: 'ASC' } });
  }

  /** Inserts or replaces `grants` in one transaction. Returns the number of inserted rows. */
  async importGrants(grants: readonly Grant[]): Promise<number> {
    // Outside the transaction: SQLite does not wait for the write lock after a read.
    const initialCount = await this.countGrants();
    return this.repository.manager.transaction(async (manager) => {
      for (let index = 0; index < grants.length; index += IMPORT_BATCH_SIZE) {
        const batch = grants.slice(index, index + IMPORT_BATCH_SIZE);
        await manager.upsert(Grant, batch, ['store', 'storeIdentifier']);
      }
      return (await manager.count(Grant)) - initialCount;
    });
  }

  /** Returns false if no such grant exists. */
  async revokeGrant(store: Store, storeIdentifier: string): Promise<boolean> {
    const { affected } = await this.repository.delete({ store, storeIdentifier });
    return affected === 1;
  }
}
