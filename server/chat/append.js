import { FRAME } from '../../contract/events.js';
import { today } from '../members/members.js';
import { isSuspended, suspended } from '../members/suspension.js';
import { attachPhoto, lockChatPhotos, unusablePhoto } from '../photos/attachments.js';
import { presentPhoto } from '../photos/links.js';
import { Refusal, notFound, unauthorized } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { lockMemberships } from './memberships.js';
import { storeMessages } from './messageRows.js';
import { findMessage, presentMessage } from './messages.js';
import { isBlocked } from './pairs.js';
import { isAgeApart, isRemoved } from './partners.js';

export const clientIdReused = () =>
  new Refusal('client_id_reused', 'This clientId was used for a message to someone else.');

function refusalFor(tx, membership, date) {
  if (membership.deletedAt !== null) return unauthorized();
  if (isSuspended(tx, membership)) return suspended(tx, membership);
  if (membership.partnerDeleted) {
    return new Refusal('partner_deleted', 'This member has left for good.');
  }
  if (isBlocked(membership)) return new Refusal('blocked', 'This room is blocked.');
  if (isRemoved({ suspendedUntil: membership.partnerSuspendedUntil })) {
    return new Refusal('partner_removed', 'This member is suspended for good.');
  }
  if (isAgeApart([membership.birthDate, membership.partnerBirthDate], date)) {
    return new Refusal('age_apart', 'This room is read-only until both members are adults.');
  }
  return null;
}

async function storedBefore(tx, { roomId, membership }) {
  const message = await findMessage(tx, membership.knownId);
  return message.roomId === roomId ? message : clientIdReused();
}

/** Whether this is the opener writing before the answer, which may be earlier in the same commit. */
function isUnanswered(tallies, { roomId, memberId, membership }) {
  const { answeredSeq } = tallies.get(roomId) ?? membership;
  return answeredSeq === null && memberId === membership.openerId;
}

/** Counts a new message into its room's tally and gives its seq. */
function takeSeq(tallies, { roomId, memberId, membership }) {
  const { lastSeq, answeredSeq, openerId, partnerId } = membership;
  if (!tallies.has(roomId)) {
    const sides = [memberId, partnerId].map((id) => ({ memberId: id, received: 0 }));
    tallies.set(roomId, { roomId, lastSeq, answeredSeq, sides });
  }
  const tally = tallies.get(roomId);
  tally.sides.find((side) => side.memberId === partnerId).received += 1;
  tally.lastSeq += 1;
  if (memberId !== openerId) tally.answeredSeq ??= tally.lastSeq;
  return tally.lastSeq;
}

function announce(tx, { message, photo, draft, isSilent }) {
  const frameFor = (viewerId) => ({
    type: FRAME.messageNew,
    message: presentMessage(message, photo ? presentPhoto(tx, viewerId, photo) : null),
  });
  const toPartner = frameFor(draft.membership.partnerId);
  tx.notify(draft.membership.partnerId, isSilent ? { ...toPartner, silent: true } : toPartner);
  tx.notify(draft.memberId, photo ? frameFor(draft.memberId) : toPartner, draft.socketId);
}

/**
 * The one way a message is stored. Each draft is `{ roomId, memberId, clientId, kind, text or
 * photoId, id, socketId, objection, membership }`, with its membership from `lockMemberships` and its
 * objection from screening.js; no two share a sender and clientId. Gives for each the stored
 * message or a Refusal. A known clientId gives the earlier message.
 */
export async function appendMessages(tx, drafts) {
  const now = tx.clock.now();
  const date = today(tx);
  const tallies = new Map();
  const accepted = [];

  async function consider(draft) {
    const { roomId, memberId, clientId, kind, text = null, photoId, membership } = draft;
    if (!membership) return notFound();
    if (membership.knownId) return storedBefore(tx, draft);
    const refusal = refusalFor(tx, membership, date);
    if (refusal) return refusal;
    if (draft.objection && isUnanswered(tallies, draft)) return draft.objection;

    const id = draft.id ?? newId();
    const photo =
      photoId &&
      (await attachPhoto(tx, { photoId, ownerId: memberId, context: 'chat', targetId: id }));
    if (photoId && !photo) return unusablePhoto('photoId', 'chat');

    const seq = takeSeq(tallies, draft);
    const message = { id, roomId, seq, senderId: memberId, clientId, kind, text, createdAt: now };
    // Before the answer only the first message notifies.
    accepted.push({ message, photo, draft, isSilent: seq > 1 && isUnanswered(tallies, draft) });
    return message;
  }

  await lockChatPhotos(
    tx,
    drafts.flatMap(({ photoId }) => photoId ?? []),
  );
  const outcomes = [];
  for (const draft of drafts) outcomes.push(await consider(draft));

  const messages = accepted.map(({ message }) => message);
  await storeMessages(tx, messages, [...tallies.values()], now);
  tx.afterCommit(() => accepted.forEach((entry) => announce(tx, entry)));
  const deliveries = accepted.map(({ message, isSilent, draft: { membership } }) => ({
    message,
    recipientId: membership.partnerId,
    wantsPush: Boolean(membership.partnerPushOn) && !isSilent,
  }));
  await tx.runHook('onMessagesStored', deliveries);
  return outcomes;
}

/** Locks the draft's room and stores it alone, or throws its refusal. */
export async function appendMessage(tx, draft) {
  const [outcome] = await appendMessages(tx, await lockMemberships(tx, [draft]));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
