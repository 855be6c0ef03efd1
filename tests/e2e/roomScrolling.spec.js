/* global requestAnimationFrame */
import {
  bubble,
  bubbles,
  button,
  expect,
  openRoomWith,
  pairInRoom,
  signIn,
  test,
} from './support/index.js';

const MESSAGES = 500;
const PAGES_TO_CHECK = 4;

/** Every 7th has several lines, and every 37th is a photo. */
async function fillRoom({ mina, joon, roomId }) {
  const sockets = [await mina.connect(), await joon.connect()];
  for (let seq = 2; seq <= MESSAGES; seq += 1) {
    const photo = seq % 37 === 0 && (await joon.upload('chat'));
    const text = `#${seq}.${seq % 7 === 0 ? '\nAnother line'.repeat(3 + (seq % 11)) : ''}`;
    if (photo) await sockets[1].say(roomId, { kind: 'photo', photoId: photo.id });
    else await sockets[seq % 2].say(roomId, text);
  }
  return sockets[1];
}

/** Runs in the page. Gives the top of each bubble that is on screen, by its text. */
function placesOnScreen(elements) {
  const places = elements.map((element) => [element.textContent, element.getBoundingClientRect()]);
  const shown = places.filter(([, { top, bottom }]) => bottom > 70 && top < 700);
  return Object.fromEntries(shown.map(([text, { top }]) => [text, Math.round(top)]));
}

/** Runs in the page. Scrolls up by `distance`, and gives how much further the text has moved. */
async function scrollUpWatching(list, distance) {
  const STILL_FRAMES = 10;
  const { top, bottom } = list.getBoundingClientRect();
  const placesInView = () =>
    [...list.querySelectorAll('[data-testid=bubble][aria-label]')]
      .map((element) => [element.ariaLabel, element.getBoundingClientRect()])
      .filter(([, box]) => box.bottom > top && box.top < bottom)
      .map(([label, box]) => [label, box.top]);

  const before = new Map(placesInView());
  const scrolled = Math.min(distance, list.scrollTop);
  list.scrollTop -= scrolled;
  let jump = 0;
  for (let frame = 0; frame < STILL_FRAMES; frame += 1) {
    await new Promise(requestAnimationFrame);
    const kept = placesInView().find(([label]) => before.has(label));
    jump = Math.max(jump, kept ? Math.abs(kept[1] - before.get(kept[0]) - scrolled) : Infinity);
  }
  return Math.round(jump);
}

/** Runs in the page. Puts the list's top edge through the first screen's last tall bubble. */
function cutTallBubble(list) {
  const boxes = [...list.querySelectorAll('[data-testid=bubble]')].map((element) =>
    element.getBoundingClientRect(),
  );
  const edge = list.getBoundingClientRect().top;
  const tall = boxes.filter(({ top, height }) => height > 100 && top - edge < list.clientHeight);
  list.scrollTop = Math.max(...tall.map(({ bottom }) => bottom)) - edge - 20;
}

test('a long chat opens at the newest, and nothing moves what is being read', async ({
  page,
  server,
}) => {
  const pair = await pairInRoom(server);
  const { mina, joon, roomId } = pair;
  const joonsSocket = await fillRoom(pair);
  const heldRequests = [];
  await page.route(/before=/, (route) => heldRequests.push(route));
  await signIn(page, mina);
  await openRoomWith(page, joon);
  await expect(bubble(page, `#${MESSAGES}.`)).toBeInViewport({ ratio: 1 });

  const list = page.getByTestId('messages');
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  const scrollUp = (distance) => list.evaluate(scrollUpWatching, distance);
  const offset = () => list.evaluate((element) => element.scrollTop);
  async function wheelUpUntil(isThere) {
    await page.mouse.move(195, 400);
    const wheel = () => page.mouse.wheel(0, -1500).then(isThere);
    await expect.poll(wheel, { intervals: [50], timeout: 60_000 }).toBe(true);
  }

  for (let loaded = 0; loaded < PAGES_TO_CHECK; loaded += 1) {
    await wheelUpUntil(async () => heldRequests.length > loaded && (await offset()) === 0);
    if (loaded > 0) await list.evaluate(cutTallBubble);
    await scrollUp(0);
    const { y, height } = await spinner.boundingBox();
    expect(y + height).toBeLessThan((await list.boundingBox()).y);

    const before = await bubbles(page).evaluateAll(placesOnScreen);
    await heldRequests[loaded].continue();
    await expect(spinner).toHaveCount(0);
    await scrollUp(0);
    expect(await bubbles(page).evaluateAll(placesOnScreen)).toEqual(before);
    // The older messages may have waited for the reader to scroll on.
    while ((await offset()) < 2000) expect(await scrollUp(200)).toBe(0);
  }

  await test.step('a message that arrives meanwhile is not read until it is seen', async () => {
    const before = await bubbles(page).evaluateAll(placesOnScreen);
    const unreadCount = async () => (await mina.read(`/rooms/${roomId}`)).unreadCount;
    await joonsSocket.say(roomId, 'While you were reading');
    await expect(button(page, 'New messages')).toBeVisible();
    await scrollUp(0);
    expect(await bubbles(page).evaluateAll(placesOnScreen)).toEqual(before);
    expect(await unreadCount()).toBe(1);

    await button(page, 'New messages').click();
    await expect(bubble(page, 'While you were reading')).toBeInViewport({ ratio: 1 });
    await expect.poll(unreadCount).toBe(0);
    await joonsSocket.say(roomId, 'Followed by itself');
    await expect(bubble(page, 'Followed by itself')).toBeInViewport({ ratio: 1 });
  });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await wheelUpUntil(() => bubble(page, 'Hello').isVisible());
  expect(await bubbles(page).count()).toBeLessThan(60);
});
