import { fileURLToPath } from 'node:url';
import { DataSource } from 'typeorm';

import { createDataSourceOptions } from '../src/database/data-source-options.js';

// In the output directory, which each build deletes: the schema comes from the migrations alone.
const databasePath = fileURLToPath(new URL('schema.sqlite', import.meta.url));

/** The data source of the TypeORM CLI. */
export const dataSource = new DataSource(createDataSourceOptions(databasePath));
