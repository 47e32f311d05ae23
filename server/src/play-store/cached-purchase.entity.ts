import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { PlayPurchase } from './play.gateway.js';

/** Google Play's last answer for a purchase token. The token itself is never stored. */
@Entity('play_purchases', { withoutRowid: true })
export class CachedPurchase implements PlayPurchase {
  @PrimaryColumn('text', { name: 'token_hash' })
  tokenHash: string;

  @Column('text', { name: 'product_id', nullable: true })
  productId: string | null;

  @Column('boolean', { name: 'is_entitled' })
  isEntitled: boolean;

  @Column('integer', { name: 'expires_at_ms', nullable: true })
  expiresAtMs: number | null;

  @Column('text', { name: 'order_id', nullable: true })
  orderId: string | null;

  @Column('boolean', { name: 'is_test' })
  isTest: boolean;

  @Column('integer', { name: 'checked_at_ms' })
  checkedAtMs: number;
}
