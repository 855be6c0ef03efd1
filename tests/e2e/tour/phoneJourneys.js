/* global window */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { PHONE_VIEWS_BUILD } from '../../../scripts/web-export.js';
import { cardOf } from '../support/grid.js';
import { addMember } from './cast.js';
import { expect } from './expect.js';

function serveFromPhoneViews(route) {
  const { pathname } = new URL(route.request().url());
  const file = path.join(PHONE_VIEWS_BUILD.output, path.posix.relative('/app', pathname));
  const index = path.join(PHONE_VIEWS_BUILD.output, 'index.html');
  return route.fulfill({ path: path.extname(file) && existsSync(file) ? file : index });
}

/** The views that the usual web build never draws, over stand-ins for the phone's modules. */
async function phone({ page, server, scene, ...go }) {
  const me = await server.member();
  const stranger = await addMember(server, { nickname: 'Dahye', age: 31, turn: 31 });
  await page.route('**/app/**', serveFromPhoneViews);
  await page.goto('welcome');
  await go.see('capture.unprotected.title');
  await scene('unprotected');

  await page.addInitScript(() => (window.blocksCaptures = true));
  await go.signIn(me);
  await expect(cardOf(page, stranger).first()).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('screenshot')));
  await go.overlay('screenshot-taken');

  await go.tab('my');
  await go.sceneAt('push-refused', 'push.openSettings');

  await go.visit('write-post');
  for (const source of ['camera', 'gallery']) {
    await go.press('photos.add');
    await go.press(`photos.sources.${source}`);
    await go.see(`photos.permission.${source}.title`);
    await go.overlay(`${source}-refused`);
  }
}

export const phoneJourneys = { phone };
