import * as fc from 'fast-check';
import { ME, pass, ROOM, startChat } from '../testing/chatOnEchoSocket';

const TO_PARTNER = { recipientId: 'partner' };

/** The server takes the first request, and its reply is lost. Later ones are answered. */
async function afterLostReply() {
  const world = await startChat();
  const { chat, api, socket } = world;
  api.post.mockImplementation(async (path, { clientId, text }) => {
    if (socket.stored.length > 0)
      return { room: api.room(), message: socket.stored[0], balance: 70 };
    socket.store({ roomId: ROOM, senderId: ME, kind: 'text', clientId, text });
    throw Object.assign(new Error('Lost'), { code: 'offline' });
  });
  chat.firstMessages.edit('partner', ' Hello ');
  await chat.firstMessages.send(TO_PARTNER);
  return { ...world, draft: () => chat.firstMessages.store.getState().partner };
}

test('a retry uses the same clientId, and a double tap sends once', async () => {
  const { chat, api, host, draft } = await afterLostReply();
  expect(draft()).toMatchObject({ text: ' Hello ', roomId: null });
  await Promise.all([chat.firstMessages.send(TO_PARTNER), chat.firstMessages.send(TO_PARTNER)]);

  const [[, first], [, retry], ...others] = api.post.mock.calls;
  expect([retry, others]).toEqual([first, []]);
  expect([draft().roomId, chat.roomDrafts.getState()]).toEqual([ROOM, {}]);
  expect(host.balanceChanged).toHaveBeenCalledWith(70);
});

test("an edit made between the tries stays as the room's draft", async () => {
  const { chat } = await afterLostReply();
  chat.firstMessages.edit('partner', 'Hello again');
  await chat.firstMessages.send(TO_PARTNER);
  expect(chat.roomDrafts.getState()).toEqual({ [ROOM]: 'Hello again' });
});

test('the socket confirms a first message whose reply was lost', async () => {
  const { socket, api, draft } = await afterLostReply();
  socket.push({ type: 'message.new', message: socket.stored[0] });
  await pass();
  expect(draft()).toMatchObject({ roomId: ROOM, error: null });
  expect(api.post).toHaveBeenCalledTimes(1);
});

test('finding the room after a lost reply does not offer the sent text again', async () => {
  const { chat, draft } = await afterLostReply();
  await chat.firstMessages.moveToRoom('partner', ROOM);
  expect([draft().roomId, chat.roomDrafts.getState()]).toEqual([ROOM, {}]);
});

test('when the recipient writes first, the draft moves to the room unsent', async () => {
  const { chat, api } = await startChat();
  chat.firstMessages.edit('partner', 'Half a thought');
  await chat.firstMessages.moveToRoom('partner', ROOM);
  expect(chat.roomDrafts.getState()).toEqual({ [ROOM]: 'Half a thought' });
  expect(api.post).not.toHaveBeenCalled();
});

test.each([
  ['erased', '', {}],
  ['rewritten', 'Second thoughts', { [ROOM]: 'Second thoughts' }],
  ['left as it was', 'Hello', { [ROOM]: 'Hello' }],
])(
  'a message that was cut off and then %s is not sent when the recipient writes',
  async (_, text, drafts) => {
    const { chat, api, partnerSays } = await startChat();
    api.post.mockRejectedValue({ code: 'offline' });
    chat.firstMessages.edit('partner', 'Hello');
    await chat.firstMessages.send(TO_PARTNER);
    chat.firstMessages.edit('partner', text);
    partnerSays('I wrote first');
    await chat.firstMessages.moveToRoom('partner', ROOM);
    await pass(60_000);
    expect(chat.roomDrafts.getState()).toEqual(drafts);
    expect(api.post).toHaveBeenCalledTimes(1);
  },
);

test('a room that is found during a send takes the draft if that send fails', async () => {
  const { chat, api } = await startChat();
  api.post.mockRejectedValue({ code: 'offline' });
  chat.firstMessages.edit('partner', 'Hello');
  chat.firstMessages.send(TO_PARTNER);
  chat.firstMessages.moveToRoom('partner', ROOM);
  await pass();
  expect(chat.roomDrafts.getState()).toEqual({ [ROOM]: 'Hello' });
});

test('each outcome is told once, and a refusal does not vouch for an earlier try', async () => {
  const { chat, api, socket, host } = await afterLostReply();
  api.post.mockRejectedValueOnce({ code: 'rate_limited', retryAfter: 60 });
  await chat.firstMessages.send(TO_PARTNER);
  socket.push({ type: 'message.new', message: socket.stored[0] });
  await chat.firstMessages.send(TO_PARTNER);
  await pass();
  expect(host.firstMessageEnded.mock.calls.flat()).toMatchObject([
    { unconfirmed: true, error: { code: 'offline' } },
    { unconfirmed: true, error: { code: 'rate_limited' } },
    { recipientId: 'partner', charged: 50 },
  ]);
});

test('drafts outlive the app, and so does the clientId of a send that it was closed in', async () => {
  const closed = await startChat();
  closed.api.post.mockReturnValue(new Promise(() => {}));
  closed.chat.roomDrafts.setState({ [ROOM]: 'In a room', emptied: '' });
  closed.chat.firstMessages.edit('stranger', 'In Compose');
  closed.chat.firstMessages.send({ recipientId: 'stranger' });
  closed.chat.stop();

  const { chat, api } = await startChat({ storage: closed.storage });
  const [[, { clientId }]] = closed.api.post.mock.calls;
  expect(chat.roomDrafts.getState()).toEqual({ [ROOM]: 'In a room' });
  expect(chat.firstMessages.draftOf('stranger')).toMatchObject({
    text: 'In Compose',
    clientId,
    sending: false,
    unconfirmed: true,
  });
  expect(api.post).not.toHaveBeenCalled();
});

test('whatever happens to a draft, only a tap on Send sends it, as it stood then', async () => {
  const steps = fc.array(fc.constantFrom('edit', 'erase', 'send', 'findRoom', 'reopen', 'wait'));
  const property = fc.asyncProperty(steps, async (names) => {
    let world = await startChat();
    const [meant, posted] = [[], []];
    for (const [index, name] of names.entries()) {
      const { chat, api, storage } = world;
      api.post.mockImplementation(async (path, { text }) => {
        posted.push(text);
        throw Object.assign(new Error('Cut off'), { code: 'offline' });
      });
      const { text, roomId } = chat.firstMessages.draftOf('partner');
      if (name === 'edit') chat.firstMessages.edit('partner', `Text ${index}`);
      if (name === 'erase') chat.firstMessages.edit('partner', '');
      if (name === 'findRoom') chat.firstMessages.moveToRoom('partner', ROOM);
      if (name === 'send' && text && !roomId) {
        meant.push(text);
        chat.firstMessages.send(TO_PARTNER);
      }
      if (name === 'reopen') {
        chat.stop();
        world = await startChat({ storage });
      }
      await pass(name === 'wait' ? 60_000 : 0);
    }
    world.chat.stop();
    expect([posted, world.socket.received]).toEqual([meant, []]);
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
