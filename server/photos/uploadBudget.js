import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { Refusal, rateLimited, unavailable } from '../platform/errors.js';
import { SECOND, SLOW_UPLOAD_MS, UPLOAD_BYTES_IN_MEMORY } from '../platform/limits.js';

/** A hook that refuses an upload before it is read, if it or all uploads together are too large. */
export function createUploadBudget(ctx) {
  const uploads = new Set();
  const heldByMember = new Map();
  let held = 0;

  const heldBy = (memberId) => heldByMember.get(memberId) ?? 0;
  const hasRoomFor = (bytes) => held + bytes <= UPLOAD_BYTES_IN_MEMORY.total;

  function add(memberId, bytes) {
    held += bytes;
    const ofMember = heldBy(memberId) + bytes;
    if (ofMember === 0) heldByMember.delete(memberId);
    else heldByMember.set(memberId, ofMember);
  }

  function release(upload) {
    if (uploads.delete(upload)) add(upload.memberId, -upload.bytes);
  }

  /** Otherwise a few members who send slowly could keep everybody else from uploading. */
  function displaceSlowUploads({ memberId, bytes, startedAt: now }) {
    for (const other of uploads) {
      if (hasRoomFor(bytes) || now - other.startedAt < SLOW_UPLOAD_MS) return;
      const { reply } = other;
      const isArriving = !reply.request.raw.complete && !reply.sent;
      if (!isArriving || heldBy(other.memberId) <= heldBy(memberId) + bytes) continue;
      release(other);
      reply.header('connection', 'close').send(unavailable());
    }
  }

  return async function reserve(request, reply) {
    const memberId = request.session.member.id;
    const bytes = Number(request.headers['content-length'] ?? MAX_PHOTO_BYTES);
    if (bytes > MAX_PHOTO_BYTES) {
      throw new Refusal('too_large', `A photo takes at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
    }
    if (heldBy(memberId) + bytes > UPLOAD_BYTES_IN_MEMORY.perMember) throw rateLimited(SECOND);
    // A caller who has already hung up would never release what is reserved below.
    if (reply.raw.closed) throw unavailable();

    const upload = { memberId, bytes, reply, startedAt: ctx.clock.now() };
    displaceSlowUploads(upload);
    if (!hasRoomFor(bytes)) throw unavailable();
    uploads.add(upload);
    add(memberId, bytes);
    reply.raw.once('close', () => release(upload));
  };
}
