import { randomUUID } from 'node:crypto';

async function lists({ server, signIn, tab, visit, intercept, statesOf }) {
  const me = await server.member();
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
  ]) {
    await statesOf(name, { path, empty, open: () => visit(route) });
  }

  // With nothing on sale, the history is not below the fold.
  await intercept('/points/products', 'emptyList');
  await statesOf('history', {
    path: '/points/history',
    // A new session forgets the history that the shop has loaded.
    open: () => signIn(me).then(() => visit('shop')),
    empty: 'points.noHistory',
  });
}

async function reviewing({ server, signIn, visit, choose, statesOf }) {
  await signIn(await server.member({ role: 'moderator' }));
  await statesOf('queue', {
    path: '/moderation/reports',
    open: () => visit('moderation'),
    empty: 'moderation.lists.queue.emptyTitle',
  });
  await statesOf('decisions', {
    path: '/moderation/decisions',
    open: () => choose('moderation.lists.decisions.name'),
    empty: 'moderation.lists.decisions.emptyTitle',
  });

  const id = randomUUID();
  for (const [name, route, path, empty] of [
    ['all-reports', 'target', `targets/${id}/reports`, 'moderation.noReports'],
    ['chat-copy', 'chat', `reports/${id}/messages`, 'moderation.nothingCopied'],
  ]) {
    const open = () => visit(`moderation/${route}/${id}`);
    await statesOf(name, { path: `/moderation/${path}`, open, empty });
  }
}

async function details({ server, signIn, visit, statesOf }) {
  await signIn(await server.member());
  for (const [name, collection, empty] of [
    ['profile', 'profiles', 'profiles.unavailable'],
    ['compose', 'profiles', 'chat.compose.goneTitle'],
    ['post', 'posts', 'board.goneTitle'],
    ['room', 'rooms', 'room.roomGone'],
  ]) {
    const id = randomUUID();
    const open = () => visit(`${name}/${id}`);
    await statesOf(name, { path: `/${collection}/${id}`, open, empty, nothing: 'gone' });
  }
}

async function mishaps({ page, server, scene, ...go }) {
  const me = await server.member();
  const author = await server.member({ nickname: 'Sora' });
  const post = await author.publish({ text: 'Hello' });
  // Without the list of rooms or the author's card, Block has to ask whether the pair has one.
  const leaveUnanswered = () => {};
  await page.route(
    (url) => ['/rooms', '/profiles', `/profiles/${author.id}`].includes(url.pathname),
    leaveUnanswered,
  );
  await go.signIn(me);
  await go.visit(`post/${post.id}`);
  await go.press('blocks.block');
  await go.overlay('block-waiting');

  // No view can draw an object as a name.
  const unfit = { items: [{ id: author.id, nickname: { unfit: true } }], nextCursor: null };
  await page.route('**/blocks', (route) => route.fulfill({ json: unfit }));
  await go.visit('settings/blocked');
  await go.see('crashes.title');
  await scene('crash');
}

export const stateJourneys = { lists, reviewing, details, mishaps };
