import { BadRequestException, type NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { ErrorRequestHandler } from 'express';
import helmet from 'helmet';

import type { ServerConfig } from './config/server.config.js';

export const MAX_BODY_BYTES = 256 * 1024;

/** Disables the default body parsers; `configureApp` registers the only one. */
export const APP_OPTIONS: NestApplicationOptions = { bodyParser: false };

/** The message of `JSON.parse` quotes the body, which can contain a purchase token. */
const redactSyntaxError: ErrorRequestHandler = (error, _request, _response, next) => {
  next(
    error instanceof SyntaxError
      ? new BadRequestException('The body is not a valid JSON object')
      : error,
  );
};

export function configureApp(app: NestExpressApplication, config: ServerConfig): void {
  app.set('trust proxy', config.trustProxyHops);
  app.use(helmet());
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  app.use(redactSyntaxError);
}
