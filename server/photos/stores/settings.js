import { z } from 'zod';
import { readSettings } from '../../platform/config.js';

const NEEDED_TOGETHER = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'];

const isBareAddress = (text) => /^https?:\/\/[^/?#@]+\/?$/i.test(text) && URL.canParse(text);

function requireAllOrNone(settings, context) {
  const given = NEEDED_TOGETHER.find((name) => settings[name]);
  for (const name of NEEDED_TOGETHER.filter((other) => given && !settings[other])) {
    context.addIssue({ code: 'custom', path: [name], message: `must be set when ${given} is` });
  }
}

const SETTINGS = z
  .object({
    S3_ENDPOINT: z
      .string()
      .refine(isBareAddress, { error: 'must be an http:// or https:// address with no path' })
      .optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/, {
        error: 'must be 3 to 63 lower-case letters, digits, dots and hyphens',
      })
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
  })
  .superRefine(requireAllOrNone);

/** Gives null when the operator has set up no bucket. */
export function readBucketSettings(env) {
  const settings = readSettings(SETTINGS, env);
  if (!settings.S3_BUCKET) return null;
  return {
    endpoint: new URL(settings.S3_ENDPOINT),
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
  };
}
