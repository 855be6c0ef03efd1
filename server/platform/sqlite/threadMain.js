import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';
import { openConnection } from './connection.js';

const { database, run } = openConnection(workerData.file);

/** Runs the statements until one fails, and gives the last one's result. */
function perform({ statements, inTransaction, isLast }) {
  try {
    const result = statements.map(run).at(-1);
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
