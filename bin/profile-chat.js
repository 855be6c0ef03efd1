#!/usr/bin/env node
import { program } from 'commander';
import { openApp } from '../server/app.js';
import { describeAccounts } from '../server/demo/accounts.js';
import { seedDemo } from '../server/demo/seed.js';
import { WEB_APP_PATH, servesWebApp } from '../server/pages/webApp.js';
import { readConfig } from '../server/platform/config.js';
import { OperatorError } from '../server/platform/errors.js';
import { addDataCommands } from './dataCommands.js';
import { addMemberCommands } from './memberCommands.js';
import { addProductCommand } from './productCommand.js';
import { serveUntilStopped } from './running.js';

// Whatever this program writes is for its own user alone, wherever it lies.
process.umask(0o077);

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

addMemberCommands(program);
addProductCommand(program);
addDataCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // What the system or a database refuses has a code, and a stack would tell the operator nothing.
  if (!(error instanceof OperatorError || error.code)) throw error;
  program.error(error.message);
}
