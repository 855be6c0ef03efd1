// `npm test`: sets up what is missing, then runs every suite, two at a time.
import { spawn } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { installBrowser } from './browser.js';
import { installDependencies, ROOT } from './dependencies.js';

const LANES = 2;
const workers = Math.max(1, Math.floor(availableParallelism() / LANES));

/** The slowest comes first, so that the others fill the time beside it. */
const SUITES = [
  { name: 'browser', command: 'npm run -s test:browser' },
  { name: 'server', command: 'npm run -s test:server' },
  { name: 'android', command: `npm run -s test:app -- --selectProjects android -w ${workers}` },
  { name: 'ios', command: `npm run -s test:app -- --selectProjects ios -w ${workers}` },
  { name: 'lint', command: 'npm run -s lint' },
];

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

installDependencies();
installBrowser();

const waiting = [...SUITES];
const results = [];
async function runLane() {
  while (waiting.length > 0) results.push(await runSuite(waiting.shift()));
}
await Promise.all(Array.from({ length: LANES }, runLane));

for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
