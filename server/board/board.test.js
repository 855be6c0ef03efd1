import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, succeed } from '../testing/index.js';
import { addModerator, report } from '../testing/reports.js';
import { idsOf, readAll, serverForFile, serverForTest } from '../testing/suite.js';

const server = serverForFile();

test('the feed pages through every post, newest first', async (t) => {
  const own = await serverForTest(t);
  const [author, reader] = await own.members(2);
  const posts = [];
  for (let index = 0; index < 35; index += 1) {
    own.clock.advance(1);
    posts.unshift(await author.publish({ text: `Day ${index}` }));
  }

  const feed = await readAll(reader, '/posts');
  assert.deepEqual(idsOf(feed), idsOf(posts));
  assert.deepEqual([feed[0].text, feed[0].author.nickname], ['Day 34', author.nickname]);
});

test('a post needs text or a photo, and takes up to 1,000 characters and 4 photos', async () => {
  const author = await server.member();
  const photoIds = idsOf(await Promise.all([1, 2, 3, 4, 5].map(() => author.upload('post'))));
  for (const mistake of [{ text: '  ' }, { text: '가'.repeat(1001) }, { photoIds }]) {
    const attempt = author.post('/posts', { clientId: 'c', ...mistake });
    assert.equal((await assertRefused(attempt, 400, 'invalid')).field, Object.keys(mistake)[0]);
  }

  const four = photoIds.slice(1);
  assert.deepEqual(idsOf((await author.publish({ text: '', photoIds: four })).photos), four);
  assert.equal((await author.publish({ text: '가'.repeat(1000) })).text.length, 1000);
});

test('repeats of one clientId give one post, and do not bring a deleted one back', async () => {
  const author = await server.member();
  const post = { clientId: 'once', photoIds: [(await author.upload('post')).id] };
  const ids = idsOf(await Promise.all(Array.from({ length: 10 }, () => author.publish(post))));
  assert.equal(new Set(ids).size, 1);

  await succeed(author.delete(`/posts/${ids[0]}`));
  await assertRefused(author.post('/posts', post), 404, 'not_found');
});

test('only the author deletes a post, and its photos go with it', async () => {
  const [author, reader] = await server.members(2);
  const { id } = await author.publish({ photoIds: [(await author.upload('post')).id] });
  const [photo] = (await reader.read(`/posts/${id}`)).photos;

  await assertRefused(reader.delete(`/posts/${id}`), 404, 'not_found');
  await succeed(reader.get(photo.url));
  await succeed(author.delete(`/posts/${id}`));

  await assertRefused(reader.get(`/posts/${id}`), 404, 'not_found');
  await assertRefused(reader.get(photo.url), 404, 'not_found');
});

test("a list of one author's posts follows the same rule, and names their age and region", async () => {
  const [author, reader, other] = await server.members(3, { regionCode: 'KR-26' });
  const post = await author.publish();
  await other.publish();
  const path = `/posts?author=${author.id}`;

  const posts = await readAll(reader, path);
  const { ageBand } = await reader.read(`/profiles/${author.id}`);
  assert.deepEqual(idsOf(posts), [post.id]);
  assert.deepEqual([posts[0].author.ageBand, posts[0].author.regionCode], [ageBand, 'KR-26']);
  await succeed(author.put(`/blocks/${reader.id}`));
  assert.deepEqual(await readAll(reader, path), []);
});

test('what is hidden leaves the board, and stays marked for its author to delete', async () => {
  const [author, reader] = await server.members(2);
  const moderator = await addModerator(server);
  const withPhoto = async (text) =>
    author.publish({ text, photoIds: [(await author.upload('post')).id] });
  const [hidden, emptied, captioned] = [
    await withPhoto('Hidden'),
    await withPhoto(''),
    await withPhoto('Caption'),
  ];
  await moderator.decide(await report(reader, 'post', hidden.id), 'hide');
  for (const { photos } of [emptied, captioned]) {
    await moderator.decide(await report(reader, 'photo', photos[0].id), 'hide');
  }

  const path = `/posts?author=${author.id}`;
  const marksFor = async (viewer) =>
    (await readAll(viewer, path)).map((post) => [post.hidden, post.photos[0]?.hidden]);
  assert.deepEqual(await marksFor(reader), [[false, undefined]]);
  assert.deepEqual(await marksFor(author), [
    [false, true],
    [true, true],
    [true, false],
  ]);
  for (const { id } of [hidden, emptied]) {
    await assertRefused(reader.get(`/posts/${id}`), 404, 'not_found');
    await succeed(author.get((await author.read(`/posts/${id}`)).photos[0].url));
    await succeed(author.delete(`/posts/${id}`));
  }
});

test('only a stored post counts towards the ten at a stretch', async (t) => {
  const own = await serverForTest(t, { env: { RATE_LIMITS: 'on' } });
  const author = await own.member();
  const publish = (clientId, fields) => author.post('/posts', { clientId, text: 'Hi', ...fields });

  const screened = await assertRefused(
    publish('a', { text: '연락 010-1234-5678' }),
    400,
    'invalid',
  );
  assert.deepEqual([screened.reason, screened.match], ['contact_details', '010-1234-5678']);
  await assertRefused(publish('a', { photoIds: ['nothing'] }), 400, 'invalid');
  for (const clientId of 'aaabcdefghijj') await succeed(publish(clientId));
  await assertRefused(publish('k'), 429, 'rate_limited');
  assert.equal((await readAll(author, '/posts')).length, 10);
});
