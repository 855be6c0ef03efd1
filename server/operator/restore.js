import { closeApp, openApp } from '../app.js';
import { beginJournal } from '../journal/journals.js';
import { readJournal } from '../journal/reading.js';
import { replay } from '../journal/replay.js';
import { markStore } from '../photos/mark.js';
import { updateInstallation } from '../platform/database/installation.js';
import { refuseNewerRelease } from '../platform/database/migrator.js';
import { damaged, readManifest, readRows } from './backupFolder.js';
import { loadBackup } from './loadBackup.js';

const NO_JOURNAL = { entries: [], places: [], leftOut: [], damagedFiles: [], startsLate: false };

async function readInstallationRow(folder) {
  for await (const row of readRows(folder, 'installation')) return row;
  throw damaged('installation has no row');
}

/** No server starts on the loaded data until the last step, and each step is safe to repeat. */
async function bringUpToDate(config, entries) {
  const ctx = await openApp(config);
  try {
    await markStore(ctx);
    const outcome = await replay(ctx, entries);
    // One of its own, so that what was not replayed now is not replayed onto a later backup.
    await beginJournal(ctx);
    await updateInstallation(ctx, { restoringFrom: null });
    return outcome;
  } finally {
    await closeApp(ctx);
  }
}

/** Loads a backup into an empty place, and replays what the journal says came after it. */
export async function restore(config, log, folder, { journal: places, withoutJournal } = {}) {
  const manifest = await readManifest(folder);
  refuseNewerRelease('backup', [manifest.migration]);
  const backup = { ...manifest, installation: await readInstallationRow(folder) };
  const { entries, ...journal } = withoutJournal
    ? NO_JOURNAL
    : await readJournal(config, backup, places);

  await loadBackup(config, log, folder, manifest);
  return { manifest, journal, ...(await bringUpToDate(config, entries)) };
}
