import { newId } from '../platform/ids.js';

const selectPurchase = (ctx, store, transactionId) =>
  ctx.db
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('transactionId', '=', transactionId);

export function findPurchaseRow(ctx, store, transactionId) {
  return selectPurchase(ctx, store, transactionId).executeTakeFirst();
}

/** Locks the transaction's one row, making it if need be. Lock its member first. */
export async function lockPurchaseRow(tx, store, transactionId, id = newId()) {
  await tx.db
    .insertInto('purchases')
    .values({ id, store, transactionId, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.columns(['store', 'transactionId']).doNothing())
    .execute();
  const query = selectPurchase(tx, store, transactionId);
  return tx.dialect.lock(query, 'purchases').executeTakeFirstOrThrow();
}

export function updatePurchaseRow(ctx, id, changes) {
  return ctx.db
    .updateTable('purchases')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
