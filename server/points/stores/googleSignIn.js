import { SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE, SECOND } from '../../platform/limits.js';
import { callStore, readAnswer, storeUnavailable } from './storeApi.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_SECONDS = 3600;
const GRANT = z.object({ access_token: z.string(), expires_in: z.number() });

/** Trades a service account's signature for an access token, and keeps it while it lasts. */
export function createGoogleSignIn(ctx, { email, key, tokenUrl }) {
  let held = null;

  async function requestToken() {
    const askedAt = ctx.clock.now();
    const now = Math.floor(askedAt / SECOND);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(now + ASSERTION_LIFETIME_SECONDS)
      .sign(key);
    const { status, body } = await callStore(ctx, 'google', tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
    });
    if (status !== 200) throw storeUnavailable(ctx, 'google', `status ${status} at sign-in`);
    const grant = readAnswer(ctx, 'google', GRANT, { status, body });
    return { token: grant.access_token, renewAt: askedAt + grant.expires_in * SECOND - MINUTE };
  }

  return {
    async accessToken() {
      if (!held || held.renewAt <= ctx.clock.now()) held = await requestToken();
      return held.token;
    },
    forget() {
      held = null;
    },
  };
}
