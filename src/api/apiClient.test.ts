import { API_TIMEOUT_MS, createApiClient } from './apiClient';

const PROOFS = [{ type: 'play_subscription', value: 'token' } as const];
const RESULT = {
  status: 'active',
  source: 'monthly',
  expiresAt: '2030-01-01T00:00:00.000Z',
  grants: [{ guided: true, unlimitedFavorites: false, expiresAt: null }],
};

function createClientWithServer(handleRequest: (request: Request) => Promise<Response>) {
  jest.spyOn(globalThis, 'fetch').mockImplementation((input) => handleRequest(input as Request));
  return createApiClient('https://api.example.com/');
}

afterEach(() => {
  jest.mocked(fetch).mockRestore();
  jest.useRealTimers();
});

describe('verifyProofs', () => {
  it('posts the proofs and returns their results', async () => {
    const requests: unknown[] = [];
    const client = createClientWithServer(async (request) => {
      requests.push([request.method, request.url, await request.json()]);
      return new Response(JSON.stringify({ results: [RESULT] }));
    });

    expect(await client.verifyProofs(PROOFS)).toEqual([RESULT]);
    expect(requests).toEqual([
      ['POST', 'https://api.example.com/v1/entitlements/verify', { proofs: PROOFS }],
    ]);
  });

  it.each([
    ['an error status', 429, '{}'],
    ['an HTML body', 200, '<html></html>'],
    ['too few results', 200, JSON.stringify({ results: [] })],
    ['a malformed expiry', 200, JSON.stringify({ results: [{ ...RESULT, expiresAt: 'soon' }] })],
  ])('rejects a response with %s', async (_description, status, body) => {
    const client = createClientWithServer(() => Promise.resolve(new Response(body, { status })));

    await expect(client.verifyProofs(PROOFS)).rejects.toThrow();
  });

  it('aborts the request after API_TIMEOUT_MS', async () => {
    jest.useFakeTimers();
    const client = createClientWithServer(
      ({ signal }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Aborted')));
        }),
    );

    const results = client.verifyProofs(PROOFS);
    jest.advanceTimersByTime(API_TIMEOUT_MS);

    await expect(results).rejects.toThrow('Aborted');
  });
});
