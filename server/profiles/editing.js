import { FRAME } from '../../contract/events.js';
import { isReservedNickname } from '../../contract/nicknames.js';
import { cleanText } from '../../contract/text.js';
import { saveActivity } from '../members/activity.js';
import { lockCaller, stageOf, updateMember } from '../members/members.js';
import { setupIncomplete } from '../members/sessions.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { loadPhotos, setPhotos } from '../photos/attachments.js';
import { invalid } from '../platform/errors.js';
import { screenText } from '../screening/screenText.js';

const WORDS = ['nickname', 'statusMessage'];

const isChanged = (member, profile, field) => profile[field] !== cleanText(member[field] ?? '');

/** Refuses words that strangers must not be shown. Stored ones pass until they are changed. */
export function screenProfile(member, profile) {
  const changed = WORDS.filter((field) => isChanged(member, profile, field));
  const mayBeReserved = member.role === 'moderator' || !changed.includes('nickname');
  if (!mayBeReserved && isReservedNickname(profile.nickname)) {
    throw invalid('nickname', 'nickname: is reserved', 'reserved');
  }
  for (const field of changed) {
    const refusal = screenText(field, profile[field]);
    if (refusal) throw refusal;
  }
}

/** `hasNewContent` is about the words and the set of photos. The rest cannot be what was reported. */
async function findChanges(tx, member, profile) {
  const photos = (await loadPhotos(tx, [member.id])).all(member.id, member.id);
  const [before, after] = [photos.map(({ id }) => id), profile.photoIds];
  const differs = (field) => isChanged(member, profile, field);
  const hasNewContent = WORDS.some(differs) || before.toSorted().join() !== after.toSorted().join();
  const isEdited =
    hasNewContent || before.join() !== after.join() || ['gender', 'regionCode'].some(differs);
  return { isEdited, hasNewContent };
}

export function saveProfile(ctx, memberId, profile) {
  return ctx.transaction(async (tx) => {
    const member = await lockCaller(tx, memberId);
    if (stageOf(member) === 'age_gate') throw setupIncomplete();
    refuseIfSuspended(tx, member);

    const { isEdited, hasNewContent } = await findChanges(tx, member, profile);
    const { photoIds, nickname, gender, regionCode, statusMessage } = profile;
    await setPhotos(tx, { photoIds, ownerId: memberId, context: 'profile', targetId: memberId });
    tx.notify(memberId, { type: FRAME.meChanged });
    const saved = await updateMember(tx, memberId, {
      nickname,
      gender,
      regionCode,
      statusMessage,
      // Set once: an edit that moved a card would repeat or skip it for someone paging the grid.
      listedAt: member.listedAt ?? tx.clock.now(),
      roomToGrow: null,
    });
    if (member.listedAt === null) await saveActivity(tx, memberId);
    else if (isEdited) await tx.runHook('onProfileEdited', memberId, { hasNewContent });
    return saved;
  });
}
