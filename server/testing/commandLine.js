import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const PROGRAM = [
  process.execPath,
  path.join(import.meta.dirname, '../../bin/profile-chat.js'),
];
const SERVER_URL = /http:\/\/127\.0\.0\.1:\d+/;

// The child sees only the given settings, so a developer's own DATABASE_URL is never touched.
function launch(args, env, program = PROGRAM) {
  const [file, ...leadingArgs] = program;
  return spawn(file, [...leadingArgs, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** Runs `profile-chat ...args` to its end, and gives `{ status, stdout, stderr }`. */
export async function runCommand(args, env, { program } = {}) {
  const child = launch(args, env, program);
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const [status] = await once(child, 'close');
  return { status, ...output };
}

/**
 * Starts `profile-chat serve`, or another `command`, as a process on loopback with rate limits off,
 * and resolves once it listens. `env` holds at least the settings from `createStorage`.
 * `program` replaces `node bin/profile-chat.js`, to add flags or a wrapper.
 */
export async function startServerProcess(env, { command = 'serve', program } = {}) {
  const child = launch([command], { PORT: '0', RATE_LIMITS: 'off', ...env }, program);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'close').then(([status, signal]) => {
    process.off('exit', killChild);
    return status ?? signal;
  });

  const lines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        if (SERVER_URL.test(line)) resolve(line.match(SERVER_URL)[0]);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${lines.join('\n')}`)), reject);
  });

  function end(signal) {
    child.kill(signal);
    return exited;
  }

  return {
    url,
    pid: child.pid,
    /** All that it has printed. */
    lines,
    /** Resolves with the exit status, or the name of the signal that ended it. */
    exited,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}
