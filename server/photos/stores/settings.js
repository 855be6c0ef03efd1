import { z } from 'zod';
import { allOrNone } from '../../platform/allOrNone.js';
import { readSettings } from '../../platform/config.js';

const isBareAddress = (text) => /^https?:\/\/[^/?#@]+\/?$/i.test(text) && URL.canParse(text);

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
  .superRefine(allOrNone(['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY']));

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
