import { findRow, selectRows, updateRow } from '../platform/database/rows.js';
import { newId } from '../platform/ids.js';

export function findPurchaseRow(ctx, store, transactionId) {
  return findRow(ctx, 'purchases', { store, transactionId });
}

/** Locks the transaction's one row, making it if need be. Lock its member first. */
export async function lockPurchaseRow(tx, store, transactionId, id = newId()) {
  await tx.db
    .insertInto('purchases')
    .values({ id, store, transactionId, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.columns(['store', 'transactionId']).doNothing())
    .execute();
  const query = selectRows(tx, 'purchases', { store, transactionId });
  return tx.dialect.lock(query, 'purchases').executeTakeFirstOrThrow();
}

export function updatePurchaseRow(ctx, id, changes) {
  return updateRow(ctx, 'purchases', { id }, changes);
}
