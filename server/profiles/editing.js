import { FRAME } from '../../contract/events.js';
import { searchKey } from '../../contract/text.js';
import { lockCaller, stageOf, updateMember } from '../members/members.js';
import { setupIncomplete } from '../members/sessions.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { loadPhotos, setPhotos } from '../photos/attachments.js';

/** Whether the words or the set of photos differ. Reordering is no change. */
async function changesContent(tx, member, { nickname, statusMessage, photoIds }) {
  if (nickname !== member.nickname || statusMessage !== member.statusMessage) return true;
  const current = (await loadPhotos(tx, [member.id])).rowsOf(member.id);
  return current.length !== photoIds.length || current.some(({ id }) => !photoIds.includes(id));
}

export function saveProfile(ctx, memberId, profile) {
  return ctx.transaction(async (tx) => {
    const member = await lockCaller(tx, memberId);
    if (stageOf(member) === 'age_gate') throw setupIncomplete();
    refuseIfSuspended(tx, member);

    if (member.hiddenBy === 'moderator' && (await changesContent(tx, member, profile))) {
      await tx.runHook('onProfileEdited', memberId);
    }
    const { photoIds, nickname, gender, regionCode, statusMessage } = profile;
    await setPhotos(tx, { photoIds, ownerId: memberId, context: 'profile', targetId: memberId });
    tx.notify(memberId, { type: FRAME.meChanged });
    return updateMember(tx, memberId, {
      nickname,
      nicknameKey: searchKey(nickname),
      gender,
      regionCode,
      statusMessage,
      // Set once: an edit that moved a card would repeat or skip it for someone paging the grid.
      listedAt: member.listedAt ?? tx.clock.now(),
      roomToGrow: null,
    });
  });
}
