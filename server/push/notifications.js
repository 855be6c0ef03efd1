import { sql } from 'kysely';
import { membershipKeyOf } from '../chat/pairs.js';
import { batchQuery } from '../platform/database/queries.js';
import { MINUTE, SECOND } from '../platform/limits.js';
import { findDevices } from './devices.js';
import { callGateway, hasGateway } from './gateway.js';
import { DEFAULT_LANGUAGE, PUSH_TEXTS } from './texts.js';

/** After a push a room stays quiet this long, unless its member has been back to it. */
export const QUIET_MS = MINUTE;

// Both by membership. `waiting` holds the newest message that has not been considered yet, and
// `pushes` the last push of each quiet room, oldest first. A burst comes through one socket, so one
// process.
const createMemory = () => ({ waiting: new Map(), pushes: new Map() });

const selectUnread = batchQuery(
  { roomId: 'text', memberId: 'text', seq: 'integer' },
  ({ db, batch }) =>
    db
      .selectFrom(batch)
      .innerJoin('roomMembers as own', (join) =>
        join.onRef('own.roomId', '=', 'batch.roomId').onRef('own.memberId', '=', 'batch.memberId'),
      )
      .select(['own.roomId', 'own.memberId', 'own.lastReadSeq', 'own.unreadCount', 'batch.seq']),
);

const selectBadges = batchQuery({ memberId: 'text' }, ({ db, batch }) =>
  db
    .selectFrom(batch)
    .innerJoin('members', 'members.id', 'batch.memberId')
    .select([
      'members.id',
      sql`(select coalesce(sum("unreadCount"), 0) from "roomMembers"
        where "memberId" = members.id and "unreadCount" > 0)`.as('badge'),
    ])
    .where('members.pushOn', '=', sql.lit(1)),
);

function sendInEachLanguage(ctx, { memberId, roomId }, badge, devices) {
  const languages = new Set(devices.map((device) => device.language));
  // A gateway may keep tokens of its own, so it also hears of a member who has none here.
  if (languages.size === 0) languages.add(DEFAULT_LANGUAGE);
  for (const language of languages) {
    const texts = PUSH_TEXTS[language];
    const payload = { type: 'message', roomId, language, ...texts, badge, collapseKey: roomId };
    const using = devices.filter((device) => device.language === language);
    callGateway(ctx, (gateway) => gateway.send(memberId, payload, using));
  }
}

async function sendPushes(ctx, memberships) {
  const memberIds = [...new Set(memberships.map(({ memberId }) => memberId))];
  const members = await selectBadges(
    ctx,
    memberIds.map((memberId) => ({ memberId })),
  );
  const badges = new Map(members.map(({ id, badge }) => [id, badge]));
  const devices = await findDevices(ctx, memberIds);
  for (const membership of memberships.filter(({ memberId }) => badges.has(memberId))) {
    const { memberId } = membership;
    sendInEachLanguage(ctx, membership, badges.get(memberId), devices.get(memberId));
  }
}

function forgetOldPushes(pushes, now) {
  for (const [key, { quietUntil }] of pushes) {
    if (quietUntil > now) return;
    pushes.delete(key);
  }
}

async function pushWaitingRooms(ctx) {
  const { waiting, pushes } = ctx.instance(createMemory);
  const now = ctx.clock.now();
  forgetOldPushes(pushes, now);
  const messages = [...waiting.values()];
  waiting.clear();

  const due = [];
  for (const membership of await selectUnread(ctx, messages)) {
    const { seq, lastReadSeq, unreadCount } = membership;
    const key = membershipKeyOf(membership);
    const last = pushes.get(key);
    if (last && Math.max(lastReadSeq, last.writtenSeq) < last.seq) continue;
    pushes.delete(key);
    // A first message needs no quiet: its follow-ups are never pushed.
    if (seq > 1) pushes.set(key, { seq, writtenSeq: 0, quietUntil: now + QUIET_MS });
    if (unreadCount > 0) due.push(membership);
  }
  if (due.length > 0) await sendPushes(ctx, due);
}

export const pushJob = { name: 'push', everyMs: SECOND, run: pushWaitingRooms };

/** A quiet room's message waits for the job's next turn, so a burst costs one query a second. */
export function noteDeliveries(ctx, deliveries) {
  if (!hasGateway(ctx)) return;
  const { waiting, pushes } = ctx.instance(createMemory);
  for (const { message, recipientId, wantsPush } of deliveries) {
    const { roomId, senderId, seq } = message;
    const sendersPush = pushes.get(membershipKeyOf({ roomId, memberId: senderId }));
    if (sendersPush) sendersPush.writtenSeq = seq;
    if (!wantsPush) continue;
    const pending = { roomId, memberId: recipientId, seq };
    const key = membershipKeyOf(pending);
    waiting.set(key, pending);
    if (!pushes.has(key)) ctx.jobs.run(pushJob);
  }
}
