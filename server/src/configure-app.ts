import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';

import type { ServerConfig } from './config/server.config.js';

export const MAX_BODY_BYTES = 256 * 1024;

/** Disables the default body parsers; `configureApp` registers the only one. */
export const APP_OPTIONS: NestApplicationOptions = { bodyParser: false };

export function configureApp(app: NestExpressApplication, config: ServerConfig): void {
  app.set('trust proxy', config.trustProxyHops);
  app.use(helmet());
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
}
