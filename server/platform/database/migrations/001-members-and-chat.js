import { sql } from 'kysely';
import { index, key, member, required, startsAt } from '../columns.js';

async function createAccounts(db, text) {
  await db.schema
    .createTable('installation')
    .addColumn('id', 'integer', key)
    .addColumn('mode', text, required)
    .addColumn('secret', text, required)
    .execute();

  // A deleted member's row stays, emptied, so that messages and the ledger can refer to it.
  await db.schema
    .createTable('members')
    .addColumn('id', text, key)
    .addColumn('email', text)
    .addColumn('emailKey', text, (column) => column.unique())
    .addColumn('passwordHash', text)
    .addColumn('role', text, startsAt('member'))
    .addColumn('birthDate', text)
    .addColumn('ageGroup', text)
    .addColumn('nickname', text)
    .addColumn('nicknameKey', text)
    .addColumn('gender', text)
    .addColumn('regionCode', text)
    .addColumn('statusMessage', text)
    .addColumn('listedAt', 'bigint')
    .addColumn('hiddenBy', text)
    .addColumn('suspendedUntil', 'bigint', startsAt(0))
    .addColumn('readReceiptsOn', 'integer', startsAt(1))
    .addColumn('pushOn', 'integer', startsAt(1))
    .addColumn('pointBalance', 'bigint', startsAt(0))
    .addColumn('purchaseAccountId', text, (column) => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .addColumn('roomToGrow', text)
    .addCheckConstraint('balanceIsNotNegative', sql`"pointBalance" >= 0`)
    .execute();
  const gridFilters = {
    grid: [],
    gridByRegion: ['regionCode'],
    gridByGender: ['gender'],
    gridByRegionAndGender: ['regionCode', 'gender'],
  };
  for (const [name, filters] of Object.entries(gridFilters)) {
    await index(db, 'members', name, ['ageGroup', ...filters, 'listedAt', 'id'])
      .where('listedAt', 'is not', null)
      .execute();
  }
  await index(db, 'members', 'teensByBirthDate', ['ageGroup', 'birthDate'])
    .where('ageGroup', '=', 'teen')
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', text, key)
    .addColumn('memberId', text, member)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'sessions', 'sessionsByMember', ['memberId']).execute();
  await index(db, 'sessions', 'sessionsByExpiry', ['expiresAt']).execute();

  await db.schema
    .createTable('attempts')
    .addColumn('id', text, key)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'attempts', 'attemptsByExpiry', ['expiresAt']).execute();

  await db.schema
    .createTable('heldEmails')
    .addColumn('id', text, key)
    .addColumn('memberId', text, (column) => member(column).unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'heldEmails', 'heldEmailsByExpiry', ['expiresAt']).execute();

  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', text, member)
    .addColumn('blockedId', text, member)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocksKey', ['blockerId', 'blockedId'])
    .execute();
  await index(db, 'blocks', 'blocksByTime', ['blockerId', 'createdAt', 'blockedId']).execute();

  await db.schema
    .createTable('deviceTokens')
    .addColumn('token', text, key)
    .addColumn('memberId', text, member)
    .addColumn('sessionId', text, (column) =>
      column.notNull().unique().references('sessions.id').onDelete('cascade'),
    )
    .addColumn('platform', text, required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await index(db, 'deviceTokens', 'deviceTokensByMember', ['memberId']).execute();

  await db.schema.createTable('purges').addColumn('memberId', text, key).execute();
}

