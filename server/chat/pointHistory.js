import { byKey } from '../platform/database/queries.js';
import { isoTime } from '../platform/clock.js';
import { pageQuery } from '../platform/paging.js';
import { pageOf } from '../platform/shapes.js';
import { ROOM_REFUND_CAUSES, readLedgerPage } from '../points/ledger.js';
import { ledgerEntryShape } from '../points/shapes.js';
import { presentRooms } from './roomViews.js';

function roomIdOf({ reason, cause, refId }) {
  return reason === 'first_message' || ROOM_REFUND_CAUSES.includes(cause) ? refId : null;
}

async function listHistory(ctx, viewer, cursor) {
  const { rows, nextCursor } = await readLedgerPage(ctx, viewer.id, cursor);
  const roomIds = new Set(rows.flatMap((entry) => roomIdOf(entry) ?? []));
  const rooms = byKey(await presentRooms(ctx, viewer, [...roomIds]));
  const items = rows.map((entry) => ({
    id: entry.id,
    delta: entry.delta,
    reason: entry.reason,
    cause: entry.cause,
    roomId: roomIdOf(entry),
    partner: rooms.get(roomIdOf(entry))?.partner ?? null,
    createdAt: isoTime(entry.createdAt),
  }));
  return { items, nextCursor };
}

/** Served by chat, because an entry shows its partner as their room does. */
export const pointHistoryRoute = {
  method: 'GET',
  url: '/points/history',
  summary: "The caller's ledger, newest first",
  query: pageQuery,
  reply: pageOf(ledgerEntryShape),
  handle: (ctx, { me, query }) => listHistory(ctx, me, query.cursor),
};
