import { ConsoleLogger } from '@nestjs/common';

import { loadServerConfig } from '../src/config/server.config.js';
import { GrantsService } from '../src/grants/grants.service.js';
import { createDevApp } from './create-dev-app.js';
import { createFakePlayGateway, RETAINED_GRANT } from './play-gateway.fake.js';

const config = loadServerConfig({
  PORT: process.env.PORT,
  // In memory, so that fake purchases and the seeded grant never reach a real database.
  DATABASE_PATH: ':memory:',
  // Every browser test has the same client address.
  RATE_LIMIT_PER_MINUTE: '1000',
});
const app = await createDevApp({
  config,
  playGateway: createFakePlayGateway(),
  logger: new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'] }),
});

// The browser preview has Metro's origin. Phones send no Origin header.
app.enableCors();
app.enableShutdownHooks();
await app.get(GrantsService).importGrants([RETAINED_GRANT]);
await app.listen(config.port);
console.log(`Development server listening on port ${config.port}`);
