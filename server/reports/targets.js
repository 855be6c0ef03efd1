import { findVisiblePost } from '../board/posts.js';
import { findMessage } from '../chat/messages.js';
import { roomOfMember, roomOfPair } from '../chat/pairs.js';
import { knowsMember } from '../members/blocks.js';
import { findMember } from '../members/members.js';
import { withReportGrace } from '../members/visibility.js';
import { loadPhotos } from '../photos/attachments.js';
import { findAllowedPhoto } from '../photos/access.js';
import { findRow } from '../platform/database/rows.js';
import { COPIED_MESSAGES, MESSAGES_BEFORE_REPORTED } from '../platform/limits.js';

async function photosOf(ctx, targetId) {
  return (await loadPhotos(ctx, [targetId])).rowsOf(targetId);
}

/** A block does not matter here: the message came before it, and blocking is no escape. */
async function findMessageTo(ctx, reporter, messageId) {
  const message = await findMessage(ctx, messageId);
  if (!message || message.hidden) return null;
  const room = await roomOfMember(ctx, reporter.id, message.roomId).executeTakeFirst();
  return room ? message : null;
}

/** The newest messages of a room, of both sides, each with its `photo`. */
async function readChat(ctx, roomId, { beforeSeq, limit }) {
  const messages = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('roomId', '=', roomId)
    .$if(beforeSeq !== undefined, (query) => query.where('seq', '<', beforeSeq))
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  const photos = await loadPhotos(
    ctx,
    messages.filter(({ kind }) => kind === 'photo').map(({ id }) => id),
  );
  return messages.map((message) => ({ ...message, photo: photos.rowsOf(message.id)[0] }));
}

const FINDERS = {
  async profile(ctx, reporter, memberId) {
    if (!(await knowsMember(ctx, reporter, memberId))) return null;
    const { statusMessage } = await findMember(ctx, memberId);
    const room = await roomOfPair(ctx, reporter.id, memberId).executeTakeFirst();
    return {
      subjectId: memberId,
      text: statusMessage,
      photos: await photosOf(ctx, memberId),
      messages: room ? await readChat(ctx, room.id, { limit: COPIED_MESSAGES }) : [],
    };
  },

  async post(ctx, reporter, postId) {
    const post = await findVisiblePost(ctx, withReportGrace(reporter), postId);
    if (!post) return null;
    const photos = await photosOf(ctx, postId);
    return { subjectId: post.authorId, text: post.text, photos, messages: [] };
  },

  async message(ctx, reporter, messageId) {
    const message = await findMessageTo(ctx, reporter, messageId);
    if (!message) return null;
    const before = { beforeSeq: message.seq, limit: MESSAGES_BEFORE_REPORTED };
    return {
      subjectId: message.senderId,
      text: message.text,
      photos: await photosOf(ctx, messageId),
      messages: await readChat(ctx, message.roomId, before),
    };
  },

  async photo(ctx, reporter, photoId) {
    const stored = await findRow(ctx, 'photos', { id: photoId });
    if (!stored?.attachedTo || stored.hidden) return null;
    if (stored.context === 'chat') return FINDERS.message(ctx, reporter, stored.attachedTo);
    const photo = await findAllowedPhoto(ctx, withReportGrace(reporter), photoId);
    if (!photo?.ownerId) return null;
    return { subjectId: photo.ownerId, text: null, photos: [photo], messages: [] };
  },
};

/**
 * Gives `{ subjectId, text, photos, messages }` if the reporter can reach this. The subject is who
 * made it, and the messages are those of their chat that come with it, newest first.
 */
export function findTarget(ctx, reporter, { targetType, targetId }) {
  return FINDERS[targetType](ctx, reporter, targetId);
}
