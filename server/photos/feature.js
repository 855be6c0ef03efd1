import { inBatches } from '../platform/jobs.js';
import { DAY, HOUR } from '../platform/limits.js';
import { fileRemovalJob } from './files.js';
import { checkStoreAtStart } from './mark.js';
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
  deletionPolicy: {
    // Their files go too. Copies in reports have no owner, and go with the report.
    photos: { ownerId: 'removed', attachedTo: 'removed' },
    fileRemovals: {},
    runningBackups: {},
  },
  onOpen: checkStoreAtStart,
  async purge(ctx, memberId) {
    await removeInBatches(ctx, (rows) => rows.where('ownerId', '=', memberId));
    // Files that cannot be removed yet stay scheduled, and hold up nothing else.
    await ctx.jobs.run(fileRemovalJob);
  },
};
