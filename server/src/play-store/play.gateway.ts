export type PlayPurchaseType = 'subscription' | 'product';

export interface PlayPurchase {
  readonly productId: string | null;
  /** Whether the purchase gave access at the time of the query. */
  readonly isEntitled: boolean;
  readonly expiresAtMs: number | null;
  /** The ID of the latest order, with its renewal suffix. Null until a payment succeeds. */
  readonly orderId: string | null;
  readonly isTest: boolean;
}

export type PlayQueryResult =
  | { readonly outcome: 'found'; readonly purchase: PlayPurchase }
  /** Google Play has discarded the purchase, as it does 60 days after a subscription expires. */
  | { readonly outcome: 'gone' }
  /** The token is malformed or belongs to no purchase of this app. */
  | { readonly outcome: 'invalid' }
  /** Credentials are missing or the request failed; the purchase may be in any state. */
  | { readonly outcome: 'unavailable' };

export abstract class PlayGateway {
  /** Never rejects. */
  abstract queryPurchase(type: PlayPurchaseType, token: string): Promise<PlayQueryResult>;
}
