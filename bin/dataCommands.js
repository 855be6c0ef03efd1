import { backUp } from '../server/operator/backup.js';
import { findFaults } from '../server/operator/check.js';
import { restore } from '../server/operator/restore.js';
import { OperatorError } from '../server/platform/errors.js';
import { runOnData, runOnFolder } from './running.js';

const EXAMPLES_PER_FAULT = 20;

const describeContents = ({ rowCounts, photoFiles }) =>
  `${rowCounts.members} accounts, ${rowCounts.messages} messages and ${photoFiles} photo files`;

function describeFault({ fault, subjects }) {
  const examples = subjects.slice(0, EXAMPLES_PER_FAULT).map((subject) => `  ${subject}`);
  return [`${fault}: ${subjects.length}`, ...examples].join('\n');
}

async function check(ctx) {
  const faults = await findFaults(ctx);
  if (faults.length === 0) return 'No faults found.';
  process.exitCode = 1;
  return faults.map(describeFault).join('\n');
}

export function addDataCommands(program) {
  program
    .command('backup <folder>')
    .description('copy the database and photos, as of one moment, into a new folder')
    .action(async (folder) => {
      const backup = await runOnFolder(backUp, folder);
      console.log(`Backed up ${describeContents(backup)} to ${folder}.`);
      if (backup.lostPhotos === 0) return;
      throw new OperatorError(
        `${backup.lostPhotos} photos have no files and are not in the backup. ` +
          'Check DATA_DIR, and run "profile-chat check".',
      );
    });

  program
    .command('restore <folder>')
    .description('load a backup into an empty DATA_DIR and database')
    .action(async (folder) => {
      const backup = await runOnFolder(restore, folder);
      console.log(`Restored ${describeContents(backup)}, as of ${backup.madeAt}.`);
    });

  program
    .command('check')
    .description('audit balances, rooms and photo files; exits 1 on a fault')
    .action(() => runOnData(check));
}
