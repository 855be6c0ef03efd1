import { index, key, required } from '../columns.js';

export async function up(db, text) {
  const installation = db.schema.alterTable('installation');
  // Where the photo store was last marked, and where the journal is being written.
  await installation.addColumn('photoPlace', text).execute();
  await installation.addColumn('journalPlace', text).execute();
  await installation.addColumn('journalName', text).execute();
  // The time of a backup that has been loaded, until its journal has been replayed.
  await installation.addColumn('restoringFrom', text).execute();

  // A row expires unless its backup renews it, so one that is killed holds nothing up for long.
  await db.schema
    .createTable('runningBackups')
    .addColumn('id', text, key)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'runningBackups', 'runningBackupsByExpiry', ['expiresAt']).execute();

  // Entries that are committed but not yet in the journal.
  await db.schema
    .createTable('journalQueue')
    .addColumn('id', text, key)
    .addColumn('entry', text, required)
    .execute();

  // The time of the latest entry about each member that this database includes.
  await db.schema
    .createTable('journalPositions')
    .addColumn('subjectId', text, key)
    .addColumn('at', 'bigint', required)
    .execute();
}
