import { loadPhotos } from '../photos/attachments.js';
import { isoTime } from '../platform/clock.js';
import { COPIED_MESSAGES } from '../platform/limits.js';
import { readRun } from '../platform/paging.js';
import { anyOf } from '../platform/database/queries.js';

/** A report's copied messages after a seq, or without one the newest, as `{ items, hasMore }`. */
export async function readCopiedMessages(ctx, viewerId, reportId, after) {
  const copied = ctx.db.selectFrom('reportMessages').where('reportId', '=', reportId);
  const { rows: messages, hasMore } = await readRun(copied, { after }, COPIED_MESSAGES);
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

/** Reports as a moderator sees them: made of the copies alone, and never of what is live. */
export async function presentReports(ctx, viewerId, reports) {
  const photosOf = await loadCopiedPhotos(
    ctx,
    viewerId,
    reports.map(({ id }) => id),
  );
  const presented = [];
  for (const report of reports) {
    const { id, targetType, targetId, reason, note, status, text } = report;
    const chat = targetType === 'profile' ? await readCopiedMessages(ctx, viewerId, id) : null;
    presented.push({
      id,
      targetType,
      targetId,
      reason,
      urgent: Boolean(report.urgent),
      note,
      status,
      reporter: { ageBand: report.reporterAgeBand },
      subject: {
        id: report.subjectId,
        nickname: report.subjectNickname,
        ageBand: report.subjectAgeBand,
      },
      preview: {
        text,
        photos: photosOf(id),
        messages: chat?.items ?? [],
        hasEarlierMessages: chat?.hasMore ?? false,
      },
      createdAt: isoTime(report.createdAt),
    });
  }
  return presented;
}
