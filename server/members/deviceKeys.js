import { updateRows } from '../platform/database/rows.js';
import { unauthorized } from '../platform/errors.js';
import { DEVICE_KEY_IDLE_MS } from '../platform/limits.js';
import { endSessions, hashSecret, newSecret, startSession, tokenColumns } from './sessions.js';

// A device key is stored on its session's row. Whatever ends the session ends the key, and the
// session's device token gets pushes for as long as the key lasts.

/** Gives what signing in answers with. The key is null unless the member asked to stay signed in. */
export async function signInDevice(tx, member, keepSignedIn) {
  const deviceKey = keepSignedIn ? newSecret() : null;
  return { member, deviceKey, token: await startSession(tx, member.id, deviceKey) };
}

function findByDeviceKey(ctx, deviceKey) {
  return ctx.db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .selectAll('members')
    .select('sessions.id as sessionId')
    .where('sessions.deviceKeyHash', '=', hashSecret(deviceKey))
    .where('sessions.expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
}

/** Replaces the session's token. The key stays the same, so a lost reply costs nothing. */
export async function resumeSession(ctx, { deviceKey }) {
  const found = await findByDeviceKey(ctx, deviceKey);
  if (!found) throw unauthorized();
  const { sessionId, ...member } = found;
  ctx.rateLimiter.spend('request', member.id);

  const token = newSecret();
  const renewal = { ...tokenColumns(ctx, token), expiresAt: ctx.clock.now() + DEVICE_KEY_IDLE_MS };
  if ((await updateRows(ctx, 'sessions', { id: sessionId }, renewal)) === 0) throw unauthorized();
  return { member, token };
}

/** For a phone that signed out with no connection, and has lost its token since. */
export async function revokeDeviceKey(ctx, deviceKey) {
  const found = await findByDeviceKey(ctx, deviceKey);
  if (found) await endSessions(ctx, found.id, { only: found.sessionId });
}
