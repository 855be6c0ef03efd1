import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../../server/testing/index.js';
import { signIn } from './steps.js';

export const test = base.extend({
  /** What `startTestServer` is given: `test.use({ serverOptions: { env: { MIN_AGE: '19' } } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server, serving web-build/, with empty storage for each test. */
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },

  /** `page.goto('sign-in')` opens that route of the app. */
  async baseURL({ server }, use) {
    await use(`${server.url}/app/`);
  },

  /** Fails a test in which the app threw an error that nothing caught. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  async watchForCrashes({}, use) {
    const crashes = [];
    await use((context) => context.on('weberror', (crash) => crashes.push(crash.error().stack)));
    expect(crashes).toEqual([]);
  },

  async context({ context, watchForCrashes }, use) {
    watchForCrashes(context);
    await use(context);
  },

  /** `await openAs(member)` gives the page of another device, with that member signed in. */
  async openAs({ browser, baseURL, watchForCrashes }, use) {
    const contexts = [];
    await use(async (member, contextOptions) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      contexts.push(context);
      watchForCrashes(context);
      const page = await context.newPage();
      await signIn(page, member);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
