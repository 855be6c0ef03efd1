export async function up(db, text) {
  const members = db.schema.alterTable('members');
  // When the member's break began; null while they are not on one.
  await members.addColumn('pausedAt', 'bigint').execute();
  // The reason of the report that led to the suspension.
  await members.addColumn('suspensionReason', text).execute();
}
