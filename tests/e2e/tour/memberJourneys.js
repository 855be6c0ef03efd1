import { FIRST_MESSAGE_COST } from '../../../contract/limits.js';
import { makeScene } from '../../../server/demo/pictures/index.js';
import { addModerator, report } from '../../../server/testing/reports.js';
import { bubbles, chatRow } from '../support/chatSteps.js';
import { cardOf, cards } from '../support/grid.js';
import { addEverydayCast, addLongestCast, addMember, longest } from './cast.js';
import { expect } from './expect.js';

/** Ends in the post of `author`. */
async function readBoard({ page, scene, ...go }, author) {
  await go.tab('board');
  await expect(page.getByTestId('feed').getByRole('button').first()).toBeVisible();
  await scene('board');
  await go.pressRow(author.nickname);
  await go.see('board.talk');
  await scene('post');
}

/** Ends in the profile of `member`. */
async function readProfile({ scene, ...go }, member) {
  await go.pressRow(member.nickname);
  await go.see('profiles.firstMessageCost', { points: FIRST_MESSAGE_COST });
  await scene('profile');
}

async function everyday(go) {
  const { page, server, language, scene } = go;
  const { me, friend, stranger, greeting } = await addEverydayCast(server, language);
  await go.signIn(me);
  await expect(cardOf(page, stranger).first()).toBeVisible();
  await scene('grid');

  await readProfile(go, stranger);
  await go.see('profiles.latestPosts');
  await go.sceneAt('profile-posts', 'profiles.latestPosts');
  await go.press('profiles.message');
  await go.type('chat.compose.field', greeting);
  await scene('compose');
  await go.press('common.back');
  await go.press('common.back');

  await readBoard(go, stranger);
  await go.press('common.back');

  await go.tab('chats');
  await expect(chatRow(page, friend)).toBeVisible();
  await scene('chats');
  await go.pressRow(friend.nickname);
  await expect(bubbles(page)).toHaveCount(5);
  await scene('room');
  await go.setOffline(true);
  await go.type('room.composer.field', greeting);
  await go.press('room.send');
  await go.see('chat.status.sending');
  await scene('room-offline');
  await go.press('common.back');
  await go.tab('profiles');
  await scene('grid-offline');
}

async function filtering({ page, server, scene, t, ...go }) {
  await addMember(server, { nickname: 'Siwon', age: 31, turn: 30, gender: 'male' });
  await go.signIn(await addMember(server, { nickname: 'Bomi', age: 29, turn: 32 }));
  await go.press('profiles.chosenRegion', { region: t('profiles.allRegions') });
  await go.see('common.regions.KR-49');
  await scene('region-sheet');
  await go.choose('common.regions.KR-11');
  await go.choose('common.genders.male');
  await expect(cards(page).first()).toBeVisible();
  await scene('grid');

  await go.intercept('/profiles', 'emptyList');
  await go.press('profiles.chosenRegion', { region: t('common.regions.KR-11') });
  await go.choose('common.regions.KR-48');
  await go.see('profiles.resetFilters');
  await scene('no-match');
}

async function browsing(go) {
  const { page, server, scene } = go;
  const { me, stranger, ownPost } = await addLongestCast(server);
  await go.signIn(me);
  await expect(cardOf(page, stranger).first()).toBeVisible();
  await scene('grid');
  await readProfile(go, stranger);
  await go.press('common.photoPosition', { position: 1, total: 2 });
  await go.overlay('photo-viewer');
  await go.press('blocks.block');
  await go.overlay('block-dialog');
  await go.press('reports.report');
  await go.press('reports.submit');
  await go.see('reports.reasonMissing');
  await scene('report-sheet');
  await go.choose('reports.reasons.spam');
  await go.press('reports.submit');
  await go.see('reports.received');
  await go.overlay('report-received');
  await go.press('common.back');

  await readBoard(go, stranger);
  await go.press('board.talk');
  await go.type('chat.compose.field', `${longest('firstMessage')}!`);
  await scene('compose-too-long');
  await go.press('common.back');
  await go.press('common.back');

  await go.press('board.write');
  await go.press('board.publish');
  await go.see('board.nothingToPublish');
  await scene('write-post');
  await go.press('photos.add');
  await go.overlay('photo-menu');
  await go.press('photos.add');
  await go.choosePhoto(Buffer.from('No picture'));
  await go.overlay('photo-refused');
  await go.intercept('/photos', 'error');
  await go.press('photos.add');
  await go.choosePhoto(await makeScene('sea', 'tour'));
  await go.see('common.retry');
  await scene('upload-failed');
  await go.press('photos.remove', { position: 1 });
  await go.visit(`post/${ownPost.id}`);
  await go.see('board.delete.action');
  await scene('own-post');
  await go.press('board.delete.action');
  await go.overlay('delete-post-dialog');

  const moderator = await addModerator(server);
  const [photo] = (await me.read('/me')).photos;
  await moderator.decide(await report(stranger, 'photo', photo.id), 'hide');
  await moderator.decide(await report(stranger, 'post', ownPost.id), 'hide');
  await go.visit('my');
  await go.visit('edit-profile');
  await go.see('photos.hiddenHint');
  await scene('hidden-photo');
  await go.visit(`post/${ownPost.id}`);
  await go.see('board.onlyYou.hidden');
  await scene('hidden-post');
}

export const memberJourneys = { everyday, filtering, browsing };
