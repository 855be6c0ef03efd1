import { createHmac, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { index, key, member, required, startsAt } from '../columns.js';

const REASONS = ['spam', 'sexual_content', 'harassment', 'underage', 'other'];
const QUEUE_ORDER = ['priority', 'seniority', 'reportId'];

async function extendReports(db, text) {
  const reports = db.schema.alterTable('reports');
  // Those of the reporter's reasons that are not `reason`, with commas between them.
  await reports.addColumn('otherReasons', text).execute();
  await reports.addColumn('reporterIsNew', 'integer', startsAt(0)).execute();
  // Higher than that of any other report on the target when this one was filed or last repeated.
  await reports.addColumn('revision', 'bigint', startsAt(0)).execute();
  // A reported profile's nickname, status and photo ids, to tell later whether it has changed.
  await reports.addColumn('profileContent', text).execute();
  await sql`update reports set
    revision = "createdAt",
    "reporterIsNew" = (select case when reports."createdAt" - "createdAt" < 259200000 then 1 else 0 end
      from members where id = reports."reporterId"),
    "profileContent" = case when "targetType" = 'profile' then "subjectNickname" || ' ' || text || ' ' ||
      (select coalesce(string_agg("originalId", ' ' order by "originalId"), '') from "reportPhotos"
        where "reportId" = reports.id and position is not null) end`.execute(db);
  await index(db, 'reports', 'reportsFiled', ['reporterId', 'createdAt', 'id']).execute();
}

async function extendDecisions(db, text) {
  const decisions = db.schema.alterTable('decisions');
  await decisions.addColumn('reason', text).execute();
  // It covers the reports on its target up to this revision.
  await decisions.addColumn('revision', 'bigint', startsAt(0)).execute();
  // 1 if it accepted an edited profile, which ends every earlier hiding of that profile.
  await decisions.addColumn('endsHiding', 'integer', startsAt(0)).execute();
  await sql`update decisions set revision = "createdAt",
    reason = (select reason from reports where id = decisions."reportId")`.execute(db);
  await db.schema.dropIndex('decisionsBySubject').execute();
  await index(db, 'decisions', 'decisionsBySubject', ['subjectId', 'createdAt', 'id']).execute();

  await sql`update members set "suspensionReason" = (select reason from decisions
      where "subjectId" = members.id and "undoneAt" is null order by "suspendedUntil" desc limit 1)
    where "suspendedUntil" > 0`.execute(db);
}

const priorityOf = (report) => sql`
  case when ${sql.id(report)}.urgent = 1 then 4 when ${sql.id(report)}.reason = 'harassment' then 2 else 0 end +
  case when '14-18' in (${sql.id(report)}."reporterAgeBand", ${sql.id(report)}."subjectAgeBand") then 1 else 0 end`;

async function fillQueue(db) {
  const openOnTarget = sql`reports as other
    where other."targetId" = reports."targetId" and other.status = 'open'`;
  await sql`insert into "reportQueue" ("targetId", "subjectId", "reportId", "lastReportId", revision,
      "reportCount", "newReporterCount", reasons, priority, seniority)
    select "targetId", min("subjectId"),
      (select id from ${openOnTarget} order by ${priorityOf('other')} desc, "createdAt" limit 1),
      (select id from ${openOnTarget} order by revision desc limit 1),
      max(revision), count(*), sum("reporterIsNew"), string_agg(reason, ','),
      max(${priorityOf('reports')}), 100000000000000 - min("createdAt")
    from reports where status = 'open' group by "targetId"`.execute(db);

  const isHiddenIn = (table) =>
    sql`exists (select 1 from ${sql.id(table)} where id = "reportQueue"."targetId" and hidden = 1)`;
  await sql`update "reportQueue" set
    "leadsMember" = case when "targetId" = (select "targetId" from "reportQueue" as other
      where other."subjectId" = "reportQueue"."subjectId"
      order by priority desc, seniority desc, "reportId" desc limit 1) then 1 else 0 end,
    "hiddenBy" = case
      when exists (select 1 from decisions
        where "targetId" = "reportQueue"."targetId" and hides = 1 and "undoneAt" is null) then 'moderator'
      when ${sql.join(['posts', 'photos', 'messages'].map(isHiddenIn), sql` or `)} then 'reports'
      else (select "hiddenBy" from members where id = "reportQueue"."targetId") end`.execute(db);
}

/** One row for each case: a target with open reports. All of it is worked out from those. */
async function rebuildQueue(db, text) {
  await db.schema.dropTable('reportQueue').execute();
  await db.schema
    .createTable('reportQueue')
    .addColumn('targetId', text, key)
    .addColumn('subjectId', text, required)
    .addColumn('reportId', text, required)
    .addColumn('lastReportId', text, required)
    .addColumn('revision', 'bigint', required)
    .addColumn('reportCount', 'integer', required)
    .addColumn('newReporterCount', 'integer', required)
    .addColumn('reasons', text, required)
    .addColumn('hiddenBy', text)
    .addColumn('priority', 'integer', required)
    .addColumn('seniority', 'bigint', required)
    .addColumn('leadsMember', 'integer', startsAt(0))
    .execute();
  const queueIndex = (name, columns) => index(db, 'reportQueue', name, columns);
  await queueIndex('queueOrder', QUEUE_ORDER).execute();
  await queueIndex('queueOrderOfMember', ['subjectId', ...QUEUE_ORDER]).execute();
  await queueIndex('queueOrderGrouped', ['leadsMember', ...QUEUE_ORDER]).execute();
  await queueIndex('queueOrderByAge', ['seniority', 'subjectId']).execute();
  for (const reason of REASONS) {
    await queueIndex(`queueOrder_${reason}`, QUEUE_ORDER)
      .where(sql`reasons like ${sql.lit(`%${reason}%`)}`)
      .execute();
  }
  await fillQueue(db);
}

// A migration cannot reach the server's own `mailboxOf` and `sign`, and must not change with them.
function mailboxKeyOf(secret, email) {
  const mailbox = email
    .replace(/(?<=.)\+[^@]*/, '')
    .replace(
      /^(.*)@(gmail|googlemail)\.com$/,
      (_, name) => `${name.replaceAll('.', '')}@gmail.com`,
    );
  const hmac = createHmac('sha256', Buffer.from(secret, 'base64url'));
  return hmac.update(`email\n${mailbox}`).digest('base64url');
}

const endsWithHold = (column) =>
  column.notNull().references('heldEmails.memberId').onDelete('cascade');

async function holdMailboxes(db, text) {
  // A hold can cover several mailboxes, and a mailbox be in several holds.
  await db.schema
    .createTable('heldMailboxes')
    .addColumn('memberId', text, endsWithHold)
    .addColumn('mailboxKey', text, required)
    .addPrimaryKeyConstraint('heldMailboxesKey', ['memberId', 'mailboxKey'])
    .execute();
  await index(db, 'heldMailboxes', 'heldMailboxesByKey', ['mailboxKey']).execute();
  // A stored hold is a deleted member's, and its id is the hash of their address as typed.
  await sql`insert into "heldMailboxes" select "memberId", id from "heldEmails"`.execute(db);

  const { rows: suspended } = await sql`select email, members.id, "suspendedUntil", secret
    from members, installation where "suspendedUntil" > 0 and email is not null`.execute(db);
  for (const { email, id: memberId, suspendedUntil, secret } of suspended) {
    const hold = { id: randomUUID(), memberId, expiresAt: suspendedUntil };
    await db.insertInto('heldEmails').values(hold).execute();
    const mailboxKey = mailboxKeyOf(secret, email);
    await db.insertInto('heldMailboxes').values({ memberId, mailboxKey }).execute();
  }

  // An account that took a mailbox while it was held for another.
  await db.schema
    .createTable('mailboxSuccessors')
    .addColumn('formerId', text, endsWithHold)
    .addColumn('memberId', text, member)
    .addPrimaryKeyConstraint('mailboxSuccessorsKey', ['formerId', 'memberId'])
    .execute();
  await index(db, 'mailboxSuccessors', 'successorsByMember', ['memberId']).execute();
}

export async function up(db, text) {
  await extendReports(db, text);
  await extendDecisions(db, text);
  await rebuildQueue(db, text);
  await holdMailboxes(db, text);
}
