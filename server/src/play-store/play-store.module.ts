import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { serverConfig, type ServerConfig } from '../config/server.config.js';
import { CachedPurchase } from './cached-purchase.entity.js';
import { GooglePlayGateway } from './google-play.gateway.js';
import { PlayStoreService } from './play-store.service.js';
import { PlayGateway } from './play.gateway.js';

@Module({
  imports: [TypeOrmModule.forFeature([CachedPurchase])],
  providers: [
    PlayStoreService,
    {
      provide: PlayGateway,
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => new GooglePlayGateway(config.play),
    },
  ],
  exports: [PlayStoreService],
})
export class PlayStoreModule {}
