import { randomUUID } from 'node:crypto';
import { FIRST_MESSAGE_COST } from '../../contract/limits.js';
import { makeScene } from '../../server/demo/pictures/index.js';

async function lists({ server, signIn, tab, visit, statesOf }) {
  const me = await server.member({ role: 'moderator' });
  await statesOf('chats', {
    path: '/rooms',
    open: () => signIn(me).then(() => tab('chats')),
    empty: 'chat.empty.title',
  });
  await statesOf('grid', { path: '/profiles', open: () => signIn(me), empty: 'profiles.noMatch' });
  await statesOf('board', { path: '/posts', open: () => tab('board'), empty: 'board.emptyTitle' });

  for (const [name, route, path, empty] of [
    ['shop', 'shop', '/points/products', 'points.nothingOnSale'],
    ['blocked', 'settings/blocked', '/blocks', 'blocks.list.emptyTitle'],
    ['queue', 'moderation', '/moderation/reports', 'moderation.lists.queue.emptyTitle'],
  ]) {
    await statesOf(name, { path, empty, open: () => visit(route) });
  }
}

async function details({ server, signIn, visit, statesOf }) {
  await signIn(await server.member());
  for (const [name, collection, empty] of [
    ['profile', 'profiles', 'profiles.unavailable'],
    ['compose', 'profiles', 'chat.compose.goneTitle'],
    ['post', 'posts', 'board.goneTitle'],
    ['room', 'rooms', 'chat.roomGone'],
  ]) {
    const id = randomUUID();
    const open = () => visit(`${name}/${id}`);
    await statesOf(name, { path: `/${collection}/${id}`, open, empty, nothing: 'gone' });
  }
}

async function sending({ page, server, scene, ...go }) {
  const me = await server.member({ points: FIRST_MESSAGE_COST });
  const roomId = await me.openRoom(await server.member({ nickname: 'Sora' }));
  await go.signIn(me);
  await go.visit(`room/${roomId}`);
  await page.route('**/photos?context=chat', (route) => route.abort());
  await go.press('chat.composer.photo');
  const choosing = page.waitForEvent('filechooser');
  await go.press('photos.sources.gallery');
  const buffer = await makeScene('flowers', 'tour');
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await go.see('chat.status.failed');
  await scene('failed');
}

export const stateJourneys = { lists, details, sending };
