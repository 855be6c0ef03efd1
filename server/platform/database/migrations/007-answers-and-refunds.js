import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { index, key, member, required, startsAt } from '../columns.js';

const FOREVER = 8.64e15;
const LIST_ORDER = ['memberId', 'favorite', 'lastMessageAt', 'roomId'];

async function recordAnswers(db, text) {
  // Who paid for the first message, who received it, and the seq of the recipient's first one.
  await db.schema.alterTable('rooms').addColumn('openerId', text).execute();
  await db.schema.alterTable('rooms').addColumn('recipientId', text).execute();
  await db.schema.alterTable('rooms').addColumn('answeredSeq', 'integer').execute();
  // 1 once the recipient has blocked the opener. Unblocking does not clear it.
  await db.schema
    .alterTable('rooms')
    .addColumn('recipientHasBlocked', 'integer', startsAt(0))
    .execute();
  // 'me' or 'partner' until the answer, then null.
  await db.schema.alterTable('roomMembers').addColumn('waitingFor', text).execute();

  await sql`update rooms set "openerId" =
    (select "senderId" from messages where "roomId" = rooms.id and seq = 1)`.execute(db);
  await sql`update rooms set
    "recipientId" = case "openerId" when "memberA" then "memberB" else "memberA" end,
    "recipientHasBlocked" = case "openerId" when "memberA" then "blockedByB" else "blockedByA" end,
    "answeredSeq" = (select seq from messages
      where "roomId" = rooms.id and "senderId" != rooms."openerId" order by seq limit 1)`.execute(
    db,
  );
  await sql`update "roomMembers"
    set "waitingFor" = case "memberId" when rooms."openerId" then 'partner' else 'me' end
    from rooms where rooms.id = "roomId" and rooms."answeredSeq" is null`.execute(db);
  await index(db, 'rooms', 'roomsByRecipient', ['recipientId', 'id']).execute();
}

/** Every message rewrites these two indexes, so they serve the filtered lists too and no third is added. */
async function indexRoomLists(db) {
  await db.schema.dropIndex('roomList').execute();
  await index(db, 'roomMembers', 'roomList', [...LIST_ORDER, 'waitingFor'])
    .where('placement', '=', 'listed')
    .execute();
  await db.schema.dropIndex('unreadRooms').execute();
  await index(db, 'roomMembers', 'unreadRooms', [...LIST_ORDER, 'unreadCount'])
    .where('unreadCount', '>', 0)
    .execute();
}

async function recordRefunds(db, text) {
  await db.schema.alterTable('ledger').addColumn('cause', text).execute();
  // 1 on a first message's refund until the app has told the payer of it.
  await db.schema.alterTable('ledger').addColumn('unseen', 'integer', startsAt(0)).execute();
  await sql`update ledger set cause = case when delta < 0 then 'store' else 'store_reversed' end
    where reason = 'refund'`.execute(db);
  await index(db, 'ledger', 'oneRefundPerRoom', ['refId'])
    .unique()
    .where(sql`cause in ('recipient_deleted', 'recipient_removed')`)
    .execute();
  await index(db, 'ledger', 'unseenRefunds', ['memberId', 'position'])
    .where(sql`unseen = 1`)
    .execute();

  // A member's deletion or suspension for good. It is `settled` once their payers are refunded.
  await db.schema
    .createTable('departures')
    .addColumn('id', text, key)
    .addColumn('memberId', text, member)
    .addColumn('cause', text, required)
    .addColumn('settled', 'integer', startsAt(0))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('undoneAt', 'bigint')
    .execute();
  await index(db, 'departures', 'departuresByMember', ['memberId']).execute();
  await index(db, 'departures', 'unsettledDepartures', ['settled', 'createdAt'])
    .where('settled', '=', 0)
    .execute();
}

/** Those who were removed before refunds existed. Undone from the start, it earns no room one. */
async function recordEarlierRemovals(db) {
  const members = db.selectFrom('members').select('id').where('suspendedUntil', '=', FOREVER);
  const removal = { cause: 'recipient_removed', settled: 1, createdAt: 0, undoneAt: 0 };
  for (const { id: memberId } of await members.execute()) {
    await db
      .insertInto('departures')
      .values({ id: randomUUID(), memberId, ...removal })
      .execute();
  }
}

export async function up(db, text) {
  await recordAnswers(db, text);
  await indexRoomLists(db);
  await recordRefunds(db, text);
  await recordEarlierRemovals(db);
}
