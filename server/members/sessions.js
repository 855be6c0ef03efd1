import { hash, randomBytes } from 'node:crypto';
import { Refusal, unauthorized } from '../platform/errors.js';
import { SESSION_LIFETIME_MS } from '../platform/limits.js';
import { prepared } from '../platform/queries.js';
import { stageOf } from './members.js';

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

/** Ends all of a member's sessions, or `only` one, or all `except` one, and closes their sockets. */
export async function endSessions(ctx, memberId, { only, except } = {}) {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .$if(only !== undefined, (query) => query.where('id', '=', only))
    .$if(except !== undefined, (query) => query.where('id', '!=', except))
    .returning('id')
    .execute();
  const endedSessionIds = ended.map((session) => session.id);
  ctx.afterCommit(() => ctx.events.publish({ memberId, endedSessionIds }));
}

export const setupIncomplete = () =>
  new Refusal('setup_incomplete', 'Finish setting up the profile first.');

/** The guard in front of every route that is not public. */
export async function admit(ctx, access, request) {
  const session = await findSession(ctx, bearerToken(request.headers));
  if (!session) throw unauthorized();
  if (access === 'session') return session;
  if (access === 'moderator') {
    if (session.member.role === 'moderator') return session;
    throw new Refusal('forbidden', 'Only moderators may do this.');
  }
  if (stageOf(session.member) !== 'ready') throw setupIncomplete();
  return session;
}
