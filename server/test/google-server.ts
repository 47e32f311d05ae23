import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const ACCESS_TOKEN = 'access-token';

export type GoogleReply = { status: number; body?: unknown } | 'timeout';

interface GoogleServer {
  readonly requests: { url?: string; authorization?: string }[];
  /** Sends every request to this server, whatever the origin of its URL. */
  readonly fetch: typeof fetch;
}

/** Serves Google's token endpoint and the Play Developer API on a loopback port for one test. */
export async function startGoogleServer(
  apiReply: GoogleReply,
  tokenReply: GoogleReply = { status: 200, body: { access_token: ACCESS_TOKEN, expires_in: 3600 } },
): Promise<GoogleServer> {
  const requests: GoogleServer['requests'] = [];
  const server = createServer(({ url, headers }, response) => {
    requests.push({ url, authorization: headers.authorization });
    const reply = url === '/token' ? tokenReply : apiReply;
    if (reply === 'timeout') return;
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  return {
    requests,
    fetch: (input, init) => {
      const { pathname } = new URL(new Request(input).url);
      return fetch(`http://127.0.0.1:${port}${pathname}`, init);
    },
  };
}
