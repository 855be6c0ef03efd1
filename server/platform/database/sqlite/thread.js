import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * A connection on a thread of its own, so that no socket waits while it syncs the disk or waits for
 * another process's lock. `perform({ statements, inTransaction, deadline })` gives the last one's
 * result, and waits for such a lock until the deadline.
 */
export function startThread(file) {
  // Its 'error' has no listener: a server that can store nothing more must end.
  const thread = new Worker(new URL('threadMain.js', import.meta.url), {
    workerData: { file },
    execArgv: [],
  });
  const awaited = [];
  let lastTurn = Promise.resolve();

  thread.on('message', (answers) => {
    for (const { result, failure } of answers) {
      const { resolve, reject } = awaited.shift();
      if (failure) reject(Object.assign(new Error(failure.message), failure));
      else resolve(result);
    }
  });

  function perform(job) {
    thread.postMessage(job);
    return new Promise((resolve, reject) => awaited.push({ resolve, reject }));
  }

  /** Waits for those who asked earlier, and gives the function that ends the turn. */
  function takeTurn() {
    const earlier = lastTurn;
    let endTurn;
    lastTurn = new Promise((resolve) => (endTurn = resolve));
    return earlier.then(() => endTurn);
  }

  async function close() {
    const endTurn = await takeTurn();
    await Promise.all([perform({ statements: [], isLast: true }), once(thread, 'exit')]);
    endTurn();
  }

  return { perform, takeTurn, close };
}
