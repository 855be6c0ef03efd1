import { DELETION_WORDS } from '../../../contract/choices.js';
import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { succeed } from '../../../server/testing/index.js';
import { report } from '../../../server/testing/reports.js';
import { field } from '../support/steps.js';
import { addLongestCast } from './cast.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function joining({ page, server, scene, ...go }) {
  await page.goto('welcome');
  await go.see('capture.browser');
  await scene('welcome');
  await go.press('capture.understood');
  await go.press('account.signIn.title');
  await go.see('account.signIn.heading');
  await scene('sign-in');
  await go.press('account.forgot.title');
  await go.see('account.forgot.message');
  await scene('forgot-password');
  await go.type('account.email', 'minsu@example.com');
  await go.press('account.code.send');
  await go.see('account.code.title');
  await scene('forgot-password-code');
  await go.press('common.back');
  await go.press('common.back');
  await go.press('account.signIn.toSignUp');
  await go.press('account.signUp.submit');
  await go.see('account.emailProblems.empty');
  await scene('sign-up');

  await go.signIn(await server.signUp());
  await go.see('account.age.title');
  await scene('age-gate');
  await go.press('deletion.title');
  await go.overlay('delete-unfinished-sheet');
  await go.type('account.age.birthDate', `${new Date().getFullYear() - 10}-01-01`);
  await go.press('account.age.submit');
  await go.overlay('age-dialog');
  await go.press('account.age.submit');
  await go.press('account.age.confirm');
  await go.see('account.signOutNotice.underAge.message');
  await scene('under-age');

  const newcomer = await server.signUp();
  await newcomer.put('/me/birth-date', { birthDate: '1996-05-17' });
  await go.signIn(newcomer);
  await go.see('account.profile.photos');
  await scene('profile-setup');
  await go.press('account.profile.finish');
  await go.see('account.profile.seeFaults');
  await scene('profile-setup-faults');
  await go.sceneAt('profile-setup-end', 'account.profile.genderMissing');
}

async function settings({ server, scene, t, ...go }) {
  const { me } = await addLongestCast(server);
  await go.signIn(me);
  await go.tab('my');
  await go.see('account.profile.edit');
  await scene('my');
  await go.sceneAt('my-end', 'settings.legal.child-safety');
  await go.pressRow(t('settings.language'));
  await go.overlay('language-menu');
  await go.pressRow(t('settings.help.title'));
  await go.overlay('help-dialog');
  await go.press('settings.signOut.label');
  await go.overlay('sign-out-dialog');

  await go.press('account.profile.edit');
  await go.see('account.profile.photos');
  await scene('edit-profile');
  await go.type('account.profile.nickname', 'Changed');
  await go.press('common.back');
  await go.see('account.discard.title');
  await scene('discard-dialog');
  await go.press('account.discard.confirm');

  for (const [name, row, landmark] of [
    ['shop', 'settings.points', 'points.demoStore'],
    ['blocked', 'settings.blocked', 'blocks.unblock'],
    ['password', 'settings.password.title', 'settings.password.otherDevices'],
    ['delete-account', 'deletion.title', 'deletion.final'],
  ]) {
    await go.pressRow(t(row));
    await go.see(landmark);
    await scene(name);
    await go.press('common.back');
  }

  await go.press('settings.email.suggestion');
  await go.see('settings.email.why');
  await scene('email');
  await go.press('settings.email.confirm');
  await go.see('account.code.title');
  await scene('email-code');
  await go.press('common.back');
  await go.press('common.back');

  await server.suspend(me, Date.now() + WEEK_MS);
  await go.see('settings.suspended.message');
  await go.tab('my');
  await scene('suspended');

  await go.pressRow(t('deletion.title'));
  await go.press('deletion.confirm');
  const word = DELETION_WORDS[go.language];
  await go.sceneAt('delete-account-end', 'deletion.wrongWord', { word });
  await field(go.page, t('deletion.typeWord', { word })).fill(word);
  await go.press('deletion.confirm');
  await go.see('account.signOutNotice.deleted.title');
  await scene('deleted');
}

/** What others' blocks and reports, a suspension and an ended session leave a member with. */
async function restricted({ server, scene, ...go }) {
  const me = await server.member({ points: 2 * FIRST_MESSAGE_COST });
  const [blocker, friend, stranger] = await Promise.all(
    ['Sora', 'Joon', 'Nari'].map((nickname) => server.member({ nickname })),
  );
  const closedRoomId = await me.openRoom(blocker);
  const openRoomId = await me.openRoom(friend);
  for (const reporter of [blocker, friend, stranger]) await report(reporter, 'profile', me.id);
  await succeed(blocker.put(`/blocks/${me.id}`, { keepRoom: false }));

  await go.signIn(me);
  await go.tab('my');
  await go.see('settings.hidden.title');
  await scene('hidden');
  await go.visit(`room/${closedRoomId}`);
  await go.see('room.closed.byPartner');
  await scene('room-blocked');

  await server.suspend(me, Date.now() + WEEK_MS);
  await go.visit(`room/${openRoomId}`);
  await go.see('room.closed.suspended');
  await scene('room-suspended');

  await succeed(me.put('/me/password', { current: me.password, next: `new ${me.password}` }));
  await go.see('account.signOutNotice.expired.title');
  await scene('session-ended');

  await go.press('account.signIn.title');
  await go.type('account.email', friend.email);
  await go.type('account.password', friend.password);
  await go.page.getByRole('checkbox').click();
  await go.press('account.signIn.title');
  await go.page.waitForURL(/profiles$/);
  await go.page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await go.page.reload();
  await go.see('common.offlineTitle');
  await scene('resuming-offline');
}

export const accountJourneys = { joining, settings, restricted };
