import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRefused, succeed } from '../testing/index.js';
import { idsOf, readAll, serverForFile, serverForTest } from '../testing/suite.js';

const server = serverForFile();

test('a profile is saved as typed once cleaned, with its photos in order', async () => {
  const member = await server.member({ photos: 3 });
  const photoIds = member.photoIds.toReversed();
  const me = await succeed(
    member.put('/me/profile', {
      nickname: ` ${'가'.repeat(12)} `.normalize('NFD'),
      gender: 'male',
      regionCode: 'KR-49',
      statusMessage: "<b>'; drop table members; --</b>",
      photoIds,
    }),
  );
  assert.deepEqual([me.nickname, idsOf(me.photos)], ['가'.repeat(12), photoIds]);

  const profile = await (await server.member()).read(`/profiles/${member.id}`);
  assert.equal(profile.statusMessage, "<b>'; drop table members; --</b>");
  assert.deepEqual([profile.photo.id, profile.roomId], [photoIds[0], null]);
});

test('a bad profile names its field and changes nothing', async () => {
  const member = await server.member({ photos: 3 });
  const fourth = await member.upload('profile');
  const mistakes = [
    { nickname: '가' },
    { nickname: '가'.repeat(13) },
    { gender: 'other' },
    { regionCode: 'KR-99' },
    { statusMessage: 'x'.repeat(61) },
    { photoIds: [] },
    { photoIds: [...member.photoIds, fourth.id] },
    { photoIds: [fourth.id, fourth.id] },
    { photoIds: [fourth.id, 'nothing'] },
  ];
  for (const mistake of mistakes) {
    const attempt = member.put('/me/profile', { ...member.profile, ...mistake });
    assert.equal((await assertRefused(attempt, 400, 'invalid')).field, Object.keys(mistake)[0]);
  }
  assert.deepEqual(idsOf((await member.read('/me')).photos), member.photoIds);
});

test("filters combine, cost nothing, and leave out the viewer's own card", async (t) => {
  const own = await serverForTest(t);
  const viewer = await own.member();
  const seoulWoman = await own.member({ regionCode: 'KR-11', gender: 'female' });
  const seoulMan = await own.member({ regionCode: 'KR-11', gender: 'male' });
  const busanWoman = await own.member({ regionCode: 'KR-26', gender: 'female' });
  const cards = async (query) => idsOf(await readAll(viewer, `/profiles?${query}`));

  assert.deepEqual(await cards(''), idsOf([busanWoman, seoulMan, seoulWoman]));
  assert.deepEqual(await cards('region=KR-11&gender='), idsOf([seoulMan, seoulWoman]));
  assert.deepEqual(await cards('gender=female'), idsOf([busanWoman, seoulWoman]));
  assert.deepEqual(await cards('region=kr-11&gender=Female'), [seoulWoman.id]);
  assert.deepEqual(await cards('region=KR-49'), []);
  assert.deepEqual((await viewer.read('/points/history')).items, []);
  await assertRefused(viewer.get('/profiles?region=Paris'), 400, 'invalid');
  await assertRefused(viewer.get('/profiles?cursor=nonsense'), 400, 'invalid');
});

test('paging never repeats or skips a card while members join, edit and leave', async (t) => {
  const own = await serverForTest(t);
  const viewer = await own.member();
  const members = await own.members(70);
  // With equal times the order rests on the tie-break alone.
  await own.ctx.db.updateTable('members').set({ listedAt: 1 }).execute();
  const change = fc.tuple(fc.constantFrom('join', 'edit', 'leave'), fc.nat(members.length - 1));
  const changesAfterPage = fc.sample(fc.array(change, { minLength: 8 }), { seed: 3, numRuns: 3 });

  const seen = [];
  const gone = new Set();
  let cursor = '';
  for (const changes of changesAfterPage) {
    const page = await viewer.read(`/profiles?cursor=${cursor}`);
    assert.ok(page.items.length === 30 || page.nextCursor === null);
    seen.push(...idsOf(page.items));
    cursor = page.nextCursor;
    for (const [kind, index] of changes) {
      const member = members[index];
      if (kind === 'join') await own.member();
      if (kind === 'edit') await member.put('/me/profile', { ...member.profile, nickname: 'New' });
      if (kind === 'leave') {
        await member.post('/me/delete', { confirmation: 'DELETE' });
        gone.add(member.id);
      }
    }
  }

  const stayed = (id) => !gone.has(id);
  assert.equal(cursor, null);
  assert.deepEqual(seen.filter(stayed).sort(), idsOf(members).filter(stayed).sort());
});
