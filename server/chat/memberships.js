import { sql } from 'kysely';
import { batchQuery, byKey } from '../platform/database/queries.js';

const REQUEST = {
  position: 'integer',
  roomId: 'text',
  memberId: 'text',
  clientId: 'text',
  messageId: 'text',
};

const partnerId = sql`case batch."memberId"
  when rooms."memberA" then rooms."memberB"
  when rooms."memberB" then rooms."memberA"
end`;

const selectMemberships = batchQuery(REQUEST, ({ db, dialect, batch }) => {
  const memberships = db
    .selectFrom(batch)
    .innerJoin('rooms', 'rooms.id', 'batch.roomId')
    .innerJoin('members as self', 'self.id', 'batch.memberId')
    .innerJoin('members as partner', (join) => join.on('partner.id', '=', partnerId))
    .select([
      'batch.position',
      'rooms.lastSeq',
      'rooms.openerId',
      'rooms.answeredSeq',
      'rooms.blockedByA',
      'rooms.blockedByB',
      'self.deletedAt',
      'self.suspendedUntil',
      'self.birthDate',
      'partner.id as partnerId',
      'partner.birthDate as partnerBirthDate',
      'partner.suspendedUntil as partnerSuspendedUntil',
      'partner.pushOn as partnerPushOn',
      sql`case when rooms.closed = 1 or partner."deletedAt" is not null then 1 else 0 end`.as(
        'partnerDeleted',
      ),
      sql`self."readReceiptsOn" * partner."readReceiptsOn"`.as('sharesReceipts'),
      sql`(select id from messages
        where "senderId" = batch."memberId" and "clientId" = batch."clientId")`.as('knownId'),
      sql`(select case when "roomId" = batch."roomId" then seq end from messages
        where id = batch."messageId")`.as('readSeq'),
    ])
    .orderBy('rooms.id');
  return dialect.lock(memberships, 'rooms');
});

/**
 * Locks the rooms of these sends and reads in one statement. Gives each request with its `membership`:
 * the state of the room and both members, or undefined when the member is not in that room.
 */
export async function lockMemberships(tx, requests) {
  const rows = requests.map(({ roomId, memberId, clientId, messageId }, position) => ({
    position,
    roomId,
    memberId,
    clientId,
    messageId,
  }));
  const memberships = byKey(await selectMemberships(tx, rows), 'position');
  return requests.map((request, position) => ({
    membership: memberships.get(position),
    ...request,
  }));
}
