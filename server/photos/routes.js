import { z } from 'zod';
import { PHOTO_CONTEXTS } from '../../contract/choices.js';
import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { photoShape } from '../members/shapes.js';
import { notFound } from '../platform/errors.js';
import { id, idParams } from '../platform/schemas.js';
import { findAllowedPhoto } from './access.js';
import { presentPhoto } from './links.js';
import { uploadPhoto } from './photos.js';
import { serveFile } from './serving.js';
import { PHOTO_SIZES } from './store.js';
import { createUploadBudget } from './uploadBudget.js';

function acceptPhotoBytes(scope, ctx) {
  scope.removeAllContentTypeParsers();
  // The bytes decide whether it is a JPEG, whatever the header claims.
  const options = { parseAs: 'buffer', bodyLimit: MAX_PHOTO_BYTES };
  scope.addContentTypeParser('*', options, async (_request, bytes) => bytes);
  scope.addHook('preParsing', createUploadBudget(ctx));
}

export const routes = [
  {
    method: 'POST',
    url: '/photos',
    summary: 'Upload a JPEG, sent as the body',
    access: 'session',
    status: 201,
    rate: 'upload',
    query: z.object({ context: z.enum(PHOTO_CONTEXTS) }),
    setUp: acceptPhotoBytes,
    reply: photoShape,
    bodyType: 'image/jpeg',
    async handle(ctx, { me, query, request }) {
      const photo = await uploadPhoto(ctx, me, query.context, request.body ?? Buffer.alloc(0));
      return presentPhoto(ctx, me.id, photo);
    },
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: 'A photo with fresh links',
    access: 'session',
    params: idParams,
    reply: photoShape,
    async handle(ctx, { me, params }) {
      const photo = await findAllowedPhoto(ctx, me, params.id);
      if (!photo) throw notFound();
      return presentPhoto(ctx, me.id, photo);
    },
  },
  {
    method: 'GET',
    url: '/media/:id/:size',
    summary: "A photo's bytes, through a signed link",
    access: 'public',
    params: z.object({ id, size: z.enum(PHOTO_SIZES) }),
    reply: 'image/jpeg',
    handle: serveFile,
  },
];
