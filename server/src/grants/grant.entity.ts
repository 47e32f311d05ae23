import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { Store } from '../purchases/store.js';

/** Retained access, recorded by the operator. Every grant includes the full acupoint map. */
@Entity('grants', { withoutRowid: true })
export class Grant {
  @PrimaryColumn('text')
  store: Store;

  /** Apple's original transaction ID or app transaction ID, or a Play order ID without suffix. */
  @PrimaryColumn('text', { name: 'store_identifier' })
  storeIdentifier: string;

  @Column('boolean')
  guided: boolean;

  @Column('boolean', { name: 'unlimited_favorites' })
  unlimitedFavorites: boolean;

  @Column('integer', { name: 'expires_at_ms', nullable: true })
  expiresAtMs: number | null;
}
