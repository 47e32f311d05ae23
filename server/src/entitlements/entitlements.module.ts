import { Module } from '@nestjs/common';

import { AppStoreModule } from '../app-store/app-store.module.js';
import { GrantsModule } from '../grants/grants.module.js';
import { PlayStoreModule } from '../play-store/play-store.module.js';
import { EntitlementsController } from './entitlements.controller.js';
import { EntitlementsService } from './entitlements.service.js';

@Module({
  imports: [AppStoreModule, PlayStoreModule, GrantsModule],
  controllers: [EntitlementsController],
  providers: [EntitlementsService],
})
export class EntitlementsModule {}
