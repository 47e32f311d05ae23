import { Module } from '@nestjs/common';

import { AppStoreService } from './app-store.service.js';

@Module({ providers: [AppStoreService], exports: [AppStoreService] })
export class AppStoreModule {}
