import fs from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOG_PAGES } from './connection.js';
import { startThread } from './thread.js';

const LOOK_EVERY_MS = 50;
// A commit waits for whatever else the disk is syncing, so that is kept to a few pages at a time.
const PAGES_A_STEP = 200;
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

  async function takeStep() {
    const [pages] = reader.run({ sql: 'pragma wal_checkpoint(noop)' }).rows;
    if (pages.log - pages.checkpointed < PAGES_A_STEP) return;
    await copier.perform(CHECKPOINT);
    // SQLite syncs only in the pass that catches up, which would leave it all to the writer.
    await handle.datasync();
    if (pages.log < LOG_PAGES) return;
    const endTurn = await writer.takeTurn();
    await writer.perform(CHECKPOINT).finally(endTurn);
  }

  async function watch() {
    const { signal } = stopping;
    let isFailing = false;
    while (await sleep(LOOK_EVERY_MS, true, { signal, ref: false }).catch(() => false)) {
      try {
        await takeStep();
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
