import { generateKeyPairSync } from 'node:crypto';

import type { ServiceAccount } from '../src/config/environment.js';

export function createFakeServiceAccount(): ServiceAccount {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return { email: 'verifier@example.com', key };
}
