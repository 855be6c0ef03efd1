import { isSuspended } from '../members/suspension.js';
import { HOUR } from '../platform/limits.js';
import { hasReported } from './allowance.js';
import { findEditReview, openEditReview } from './editReviews.js';
import { removeExpiredReports, startRetention } from './retention.js';
import { routes } from './routes.js';
import { holdMailboxIfReported, recordEmailChange, recordSuccessor } from './suspensions.js';

const isActiveModerator = (ctx, viewer) => viewer.role === 'moderator' && !isSuspended(ctx, viewer);

export const reports = {
  routes,
  jobs: [{ name: 'expired-reports', everyMs: HOUR, run: removeExpiredReports }],
  photoAccess: {
    report: isActiveModerator,
    profile: (ctx, viewer, photo) =>
      isActiveModerator(ctx, viewer) && findEditReview(ctx, photo.ownerId),
  },
  deletionPolicy: {
    reports: { reporterId: 'expires', subjectId: 'expires', targetId: 'expires' },
    reportMessages: { senderId: 'expires' },
    reportPhotos: {},
    reportQueue: { subjectId: 'expires', targetId: 'expires' },
    // Ids, times, the reason and the action stay, so that a suspension or a hiding can be undone.
    decisions: { moderatorId: 'kept', subjectId: 'kept', targetId: 'kept', undoneBy: 'kept' },
    // Two ids, for as long as the former account's mailbox is held.
    mailboxSuccessors: { formerId: 'kept', memberId: 'kept' },
  },
  // A report may hide the member whom it is about, and its reporter must still be able to block.
  hasMet: hasReported,
  onSignUp: recordSuccessor,
  onEmailChanged: recordEmailChange,
  onProfileEdited: openEditReview,
  erase: holdMailboxIfReported,
  purge: startRetention,
};
