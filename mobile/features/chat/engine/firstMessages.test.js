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
