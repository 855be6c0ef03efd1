import { AsyncLocalStorage } from 'node:async_hooks';

const scopes = new AsyncLocalStorage();
let openScopes = 0;

/** Runs `work`, and lets `refuseInsideTransaction` tell its calls from everybody else's. */
export async function inTransactionScope(work) {
  const scope = { isOpen: true };
  openScopes += 1;
  try {
    return await scopes.run(scope, work);
  } finally {
    scope.isOpen = false;
    openScopes -= 1;
    // Tracking slows every promise in the process, so it is on only while it is needed.
    if (openScopes === 0) scopes.disable();
  }
}

/** Such a write would wait for its own transaction on SQLite, and escape it on PostgreSQL. */
export function refuseInsideTransaction() {
  if (scopes.getStore()?.isOpen) {
    throw new Error('Inside a transaction, reach the database through its `tx`, not `ctx`.');
  }
}
