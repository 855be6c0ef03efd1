import { index, startsAt } from '../columns.js';

export async function up(db, text) {
  await db.schema.alterTable('deviceTokens').addColumn('language', text, startsAt('ko')).execute();
  await index(db, 'purchases', 'purchasesByMember', ['memberId', 'createdAt']).execute();
  // The room search compares nicknames outside the database.
  await db.schema.alterTable('members').dropColumn('nicknameKey').execute();
}
