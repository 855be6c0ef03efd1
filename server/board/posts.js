import { ageGroupToday, catchUpOnBirthdays } from '../members/birthdays.js';
import { lockCaller, presentPerson } from '../members/members.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { visibleTo } from '../members/visibility.js';
import { loadPhotos, setPhotos } from '../photos/attachments.js';
import { removePhotos } from '../photos/photos.js';
import { isoTime } from '../platform/clock.js';
import { anyOf } from '../platform/database/queries.js';
import { notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { readPage } from '../platform/paging.js';

const onABreak = () =>
  new Refusal('forbidden', 'Come back from your break to post.', { reason: 'paused' });

function visiblePosts(ctx, viewer) {
  return ctx.db
    .selectFrom('posts')
    .innerJoin('members', 'members.id', 'posts.authorId')
    .select(['posts.id', 'posts.authorId', 'posts.text', 'posts.createdAt', 'members.nickname'])
    .where('posts.hidden', '=', 0)
    .where('posts.deleted', '=', 0)
    .where(visibleTo(ctx, viewer));
}

async function presentPosts(ctx, viewer, posts) {
  const photos = await loadPhotos(
    ctx,
    posts.flatMap((post) => [post.id, post.authorId]),
  );
  return posts.map(({ id, authorId, nickname, text, createdAt }) => ({
    id,
    author: presentPerson(
      { id: authorId, nickname, deletedAt: null },
      photos.first(authorId, viewer.id),
    ),
    text,
    photos: photos.all(id, viewer.id),
    createdAt: isoTime(createdAt),
  }));
}

export function findVisiblePost(ctx, viewer, postId) {
  return visiblePosts(ctx, viewer).where('posts.id', '=', postId).executeTakeFirst();
}

export function findVisiblePosts(ctx, viewer, postIds) {
  return visiblePosts(ctx, viewer).where('posts.id', 'in', anyOf(ctx, postIds)).execute();
}

export async function readPost(ctx, viewer, postId) {
  const post = await findVisiblePost(ctx, viewer, postId);
  if (!post) throw notFound();
  const [presented] = await presentPosts(ctx, viewer, [post]);
  return presented;
}

export async function listPosts(ctx, viewer, cursor) {
  await catchUpOnBirthdays(ctx);
  const feed = visiblePosts(ctx, viewer).where('posts.ageGroup', '=', ageGroupToday(ctx, viewer));
  const { rows, nextCursor } = await readPage(feed, ['posts.createdAt', 'posts.id'], cursor);
  return { items: await presentPosts(ctx, viewer, rows), nextCursor };
}

/** Gives the post's id; a repeat of the clientId gives the same one. */
export function publishPost(ctx, authorId, { clientId, text, photoIds }) {
  return ctx.transaction(async (tx) => {
    const author = await lockCaller(tx, authorId);
    const known = await tx.db
      .selectFrom('posts')
      .select('id')
      .where('authorId', '=', authorId)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (known) return known.id;

    refuseIfSuspended(tx, author);
    if (author.pausedAt !== null) throw onABreak();
    const id = newId();
    await tx.db
      .insertInto('posts')
      .values({
        id,
        authorId,
        clientId,
        ageGroup: author.ageGroup,
        text,
        createdAt: tx.clock.now(),
      })
      .execute();
    await setPhotos(tx, { photoIds, ownerId: authorId, context: 'post', targetId: id });
    return id;
  });
}

/** The emptied row stays, so that a late retry of its clientId cannot publish it again. */
export function deletePost(ctx, authorId, postId) {
  return ctx.transaction(async (tx) => {
    await lockCaller(tx, authorId);
    const { numUpdatedRows } = await tx.db
      .updateTable('posts')
      .set({ deleted: 1, text: '' })
      .where('id', '=', postId)
      .where('authorId', '=', authorId)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw notFound();
    await removePhotos(tx, (photos) => photos.where('attachedTo', '=', postId));
  });
}
