// Writes this release's stored data to server/testing/fixtures/VERSION: a backup, and a journal of
// what came after it. Every later release must still open it, so a released one is never made again.
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { findJournal } from '../server/journal/journals.js';
import { updateInstallation } from '../server/platform/database/installation.js';
import { buildFixtureData, changeAfterBackup } from '../server/testing/fixtureData.js';
import { startTestServer } from '../server/testing/index.js';
import { operate } from '../server/testing/operating.js';
import { ROOT } from './dependencies.js';

const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
const folder = path.join(ROOT, 'server/testing/fixtures', version);

const server = await startTestServer();
try {
  const community = await buildFixtureData(server);
  // Otherwise the backup would name this machine's folders.
  await updateInstallation(server.ctx, { photoPlace: 'photos', journalPlace: 'journal' });
  rmSync(folder, { recursive: true, force: true });
  console.log(await operate(['backup', folder], server.settings));

  await changeAfterBackup(server, community);
  const { store } = await findJournal(server.ctx);
  cpSync(store.place, path.join(folder, 'journal'), { recursive: true });
} finally {
  await server.stop();
}
