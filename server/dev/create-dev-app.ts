import type { LoggerService } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';

import { AppModule } from '../src/app.module.js';
import { serverConfig, type ServerConfig } from '../src/config/server.config.js';
import { APP_OPTIONS, configureApp } from '../src/configure-app.js';
import { PlayGateway } from '../src/play-store/play.gateway.js';

interface DevAppOptions {
  readonly config: ServerConfig;
  readonly playGateway: PlayGateway;
  readonly logger: LoggerService;
}

/** Creates the production application with its configuration and Play gateway replaced. */
export async function createDevApp(options: DevAppOptions): Promise<NestExpressApplication> {
  const module = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(serverConfig.KEY)
    .useValue(options.config)
    .overrideProvider(PlayGateway)
    .useValue(options.playGateway)
    .setLogger(options.logger)
    .compile();
  const app = module.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureApp(app, options.config);
  return app;
}
