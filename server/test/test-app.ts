import type { NestExpressApplication } from '@nestjs/platform-express';
import { format } from 'node:util';
import request from 'supertest';

import { createDevApp } from '../dev/create-dev-app.js';
import { createFakePlayGateway } from '../dev/play-gateway.fake.js';
import { loadServerConfig } from '../src/config/server.config.js';
import {
  verifyResponseSchema,
  type Proof,
  type ProofResult,
} from '../src/entitlements/entitlements.dto.js';
import type { Grant } from '../src/grants/grant.entity.js';
import { GrantsService } from '../src/grants/grants.service.js';
import type { PlayGateway } from '../src/play-store/play.gateway.js';

export const INVALID_RESULT = { status: 'invalid', source: null, expiresAt: null, grants: [] };
export const UNKNOWN_RESULT = { ...INVALID_RESULT, status: 'unknown' };

interface TestAppOptions {
  readonly variables?: NodeJS.ProcessEnv;
  readonly playGateway?: PlayGateway;
  readonly grants?: Grant[];
}

interface TestApp {
  readonly app: NestExpressApplication;
  readonly logLines: string[];
  createVerifyRequest: () => request.Test;
  verifyProofs: (...proofs: Proof[]) => Promise<ProofResult[]>;
}

/** Starts the application on a loopback port, and closes it after the current test. */
export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const logLines: string[] = [];
  const log = (...args: unknown[]): number => logLines.push(format(...args));
  const app = await createDevApp({
    config: loadServerConfig({ DATABASE_PATH: ':memory:', ...options.variables }),
    playGateway: options.playGateway ?? createFakePlayGateway(),
    logger: { log, warn: log, error: log },
  });
  onTestFinished(() => app.close());
  await app.get(GrantsService).importGrants(options.grants ?? []);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const createVerifyRequest = (): request.Test => request(url).post('/v1/entitlements/verify');

  return {
    app,
    logLines,
    createVerifyRequest,
    verifyProofs: async (...proofs) => {
      const response = await createVerifyRequest().send({ proofs }).expect(200);
      return verifyResponseSchema.parse(response.body).results;
    },
  };
}
