import { backUp } from '../operator/backup.js';
import { restore } from '../operator/restore.js';
import { readConfig } from '../platform/config.js';
import { createLog } from '../platform/log.js';
import { folderFor, serverFor, storageFor } from './operating.js';

// The commands' work inside the test's own process, which saves starting one for each.

function runTool(tool, env, ...args) {
  const config = readConfig(null, { ...env, LOG_LEVEL: 'silent' });
  return tool(config, createLog(config), ...args);
}

/** Gives the backup's folder. */
export async function backUpFor(t, env) {
  const folder = await folderFor(t);
  await runTool(backUp, env, folder);
  return folder;
}

export const restoreInto = (env, folder, options) => runTool(restore, env, folder, options);

/** Restores into empty storage, and gives a server on it with what `restore` gave as `outcome`. */
export async function restoredServerFor(t, folder, options) {
  const env = await storageFor(t);
  const outcome = await restoreInto(env, folder, options);
  return Object.assign(await serverFor(t, { env }), { outcome });
}
