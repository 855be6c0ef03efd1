import { describeMember } from '../server/operator/memberRecord.js';
import { grantPointsByEmail, resetPassword, setRole } from '../server/operator/memberTools.js';
import { runOnData } from './running.js';

export function addMemberCommands(program) {
  program
    .command('member')
    .description('look an account up')
    .command('show <email>')
    .description("print this account's state, ledger, purchases, decisions and reports")
    .action((email) => runOnData((ctx) => describeMember(ctx, email)));

  const moderator = program.command('moderator').description("give or take a moderator's role");
  moderator
    .command('add <email>')
    .description('make this account a moderator; refused for a teenager')
    .action((email) => runOnData((ctx) => setRole(ctx, email, 'moderator')));
  moderator
    .command('remove <email>')
    .description('make this account an ordinary member')
    .action((email) => runOnData((ctx) => setRole(ctx, email, 'member')));

  program
    .command('points')
    .description('grant points')
    .command('grant <email> <points>')
    .description("add points to this account's balance, with a ledger entry")
    .action((email, points) => runOnData((ctx) => grantPointsByEmail(ctx, email, points)));

  program
    .command('password')
    .description('reset a password')
    .command('reset <email>')
    .description('print a new random password and end all sessions')
    .action((email) => runOnData((ctx) => resetPassword(ctx, email)));
}
