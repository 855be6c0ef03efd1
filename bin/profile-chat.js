#!/usr/bin/env node
import { program } from 'commander';
import { listen, openApp } from '../server/app.js';
import { describeAccounts } from '../server/demo/accounts.js';
import { seedDemo } from '../server/demo/seed.js';
import { addProductCommand } from '../server/operator/productCommand.js';
import { WEB_APP_PATH, servesWebApp } from '../server/pages/webApp.js';
import { readConfig } from '../server/platform/config.js';
import { OperatorError } from '../server/platform/errors.js';

async function serveUntilStopped(ctx) {
  const server = await listen(ctx);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
  return server.url;
}

program
  .name('profile-chat')
  .description('The Profile Chat server. Settings come from the environment.');

program
  .command('demo')
  .description('start the server with the local stand-ins and sample members')
  .action(async () => {
    const ctx = await openApp(readConfig('demo', process.env));
    await seedDemo(ctx);
    const url = await serveUntilStopped(ctx);
    console.log(`${await describeAccounts(ctx)}\n`);
    console.log(`Profile Chat demo: ${url}${servesWebApp(ctx) ? WEB_APP_PATH : ''}`);
  });

program
  .command('serve')
  .description('start the production server')
  .action(async () => {
    const ctx = await openApp(readConfig('production', process.env));
    ctx.log.info({ url: await serveUntilStopped(ctx) }, 'listening');
  });

addProductCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
