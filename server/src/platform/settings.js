import { resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback } from './loopback.js';

/** A reason not to start that the operator can mend, shown without a stack trace. */
export class SetupError extends Error {}

const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const webAddress = (example) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));
const BAD_PORT = 'must be a whole number from 0 to 65535';
const BAD_SCALE = 'must be a number above 0';
const BAD_TIMEOUT = 'must be a whole number of milliseconds, at most 120000';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const trustProxy = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]))),
  ],
  'must be true, false, or a list of the addresses of the proxies',
);

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(BAD_PORT)
      .int(BAD_PORT)
      .min(0, BAD_PORT)
      .max(65535, BAD_PORT)
      .default(4000),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]+@[^\r\n]+$/, 'must look like Private Driver <trips@example.com>')
      .default('Private Driver <no-reply@localhost>'),
    PUBLIC_URL: webAddress('https://trips.example.com').optional(),
    TRUST_PROXY: trustProxy.optional(),
    PAYPAL_CLIENT_ID: z.string().optional(),
    PAYPAL_CLIENT_SECRET: z.string().optional(),
    PAYPAL_BASE_URL: webAddress('https://api-m.sandbox.paypal.com').default(
      'https://api-m.paypal.com',
    ),
    PAYPAL_TIMEOUT_MS: z.coerce
      .number(BAD_TIMEOUT)
      .int(BAD_TIMEOUT)
      .min(1, BAD_TIMEOUT)
      .max(120_000, BAD_TIMEOUT)
      .default(8000),
    RATE_LIMIT_SCALE: z.coerce.number(BAD_SCALE).positive(BAD_SCALE).default(1),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  })
  .refine((env) => !env.PAYPAL_CLIENT_ID === !env.PAYPAL_CLIENT_SECRET, {
    path: ['PAYPAL_CLIENT_ID'],
    message: 'and PAYPAL_CLIENT_SECRET must be set together',
  });

/** The settings in an environment. A blank one counts as not set. */
export function readSettings(variables) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new SetupError([...new Set(problems)].join('\n'));
  }
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    // When not set, it is filled in once the server knows its port.
    publicUrl: env.PUBLIC_URL,
    // On loopback, only a program on this machine can call, and that is the operator's proxy.
    trustProxy: env.TRUST_PROXY ?? (isLoopback(env.HOST) && ['loopback']),
    paypal: env.PAYPAL_CLIENT_ID
      ? {
          clientId: env.PAYPAL_CLIENT_ID,
          clientSecret: env.PAYPAL_CLIENT_SECRET,
          baseUrl: env.PAYPAL_BASE_URL,
          timeoutMs: env.PAYPAL_TIMEOUT_MS,
        }
      : null,
    rateLimitScale: env.RATE_LIMIT_SCALE,
    logLevel: env.LOG_LEVEL,
  };
}
