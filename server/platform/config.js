import path from 'node:path';
import { z } from 'zod';
import { MAX_AGE, MIN_AGE } from '../../contract/limits.js';
import { OperatorError } from './errors.js';
import { MAX_GRANTED_POINTS } from './limits.js';
import { wholeNumber } from './schemas.js';

const oneOf = (...words) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, { error: `must be one of: ${words.join(', ')}` }));

const proxyCount = z
  .string()
  .toLowerCase()
  .transform((text) => ({ true: 1, false: 0 })[text] ?? text)
  .pipe(wholeNumber(0, 10));

const isPostgresUrl = (text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text);

const SETTINGS = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(0, 65535).optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .refine(isPostgresUrl, { error: 'must be a postgres:// address' })
    .optional(),
  MIN_AGE: wholeNumber(MIN_AGE, MAX_AGE).default(MIN_AGE),
  STARTING_POINTS: wholeNumber(0, MAX_GRANTED_POINTS).default(0),
  TRUST_PROXY: proxyCount.optional(),
  RATE_LIMITS: oneOf('on', 'off').default('on'),
  CONTACT_EMAIL: z.email({ error: 'must be an email address' }).optional(),
  OPERATOR_NAME: z.string().max(200).optional(),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

/** Reads settings by a zod schema. An empty one counts as unset; a bad one stops the start. */
export function readSettings(schema, env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const complaints = result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`);
  throw new OperatorError(complaints.join('\n'));
}

/** `mode` is 'demo' or 'production'; an operator's command passes null to take the database's. */
export function readConfig(mode, env) {
  const settings = readSettings(SETTINGS, env);
  return {
    mode,
    env,
    port: settings.PORT,
    host: settings.HOST,
    metricsPort: settings.METRICS_PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    // A backup or an audit may rightly take long over one statement.
    hasDeadlines: mode !== null,
    minAge: settings.MIN_AGE,
    startingPoints: settings.STARTING_POINTS,
    trustedProxies: settings.TRUST_PROXY,
    rateLimitsOn: settings.RATE_LIMITS === 'on',
    contactEmail: settings.CONTACT_EMAIL ?? null,
    operatorName: settings.OPERATOR_NAME ?? null,
    logLevel: settings.LOG_LEVEL,
  };
}
