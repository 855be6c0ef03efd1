import { deleteInBatches } from '../platform/jobs.js';
import { anyOf } from '../platform/database/queries.js';
import { findReadablePost } from './posts.js';
import { routes } from './routes.js';

export const board = {
  routes,
  photoAccess: { post: (ctx, viewer, photo) => findReadablePost(ctx, viewer, photo.attachedTo) },
  deletionPolicy: { posts: { authorId: 'removed' } },
  onCameOfAge: (tx, memberIds) =>
    tx.db
      .updateTable('posts')
      .set({ ageGroup: 'outgrown' })
      .where('ageGroup', '=', 'teen')
      .where('authorId', 'in', anyOf(tx, memberIds))
      .execute(),
  purge: (ctx, memberId) =>
    deleteInBatches(ctx, 'posts', (posts) => posts.where('authorId', '=', memberId)),
};
