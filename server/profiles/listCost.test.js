import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { seedActivity } from '../../bench/seed/activity.js';
import { seedMembers } from '../../bench/seed/members.js';
import { idOf } from '../../bench/seed/numbering.js';
import { PAGE_SIZE } from '../../contract/limits.js';
import { listPosts } from '../board/posts.js';
import { findMember } from '../members/members.js';
import { onPostgres } from '../testing/index.js';
import { serverForTest } from '../testing/suite.js';
import { listCards } from './browsing.js';

const MEMBERS = 4000;

async function blockLookUps(tx) {
  const { rows } = await sql`select seq_scan + idx_scan as count
    from pg_stat_xact_user_tables where relname = 'blocks'`.execute(tx.db);
  return rows[0].count;
}

// Each member who is tested for visibility costs two look-ups, one for a block in each direction.
test('a page on PostgreSQL tests only a page of members', { skip: !onPostgres }, async (t) => {
  const { ctx } = await serverForTest(t);
  await seedMembers(ctx, MEMBERS);
  await seedActivity(ctx, MEMBERS, 0);
  await sql`analyze`.execute(ctx.db);
  const viewer = await findMember(ctx, idOf('member', 0));

  const filters = [
    {},
    { gender: 'male' },
    { region: 'KR-11' },
    { region: 'KR-11', gender: 'male' },
  ];
  const lists = [
    ...filters.map((filter) => (tx) => listCards(tx, viewer, filter)),
    (tx) => listPosts(tx, viewer),
  ];
  for (const list of lists) {
    await ctx.transaction(async (tx) => {
      const before = await blockLookUps(tx);
      assert.equal((await list(tx)).items.length, PAGE_SIZE);
      assert.equal((await blockLookUps(tx)) - before, 2 * (PAGE_SIZE + 1));
    });
  }
});
