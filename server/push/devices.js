import { lockSession } from '../members/sessions.js';
import { prepared } from '../platform/database/queries.js';
import { deleteRows, upsertRow } from '../platform/database/rows.js';

const selectDevices = prepared(({ db, dialect, param }) =>
  db
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select(['deviceTokens.memberId', 'token', 'platform', 'language'])
    .where('deviceTokens.memberId', 'in', dialect.valuesOf(param('memberIds')))
    .where('sessions.expiresAt', '>', param('now')),
);

/** Maps each member to their devices, each `{ token, platform, language }`. */
export async function findDevices(ctx, memberIds) {
  const devices = new Map(memberIds.map((memberId) => [memberId, []]));
  const rows = await selectDevices(ctx, { memberIds, now: ctx.clock.now() });
  for (const { memberId, ...device } of rows) devices.get(memberId).push(device);
  return devices;
}

/** A session has one device, which lasts as long as it does. */
export function saveDevice(ctx, session, { token, platform, language }) {
  return ctx.transaction(async (tx) => {
    await lockSession(tx, session);
    await deleteRows(tx, 'deviceTokens', { sessionId: session.id });
    const owner = { memberId: session.member.id, sessionId: session.id };
    const columns = { ...owner, platform, language, updatedAt: tx.clock.now() };
    // A phone belongs to whoever signed in on it last.
    await upsertRow(tx, 'deviceTokens', { token }, columns);
  });
}

export async function dropDevice(ctx, token) {
  await deleteRows(ctx, 'deviceTokens', { token });
}
