import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runCommand } from './commandLine.js';
import { startTestServer } from './server.js';
import { createStorage } from './storage.js';

const cleanUpsOfTest = new WeakMap();

/** Like `t.after`, but in reverse order, so that a server ends before its storage goes. */
export function afterTest(t, cleanUp) {
  if (!cleanUpsOfTest.has(t)) {
    cleanUpsOfTest.set(t, []);
    t.after(async () => {
      for (const each of cleanUpsOfTest.get(t).toReversed()) await each();
    });
  }
  cleanUpsOfTest.get(t).push(cleanUp);
}

export async function serverFor(t, options) {
  const server = await startTestServer(options);
  afterTest(t, server.stop);
  return server;
}

/** The settings of empty storage that lasts as long as the test. */
export async function storageFor(t, options) {
  const storage = await createStorage(options);
  afterTest(t, storage.remove);
  return storage.env;
}

export async function folderFor(t) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'profile-chat-'));
  afterTest(t, () => fs.rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a command that must succeed, and gives what it printed. */
export async function operate(args, env, options) {
  const { status, stdout, stderr } = await runCommand(args, env, options);
  assert.equal(status, 0, `"${args.join(' ')}" failed:\n${stdout}${stderr}`);
  return stdout;
}

/** Asserts that a command fails with this message and no stack, and gives all of the message. */
export async function assertCommandFails(args, env, message) {
  const { status, stderr } = await runCommand(args, env);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^\s+at /m);
  assert.equal(status, 1);
  return stderr;
}

export async function assertCleanCheck(env, options) {
  assert.equal(await operate(['check'], env, options), 'No faults found.\n');
}
