import { HttpStatus, Logger } from '@nestjs/common';
import { gaxios, JWT } from 'google-auth-library';

import type { PlayConfig } from '../config/server.config.js';
import { parseErrorReason, parseProduct, parseSubscription } from './play-responses.js';
import type { PlayGateway, PlayPurchaseType, PlayQueryResult } from './play.gateway.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const RESOURCES = {
  subscription: { path: 'subscriptionsv2', parse: parseSubscription },
  product: { path: 'productsv2', parse: parseProduct },
};
// Printable ASCII, except "." and "..", which a URL parser would resolve as path segments.
const TOKEN_PATTERN = /^(?!\.{1,2}$)[!-~]+$/;

function isTokenRejected(status: number, body: unknown): boolean {
  // applicationNotFound reports a wrong PLAY_PACKAGE_NAME and says nothing about the token.
  if (status === HttpStatus.NOT_FOUND) return parseErrorReason(body) !== 'applicationNotFound';
  return status === HttpStatus.BAD_REQUEST;
}

/** Omits `error.message`, which can contain the request URL and so the purchase token. */
function describeError(error: unknown): string {
  if (!(error instanceof gaxios.GaxiosError)) return 'unexpected response body';
  return error.status ? `HTTP ${error.status} from the token endpoint` : 'timeout or network error';
}

/** Queries the Google Play Developer API. */
export class GooglePlayGateway implements PlayGateway {
  private readonly logger = new Logger(GooglePlayGateway.name);
  private readonly purchasesUrl: string;
  private readonly client: JWT | undefined;

  constructor({ packageName, serviceAccount, timeoutMs }: PlayConfig, fetchImplementation = fetch) {
    this.purchasesUrl = `${API_URL}/${packageName}/purchases`;
    this.client =
      serviceAccount &&
      new JWT({
        ...serviceAccount,
        scopes: API_SCOPE,
        // No retries: the app sends its proofs again at its next refresh.
        transporterOptions: { fetchImplementation, timeout: timeoutMs, retryConfig: { retry: 0 } },
      });
  }

  async queryPurchase(type: PlayPurchaseType, token: string): Promise<PlayQueryResult> {
    if (!this.client) return { outcome: 'unavailable' };
    if (!TOKEN_PATTERN.test(token)) return { outcome: 'invalid' };

    const { path, parse } = RESOURCES[type];
    try {
      const { status, data } = await this.client.request<unknown>({
        url: `${this.purchasesUrl}/${path}/tokens/${encodeURIComponent(token)}`,
        validateStatus: () => true,
      });
      if (status === HttpStatus.OK) return { outcome: 'found', purchase: parse(data) };
      if (status === HttpStatus.GONE) return { outcome: 'gone' };
      if (isTokenRejected(status, data)) return { outcome: 'invalid' };
      this.logger.warn(`Query of ${path} failed: HTTP ${status}`);
    } catch (error) {
      this.logger.warn(`Query of ${path} failed: ${describeError(error)}`);
    }
    return { outcome: 'unavailable' };
  }
}
