import { index, key, member, required, startsAt } from '../columns.js';

async function createReports(db, text) {
  // The subject made the target. The nickname, age bands and text are copies from that moment.
  await db.schema
    .createTable('reports')
    .addColumn('id', text, key)
    .addColumn('reporterId', text, member)
    .addColumn('reporterAgeBand', text, required)
    .addColumn('subjectId', text, member)
    .addColumn('subjectNickname', text)
    .addColumn('subjectAgeBand', text)
    .addColumn('targetType', text, required)
    .addColumn('targetId', text, required)
    .addColumn('reason', text, required)
    .addColumn('urgent', 'integer', required)
    .addColumn('note', text)
    .addColumn('text', text)
    .addColumn('status', text, startsAt('open'))
    .addColumn('decisionId', text)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .execute();
  await index(db, 'reports', 'oneOpenReportEach', ['targetId', 'reporterId'])
    .unique()
    .where('status', '=', 'open')
    .execute();
  await index(db, 'reports', 'dismissedReports', ['targetId', 'reporterId'])
    .where('status', '=', 'dismissed')
    .execute();
  await index(db, 'reports', 'reportsByTarget', ['targetId', 'createdAt', 'id']).execute();
  await index(db, 'reports', 'reportsByReporter', ['reporterId', 'subjectId']).execute();
  await index(db, 'reports', 'reportsBySubject', ['subjectId', 'expiresAt']).execute();
  await index(db, 'reports', 'reportsByExpiry', ['expiresAt'])
    .where('expiresAt', 'is not', null)
    .execute();

  await db.schema
    .createTable('reportMessages')
    .addColumn('reportId', text, required)
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', text, required)
    .addColumn('kind', text, required)
    .addColumn('text', text)
    .addColumn('originalPhotoId', text)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('reportMessagesKey', ['reportId', 'seq'])
    .execute();

  // `position` is null for a photo that belongs to one of the report's messages.
  await db.schema
    .createTable('reportPhotos')
    .addColumn('reportId', text, required)
    .addColumn('originalId', text, required)
    .addColumn('position', 'integer')
    .addPrimaryKeyConstraint('reportPhotosKey', ['reportId', 'originalId'])
    .execute();
  await index(db, 'reportPhotos', 'reportPhotosByOriginal', ['originalId']).execute();
}

async function createModeration(db, text) {
  await db.schema
    .createTable('reportQueue')
    .addColumn('targetId', text, key)
    .addColumn('reportId', text, required)
    .addColumn('reportCount', 'integer', required)
    .addColumn('urgent', 'integer', required)
    .addColumn('seniority', 'bigint', required)
    .execute();
  await index(db, 'reportQueue', 'queueOrder', ['urgent', 'seniority', 'reportId']).execute();

  await db.schema
    .createTable('decisions')
    .addColumn('id', text, key)
    .addColumn('moderatorId', text, member)
    .addColumn('subjectId', text, member)
    .addColumn('targetType', text, required)
    .addColumn('targetId', text, required)
    .addColumn('reportId', text, required)
    .addColumn('reportCount', 'integer', required)
    .addColumn('action', text, required)
    .addColumn('days', 'integer')
    .addColumn('hides', 'integer', required)
    .addColumn('suspendedUntil', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('undoneBy', text, (column) => column.references('members.id'))
    .addColumn('undoneAt', 'bigint')
    .execute();
  await index(db, 'decisions', 'decisionsByTime', ['createdAt', 'id']).execute();
  await index(db, 'decisions', 'decisionsByTarget', ['targetId']).execute();
  await index(db, 'decisions', 'decisionsBySubject', ['subjectId']).execute();
}

export async function up(db, text) {
  await createReports(db, text);
  await createModeration(db, text);
}
