import { sql } from 'kysely';
import { FRAME } from '../../contract/events.js';
import { MINUTE } from '../platform/limits.js';
import { forRoomBatches } from './roomBatches.js';

const blockCount = sql`(select "blockedByA" + "blockedByB" from rooms where id = "roomId")`;

const createChangedMembers = () => new Map();

/** A member may have thousands of rooms, so changes that come meanwhile share the next walk. */
async function announceChanges(ctx) {
  const changed = ctx.instance(createChangedMembers);
  for (const [memberId, { tellsSelf }] of changed) {
    changed.delete(memberId);
    const own = ctx.db
      .selectFrom('roomMembers')
      .select(['roomId', 'partnerId', blockCount.as('blocks')])
      .where('memberId', '=', memberId);
    await forRoomBatches(ctx, own, 'roomId', (memberships) => {
      for (const { roomId, partnerId, blocks } of memberships) {
        // Across a block, even the time of a change would tell of the member's doings.
        if (blocks > 0) continue;
        const frame = { type: FRAME.roomChanged, roomId };
        ctx.notify(partnerId, frame);
        if (tellsSelf) ctx.notify(memberId, frame);
      }
    });
  }
}

export const announceJob = { name: 'room-announcements', everyMs: MINUTE, run: announceChanges };

/** After the commit, has each of the member's partners fetch their room again. */
export function announceToPartners(tx, memberId, { tellsSelf = false } = {}) {
  tx.afterCommit(() => {
    const changed = tx.instance(createChangedMembers);
    changed.set(memberId, { tellsSelf: tellsSelf || changed.get(memberId)?.tellsSelf });
    tx.jobs.run(announceJob);
  });
}
