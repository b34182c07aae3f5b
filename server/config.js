import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './support/errors.js';

const urlOf = (protocol, example) =>
  z.url({ protocol, error: `must be a URL like ${example}` });

const PORT_ERROR = { error: 'must be a whole number from 0 to 65535' };

const trustProxy = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }),
    // Given a number, Fastify itself would trust no proxy at all.
    z.coerce
      .number()
      .int()
      .min(0)
      .transform((count) => (_address, hop) => hop < count),
    z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(
        z.array(
          z.union([
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
            z.literal('loopback'),
          ])
        )
      ),
  ],
  { error: 'must be true, false, a number of proxies, or their addresses' }
);

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_ERROR).int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^(postgres(ql)?:\/\/|:memory:$)/,
      'must be a URL like postgres://user:password@host/name'
    )
    .optional(),
  TRUST_PROXY: trustProxy.default(false),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  AI_URL: urlOf(/^https?$/, 'http://127.0.0.1:8080/v1')
    .regex(/\/v1\/?$/, 'must end in /v1')
    .optional(),
  AI_MODEL: z.string().optional(),
  BILLING: z.literal('local', 'must be "local" or unset').optional(),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Checks the environment's settings. An empty one counts as unset. */
export function readConfig(env, { demo = false } = {}) {
  const given = Object.entries(env).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const [
      {
        path: [name],
        message,
      },
    ] = error.issues;
    throw new OperatorError(`${name} ${message}.`);
  }

  const dataDir = path.resolve(data.DATA_DIR);
  return {
    demo,
    port: data.PORT,
    host: data.HOST,
    dataDir,
    mediaDir: path.join(dataDir, 'media'),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? data.CONTACT_EMAIL ?? 'no-reply@localhost',
    contactEmail: data.CONTACT_EMAIL ?? null,
    aiUrl: data.AI_URL,
    aiModel: data.AI_MODEL,
    localBilling: demo || data.BILLING === 'local',
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
