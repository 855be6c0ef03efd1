import { sql } from 'kysely';

const isBlocked = sql`(rooms."blockedByA" = 1 or rooms."blockedByB" = 1)`;

// The purge removes such a room's messages a batch at a time.
const isAbandoned = sql`not exists (select 1 from members
  where members.id in (rooms."memberA", rooms."memberB") and "deletedAt" is null)`;

const memberships = sql`"roomMembers" as membership join rooms on rooms.id = membership."roomId"`;
const firstMessageCharges = sql`ledger where reason = 'first_message'`;

/** Each query selects the `id` of whatever has the fault that names it. */
const AUDITS = {
  'Members whose balance is not the sum of their ledger': sql`
    select id from members where "pointBalance" !=
      (select coalesce(sum(delta), 0) from ledger where "memberId" = members.id)`,

  'Purchases that were not credited exactly once': sql`
    select id from (
      select id, points as due from purchases where "memberId" is not null
      union all select "refId", -delta from ledger where reason = 'purchase'
    ) as entries group by id having sum(due) != 0`,

  'Rooms that were charged for more than once': sql`
    select "refId" as id from ${firstMessageCharges} group by "refId" having count(*) > 1`,

  'Rooms that were never charged for': sql`
    select id from rooms except select "refId" from ${firstMessageCharges}`,

  'Charges for a room that does not exist': sql`
    select id from ${firstMessageCharges}
      and not exists (select 1 from rooms where rooms.id = ledger."refId")
      and (select "deletedAt" from members where members.id = ledger."memberId") is null`,

  'Rooms whose messages are not numbered from 1 to the last seq': sql`
    select id from rooms where not ${isAbandoned} and (1, "lastSeq", "lastSeq") != (
      select coalesce(min(seq), 0), coalesce(max(seq), 0), count(*)
      from messages where "roomId" = rooms.id)`,

  'Rooms with a wrong unread count': sql`
    select distinct rooms.id from ${memberships} where not ${isAbandoned} and membership."unreadCount" != (
      select count(*) from messages where "roomId" = rooms.id and not ${isBlocked}
        and seq > membership."lastReadSeq" and "senderId" != membership."memberId")`,

  'Rooms whose preview is not of their last message': sql`
    select distinct rooms.id from ${memberships}
    where not ${isBlocked} and membership."lastSeq" != rooms."lastSeq"`,

  'Rooms that are gone but still have messages': sql`
    select "roomId" as id from messages except select id from rooms`,
};

/** Looks in every column whose rows, by its feature's policy, go with a deleted account. */
function remainsOfDeleted(features) {
  const policies = features.flatMap(({ deletionPolicy = {} }) => Object.entries(deletionPolicy));
  const holders = policies.flatMap(([table, rules]) =>
    Object.keys(rules)
      .filter((column) => rules[column] === 'removed')
      .map((column) => sql`select ${sql.id(column)} from ${sql.id(table)}`),
  );
  return sql`select id from members where "deletedAt" is not null
    and not exists (select 1 from purges where "memberId" = members.id)
    intersect select * from (${sql.join(holders, sql` union all `)}) as holders`;
}

export const auditsOf = ({ features }) => ({
  ...AUDITS,
  'Deleted members who still have photos, posts, sessions or other data':
    remainsOfDeleted(features),
});
