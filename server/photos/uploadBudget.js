import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { Refusal, rateLimited, unavailable } from '../platform/errors.js';
import { SECOND, UPLOAD_BYTES_IN_MEMORY } from '../platform/limits.js';

/** A hook that refuses an upload before it is read, if it or all uploads together are too large. */
export function createUploadBudget() {
  const heldByMember = new Map();
  let held = 0;

  function add(memberId, bytes) {
    held += bytes;
    const ofMember = (heldByMember.get(memberId) ?? 0) + bytes;
    if (ofMember === 0) heldByMember.delete(memberId);
    else heldByMember.set(memberId, ofMember);
  }

  return async function reserve(request, reply) {
    const memberId = request.session.member.id;
    const bytes = Number(request.headers['content-length'] ?? MAX_PHOTO_BYTES);
    if (bytes > MAX_PHOTO_BYTES) {
      throw new Refusal('too_large', `A photo takes at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
    }
    if ((heldByMember.get(memberId) ?? 0) + bytes > UPLOAD_BYTES_IN_MEMORY.perMember) {
      throw rateLimited(SECOND);
    }
    // A caller who has already hung up would never release what is reserved below.
    if (held + bytes > UPLOAD_BYTES_IN_MEMORY.total || reply.raw.closed) throw unavailable();
    add(memberId, bytes);
    reply.raw.once('close', () => add(memberId, -bytes));
  };
}
