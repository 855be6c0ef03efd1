import { hash, randomBytes } from 'node:crypto';
import { Refusal, unauthorized } from '../platform/errors.js';
import { SESSION_LIFETIME_MS } from '../platform/limits.js';
import { prepared } from '../platform/database/queries.js';
import { lockCaller, lockMembers, stageOf } from './members.js';
import { refuseIfSuspended } from './suspension.js';

const BEARER = /^bearer +(\S+)$/i;

// Only the hash is stored, so a copy of the database opens no session.
const sessionIdOf = (token) => hash('sha256', token, 'base64url');

const selectSession = prepared(({ db, param }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .selectAll('members')
    .select('sessions.expiresAt')
    .where('sessions.id', '=', param('id')),
);

export async function startSession(ctx, memberId) {
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), memberId, expiresAt: ctx.clock.now() + SESSION_LIFETIME_MS })
    .execute();
  return token;
}

export function bearerToken(headers) {
  return headers.authorization?.match(BEARER)?.[1];
}

export async function findSession(ctx, token) {
  if (!token) return null;
  const id = sessionIdOf(token);
  const [row] = await selectSession(ctx, { id });
  if (!row || row.expiresAt <= ctx.clock.now()) return null;
  const { expiresAt, ...member } = row;
  return { id, expiresAt, member };
}

/** Locks the session's member, and refuses a session that has ended since it was authenticated. */
export async function lockSession(tx, { id, member }) {
  await lockCaller(tx, member.id);
  const [stillThere] = await selectSession(tx, { id });
  if (!stillThere) throw unauthorized();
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
  if (access === 'ready' && stageOf(session.member) !== 'ready') throw setupIncomplete();
  if (access === 'moderator') {
    if (session.member.role !== 'moderator') {
      throw new Refusal('forbidden', 'Only moderators may do this.');
    }
    refuseIfSuspended(ctx, session.member);
  }
  return session;
}
