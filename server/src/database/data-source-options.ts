import type { DataSourceOptions } from 'typeorm';

import { Grant } from '../grants/grant.entity.js';
import { CachedPurchase } from '../play-store/cached-purchase.entity.js';
import { CreateTables1799500000000 } from './migrations/1799500000000-create-tables.js';

export function createDataSourceOptions(databasePath: string): DataSourceOptions {
  return {
    type: 'better-sqlite3',
    database: databasePath,
    // Lets the server read while a grant import writes.
    enableWAL: true,
    entities: [Grant, CachedPurchase],
    migrations: [CreateTables1799500000000],
    migrationsRun: true,
  };
}
