import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { serverConfig, type ServerConfig } from '../config/server.config.js';
import { createDataSourceOptions } from './data-source-options.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => ({
        ...createDataSourceOptions(config.databasePath),
        // A file that cannot be opened is a configuration error, not a transient one.
        toRetry: () => false,
      }),
    }),
  ],
})
export class DatabaseModule {}
