import { index, key, required, startsAt } from '../columns.js';

// A session keeps its id while a device key trades in one token for the next.
async function addDeviceKeys(db, text) {
  const sessions = db.schema.alterTable('sessions');
  await sessions.addColumn('tokenHash', text).execute();
  await sessions.addColumn('tokenExpiresAt', 'bigint').execute();
  await sessions.addColumn('deviceKeyHash', text).execute();
  await db
    .updateTable('sessions')
    .set(({ ref }) => ({ tokenHash: ref('id'), tokenExpiresAt: ref('expiresAt') }))
    .execute();
  await index(db, 'sessions', 'sessionsByToken', ['tokenHash']).unique().execute();
  await index(db, 'sessions', 'sessionsByDeviceKey', ['deviceKeyHash']).unique().execute();
}

async function addMailedCodes(db, text) {
  const members = db.schema.alterTable('members');
  await members.addColumn('emailConfirmedAt', 'bigint').execute();
  // The address that the member last asked to move to, until its code is entered.
  await members.addColumn('pendingEmail', text).execute();

  await db.schema
    .createTable('mailedCodes')
    .addColumn('id', text, key)
    .addColumn('memberId', text, (column) => column.references('members.id'))
    .addColumn('codeHash', text, required)
    .addColumn('wrongTries', 'integer', startsAt(0))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'mailedCodes', 'mailedCodesByMember', ['memberId']).execute();
  await index(db, 'mailedCodes', 'mailedCodesByExpiry', ['expiresAt']).execute();
}

export async function up(db, text) {
  await addDeviceKeys(db, text);
  await addMailedCodes(db, text);
}
