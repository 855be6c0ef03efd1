import { deleteInBatches } from '../platform/jobs.js';
import { anyOf } from '../platform/database/queries.js';
import { findVisiblePost } from './posts.js';
import { routes } from './routes.js';

export const board = {
  routes,
  photoAccess: { post: (ctx, viewer, photo) => findVisiblePost(ctx, viewer, photo.attachedTo) },
  deletionPolicy: { posts: { authorId: 'removed' } },
  onCameOfAge: (tx, memberIds) =>
    tx.db
      .updateTable('posts')
      .set({ ageGroup: 'adult' })
      .where('authorId', 'in', anyOf(tx, memberIds))
      .execute(),
  purge: (ctx, memberId) =>
    deleteInBatches(ctx, 'posts', 'id', (posts) => posts.where('authorId', '=', memberId)),
};
