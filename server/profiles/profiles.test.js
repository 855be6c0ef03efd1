import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordActivity } from '../members/activity.js';
import { findMember, updateMember } from '../members/members.js';
import { DAY, MEMBER_RATES } from '../platform/limits.js';
import { assertRefused, succeed } from '../testing/index.js';
import { addModerator, report } from '../testing/reports.js';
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

test('changed words are screened, and stored ones stay until they are changed', async () => {
  const member = await server.member();
  const save = (fields) => member.put('/me/profile', { ...member.profile, ...fields });
  const refusals = [
    [{ nickname: '[운 영 자]' }, 'reserved'],
    [{ nickname: 'ＭＯＤＥＲＡＴＯＲ' }, 'reserved'],
    [{ nickname: '시발놈' }, 'objectionable'],
    [{ statusMessage: '010-1234-5678' }, 'contact_details'],
  ];
  for (const [fields, reason] of refusals) {
    const error = await assertRefused(save(fields), 400, 'invalid');
    assert.deepEqual([error.field, error.reason], [Object.keys(fields)[0], reason]);
  }
  await succeed(save({ nickname: '운영자친구' }));

  const stored = { nickname: '운영자', statusMessage: '010-1234-5678' };
  await updateMember(server.ctx, member.id, stored);
  await succeed(save({ ...stored, regionCode: 'KR-49' }));
  await updateMember(server.ctx, member.id, { role: 'moderator' });
  await succeed(save({ nickname: '관리자' }));
});

test('a hidden photo stays with its owner through a save, until they remove it', async () => {
  const [owner, viewer] = await server.members(2, { photos: 2 });
  const [hiddenId, shownId] = owner.photoIds;
  await (await addModerator(server)).decide(await report(viewer, 'photo', hiddenId), 'hide');
  const save = (photoIds) => succeed(owner.put('/me/profile', { ...owner.profile, photoIds }));

  const { photos } = await save(idsOf((await owner.read('/me')).photos));
  assert.deepEqual(
    photos.map(({ hidden }) => hidden),
    [true, false],
  );
  await succeed(owner.get(photos[0].url));
  const profile = await viewer.read(`/profiles/${owner.id}`);
  assert.deepEqual(idsOf([profile.photo, ...profile.photos]), [shownId, shownId]);
  await assertRefused(viewer.get(`/photos/${hiddenId}`), 404, 'not_found');

  await save([shownId]);
  await assertRefused(owner.get(photos[0].url), 404, 'not_found');
});

test("a card tells of a room, and of activity by Seoul's date at one write a day", async (t) => {
  const own = await serverForTest(t);
  own.clock.set('2030-06-01T14:59:00Z');
  const [viewer, member] = await own.members(2, { points: 50 });
  const card = async () => (await (await own.signIn(viewer)).read('/profiles')).items[0];
  assert.equal((await card()).roomId, null);
  const roomId = await viewer.openRoom(member);
  assert.deepEqual([(await card()).roomId, (await card()).activity], [roomId, 'today']);

  const midnight = Date.parse('2030-06-01T15:00:00Z');
  const labels = {
    1: 'this_week',
    6: 'this_week',
    7: 'this_month',
    30: 'this_month',
    31: 'earlier',
  };
  for (const [daysAway, activity] of Object.entries(labels)) {
    own.clock.set(new Date(midnight + (daysAway - 1) * DAY).toISOString());
    assert.equal((await card()).activity, activity);
  }

  const row = await findMember(own.ctx, member.id);
  const writes = t.mock.method(own.ctx, 'transaction');
  await Promise.all([1, 2, 3].map(() => recordActivity(own.ctx, row)));
  await recordActivity(own.ctx, row);
  assert.equal(writes.mock.callCount(), 1);
  assert.equal((await card()).activity, 'today');
});

test('the card and post lists share an allowance, which an opened profile does not spend', async (t) => {
  const now = Date.now();
  const own = await serverForTest(t, { env: { RATE_LIMITS: 'on' }, clock: { now: () => now } });
  const viewer = await own.member();
  own.ctx.rateLimiter.spend('listPage', viewer.id, MEMBER_RATES.listPage.burst - 2);

  for (const path of ['/profiles', '/posts']) await succeed(viewer.get(path));
  const ofAuthor = `/posts?author=${viewer.id}`;
  for (const path of ['/profiles', '/posts', '/posts?author=', `${ofAuthor}&cursor=next`]) {
    await assertRefused(viewer.get(path), 429, 'rate_limited');
  }
  await succeed(viewer.get(ofAuthor));
});
