import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, succeed } from '../testing/index.js';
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
