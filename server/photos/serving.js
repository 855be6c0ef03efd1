import { LRUCache } from 'lru-cache';
import { notFound } from '../platform/errors.js';
import { MINUTE } from '../platform/limits.js';
import { findPhotoForLink } from './access.js';
import { isLinkValid } from './links.js';
import { requireStore } from './mark.js';
import { photoKey, photoStore } from './store.js';

const CACHEABLE_CONTEXTS = ['profile', 'post'];
const THUMBNAIL_CACHE = { maxSize: 64 * 2 ** 20, ttl: 5 * MINUTE };

// Lists start with the newest, so most members ask for the same thumbnails. A file never changes,
// and access is checked before this is looked at, so nothing has to be taken out of it.
const createThumbnailCache = () =>
  new LRUCache({
    ...THUMBNAIL_CACHE,
    ttlAutopurge: true,
    sizeCalculation: (bytes) => Math.max(1, bytes.length),
  });

async function readFile(ctx, photoId, size) {
  const bytes = await photoStore(ctx).read(photoKey(photoId, size));
  if (bytes) return bytes;
  await requireStore(ctx);
  throw notFound();
}

async function readThumbnail(ctx, photoId) {
  const cache = ctx.instance(createThumbnailCache);
  const cached = cache.get(photoId);
  if (cached) return cached;
  const bytes = await readFile(ctx, photoId, 'thumb');
  cache.set(photoId, bytes);
  return bytes;
}

export async function serveFile(ctx, { params: { id, size }, request, reply }) {
  if (!isLinkValid(ctx, id, request.query)) throw notFound();
  ctx.rateLimiter.spend('photoFetch', request.query.viewer);
  const photo = await findPhotoForLink(ctx, request.query.viewer, id);
  if (!photo) throw notFound();

  const isCacheable = CACHEABLE_CONTEXTS.includes(photo.context);
  const bytes = await (isCacheable && size === 'thumb'
    ? readThumbnail(ctx, id)
    : readFile(ctx, id, size));
  if (isCacheable) reply.header('cache-control', 'private, max-age=300');
  reply.type('image/jpeg');
  return bytes;
}
