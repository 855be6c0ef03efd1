import fs from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHECKPOINT_PAGES } from './connection.js';
import { startThread } from './thread.js';

const LOOK_EVERY_MS = 100;
// The second pass takes what was committed during the first.
const PASSES_BESIDE_THE_WRITER = 2;
const CHECKPOINT = { statements: [{ sql: 'pragma wal_checkpoint(passive)' }] };

/**
 * Copies the write-ahead log into the database on a third thread, while commits go on. The writer
 * stops only for the last few pages, which lets it begin the log again.
 */
export async function startCheckpoints({ file, reader, writer, log }) {
  const stopping = new AbortController();
  // Opened now, since sockets may have taken every file descriptor by the first checkpoint.
  const handle = await fs.open(file, 'r+');
  const copier = startThread(file);
  await copier.perform(CHECKPOINT);

  function isDue() {
    const [pages] = reader.run({ sql: 'pragma wal_checkpoint(noop)' }).rows;
    return pages.log >= CHECKPOINT_PAGES && pages.checkpointed < pages.log;
  }

  async function checkpoint() {
    for (let pass = 0; pass < PASSES_BESIDE_THE_WRITER; pass += 1) {
      await copier.perform(CHECKPOINT);
      // SQLite syncs only in the pass that catches up, which would leave it all to the writer.
      await handle.datasync();
    }
    const endTurn = await writer.takeTurn();
    await writer.perform(CHECKPOINT).finally(endTurn);
  }

  async function watch() {
    const { signal } = stopping;
    let isFailing = false;
    while (await sleep(LOOK_EVERY_MS, true, { signal, ref: false }).catch(() => false)) {
      try {
        if (isDue()) await checkpoint();
        isFailing = false;
      } catch (error) {
        if (!isFailing) log.warn({ err: error }, 'a checkpoint failed and will run again');
        isFailing = true;
      }
    }
  }

  const watching = watch();
  return {
    async stop() {
      stopping.abort();
      await watching;
      await copier.close();
    },
    closeFile: () => handle.close(),
  };
}
