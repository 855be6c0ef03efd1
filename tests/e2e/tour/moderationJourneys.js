import { addLongestCast } from './cast.js';
import { expect } from './expect.js';

async function moderating({ page, server, scene, t, ...go }) {
  await addLongestCast(server);
  await go.signIn(await server.member({ role: 'moderator', nickname: 'Moderator' }));
  await go.visit('moderation');
  const pressFirst = (key) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .first()
      .click();
  await go.see('moderation.allReports');
  await scene('queue');

  for (const [name, action, landmark] of [
    ['chat-copy', 'moderation.readChat', 'moderation.chatCopy'],
    ['all-reports', 'moderation.allReports', 'moderation.statuses.open'],
  ]) {
    await pressFirst(action);
    await go.see(landmark);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await scene(name);
    await go.press('common.back');
  }

  await pressFirst('moderation.actions.suspend');
  await go.overlay('suspend-menu');
  await pressFirst('moderation.actions.dismiss');
  await go.choose('moderation.lists.decisions.name');
  await go.see('moderation.undo');
  await scene('decisions');
  await pressFirst('moderation.undo');
  await go.overlay('undo-dialog');
}

export const moderationJourneys = { moderating };
