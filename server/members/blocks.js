import { isoTime } from '../platform/clock.js';
import { deleteRows, findRow, insertNew } from '../platform/database/rows.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';
import { lockCaller, presentPerson } from './members.js';
import { findVisibleMember, withReportGrace } from './visibility.js';

/** Whether the viewer sees the other member, just saw them or has met them, and so may block or report them. */
export async function knowsMember(ctx, viewer, otherId) {
  if (otherId === viewer.id) return false;
  if (await findVisibleMember(ctx, withReportGrace(viewer), otherId)) return true;
  if (await findRow(ctx, 'blocks', { blockerId: viewer.id, blockedId: otherId })) return true;
  return (await ctx.runHook('hasMet', viewer.id, otherId)).includes(true);
}

/** Stores a block or its end, whoever sees whom. Both members must be locked. Safe to repeat. */
export async function setBlock(tx, change) {
  const { blockerId, blockedId, isBlocked } = change;
  if (isBlocked) {
    await insertNew(tx, 'blocks', [{ blockerId, blockedId, createdAt: tx.clock.now() }]);
  } else {
    const removed = await deleteRows(tx, 'blocks', { blockerId, blockedId });
    if (removed === 0) return;
  }
  await tx.runHook('onBlockChanged', change);
}

export function blockMember(ctx, blockerId, blockedId, { keepRoom }) {
  return ctx.transaction(async (tx) => {
    const blocker = await lockCaller(tx, blockerId, [blockedId]);
    if (!(await knowsMember(tx, blocker, blockedId))) throw notFound();
    await setBlock(tx, { blockerId, blockedId, isBlocked: true, keepRoom });
  });
}

export function unblockMember(ctx, blockerId, blockedId) {
  return ctx.transaction(async (tx) => {
    await lockCaller(tx, blockerId, [blockedId]);
    await setBlock(tx, { blockerId, blockedId, isBlocked: false, keepRoom: true });
  });
}

export async function listBlocked(ctx, blockerId, cursor) {
  const blocked = ctx.db
    .selectFrom('blocks')
    .innerJoin('members', 'members.id', 'blocks.blockedId')
    .select(['members.id', 'members.nickname', 'members.deletedAt', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', blockerId);
  const order = ['blocks.createdAt', 'blocks.blockedId'];
  const { rows, nextCursor } = await readPage(blocked, order, cursor);
  const items = rows.map((row) => ({
    ...presentPerson(row, null),
    blockedAt: isoTime(row.createdAt),
  }));
  return { items, nextCursor };
}
