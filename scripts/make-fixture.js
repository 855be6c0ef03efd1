// Writes this release's stored data to server/testing/fixtures/VERSION, as a backup.
// Every later release must still open it, so a released version's folder is never made again.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildCommunity } from '../server/testing/community.js';
import { startTestServer, succeed } from '../server/testing/index.js';
import { operate } from '../server/testing/operating.js';
import { ROOT } from './dependencies.js';

const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
const folder = path.join(ROOT, 'server/testing/fixtures', version);

const server = await startTestServer();
try {
  const { member } = await buildCommunity(server, (name) => `${name}@example.com`);

  const leaver = await server.member({ email: 'leaver@example.com', points: 60 });
  await leaver.openRoom(member, { text: 'Goodbye' });
  await server.suspend(leaver);
  await succeed(leaver.post('/me/delete', { confirmation: 'DELETE' }));
  await server.runJobs();

  rmSync(folder, { recursive: true, force: true });
  console.log(await operate(['backup', folder], server.settings));
} finally {
  await server.stop();
}
