import { sql } from 'kysely';
import { ageGroupToday } from '../members/birthdays.js';
import { ageBandOfMember, lockCaller, presentPerson } from '../members/members.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { visibleTo } from '../members/visibility.js';
import { loadPhotos, setPhotos } from '../photos/attachments.js';
import { removePhotos } from '../photos/photos.js';
import { isoTime } from '../platform/clock.js';
import { anyOf } from '../platform/database/queries.js';
import { notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { readMergedPage } from '../platform/mergedPage.js';

// A post's `ageGroup` is its author's on the day of writing. When a teenager comes of age, their
// posts become 'outgrown', and only they see them.

const IS_SHOWN = sql`(posts.hidden = 0 and (posts.text != '' or (select 1 from photos
  where photos."attachedTo" = posts.id and photos.hidden = 0 limit 1) is not null))`;

/** The posts that the viewer may read. Authors also read their own hidden and outgrown ones. */
function readablePosts(ctx, viewer) {
  const isReadable = sql`case when posts."authorId" = ${viewer.id} then true
    else posts."ageGroup" = ${ageGroupToday(ctx, viewer)} and ${IS_SHOWN} end`;
  return ctx.db
    .selectFrom('posts')
    .innerJoin('members', 'members.id', 'posts.authorId')
    .select(['posts.id', 'posts.authorId', 'posts.text', 'posts.createdAt'])
    .select(['posts.hidden', 'posts.ageGroup'])
    .select(['members.nickname', 'members.birthDate', 'members.regionCode'])
    .where('posts.deleted', '=', 0)
    .where(isReadable)
    .where(visibleTo(ctx, viewer));
}

async function presentPosts(ctx, viewer, posts) {
  const photos = await loadPhotos(
    ctx,
    posts.flatMap((post) => [post.id, post.authorId]),
  );
  const viewerAgeGroup = ageGroupToday(ctx, viewer);
  return posts.map((post) => {
    const { id, authorId, nickname, regionCode, text } = post;
    const photo = photos.first(authorId, viewer.id);
    const person = presentPerson({ id: authorId, nickname, deletedAt: null }, photo);
    return {
      id,
      author: { ...person, ageBand: ageBandOfMember(ctx, post), regionCode },
      text,
      photos: photos.all(id, viewer.id),
      hidden: Boolean(post.hidden) || (text === '' && photos.rowsOf(id).length === 0),
      writtenAsTeen: post.ageGroup !== viewerAgeGroup,
      createdAt: isoTime(post.createdAt),
    };
  });
}

export function findReadablePost(ctx, viewer, postId) {
  return readablePosts(ctx, viewer).where('posts.id', '=', postId).executeTakeFirst();
}

/** Leaves out hidden posts, the viewer's own too. */
export function findVisiblePosts(ctx, viewer, postIds) {
  return readablePosts(ctx, viewer)
    .where('posts.id', 'in', anyOf(ctx, postIds))
    .where(IS_SHOWN)
    .execute();
}

export async function findVisiblePost(ctx, viewer, postId) {
  const [post] = await findVisiblePosts(ctx, viewer, [postId]);
  return post;
}

export async function readPost(ctx, viewer, postId) {
  const post = await findReadablePost(ctx, viewer, postId);
  if (!post) throw notFound();
  const [presented] = await presentPosts(ctx, viewer, [post]);
  return presented;
}

export async function listPosts(ctx, viewer, { author, cursor } = {}) {
  const posts = readablePosts(ctx, viewer).$if(author !== undefined, (query) =>
    query.where('posts.authorId', '=', author),
  );
  const ageGroup = ageGroupToday(ctx, viewer);
  const conditions = [sql`posts."ageGroup" = ${ageGroup}`];
  if (ageGroup === 'adult') {
    conditions.push(
      sql`posts."authorId" = ${viewer.id} and posts."ageGroup" in ('teen', 'outgrown')`,
    );
  }
  const order = ['posts.createdAt', 'posts.id'];
  const { rows, nextCursor } = await readMergedPage(ctx, posts, conditions, order, cursor);
  return { items: await presentPosts(ctx, viewer, rows), nextCursor };
}

const onABreak = () =>
  new Refusal('forbidden', 'Come back from your break to post.', { reason: 'paused' });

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
        ageGroup: ageGroupToday(tx, author),
        text,
        createdAt: tx.clock.now(),
      })
      .execute();
    await setPhotos(tx, { photoIds, ownerId: authorId, context: 'post', targetId: id });
    // Last, so that a refused post and a repeat cost nothing.
    tx.rateLimiter.spend('post', authorId);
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
