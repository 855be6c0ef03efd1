import { sql } from 'kysely';
import { ageGroupToday } from '../members/birthdays.js';
import { ageBandOfMember, lockCaller, presentPerson } from '../members/members.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { visibilityRule, visibilityValues } from '../members/visibility.js';
import { loadPhotos, setPhotos } from '../photos/attachments.js';
import { removePhotos } from '../photos/photos.js';
import { isoTime } from '../platform/clock.js';
import { anyOf, prepared } from '../platform/database/queries.js';
import { findRow, updateRows } from '../platform/database/rows.js';
import { notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { readMergedPage } from '../platform/mergedPage.js';

// A post's `ageGroup` is its author's on the day of writing. When a teenager comes of age, their
// posts become 'outgrown', and only they see them.

const IS_SHOWN = sql`(posts.hidden = 0 and (posts.text != '' or (select 1 from photos
  where photos."attachedTo" = posts.id and photos.hidden = 0 limit 1) is not null))`;

/** The posts that `reader`, from `readerOf`, may read. Authors also read their own hidden and outgrown ones. */
function readablePosts(db, reader) {
  const isReadable = sql`case when posts."authorId" = ${reader.viewerId} then true
    else posts."ageGroup" = ${reader.ageGroup} and ${IS_SHOWN} end`;
  return db
    .selectFrom('posts')
    .innerJoin('members', 'members.id', 'posts.authorId')
    .select(['posts.id', 'posts.authorId', 'posts.text', 'posts.createdAt'])
    .select(['posts.hidden', 'posts.ageGroup'])
    .select(['members.nickname', 'members.birthDate', 'members.regionCode'])
    .where('posts.deleted', '=', 0)
    .where(isReadable)
    .where(visibilityRule(reader));
}

function readerOf(ctx, viewer) {
  return { ...visibilityValues(ctx, viewer), ageGroup: ageGroupToday(ctx, viewer) };
}

// Runs for each fetch of a post's photo.
const selectReadable = prepared(({ db, param }) => {
  const names = ['viewerId', 'viewerBirthDate', 'now', 'adultsBornBy', 'graceFrom', 'ageGroup'];
  const reader = Object.fromEntries(names.map((name) => [name, param(name)]));
  return readablePosts(db, reader).where('posts.id', '=', param('postId'));
});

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

export async function findReadablePost(ctx, viewer, postId) {
  const [post] = await selectReadable(ctx, { ...readerOf(ctx, viewer), postId });
  return post;
}

/** Leaves out hidden posts, the viewer's own too. */
export function findVisiblePosts(ctx, viewer, postIds) {
  return readablePosts(ctx.db, readerOf(ctx, viewer))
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
  const posts = readablePosts(ctx.db, readerOf(ctx, viewer)).$if(author !== undefined, (query) =>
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
    const known = await findRow(tx, 'posts', { authorId, clientId });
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
    const emptied = await updateRows(
      tx,
      'posts',
      { id: postId, authorId },
      { deleted: 1, text: '' },
    );
    if (emptied === 0) throw notFound();
    await removePhotos(tx, (photos) => photos.where('attachedTo', '=', postId));
  });
}
