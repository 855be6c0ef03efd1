import { hash, randomBytes } from 'node:crypto';
import { findRow } from '../platform/database/rows.js';
import { Refusal, unauthorized } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { DEVICE_KEY_IDLE_MS, SESSION_LIFETIME_MS } from '../platform/limits.js';
import { prepared } from '../platform/database/queries.js';
import { recordActivity } from './activity.js';
import { lockCaller, lockMembers, stageOf } from './members.js';
import { refuseIfSuspended } from './suspension.js';

const BEARER = /^bearer +(\S+)$/i;

export const newSecret = () => randomBytes(32).toString('base64url');

/** Only the hash of a token or device key is stored, so a copy of the database opens no session. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

export function tokenColumns(ctx, token) {
  return { tokenHash: hashSecret(token), tokenExpiresAt: ctx.clock.now() + SESSION_LIFETIME_MS };
}

const selectSession = prepared(({ db, param }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .selectAll('members')
    .select(['sessions.id as sessionId', 'sessions.tokenExpiresAt'])
    .where('sessions.tokenHash', '=', param('tokenHash')),
);

/** Gives the token. With a device key, the session outlasts it. */
export async function startSession(ctx, memberId, deviceKey = null) {
  const token = newSecret();
  await ctx.db
    .insertInto('sessions')
    .values({
      id: newId(),
      memberId,
      ...tokenColumns(ctx, token),
      deviceKeyHash: deviceKey && hashSecret(deviceKey),
      expiresAt: ctx.clock.now() + (deviceKey ? DEVICE_KEY_IDLE_MS : SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

export function bearerToken(headers) {
  return headers.authorization?.match(BEARER)?.[1];
}

export async function findSession(ctx, token) {
  if (!token) return null;
  const [row] = await selectSession(ctx, { tokenHash: hashSecret(token) });
  if (!row || row.tokenExpiresAt <= ctx.clock.now()) return null;
  const { sessionId, tokenExpiresAt, ...member } = row;
  return { id: sessionId, expiresAt: tokenExpiresAt, member };
}

/** Locks and gives the member, and refuses a session that has ended since it was authenticated. */
export async function lockSession(tx, session) {
  const member = await lockCaller(tx, session.member.id);
  if (!(await findRow(tx, 'sessions', { id: session.id }))) throw unauthorized();
  return member;
}

/** Ends all of a member's sessions, or `only` one, or all `except` one, and closes their sockets. */
export function endSessions(ctx, memberId, { only, except } = {}) {
  return ctx.transaction(async (tx) => {
    await lockMembers(tx, [memberId]);
    const ended = await tx.db
      .deleteFrom('sessions')
      .where('memberId', '=', memberId)
      .$if(only !== undefined, (query) => query.where('id', '=', only))
      .$if(except !== undefined, (query) => query.where('id', '!=', except))
      .returning('id')
      .execute();
    const endedSessionIds = ended.map((session) => session.id);
    tx.afterCommit(() => tx.events.publish({ memberId, endedSessionIds }));
  });
}

export const setupIncomplete = () =>
  new Refusal('setup_incomplete', 'Finish setting up the profile first.');

/** The guard in front of every route that is not public. */
export async function authenticate(ctx, access, request) {
  const session = await findSession(ctx, bearerToken(request.headers));
  if (!session) throw unauthorized();
  recordActivity(ctx, session.member);
  if (access === 'ready' && stageOf(session.member) !== 'ready') throw setupIncomplete();
  if (access === 'moderator') {
    if (session.member.role !== 'moderator') {
      throw new Refusal('forbidden', 'Only moderators may do this.');
    }
    refuseIfSuspended(ctx, session.member);
  }
  return session;
}
