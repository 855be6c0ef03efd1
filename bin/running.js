import { closeApp, listen, openApp } from '../server/app.js';
import { readConfig } from '../server/platform/config.js';
import { createLog } from '../server/platform/log.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Serves an opened app until a signal asks for a clean stop, and gives its address. */
export async function serveUntilStopped(ctx) {
  const server = await listen(ctx);
  let stopping;
  // npm passes Ctrl-C on, so one request to stop can arrive twice.
  const stop = () => (stopping ??= server.stop().then(() => ctx.log.info('stopped')));
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  return server.url;
}

/** Runs `work(ctx)` on the data of a server, running or not, and prints the text that it gives. */
export async function runOnData(work) {
  const ctx = await openApp(readConfig(null, process.env));
  try {
    console.log(await work(ctx));
  } finally {
    await closeApp(ctx);
  }
}

/** For `tool(config, log, folder)`, which opens the database in a way of its own. */
export function runOnFolder(tool, folder) {
  const config = readConfig(null, process.env);
  return tool(config, createLog(config), folder);
}
