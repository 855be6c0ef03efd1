import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMember } from '../../members/members.js';
import { serverForTest } from '../../testing/suite.js';
import { DAY } from '../limits.js';
import { up } from './migrations/006-activity-and-posts.js';

const dayOf = (date) => Date.parse(date) / DAY;

test('stored members get their activity, and posts written as a teenager are marked', async (t) => {
  const server = await serverForTest(t);
  const { db, dialect } = server.ctx;
  server.clock.set('2030-06-20T03:00:00Z');
  const [author, sender, signedIn, idle] = await server.members(4, { points: 50 });
  server.clock.set('2030-06-30T14:59:00Z');
  const asTeen = await author.publish();
  await sender.openRoom(idle);
  server.clock.set('2030-06-30T15:00:00Z');
  const asAdult = await author.publish();
  server.clock.set('2030-07-03T03:00:00Z');
  await server.signIn(signedIn);
  await updateMember(server.ctx, author.id, { birthDate: '2011-07-01' });

  await db.schema.dropTable('memberActivity').execute();
  await db.schema.dropIndex('postsByAuthor').execute();
  await up(db, dialect.textType);

  const days = new Map((await server.rows('memberActivity')).map(Object.values));
  assert.deepEqual(
    [author, sender, signedIn, idle].map(({ id }) => days.get(id)),
    ['2030-07-01', '2030-06-30', '2030-07-03', '2030-06-20'].map(dayOf),
  );
  const groups = new Map((await server.rows('posts')).map(({ id, ageGroup }) => [id, ageGroup]));
  assert.deepEqual([groups.get(asTeen.id), groups.get(asAdult.id)], ['outgrown', 'adult']);
});
