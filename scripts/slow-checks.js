// What CI runs after `npm test`.
import { runLanes } from './suites.js';

const lane = (...names) => names.map((name) => ({ name, command: `npm run -s ${name}` }));

// conda-forge's SeaweedFS is not at hand for Arm.
const canTestS3 = process.arch === 'x64';
if (!canTestS3) console.log('Skipped: test:s3, which needs an x86-64 machine');

await runLanes([
  // The app's builds share a lane, since two at once would share a cache of styles.
  lane('test:screens', 'check:bundles', 'check:package', 'test:ios'),
  lane('test:faults', 'test:postgres', 'test:simulation', ...(canTestS3 ? ['test:s3'] : [])),
]);
