import { TEXT_RULES } from '../../contract/limits.js';
import { countCharacters } from '../../contract/text.js';
import { ageBandOfMember, findMember, lockCaller, lockMembers } from '../members/members.js';
import { notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { COPIED_MESSAGES, REPORT_RETENTION_MS } from '../platform/limits.js';
import { withCopiesOf } from './copies.js';
import { isUrgent, openReportsOn, updateTargetState } from './moderationState.js';
import { findTarget, readChatOfPair } from './targets.js';

const MAX_JOINED_LENGTH = 5 * TEXT_RULES.reportNote.max;

function findOpenReport(ctx, reporterId, { targetType, targetId }) {
  return openReportsOn(ctx, targetId)
    .selectAll()
    .where('reporterId', '=', reporterId)
    .where('targetType', '=', targetType)
    .executeTakeFirst();
}

/** What the report is to keep. A repeat is taken even if the first report has hidden its target. */
async function gatherEvidence(ctx, reporter, request) {
  const earlier = await findOpenReport(ctx, reporter.id, request);
  const target = (await findTarget(ctx, reporter, request)) ?? earlier;
  if (!target) throw notFound();
  const { subjectId, text, photos = [] } = target;
  const messages =
    request.targetType === 'profile'
      ? await readChatOfPair(ctx, [reporter.id, subjectId], COPIED_MESSAGES)
      : [];
  return { subject: await findMember(ctx, subjectId), text, photos, messages };
}

async function insertReport(tx, reporter, request, { subject, text }) {
  const { targetType, targetId, reason, note } = request;
  const now = tx.clock.now();
  // A deletion sets the expiry only of the reports that it finds.
  const cameAfterDeletion = (await findMember(tx, subject.id)).deletedAt !== null;
  const report = {
    id: newId(),
    reporterId: reporter.id,
    reporterAgeBand: ageBandOfMember(tx, reporter),
    subjectId: subject.id,
    subjectNickname: subject.nickname,
    subjectAgeBand: ageBandOfMember(tx, subject),
    targetType,
    targetId,
    reason,
    urgent: Number(isUrgent(reason)),
    note: note || null,
    text,
    createdAt: now,
    expiresAt: cameAfterDeletion ? now + REPORT_RETENTION_MS : null,
  };
  await tx.db.insertInto('reports').values(report).execute();
  return report;
}

function joinTexts(earlier, later) {
  if (!later || earlier?.includes(later)) return earlier;
  const joined = earlier ? `${earlier}\n${later}` : later;
  return countCharacters(joined) > MAX_JOINED_LENGTH ? earlier : joined;
}

/** A repeat adds its note and any changed text, and its reason if that is the more urgent one. */
function amendReport(tx, report, { reason, note }, { text }) {
  const escalates = isUrgent(reason) && !report.urgent;
  return tx.db
    .updateTable('reports')
    .set({
      note: joinTexts(report.note, note),
      text: joinTexts(report.text, text),
      ...(escalates && { reason, urgent: 1 }),
    })
    .where('id', '=', report.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertNew(tx, table, rows) {
  if (rows.length === 0) return;
  await tx.db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const photosIn = (messages) => messages.flatMap(({ photo }) => photo ?? []);

async function keepEvidence(tx, reportId, { photos, messages }) {
  await insertNew(tx, 'reportPhotos', [
    ...photos.map(({ id }, position) => ({ reportId, originalId: id, position })),
    ...photosIn(messages).map(({ id }) => ({ reportId, originalId: id, position: null })),
  ]);
  await insertNew(
    tx,
    'reportMessages',
    messages.map(({ seq, senderId, kind, text, photo, createdAt }) => ({
      reportId,
      seq,
      senderId,
      kind,
      text,
      originalPhotoId: photo?.id ?? null,
      createdAt,
    })),
  );
}

/**
 * Takes `{ targetType, targetId, reason, note }` and gives the report's id. What the reporter could
 * see when they asked is kept, even if it is hidden or deleted while it is being copied.
 */
export async function fileReport(ctx, reporter, request) {
  const evidence = await gatherEvidence(ctx, reporter, request);
  const originals = [...evidence.photos, ...photosIn(evidence.messages)];
  return withCopiesOf(ctx, originals, async (tx) => {
    await lockMembers(tx, [reporter.id, evidence.subject.id]);
    await lockCaller(tx, reporter.id);
    const earlier = await findOpenReport(tx, reporter.id, request);
    const report = earlier
      ? await amendReport(tx, earlier, request, evidence)
      : await insertReport(tx, reporter, request, evidence);
    await keepEvidence(tx, report.id, evidence);
    await updateTargetState(tx, report);
    return report.id;
  });
}
