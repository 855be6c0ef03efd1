// Other people's servers, which stand in front of ours or of its database.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { accepts, freePort } from '../../bench/support/processes.js';
import { afterTest } from '../../server/testing/operating.js';
import { until } from './load.js';

const FINDER = path.join(import.meta.dirname, '../../scripts/debian-program');
const foundPrograms = new Map();

/** Runs a program in a folder of its own. `configure(port, folder)` gives its files and arguments. */
export async function startProgram(t, name, configure) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), `${name}-`));
  // As root, these programs hand their work to another user.
  await fs.chmod(folder, 0o755);
  const port = await freePort();
  const { files, args } = configure(port, folder);
  for (const [file, text] of Object.entries(files))
    await fs.writeFile(path.join(folder, file), text);

  // A first download takes seconds, in which the other tests' lossy paths must keep forwarding.
  if (!foundPrograms.has(name)) foundPrograms.set(name, promisify(execFile)(FINDER, [name]));
  const program = (await foundPrograms.get(name)).stdout.trim();
  const child = spawn(program, args, { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] });
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  const exited = once(child, 'exit');
  afterTest(t, async () => {
    child.kill();
    await exited;
    await fs.rm(folder, { recursive: true });
  });
  await until(() => {
    assert.equal(child.exitCode, null, `${name} did not start:\n${complaints}`);
    return accepts(port);
  });
  return { port, folder };
}

/** A path to `port` that can go silent. What was open then stays silent, as behind a firewall. */
export async function startLossyPath(t, port) {
  const sockets = new Set();
  const lost = new Set();
  let isSilent = false;

  function forward(from, to) {
    sockets.add(from);
    if (isSilent) lost.add(from);
    from.on('data', (bytes) => lost.has(from) || to.write(bytes));
    from.on('end', () => lost.has(from) || to.end());
    from.on('error', () => {});
  }
  const relay = net.createServer({ allowHalfOpen: true }, (near) => {
    const far = net.connect({ host: '127.0.0.1', port, allowHalfOpen: true });
    forward(near, far);
    forward(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  afterTest(t, () => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  });

  return {
    port: relay.address().port,
    goSilent() {
      isSilent = true;
      sockets.forEach((socket) => lost.add(socket));
    },
    comeBack() {
      isSilent = false;
    },
  };
}
