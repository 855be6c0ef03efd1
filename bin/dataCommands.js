import { Argument, Option } from 'commander';
import { beginJournal, findJournal } from '../server/journal/journals.js';
import { WITHOUT_JOURNAL } from '../server/journal/reading.js';
import { backUp } from '../server/operator/backup.js';
import { findFaults } from '../server/operator/check.js';
import { restore } from '../server/operator/restore.js';
import { markStore } from '../server/photos/mark.js';
import { photoStore } from '../server/photos/store.js';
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

function describePurchase({ memberId, store, transactionId, storeSku, points, refundedShare }) {
  const refund = refundedShare > 0 ? ', refunded' : '';
  return `  ${store} ${transactionId}: ${storeSku}, ${points} points${refund}, member ${memberId}`;
}

function* describeRestore({ manifest, journal, replayed, purchasesWithoutMember }) {
  yield `Restored ${describeContents(manifest)}, as of ${manifest.madeAt}.`;
  if (journal.places.length === 0) yield `No journal was replayed, so ${WITHOUT_JOURNAL}.`;
  else yield `Replayed ${replayed} later changes from the journal at ${journal.places.join(', ')}.`;
  if (journal.startsLate) yield 'That journal began after the backup. What came between is undone.';
  for (const place of journal.leftOut) yield `Left out the later journal at ${place}.`;
  for (const file of journal.damagedFiles) yield `Skipped a line that cannot be read in ${file}.`;
  if (purchasesWithoutMember.length === 0) return;
  yield `Purchases whose member is not in the backup: ${purchasesWithoutMember.length}`;
  yield* purchasesWithoutMember.map(describePurchase);
}

/** For a volume that is lost for good, which the server would otherwise wait for. */
const ADOPTIONS = {
  async photos(ctx) {
    await markStore(ctx);
    return `${photoStore(ctx).place} is this database's photo store.`;
  },
  async journal(ctx) {
    const { store, isThere } = await findJournal(ctx);
    if (isThere) return `The journal is at ${store.place} already.`;
    return `Began a journal at ${await beginJournal(ctx)}. Take a backup: older ones lack theirs.`;
  },
};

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
          'Check DATA_DIR and the S3_ settings, and run "profile-chat check".',
      );
    });

  program
    .command('restore <folder>')
    .description('load a backup into an empty place, and replay the journal of what came after it')
    .option(
      '--journal <place>',
      'a folder or s3://BUCKET/FOLDER, if the journal has moved; may be given several times',
      (place, earlier = []) => [...earlier, place],
    )
    .addOption(
      new Option('--without-journal', 'undo everything that came after the backup').conflicts(
        'journal',
      ),
    )
    .action(async (folder, options) => {
      const restored = await runOnFolder((...args) => restore(...args, options), folder);
      for (const line of describeRestore(restored)) console.log(line);
    });

  program
    .command('adopt')
    .description('carry on with an empty photo store or journal, when the old one is lost for good')
    .addArgument(new Argument('<what>').choices(Object.keys(ADOPTIONS)))
    .action((what) => runOnData(ADOPTIONS[what]));

  program
    .command('check')
    .description(
      'audit points, rooms, photos, deletions and the journal, changing nothing; exits 1 on a fault',
    )
    .action(() => runOnData(check));
}
