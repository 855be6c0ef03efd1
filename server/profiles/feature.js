import { findVisibleMember } from '../members/visibility.js';
import { loadPhotos } from '../photos/attachments.js';
import { deleteRows } from '../platform/database/rows.js';
import { routes } from './routes.js';

export const profiles = {
  routes,
  photoAccess: { profile: (ctx, viewer, photo) => findVisibleMember(ctx, viewer, photo.ownerId) },
  deletionPolicy: { memberActivity: { memberId: 'removed' } },
  erase: (tx, { id }) => deleteRows(tx, 'memberActivity', { memberId: id }),
  async describeMe(ctx, { id }) {
    return { photos: (await loadPhotos(ctx, [id])).all(id, id) };
  },
};