async function createContent(db, text) {
  await db.schema
    .createTable('photos')
    .addColumn('id', text, key)
    .addColumn('ownerId', text, (column) => column.references('members.id'))
    .addColumn('context', text, required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('attachedTo', text)
    .addColumn('position', 'integer', startsAt(0))
    .addColumn('hidden', 'integer', startsAt(0))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'photos', 'photosByOwner', ['ownerId']).execute();
  await index(db, 'photos', 'photosByAttachment', ['attachedTo', 'createdAt']).execute();

  await db.schema
    .createTable('fileRemovals')
    .addColumn('photoId', text, key)
    .addColumn('dueAt', 'bigint', required)
    .execute();
  await index(db, 'fileRemovals', 'fileRemovalsByTime', ['dueAt']).execute();

  await db.schema
    .createTable('ledger')
    .addColumn('id', text, key)
    .addColumn('memberId', text, member)
    .addColumn('position', 'integer', required)
    .addColumn('delta', 'bigint', required)
    .addColumn('reason', text, required)
    .addColumn('refId', text, required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'ledger', 'ledgerByMember', ['memberId', 'position', 'id']).execute();

  await db.schema
    .createTable('posts')
    .addColumn('id', text, key)
    .addColumn('authorId', text, member)
    .addColumn('clientId', text, required)
    .addColumn('ageGroup', text, required)
    .addColumn('text', text, required)
    .addColumn('hidden', 'integer', startsAt(0))
    .addColumn('deleted', 'integer', startsAt(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('onePostPerClientId', ['authorId', 'clientId'])
    .execute();
  await index(db, 'posts', 'feed', ['ageGroup', 'createdAt', 'id']).execute();
}

async function createChat(db, text) {
  // What decides whether a room takes messages is on its row, so locking the row settles it.
  await db.schema
    .createTable('rooms')
    .addColumn('id', text, key)
    .addColumn('memberA', text, member)
    .addColumn('memberB', text, member)
    .addColumn('originType', text, required)
    .addColumn('originPostId', text)
    .addColumn('lastSeq', 'integer', startsAt(0))
    .addColumn('revision', 'integer', startsAt(0))
    .addColumn('blockedByA', 'integer', startsAt(0))
    .addColumn('blockedByB', 'integer', startsAt(0))
    .addColumn('closed', 'integer', startsAt(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneRoomPerPair', ['memberA', 'memberB'])
    .addCheckConstraint('pairIsSorted', sql`"memberA" < "memberB"`)
    .execute();

  // One member's view of a room. `placement` is 'listed', or why it is not: 'left' or 'blocked'.
  await db.schema
    .createTable('roomMembers')
    .addColumn('memberId', text, required)
    .addColumn('roomId', text, required)
    .addColumn('partnerId', text, required)
    .addColumn('favorite', 'integer', startsAt(0))
    .addColumn('placement', text, startsAt('listed'))
    .addColumn('lastSeq', 'integer', startsAt(0))
    .addColumn('lastMessageAt', 'bigint', required)
    .addColumn('lastReadSeq', 'integer', startsAt(0))
    .addColumn('sharedReadSeq', 'integer')
    .addColumn('unreadCount', 'integer', startsAt(0))
    .addPrimaryKeyConstraint('roomMembersKey', ['memberId', 'roomId'])
    .execute();
  // Partial, so that a look-up of one room cannot be planned as a walk through all of a member's.
  await index(db, 'roomMembers', 'roomList', ['memberId', 'favorite', 'lastMessageAt', 'roomId'])
    .where('placement', '=', 'listed')
    .execute();
  await index(db, 'roomMembers', 'unreadRooms', ['memberId', 'unreadCount'])
    .where('unreadCount', '>', 0)
    .execute();

  // No foreign keys here or above: they would be checked on every message.
  await db.schema
    .createTable('messages')
    .addColumn('id', text, key)
    .addColumn('roomId', text, required)
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', text, required)
    .addColumn('clientId', text, required)
    .addColumn('kind', text, required)
    .addColumn('text', text)
    .addColumn('hidden', 'integer', startsAt(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneMessagePerSeq', ['roomId', 'seq'])
    .addUniqueConstraint('oneMessagePerClientId', ['senderId', 'clientId'])
    .execute();
}

export async function up(db, text) {
  await createAccounts(db, text);
  await createContent(db, text);
  await createChat(db, text);
}
