import { lockCaller, stageOf } from '../members/members.js';
import { setupIncomplete } from '../members/sessions.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { newId } from '../platform/ids.js';
import { anyOf } from '../platform/database/queries.js';
import { spendOnUpload } from './allowance.js';
import { removeFilesAfterCommit, storeFiles } from './files.js';
import { prepareImage } from './images.js';

function refuseUnlessMayUpload(ctx, member, context) {
  const stage = stageOf(member);
  const isSettingUp = stage === 'profile_setup' && context === 'profile';
  if (stage !== 'ready' && !isSettingUp) throw setupIncomplete();
  refuseIfSuspended(ctx, member);
}

export async function uploadPhoto(ctx, owner, context, bytes) {
  refuseUnlessMayUpload(ctx, owner, context);
  const { width, height, files } = await prepareImage(bytes);
  const photo = { id: newId(), ownerId: owner.id, context, width, height };
  const load = () => spendOnUpload(ctx, owner.id, files).then(() => files);
  await storeFiles(ctx, [{ id: photo.id, load }], async (tx) => {
    refuseUnlessMayUpload(tx, await lockCaller(tx, owner.id), context);
    await tx.db
      .insertInto('photos')
      .values({ ...photo, createdAt: tx.clock.now() })
      .execute();
  });
  return photo;
}

/** Removes the photos that `narrow` selects, files included, and gives their number. */
export function removePhotos(ctx, narrow) {
  return ctx.transaction(async (tx) => {
    const selected = tx.dialect.lock(narrow(tx.db.selectFrom('photos').select('id')), 'photos');
    const photoIds = (await selected.execute()).map((photo) => photo.id);
    if (photoIds.length === 0) return 0;
    await tx.db.deleteFrom('photos').where('id', 'in', anyOf(tx, photoIds)).execute();
    await removeFilesAfterCommit(tx, photoIds);
    return photoIds.length;
  });
}
