import { Module } from '@nestjs/common';

import { ServerConfigModule } from './config/server-config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ImportGrantsCommand } from './grants/commands/import-grants.command.js';
import { ListGrantsCommand } from './grants/commands/list-grants.command.js';
import { RevokeGrantCommand } from './grants/commands/revoke-grant.command.js';
import { GrantsModule } from './grants/grants.module.js';

@Module({
  imports: [ServerConfigModule, DatabaseModule, GrantsModule],
  providers: [ImportGrantsCommand, ListGrantsCommand, RevokeGrantCommand],
})
export class CliModule {}
