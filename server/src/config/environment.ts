import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

export interface ServiceAccount {
  readonly email: string;
  readonly key: string;
}

function parseServiceAccount(content: Buffer): ServiceAccount {
  const account = serviceAccountSchema.parse(JSON.parse(content.toString()));
  // Throws for a malformed key at startup instead of at the first request.
  createPrivateKey(account.private_key);
  return { email: account.client_email, key: account.private_key };
}

/** Returns PEM. With an intermediate certificate as the root, every proof would be invalid. */
function parseRootCertificate(content: Buffer): string {
  const certificate = new X509Certificate(content);
  if (!certificate.verify(certificate.publicKey))
    throw new Error('Expected a self-signed certificate');
  return certificate.toString();
}

/** Maps a path to the parsed file. The error of `parse` is omitted: it can quote a private key. */
function createFileSchema<Parsed>(
  expectedContent: string,
  parse: (content: Buffer) => Parsed,
): z.ZodType<Parsed, string> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`Expected a readable file with ${expectedContent} at ${path}`);
      return z.NEVER;
    }
  });
}

const integerSchema = z.coerce.number().int();

const environmentSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: integerSchema.min(0).max(65_535).default(3000),
    DATABASE_PATH: z.string().default('data/jadeline.sqlite'),
    TRUST_PROXY_HOPS: integerSchema.min(0).default(0),
    RATE_LIMIT_PER_MINUTE: integerSchema.positive().default(60),
    PRODUCT_ID_MONTHLY: z.string().default('jadeline.guided.monthly'),
    PRODUCT_ID_YEARLY: z.string().default('jadeline.guided.yearly'),
    PRODUCT_ID_LIFETIME: z.string().default('jadeline.plus.lifetime'),
    APP_STORE_BUNDLE_ID: z.string().default('com.jadeline.app'),
    APP_STORE_ROOT_CERTIFICATE_PATH: createFileSchema(
      'a self-signed root certificate in DER or PEM',
      parseRootCertificate,
    ).optional(),
    APP_STORE_APP_APPLE_ID: integerSchema.positive().optional(),
    PLAY_PACKAGE_NAME: z.string().default('com.jadeline.app'),
    PLAY_SERVICE_ACCOUNT_PATH: createFileSchema(
      'a JSON service account key (client_email, private_key)',
      parseServiceAccount,
    ).optional(),
    PLAY_TIMEOUT_MS: integerSchema.positive().max(60_000).default(3000),
  })
  .refine(
    (variables) =>
      !variables.APP_STORE_ROOT_CERTIFICATE_PATH || variables.APP_STORE_APP_APPLE_ID !== undefined,
    {
      path: ['APP_STORE_APP_APPLE_ID'],
      error: 'Required when APP_STORE_ROOT_CERTIFICATE_PATH is set',
      // By default, zod skips a refinement when another variable is invalid.
      when: () => true,
    },
  );

/** Throws one error that lists every invalid variable. An empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): z.output<typeof environmentSchema> {
  const definedEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) throw new Error(`Invalid configuration\n${z.prettifyError(result.error)}`);
  return result.data;
}
