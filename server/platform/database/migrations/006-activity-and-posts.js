import { sql } from 'kysely';
import { ageGroupOf, ageOn, dateInSeoul, latestAdultBirthDate } from '../../../../contract/age.js';
import { index, member, required } from '../columns.js';

const DAY_MS = 86_400_000;
const SEOUL_OFFSET_MS = 9 * 3_600_000;
// The sessions stored so far end this long after their sign-in.
const SESSION_LIFETIME_MS = 30 * DAY_MS;
const POSTS_AT_ONCE = 1000;

// A table of its own, so that a daily write does not copy the row that holds a member's identity.
async function addActivity(db, text) {
  await db.schema
    .createTable('memberActivity')
    .addColumn('memberId', text, (column) => member(column).primaryKey())
    .addColumn('lastDay', 'integer', required)
    .execute();
  await sql`insert into "memberActivity" ("memberId", "lastDay")
    select "memberId", (max("seenAt") + ${sql.lit(SEOUL_OFFSET_MS)}) / ${sql.lit(DAY_MS)} from (
      select id as "memberId", "listedAt" as "seenAt" from members
      union all select "memberId", "expiresAt" - ${sql.lit(SESSION_LIFETIME_MS)} from sessions
      union all select "senderId", "createdAt" from messages
      union all select "authorId", "createdAt" from posts
    ) as visits
    where "memberId" in (select id from members where "listedAt" is not null)
    group by "memberId"`.execute(db);
}

/** Posts had moved to the adults' board with their authors. */
async function markOutgrownPosts(db) {
  const { rows } = await sql`select min("createdAt") as "firstAt" from posts`.execute(db);
  if (rows[0].firstAt === null) return;
  const posts = await db
    .selectFrom('posts')
    .innerJoin('members', 'members.id', 'posts.authorId')
    .select(['posts.id', 'posts.createdAt', 'members.birthDate'])
    .where('posts.ageGroup', '=', 'adult')
    .where('members.birthDate', '>', latestAdultBirthDate(dateInSeoul(rows[0].firstAt)))
    .execute();
  const ids = posts
    .filter((post) => ageGroupOf(ageOn(post.birthDate, dateInSeoul(post.createdAt))) === 'teen')
    .map(({ id }) => id);
  while (ids.length > 0) {
    const batch = ids.splice(0, POSTS_AT_ONCE);
    await db.updateTable('posts').set({ ageGroup: 'outgrown' }).where('id', 'in', batch).execute();
  }
}

export async function up(db, text) {
  await addActivity(db, text);
  await markOutgrownPosts(db);
  await index(db, 'posts', 'postsByAuthor', ['authorId', 'ageGroup', 'createdAt', 'id']).execute();
}
