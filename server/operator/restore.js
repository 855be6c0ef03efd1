import { closeApp, openApp } from '../app.js';
import { updateInstallation } from '../journal/journals.js';
import { markStore } from '../photos/mark.js';
import { refuseNewerRelease } from '../platform/database/migrator.js';
import { readManifest } from './backupFolder.js';
import { loadBackup } from './loadBackup.js';

/** Loads a backup into an empty place. */
export async function restore(config, log, folder) {
  const manifest = await readManifest(folder);
  refuseNewerRelease('backup', [manifest.migration]);
  await loadBackup(config, log, folder, manifest);
  const ctx = await openApp(config);
  try {
    await markStore(ctx);
    await updateInstallation(ctx, { restoringFrom: null });
    return manifest;
  } finally {
    await closeApp(ctx);
  }
}
