import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { createFakeAppStore } from '../../dev/app-store.fake.js';
import { createFakeServiceAccount } from '../../dev/service-account.fake.js';
import { writeTemporaryFile } from '../../test/temporary-file.js';
import { loadServerConfig } from './server.config.js';

const { rootCertificatePem, certificates } = await createFakeAppStore();
const rootCertificate = new X509Certificate(rootCertificatePem);

describe('loadServerConfig', () => {
  it('has the defaults that .env.example lists', () => {
    const variables = parseEnv(readFileSync('.env.example', 'utf8'));

    expect(loadServerConfig(variables)).toEqual(loadServerConfig({}));
  });

  it('lists every invalid variable in one error', () => {
    const variables = { PORT: 'http', TRUST_PROXY_HOPS: '-1', PLAY_SERVICE_ACCOUNT_PATH: 'absent' };

    expect(() => loadServerConfig(variables)).toThrow(
      /PORT.*TRUST_PROXY_HOPS.*PLAY_SERVICE_ACCOUNT_PATH/s,
    );
  });

  it('reads a DER root certificate', () => {
    const { appStore } = loadServerConfig({
      APP_STORE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(rootCertificate.raw),
      APP_STORE_APP_APPLE_ID: '1',
    });

    expect(appStore.rootCertificatePem).toBe(rootCertificate.toString());
  });

  it('rejects an intermediate certificate as the root', () => {
    const path = writeTemporaryFile(Buffer.from(certificates[1] ?? '', 'base64'));
    const variables = { APP_STORE_ROOT_CERTIFICATE_PATH: path, APP_STORE_APP_APPLE_ID: '1' };

    expect(() => loadServerConfig(variables)).toThrow('self-signed root certificate');
  });

  it.each(['3000', 'http'])(
    'requires APP_STORE_APP_APPLE_ID with a root certificate when PORT is %s',
    (port) => {
      const variables = {
        PORT: port,
        APP_STORE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(rootCertificate.raw),
      };

      expect(() => loadServerConfig(variables)).toThrow('APP_STORE_APP_APPLE_ID');
    },
  );

  it('reads a service account key', () => {
    const { email, key } = createFakeServiceAccount();
    const path = writeTemporaryFile(JSON.stringify({ client_email: email, private_key: key }));

    const { play } = loadServerConfig({ PLAY_SERVICE_ACCOUNT_PATH: path });

    expect(play.serviceAccount).toEqual({ email, key });
  });

  it.each(['APP_STORE_ROOT_CERTIFICATE_PATH', 'PLAY_SERVICE_ACCOUNT_PATH'])(
    'rejects a malformed file in %s',
    (name) => {
      const path = writeTemporaryFile('{"client_email":"a@example.com","private_key":"truncated"}');

      expect(() => loadServerConfig({ [name]: path })).toThrow(name);
    },
  );
});
