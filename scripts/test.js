// `npm test`: sets up what is missing, then runs these suites, two at a time.
import { availableParallelism } from 'node:os';
import { installBrowser } from './browser.js';
import { installDependencies } from './dependencies.js';
import { runLanes } from './suites.js';

const LANES = 2;
const workers = Math.max(1, Math.floor(availableParallelism() / LANES));

/** The slowest comes first, so that the others fill the time beside it. */
const SUITES = [
  { name: 'browser', command: 'npm run -s test:browser' },
  { name: 'server', command: 'npm run -s test:server' },
  { name: 'android', command: `npm run -s test:app -- --selectProjects android -w ${workers}` },
  { name: 'lint', command: 'npm run -s lint' },
];

installDependencies();
installBrowser();
await runLanes(Array.from({ length: LANES }, () => SUITES));
