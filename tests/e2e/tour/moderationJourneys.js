import { succeed } from '../../../server/testing/index.js';
import { addModerator, report } from '../../../server/testing/reports.js';
import { addLongestCast, addMember } from './cast.js';
import { expect } from './expect.js';

/** A member with a record, an edit to their hidden profile, and a reported message. */
async function addRepeatOffender(server, moderator) {
  const offender = await addMember(server, {
    nickname: 'Dohyun',
    age: 31,
    turn: 29,
    gender: 'male',
  });
  const victim = await server.member();
  await offender.openRoom(victim, { text: 'Why no answer?' });
  const { message } = await succeed(offender.sendFirst(victim, { text: 'I know where you work' }));
  await moderator.decide(await report(victim, 'profile', offender.id), 'hide');
  const photoIds = (await offender.read('/me')).photos.map(({ id }) => id);
  await succeed(
    offender.put('/me/profile', { ...offender.profile, photoIds, statusMessage: 'Hi' }),
  );
  await report(victim, 'message', message.id, { reason: 'harassment' });
  return offender;
}

async function moderating({ page, server, scene, t, ...go }) {
  await addLongestCast(server);
  const moderator = await addModerator(server);
  const offender = await addRepeatOffender(server, moderator);
  await go.signIn(moderator);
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

  await go.press('moderation.chosenReason', { reason: t('moderation.allReasons') });
  await go.overlay('reason-menu');
  await pressFirst('moderation.actions.suspend');
  await go.overlay('suspend-menu');
  await pressFirst('moderation.actions.dismiss');
  await go.choose('moderation.lists.decisions.name');
  await go.see('moderation.undo');
  await scene('decisions');
  await pressFirst('moderation.undo');
  await go.overlay('undo-dialog');

  await go.visit(`moderation/member/${offender.id}`);
  await go.see('moderation.reportedMessage');
  await scene('member-cases');
  await go.sceneAt('edited-profile', 'moderation.editNote');

  await go.visit(`profile/${(await server.member()).id}`);
  await go.press('reports.report');
  await go.choose('reports.reasons.harassment');
  await go.press('reports.submit');
  await go.see('reports.hotlines.title');
  await go.overlay('hotlines');
  await go.visit('settings/reports');
  await go.see('reports.mine.statuses.open');
  await scene('my-reports');
}

export const moderationJourneys = { moderating };
