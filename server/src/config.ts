import { z } from 'zod';
import { formatIssues } from './validation.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(url: string) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

export const portSchema = z.coerce.number().int().min(0).max(65535).default(3000);

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'expected a postgres:// URL',
});

export const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  OIDC_ISSUER: z
    .url({
      protocol: /^https?$/,
      error: 'expected the URL of an OpenID Connect issuer',
      abort: true,
    })
    .refine(isSecureUrl, { error: 'expected an https:// URL' }),
  OIDC_CLIENT_IDS: z
    .string({ error: 'expected comma-separated client IDs' })
    .transform((list) => list.split(',').map((clientId) => clientId.trim()))
    .pipe(z.array(z.string().min(1))),
  PORT: portSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Returns the environment parsed by `schema`, or names the invalid variables and exits. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  console.error(`Invalid configuration. ${formatIssues(result.error)}`);
  process.exit(1);
}
