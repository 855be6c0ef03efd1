// Installs the package outside the checkout, from `npm pack` and from the last commit's git URL,
// and tries both. Each install compiles SQLite's driver unless a prebuilt one can be downloaded.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createClient, join, startServerProcess, succeed } from '../server/testing/index.js';
import { assertCleanCheck } from '../server/testing/operating.js';
import { ROOT } from './dependencies.js';

const APP_TOOLCHAIN = /^(expo|@expo|react|metro|jest|eslint)/;

const project = mkdtempSync(path.join(os.tmpdir(), 'profile-chat-package-'));
const modules = path.join(project, 'node_modules');
const program = [path.join(modules, '.bin', 'profile-chat')];
const newDataDir = () => ({ DATA_DIR: mkdtempSync(path.join(project, 'data-')) });

function npm(cwd, ...args) {
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd,
    stdio: 'inherit',
  });
}

function pack() {
  npm(ROOT, 'pack', '--pack-destination', project);
  const tarball = readdirSync(project).find((name) => name.endsWith('.tgz'));
  return path.join(project, tarball);
}

function install(source) {
  // The second install keeps the first one's dependencies, which saves compiling them again.
  rmSync(path.join(modules, 'profile-chat'), { recursive: true, force: true });
  npm(project, 'install', source);
  assert.deepEqual(
    readdirSync(modules).filter((name) => APP_TOOLCHAIN.test(name)),
    [],
  );
  assert.ok(!existsSync(path.join(modules, 'profile-chat', 'mobile')));
}

async function tryDemo() {
  const env = newDataDir();
  const server = await startServerProcess(env, { command: 'demo', program });
  const visitor = createClient(server.url);
  const [, bundle] = String(await visitor.read('/app/')).match(/<script src="([^"]+)"/);
  assert.match((await visitor.get(bundle)).headers.get('content-type'), /javascript/);

  const credentials = { email: 'member@example.com', password: 'demo-password' };
  const { token, me } = await succeed(visitor.post('/auth/sign-in', credentials));
  const stranger = await join(server.url);
  const socket = await stranger.connect();
  const first = await succeed(createClient(server.url, token).sendFirst(stranger));
  assert.deepEqual([first.charged, first.balance], [50, me.pointBalance - 50]);
  assert.equal((await socket.next('message.new')).message.id, first.message.id);
  assert.equal((await socket.say(first.room.id, 'Hello to you')).seq, 2);

  assert.equal(await server.stop(), 0);
  await assertCleanCheck(env, { program });
}

async function tryProduction() {
  const server = await startServerProcess(newDataDir(), { command: 'serve', program });
  const member = await join(server.url);
  assert.equal((await member.read('/about')).mode, 'production');
  assert.deepEqual((await member.read('/profiles')).items, []);
  assert.equal((await member.get('/app/')).status, 404);
  assert.equal(await server.stop(), 0);
}

try {
  writeFileSync(path.join(project, 'package.json'), '{ "private": true }\n');
  for (const source of [pack(), `git+${pathToFileURL(ROOT)}`]) {
    install(source);
    await tryDemo();
    await tryProduction();
    console.log(`The package works from ${source}`);
  }
} finally {
  rmSync(project, { recursive: true, force: true });
}
