import request from 'supertest';
import { DataSource } from 'typeorm';

import { MAX_BODY_BYTES } from '../src/configure-app.js';
import { MAX_PROOF_COUNT, MAX_PROOF_LENGTH } from '../src/entitlements/entitlements.dto.js';
import type { PlayQueryResult } from '../src/play-store/play.gateway.js';
import { writeTemporaryFile } from './temporary-file.js';
import { startTestApp } from './test-app.js';

const PROOF = { type: 'play_product', value: 'dev-lifetime-0' } as const;

describe('GET /health', () => {
  it('reports the database', async () => {
    const { app } = await startTestApp();

    const response = await request(await app.getUrl()).get('/health');

    expect(response.body).toMatchObject({ status: 'ok', info: { database: { status: 'up' } } });
  });

  it('is exempt from the rate limit', async () => {
    const { app } = await startTestApp({ variables: { RATE_LIMIT_PER_MINUTE: '1' } });
    const client = request(await app.getUrl());
    await client.get('/health');

    expect((await client.get('/health')).status).toBe(200);
  });
});

describe('request validation', () => {
  it.each([
    ['no proofs property', {}, 'proofs: '],
    ['an array body', [], 'Expected a JSON object'],
    ['a null proof', { proofs: [null] }, 'proofs.0: '],
    ['an unsupported type', { proofs: [PROOF, { ...PROOF, type: 'other' }] }, 'proofs.1.type: '],
    ['a numeric value', { proofs: [{ ...PROOF, value: 1 }] }, 'proofs.0.value: '],
    ['an empty value', { proofs: [{ ...PROOF, value: '' }] }, 'proofs.0.value: Too small'],
    [
      'an oversized value',
      { proofs: [{ ...PROOF, value: 'a'.repeat(MAX_PROOF_LENGTH + 1) }] },
      'proofs.0.value: Too big',
    ],
    ['too many proofs', { proofs: Array(MAX_PROOF_COUNT + 1).fill(PROOF) }, 'proofs: Too big'],
    ['truncated JSON', '{"proofs": [', 'JSON'],
    ['deeply nested JSON', `{"proofs":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 'proofs.0: '],
  ])('returns 400 for %s', async (_name, body, expectedMessage) => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().type('json').send(body);

    expect(response.status).toBe(400);
    expect(response.text).toContain(expectedMessage);
  });

  it('reports only the length of an excessive list', async () => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().send({ proofs: Array(50_000).fill({}) });

    expect(response.body).toMatchObject({ message: [expect.stringContaining('proofs: Too big')] });
  });

  it('does not quote a body that is not valid JSON', async () => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().type('json').send(PROOF.value);

    expect(response.text).not.toContain(PROOF.value);
  });

  it.each([
    ['Content-Type', 'application/json; charset=latin1', 415],
    ['Content-Encoding', 'other', 415],
    ['Content-Encoding', 'gzip', 400],
  ])('rejects a plain body with %s: %s with status %i', async (name, value, expectedStatus) => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().send({ proofs: [] }).set(name, value);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 400 for a form body', async () => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().type('form').send('proofs=1');

    expect(response.status).toBe(400);
    expect(response.text).toContain('Content-Type application/json');
  });

  it('returns 413 for a body above MAX_BODY_BYTES', async () => {
    const { createVerifyRequest } = await startTestApp();

    const response = await createVerifyRequest().send({ padding: 'a'.repeat(MAX_BODY_BYTES) });

    expect(response.body).toEqual({ statusCode: 413, message: 'request entity too large' });
  });
});

describe('rate limit', () => {
  async function getStatuses(trustProxyHops: number, forwardedForValues: string[]) {
    const { createVerifyRequest } = await startTestApp({
      variables: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY_HOPS: String(trustProxyHops) },
    });
    const statuses = [];
    for (const value of forwardedForValues) {
      const verifyRequest = createVerifyRequest().set('X-Forwarded-For', value);
      statuses.push((await verifyRequest.send({ proofs: [] })).status);
    }
    return statuses;
  }

  it('counts each client behind a trusted proxy separately', async () => {
    expect(await getStatuses(1, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  it('ignores addresses that the client prepends to X-Forwarded-For', async () => {
    expect(await getStatuses(1, ['192.0.2.1', '192.0.2.2, 192.0.2.1'])).toEqual([200, 429]);
  });

  it('ignores X-Forwarded-For when TRUST_PROXY_HOPS is 0', async () => {
    expect(await getStatuses(0, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });
});

describe('server', () => {
  it('sets security headers', async () => {
    const { createVerifyRequest } = await startTestApp();

    const { headers } = await createVerifyRequest().send({ proofs: [] });

    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff' });
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  it('opens the database in WAL mode', async () => {
    const { app } = await startTestApp({ variables: { DATABASE_PATH: writeTemporaryFile('') } });

    const rows: unknown = await app.get(DataSource).query('PRAGMA journal_mode');

    expect(rows).toEqual([{ journal_mode: 'wal' }]);
  });

  it('completes a request that is in flight at shutdown', async () => {
    const resolvers: ((result: PlayQueryResult) => void)[] = [];
    const { app, verifyProofs } = await startTestApp({
      playGateway: { queryPurchase: () => new Promise((resolve) => resolvers.push(resolve)) },
    });
    const results = verifyProofs(PROOF);
    const resolveQuery = await vi.waitUntil(() => resolvers[0], { timeout: 10_000 });

    const shutdown = app.close();
    await vi.waitUntil(() => !app.getHttpServer().listening, { timeout: 10_000 });
    resolveQuery({ outcome: 'gone' });
    await shutdown;

    expect(await results).toMatchObject([{ status: 'inactive' }]);
  });
});
