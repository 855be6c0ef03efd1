import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { checkEmail } from '../../../contract/credentials.js';
import { allOrNone } from '../../platform/allOrNone.js';
import { readSettings } from '../../platform/config.js';

// A store's answer is believed because of TLS, so plain HTTP is only for a mock on this machine.
const address = z
  .string()
  .regex(/^(https:\/\/[\w.-]+|http:\/\/127\.0\.0\.1)(:\d+)?(\/[\w/]*\w)?$/, {
    error: 'must be an https:// address with no slash at its end',
  });
const appId = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, { error: 'must look like com.example.app' });

/** A path to a file that `read` turns into a value, or throws on. */
const fileOf = (description, read) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue({ code: 'custom', message: `must name a readable file: ${description}` });
      return z.NEVER;
    }
  });

function readAppleKey(pem) {
  const key = createPrivateKey(pem);
  z.literal('prime256v1').parse(key.asymmetricKeyDetails.namedCurve);
  return key;
}

function readServiceAccount(json) {
  const file = z
    .object({ client_email: z.string(), private_key: z.string(), token_uri: address })
    .parse(JSON.parse(json));
  const key = createPrivateKey(file.private_key);
  z.literal('rsa').parse(key.asymmetricKeyType);
  return { email: file.client_email, key, tokenUrl: file.token_uri };
}

const emailList = z
  .string()
  .transform((text) =>
    text
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(checkEmail),
  )
  .refine((checks) => checks.every(({ problem }) => !problem), {
    error: 'must be email addresses with commas between them',
  })
  .transform((checks) => checks.map(({ email }) => email));

const SETTINGS = z
  .object({
    APPLE_BUNDLE_ID: appId.optional(),
    APPLE_ISSUER_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_KEY_FILE: fileOf('the .p8 in-app purchase key', readAppleKey).optional(),
    APPLE_API_URL: address.default('https://api.storekit.apple.com'),
    APPLE_SANDBOX_API_URL: address.default('https://api.storekit-sandbox.apple.com'),
    GOOGLE_PACKAGE_NAME: appId.optional(),
    GOOGLE_KEY_FILE: fileOf("a service account's JSON key", readServiceAccount).optional(),
    GOOGLE_API_URL: address.default('https://androidpublisher.googleapis.com'),
    SANDBOX_ACCOUNTS: emailList.default([]),
  })
  .superRefine(allOrNone(['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE']))
  .superRefine(allOrNone(['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE']));

/** `apple` and `google` are undefined for a store that the operator has not set up. */
export function readStoreSettings(env) {
  const settings = readSettings(SETTINGS, env);
  return {
    apple: settings.APPLE_BUNDLE_ID && {
      bundleId: settings.APPLE_BUNDLE_ID,
      issuerId: settings.APPLE_ISSUER_ID,
      keyId: settings.APPLE_KEY_ID,
      key: settings.APPLE_KEY_FILE,
      url: settings.APPLE_API_URL,
      sandboxUrl: settings.APPLE_SANDBOX_API_URL,
    },
    google: settings.GOOGLE_PACKAGE_NAME && {
      packageName: settings.GOOGLE_PACKAGE_NAME,
      serviceAccount: settings.GOOGLE_KEY_FILE,
      url: settings.GOOGLE_API_URL,
    },
    sandboxAccounts: settings.SANDBOX_ACCOUNTS,
  };
}
