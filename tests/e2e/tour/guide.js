import { readFileSync } from 'node:fs';
import { expect } from './expect.js';
import { button, chooseFromGallery, field, openTab, shownText } from '../support/steps.js';

const LOCALES = new URL('../../../mobile/assets/locales/', import.meta.url);

function translator(language) {
  return function t(key, values = {}) {
    const [file, ...path] = key.split('.');
    const texts = JSON.parse(readFileSync(new URL(`${language}/${file}.json`, LOCALES)));
    const text = path.reduce((branch, name) => branch[name], texts);
    return text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
  };
}

const refusal = (status, code) => (route) => route.fulfill({ status, json: { error: { code } } });
const ANSWERS = {
  error: refusal(500, 'internal'),
  offline: (route) => route.abort(),
  emptyList: (route) => route.fulfill({ json: { items: [], nextCursor: null, hasMore: false } }),
  gone: refusal(404, 'not_found'),
};

/** Runs in the page. A toast would otherwise be gone before it has been seen in every look. */
function holdLongTimers() {
  const LONG_MS = 3000;
  const { setTimeout } = globalThis;
  const { promise: released, resolve } = Promise.withResolvers();
  globalThis.setTimeout = (act, delay, ...values) => {
    const held = () => released.then(() => act(...values));
    return setTimeout(delay >= LONG_MS ? held : act, delay, ...values);
  };
  globalThis.releaseLongTimers = resolve;
}

/**
 * What a journey is walked with. Controls and texts are named by locale key, so that a journey
 * reads the same in every language. `scene(name)` is called at each stop.
 */
export function createGuide({ page, server, language, scene }) {
  const t = translator(language);
  const press = (...words) =>
    button(page, t(...words))
      .last()
      .click();
  const see = (...words) => expect(shownText(page, t(...words)).first()).toBeVisible();
  const type = (key, text) => field(page, t(key)).fill(text);
  const setOffline = (isOffline) => page.context().setOffline(isOffline);

  async function signIn({ email, password }) {
    await page.goto('sign-in');
    await type('account.email', email);
    await type('account.password', password);
    await press('account.signIn.title');
    await page.waitForURL(/\/(profiles|age-gate|profile-setup)$/);
  }

  /** Follows a link without loading the page again, which would end the session. */
  function visit(route) {
    return page.evaluate((address) => {
      globalThis.history.pushState(null, '', address);
      globalThis.dispatchEvent(new Event('popstate'));
    }, `/app/${route}`);
  }

  /** Stops at the overlay that is opening, then closes it. */
  async function overlay(name) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await scene(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  /** Stops at the part of a long screen that has this text, wherever each look moves it to. */
  async function sceneAt(name, ...words) {
    const landmark = shownText(page, t(...words)).last();
    const toggleMark = () => landmark.evaluate((text) => text.toggleAttribute('data-landmark'));
    await toggleMark();
    await scene(name);
    await toggleMark();
  }

  /** Stops at the toast that `cause` brings up. */
  async function toast(name, cause, testId = 'toast') {
    await page.evaluate(holdLongTimers);
    await cause();
    await expect(page.getByTestId(testId)).toBeVisible();
    await scene(name);
    await page.evaluate(() => globalThis.releaseLongTimers());
    await expect(page.getByTestId(testId)).toHaveCount(0);
  }

  /** Meets requests to `path` with one of ANSWERS. Gives a function that lets them through again. */
  async function intercept(path, answer) {
    const isWatched = (url) => url.pathname === path;
    await page.route(isWatched, ANSWERS[answer]);
    return () => page.unroute(isWatched);
  }

  /** Answers the open "Add photo" menu. */
  const choosePhoto = (buffer) => chooseFromGallery(page, [buffer], t('photos.sources.gallery'));

  /**
   * Stops at a screen while its request to `path` waits, fails, has no network and finds nothing.
   * `empty` is what it then says.
   */
  async function statesOf(name, { path, open, empty, nothing = 'emptyList' }) {
    let release;
    let answer = new Promise((resolve) => (release = resolve));
    const isWatched = (url) => url.pathname === path;
    await page.route(isWatched, async (route) => (await answer)(route));

    await open();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await scene(`${name}-loading`);

    release(ANSWERS.error);
    await see('common.loadFailed');
    await scene(`${name}-error`);

    answer = ANSWERS.offline;
    await setOffline(true);
    await press('common.retry');
    await see('common.offlineTitle');
    await scene(`${name}-offline`);

    answer = ANSWERS[nothing];
    await setOffline(false);
    await see(empty);
    await scene(`${name}-empty`);
    await page.unroute(isWatched);
  }

  return {
    ...{ page, server, language, scene, t },
    ...{ press, see, type, setOffline, signIn, visit },
    ...{ overlay, sceneAt, toast, intercept, choosePhoto, statesOf },
    choose: (key) =>
      page
        .getByRole('radio', { name: t(key), exact: true })
        .last()
        .click(),
    tab: (name) => openTab(page, t(`common.tabs.${name}`)),
    /** Presses the row or card whose label starts with `text`. */
    pressRow: (text) =>
      page
        .getByRole('button', { name: new RegExp(`^${text}`) })
        .first()
        .click(),
  };
}
