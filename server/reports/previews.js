import { loadPhotos } from '../photos/attachments.js';
import { isoTime } from '../platform/clock.js';
import { MESSAGES_BEFORE_REPORTED } from '../platform/limits.js';
import { readRun } from '../platform/paging.js';
import { anyOf } from '../platform/database/queries.js';
import { caseNumberOf, isEditReview, reasonsOf } from './reportRows.js';

const NO_CHAT = { items: [], hasMore: false };

/** A report's copied messages after a seq, or without one the newest, as `{ items, hasMore }`. */
export async function readCopiedMessages(ctx, viewerId, reportId, { after, limit }) {
  const copied = ctx.db.selectFrom('reportMessages').where('reportId', '=', reportId);
  const { rows: messages, hasMore } = await readRun(copied, { after }, limit);
  const copies = await loadPhotos(
    ctx,
    messages.flatMap(({ originalPhotoId }) => originalPhotoId ?? []),
  );
  const items = messages.map(({ seq, senderId, kind, text, originalPhotoId, createdAt }) => ({
    seq,
    senderId,
    kind,
    text,
    photo: copies.first(originalPhotoId, viewerId),
    createdAt: isoTime(createdAt),
  }));
  return { items, hasMore };
}

/** Loads the copies of these reports' own photos; the result gives them by report. */
async function loadCopiedPhotos(ctx, viewerId, reportIds) {
  const held = await ctx.db
    .selectFrom('reportPhotos')
    .selectAll()
    .where('reportId', 'in', anyOf(ctx, reportIds))
    .where('position', 'is not', null)
    .orderBy('position')
    .execute();
  const copies = await loadPhotos(
    ctx,
    held.map(({ originalId }) => originalId),
  );
  return (reportId) =>
    held
      .filter((photo) => photo.reportId === reportId)
      .flatMap(({ originalId }) => copies.all(originalId, viewerId));
}

function presentReport(report, preview) {
  const { id, targetType, targetId, reason, note, status } = report;
  const afterEdit = isEditReview(report);
  return {
    id,
    caseNumber: caseNumberOf(id),
    targetType,
    targetId,
    reason,
    reasons: reasonsOf(report),
    urgent: Boolean(report.urgent),
    note,
    status,
    afterEdit,
    reporter: { ageBand: afterEdit ? null : report.reporterAgeBand },
    subject: {
      id: report.subjectId,
      nickname: report.subjectNickname,
      ageBand: report.subjectAgeBand,
    },
    preview,
    createdAt: isoTime(report.createdAt),
  };
}

/**
 * Reports as a moderator sees them, with only the end of a copied chat. They are made of copies,
 * except that an open review of an edit has the photos which dismissing it would show to members.
 */
export async function presentReports(ctx, viewerId, reports) {
  const copiesOf = await loadCopiedPhotos(
    ctx,
    viewerId,
    reports.map(({ id }) => id),
  );
  const isUnderReview = (report) => isEditReview(report) && report.status === 'open';
  const livePhotos = await loadPhotos(
    ctx,
    reports.filter(isUnderReview).map(({ subjectId }) => subjectId),
  );

  const presented = [];
  for (const report of reports) {
    const { id, subjectId, targetType, text } = report;
    const chat =
      targetType === 'post'
        ? NO_CHAT
        : await readCopiedMessages(ctx, viewerId, id, { limit: MESSAGES_BEFORE_REPORTED });
    const photos = isUnderReview(report) ? livePhotos.all(subjectId, viewerId) : copiesOf(id);
    const preview = { text, photos, messages: chat.items, hasEarlierMessages: chat.hasMore };
    presented.push(presentReport(report, preview));
  }
  return presented;
}
