// What CI runs after `npm test`.
import { runLanes } from './suites.js';

const lane = (...names) => names.map((name) => ({ name, command: `npm run -s ${name}` }));

await runLanes([
  // Each of these builds the app, and two builds at once would share a cache of styles.
  lane('test:screens', 'check:bundles', 'check:package'),
  lane('test:faults', 'test:postgres', 'test:s3', 'test:simulation'),
]);
