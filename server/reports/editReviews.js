import { findMember } from '../members/members.js';
import { findHidingDecision, updateTargets } from './moderationState.js';
import { findOpenReport, insertReport, reviseReport } from './reportRows.js';

const profileOf = (memberId) => ({ targetType: 'profile', targetId: memberId });

export const findEditReview = (ctx, memberId) => findOpenReport(ctx, memberId, profileOf(memberId));

/**
 * A profile that a moderator hid stays hidden after an edit, until a moderator dismisses this case.
 * Further edits join the same case.
 */
export async function openEditReview(tx, memberId, { hasNewContent }) {
  const member = await findMember(tx, memberId);
  if (!hasNewContent || member.hiddenBy !== 'moderator') return;
  const edited = { subjectNickname: member.nickname, text: member.statusMessage };
  const review = await findEditReview(tx, memberId);
  if (review) {
    await reviseReport(tx, review, edited);
  } else {
    const reason = (await findHidingDecision(tx, memberId))?.reason ?? 'other';
    await insertReport(tx, member, member, { ...profileOf(memberId), ...edited, reason });
  }
  await updateTargets(tx, memberId, [profileOf(memberId)]);
}
