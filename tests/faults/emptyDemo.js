import { serveUntilStopped } from '../../bin/running.js';
import { openApp } from '../../server/app.js';
import { readConfig } from '../../server/platform/config.js';

// A program: the demo, which takes local receipts, without the seconds that its samples take to draw.
console.log(await serveUntilStopped(await openApp(readConfig('demo', process.env))));
