import { spawn } from 'node:child_process';
import { ROOT } from './dependencies.js';

/** A suite's output is printed whole when it ends, so that two never interleave. */
function runSuite({ name, command }) {
  console.log(`Started: ${name}`);
  const startedAt = Date.now();
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  child.stdout.on('data', (chunk) => output.push(chunk));
  child.stderr.on('data', (chunk) => output.push(chunk));

  return new Promise((resolve) => {
    child.on('close', (status) => {
      console.log(`\n── ${name} ──\n${Buffer.concat(output)}`);
      resolve({ name, passed: status === 0, seconds: Math.round((Date.now() - startedAt) / 1000) });
    });
  });
}

/**
 * Runs the lanes side by side. Each is a list of `{ name, command }` from which it takes the next
 * suite, so two lanes that are given the same list share its work.
 */
export async function runLanes(lanes) {
  const results = [];
  async function runLane(waiting) {
    while (waiting.length > 0) results.push(await runSuite(waiting.shift()));
  }
  await Promise.all(lanes.map(runLane));

  for (const { name, passed, seconds } of results) {
    console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  }
  process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
}
