import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';

import { serverConfig } from './server.config.js';

@Module({ imports: [ConfigModule.forRoot({ isGlobal: true, load: [serverConfig] })] })
export class ServerConfigModule {}
