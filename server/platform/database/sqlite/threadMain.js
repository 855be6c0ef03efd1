import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';
import { openConnection } from './connection.js';

const { database, run } = openConnection(workerData.file);
// SQLite's own waiting looks at the lock too seldom to find the gaps between a server's commits.
database.pragma('busy_timeout = 0');

const RETRY_MS = 1;
const neverWoken = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

function runOnceUnlocked(statement, deadline) {
  for (;;) {
    try {
      return run(statement);
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() >= deadline) throw error;
      Atomics.wait(neverWoken, 0, 0, RETRY_MS);
    }
  }
}

/** Runs the statements until one fails, and gives the last one's result. */
function perform({ statements, inTransaction, deadline = 0, isLast }) {
  try {
    const result = statements.map((statement) => runOnceUnlocked(statement, deadline)).at(-1);
    if (isLast) database.close();
    return { result };
  } catch ({ name, code, message }) {
    // On a full disk SQLite has already rolled back.
    if (inTransaction && database.inTransaction) database.exec('rollback');
    return { failure: { name, code, message } };
  }
}

parentPort.on('message', (job) => {
  const answers = [perform(job)];
  // With a commit's answer goes the first read of the transaction that was waiting for it. The
  // serving thread then sends that one's writes before it turns to the sockets, and both work.
  const next = receiveMessageOnPort(parentPort);
  if (next) answers.push(perform(next.message));
  parentPort.postMessage(answers);
  if (!database.open) parentPort.close();
});
