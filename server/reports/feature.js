import { isSuspended } from '../members/suspension.js';
import { HOUR } from '../platform/limits.js';
import { removeExpiredReports, startRetention } from './retention.js';
import { routes } from './routes.js';
import { endHidingOfProfile } from './moderationState.js';

/** A report may hide the member whom it is about, and its reporter must still be able to block. */
async function hasReported(ctx, reporterId, subjectId) {
  const report = await ctx.db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('subjectId', '=', subjectId)
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}

export const reports = {
  routes,
  jobs: [{ name: 'expired-reports', everyMs: HOUR, run: removeExpiredReports }],
  photoAccess: {
    report: (ctx, viewer) => viewer.role === 'moderator' && !isSuspended(ctx, viewer),
  },
  deletionPolicy: {
    reports: { reporterId: 'expires', subjectId: 'expires', targetId: 'expires' },
    reportMessages: { senderId: 'expires' },
    reportPhotos: {},
    reportQueue: { targetId: 'expires' },
    // Ids, times and the action stay, so that a suspension or a hiding can be undone.
    decisions: { moderatorId: 'kept', subjectId: 'kept', targetId: 'kept', undoneBy: 'kept' },
  },
  hasMet: hasReported,
  onProfileEdited: endHidingOfProfile,
  purge: startRetention,
};
