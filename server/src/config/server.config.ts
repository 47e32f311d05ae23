import { registerAs } from '@nestjs/config';

import type { ProductCatalog } from '../purchases/verification.js';
import { parseEnvironment, type ServiceAccount } from './environment.js';

export interface PlayConfig {
  readonly packageName: string;
  readonly serviceAccount: ServiceAccount | undefined;
  readonly timeoutMs: number;
}

export interface ServerConfig {
  readonly host: string;
  readonly port: number;
  readonly databasePath: string;
  readonly trustProxyHops: number;
  readonly rateLimitPerMinute: number;
  readonly productCatalog: ProductCatalog;
  readonly appStore: {
    readonly bundleId: string;
    readonly appAppleId: number | undefined;
    readonly rootCertificatePem: string | undefined;
  };
  readonly play: PlayConfig;
}

export function loadServerConfig(variables: NodeJS.ProcessEnv): ServerConfig {
  const environment = parseEnvironment(variables);
  return {
    host: environment.HOST,
    port: environment.PORT,
    databasePath: environment.DATABASE_PATH,
    trustProxyHops: environment.TRUST_PROXY_HOPS,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    productCatalog: new Map([
      [environment.PRODUCT_ID_MONTHLY, 'monthly'],
      [environment.PRODUCT_ID_YEARLY, 'yearly'],
      [environment.PRODUCT_ID_LIFETIME, 'lifetime'],
    ]),
    appStore: {
      bundleId: environment.APP_STORE_BUNDLE_ID,
      appAppleId: environment.APP_STORE_APP_APPLE_ID,
      rootCertificatePem: environment.APP_STORE_ROOT_CERTIFICATE_PATH,
    },
    play: {
      packageName: environment.PLAY_PACKAGE_NAME,
      serviceAccount: environment.PLAY_SERVICE_ACCOUNT_PATH,
      timeoutMs: environment.PLAY_TIMEOUT_MS,
    },
  };
}

export const serverConfig = registerAs('server', () => loadServerConfig(process.env));
