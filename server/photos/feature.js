import { inBatches } from '../platform/jobs.js';
import { DAY, HOUR } from '../platform/limits.js';
import { fileRemovalJob, removeDueFiles } from './files.js';
import { removePhotos } from './photos.js';
import { routes } from './routes.js';

function removeInBatches(ctx, narrow) {
  return inBatches(ctx, (limit) => removePhotos(ctx, (rows) => narrow(rows).limit(limit)));
}

function removeAbandonedUploads(ctx) {
  return removeInBatches(ctx, (rows) =>
    rows.where('attachedTo', 'is', null).where('createdAt', '<=', ctx.clock.now() - DAY),
  );
}

export const photos = {
  routes,
  jobs: [{ name: 'abandoned-uploads', everyMs: HOUR, run: removeAbandonedUploads }, fileRemovalJob],
  fates: {
    photos: 'Purged with their files, attached or not. Copies in reports have no owner and stay.',
    fileRemovals: 'Holds photo ids only, until their files are gone.',
  },
  async purge(ctx, memberId) {
    await removeInBatches(ctx, (rows) => rows.where('ownerId', '=', memberId));
    await removeDueFiles(ctx);
  },
};
