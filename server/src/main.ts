import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';

import { AppModule } from './app.module.js';
import { serverConfig, type ServerConfig } from './config/server.config.js';
import { APP_OPTIONS, configureApp } from './configure-app.js';
import { GrantsService } from './grants/grants.service.js';

const logger = new Logger('Main');
const app = await NestFactory.create<NestExpressApplication>(AppModule, APP_OPTIONS);
const config = app.get<ServerConfig>(serverConfig.KEY);

if (!config.appStore.rootCertificatePem) {
  logger.warn('APP_STORE_ROOT_CERTIFICATE_PATH is unset: App Store proofs have status "unknown"');
}
if (!config.play.serviceAccount) {
  logger.warn('PLAY_SERVICE_ACCOUNT_PATH is unset: Google Play proofs have status "unknown"');
}
if ((await app.get(GrantsService).countGrants()) === 0) {
  logger.warn(`DATABASE_PATH ${config.databasePath} has no grants: no user has retained access`);
}

configureApp(app, config);
app.enableShutdownHooks();
await app.listen(config.port, config.host);
logger.log(`Listening on ${await app.getUrl()}`);
