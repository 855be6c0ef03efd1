import { findVisiblePost } from '../board/posts.js';
import { findMessage } from '../chat/messages.js';
import { roomOfMember, roomOfPair } from '../chat/pairs.js';
import { knowsMember } from '../members/blocks.js';
import { findMember } from '../members/members.js';
import { loadPhotos } from '../photos/attachments.js';
import { findAllowedPhoto } from '../photos/photos.js';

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

async function findChatPhoto(ctx, reporter, photoId) {
  const photo = await ctx.db
    .selectFrom('photos')
    .select('attachedTo')
    .where('id', '=', photoId)
    .executeTakeFirst();
  const message = photo?.attachedTo && (await findMessageTo(ctx, reporter, photo.attachedTo));
  return message ? (await photosOf(ctx, message.id))[0] : null;
}

const FINDERS = {
  async profile(ctx, reporter, memberId) {
    if (!(await knowsMember(ctx, reporter, memberId))) return null;
    const { statusMessage } = await findMember(ctx, memberId);
    return { subjectId: memberId, text: statusMessage, photos: await photosOf(ctx, memberId) };
  },

  async post(ctx, reporter, postId) {
    const post = await findVisiblePost(ctx, reporter, postId);
    if (!post) return null;
    return { subjectId: post.authorId, text: post.text, photos: await photosOf(ctx, postId) };
  },

  async photo(ctx, reporter, photoId) {
    const photo =
      (await findAllowedPhoto(ctx, reporter, photoId)) ??
      (await findChatPhoto(ctx, reporter, photoId));
    if (!photo?.ownerId) return null;
    return { subjectId: photo.ownerId, text: null, photos: [photo] };
  },

  async message(ctx, reporter, messageId) {
    const message = await findMessageTo(ctx, reporter, messageId);
    if (!message) return null;
    const photos = await photosOf(ctx, messageId);
    return { subjectId: message.senderId, text: message.text, photos };
  },
};

/** Gives `{ subjectId, text, photos }` if the reporter may report this. The subject is who made it. */
export async function findTarget(ctx, reporter, { targetType, targetId }) {
  const target = await FINDERS[targetType](ctx, reporter, targetId);
  return target?.subjectId === reporter.id ? null : target;
}

/** The newest messages in the pair's room, of both sides, each with its `photo`. */
export async function readChatOfPair(ctx, pair, limit) {
  const room = await roomOfPair(ctx, ...pair).executeTakeFirst();
  if (!room) return [];
  const messages = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('roomId', '=', room.id)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  const photos = await loadPhotos(
    ctx,
    messages.filter(({ kind }) => kind === 'photo').map(({ id }) => id),
  );
  return messages.map((message) => ({ ...message, photo: photos.rowsOf(message.id)[0] }));
}
