import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOM_FILTERS } from '../../mobile/features/chat/engine/roomRules.js';
import { randomFrom } from '../../server/demo/random.js';
import { startTestServer } from '../../server/testing/index.js';
import { createDevice } from './device.js';
import { createFaultyLink } from './faultyLink.js';

const SEED = process.env.SIMULATION_SEED ?? '1';
const MESSAGES = 10_000;
const MEMBERS = 6;
const MEMBERS_WITH_TWO_DEVICES = 2;
const SERVER_RESTARTS_AT = [2000, 5000, 8000];
const MOST_UNSENT_PER_DEVICE = 80;
const TIMEOUT_MS = 120_000;

async function eventually(check) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** Holds at every moment: what a screen would draw never repeats or goes backwards. */
function watchHistories(chat, violations) {
  chat.histories.store.subscribe((histories, previous) => {
    for (const [roomId, { messages, syncedSeq }] of Object.entries(histories)) {
      if (messages === previous[roomId]?.messages) continue;
      const isSound = messages.slice(1).every(({ seq }, index) => {
        const step = seq - messages[index].seq;
        return seq <= syncedSeq ? step === 1 : step > 0;
      });
      if (!isSound) violations.push(messages.map(({ seq }) => seq).join());
    }
  });
}

async function setUp(server, { random, weather, violations }) {
  const members = await server.members(MEMBERS, { points: 1000 });
  for (const [index, member] of members.entries()) {
    for (const partner of members.slice(index + 1)) await member.openRoom(partner);
  }
  const seconds = await Promise.all(members.slice(0, MEMBERS_WITH_TWO_DEVICES).map(server.signIn));
  const devices = [];
  for (const client of [...members, ...seconds]) {
    const device = createDevice({
      name: `device${devices.length}`,
      memberId: client.id,
      roomIds: (await client.read('/rooms')).items.map(({ id }) => id),
      link: createFaultyLink({ client, serverUrl: server.url, random, weather }),
      onChat: (chat) => watchHistories(chat, violations),
    });
    await device.restartApp();
    devices.push(Object.assign(device, { client }));
  }
  return devices;
}

function doSomethingElse(device, random) {
  const { chat, roomIds } = device;
  const roomId = random.pick(roomIds);
  if (random.chance(0.004)) device.restartApp();
  else if (random.chance(0.005)) chat.setNetwork(false);
  else if (random.chance(0.02)) chat.setForeground(random.chance(0.7));
  else if (random.chance(0.04)) device.lookAt(random.pick([roomId, roomId, null]));
  else if (random.chance(0.015)) device.followsNewest = random.chance(0.6);
  else if (random.chance(0.01)) chat.histories.loadOlder(roomId);
  else if (random.chance(0.008)) chat.rooms.setFavorite(roomId, random.chance(0.5)).catch(() => {});
}

async function storm(server, devices, random) {
  let written = 0;
  while (written < MESSAGES) {
    for (const device of devices) {
      // Mishaps come by the message, not by the second, so a slow machine meets no more of them.
      if (written === MESSAGES || device.storage.kept.size >= MOST_UNSENT_PER_DEVICE) continue;
      doSomethingElse(device, random);
      device.write(random.pick(device.roomIds));
      written += 1;
      if (SERVER_RESTARTS_AT.includes(written)) await server.restart();
    }
    if (random.chance(0.02)) for (const device of devices) device.tryAgain();
    await sleep(3);
  }
}

const LIVE_FIELDS = [
  'id',
  'lastSeq',
  'lastPreview',
  'unreadCount',
  'favorite',
  'partnerLastReadSeq',
  'waitingFor',
  'answeredSeq',
];
const listSummary = (rooms) => rooms.map((room) => LIVE_FIELDS.map((field) => room[field]));

async function assertListIsRight({ chat, client }) {
  const { items, unreadTotal, status, error } = chat.roomList.store.getState();
  assert.deepEqual({ status, error }, { status: 'ready', error: null });
  assert.deepEqual(listSummary(items), listSummary((await client.read('/rooms')).items));
  for (const show of Object.keys(ROOM_FILTERS)) {
    const shown = chat.roomList.view({ show }).store.getState().items;
    assert.deepEqual(
      listSummary(shown),
      listSummary((await client.read(`/rooms?show=${show}`)).items),
    );
  }
  assert.equal(unreadTotal, (await client.read('/rooms/unread')).count);
  return unreadTotal;
}

/** Each text is stored once, and overtakes only those that had failed when it was written. */
function assertOrderIsKept(device, roomId, storedTexts) {
  const waiting = [...device.written[roomId]];
  for (const text of storedTexts.filter((each) => each.startsWith(`${device.name} `))) {
    const place = waiting.indexOf(text);
    assert.notEqual(place, -1, `${text} is stored twice`);
    const overtaken = waiting.slice(0, place);
    assert.deepEqual(
      overtaken.filter((earlier) => !device.failedBefore.get(text).has(earlier)),
      [],
    );
    waiting.splice(place, 1);
  }
  assert.deepEqual(waiting, []);
}

async function assertNothingIsReadUnseen(server, devices) {
  for (const { roomId, memberId, lastReadSeq } of await server.rows('roomMembers')) {
    const own = devices.filter((device) => device.memberId === memberId);
    assert.ok(lastReadSeq <= Math.max(...own.map(({ seenSeq }) => seenSeq[roomId] ?? 0)));
  }
}

async function readWholeRoom(device, roomId) {
  const { histories, rooms } = device.chat;
  device.followsNewest = true;
  device.lookAt(roomId);
  await eventually(() => {
    assert.equal(histories.historyOf(roomId)?.syncedSeq, rooms.roomOf(roomId).lastSeq);
  });
  while (histories.historyOf(roomId).hasOlder) {
    await Promise.all([histories.loadOlder(roomId), sleep(0)]);
  }
  return histories.historyOf(roomId).messages.map(({ text }) => text);
}

test('of 10,000 messages over a bad link, none is lost, repeated or out of order', async (t) => {
  const server = await startTestServer();
  const random = randomFrom(SEED);
  const weather = { isStormy: true, faults: {} };
  const violations = [];
  const devices = await setUp(server, { random, weather, violations });
  t.after(async () => {
    for (const { chat } of devices) chat.stop();
    await server.stop();
  });

  await storm(server, devices, random);
  await eventually(() => {
    for (const device of devices) device.tryAgain();
    assert.ok(devices.every(({ storage }) => storage.kept.size === 0));
  });
  weather.isStormy = false;
  t.diagnostic(`Seed ${SEED}, faults ${JSON.stringify(weather.faults)}`);
  assert.equal(Object.keys(weather.faults).length, 4);

  const unreadTotals = await eventually(() => Promise.all(devices.map(assertListIsRight)));
  assert.ok(unreadTotals.some((total) => total > 0));
  await assertNothingIsReadUnseen(server, devices);

  const stored = (await server.rows('messages')).sort((one, other) => one.seq - other.seq);
  assert.equal(stored.length, MESSAGES + (MEMBERS * (MEMBERS - 1)) / 2);
  for (const device of devices) {
    device.chat.setForeground(true);
    for (const roomId of device.roomIds) {
      const texts = stored.filter((row) => row.roomId === roomId).map(({ text }) => text);
      assertOrderIsKept(device, roomId, texts);
      assert.deepEqual(await readWholeRoom(device, roomId), texts);
    }
    await eventually(async () => assert.equal(await assertListIsRight(device), 0));
  }
  assert.deepEqual(violations, []);
});
