import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_GUARD, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { ServerConfigModule } from './config/server-config.module.js';
import { serverConfig, type ServerConfig } from './config/server.config.js';
import { DatabaseModule } from './database/database.module.js';
import { EntitlementsModule } from './entitlements/entitlements.module.js';
import { HealthModule } from './health/health.module.js';

@Module({
  imports: [
    ServerConfigModule,
    DatabaseModule,
    ThrottlerModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: ({ rateLimitPerMinute }: ServerConfig) => ({
        throttlers: [{ ttl: minutes(1), limit: rateLimitPerMinute }],
        errorMessage: `Rate limit of ${rateLimitPerMinute} requests per minute exceeded`,
      }),
    }),
    EntitlementsModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useClass: StandardSchemaValidationPipe },
  ],
})
export class AppModule {}
