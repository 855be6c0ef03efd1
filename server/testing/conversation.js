/** Two connected members who share a room, in which `a` has said "Hello". */
export async function startConversation(server, fields) {
  const a = await server.member({ points: 50, ...fields });
  const b = await server.member(fields);
  const roomId = await a.openRoom(b);
  const membership = async (member) => ({
    ...member,
    socket: await member.connect(),
    room: () => member.read(`/rooms/${roomId}`),
    history: async (query = '') => (await member.read(`/rooms/${roomId}/messages${query}`)).items,
  });
  return { roomId, a: await membership(a), b: await membership(b) };
}

export const textsOf = (messages) => messages.map((message) => message.text);

/** Sends a read receipt and waits until the server has stored it. */
export async function markRead(socket, roomId, messageId) {
  socket.send({ type: 'receipt.read', roomId, messageId });
  // A room's writes are committed in order, so the refusal of a later one shows that this is done.
  await socket.say(roomId, { kind: 'photo', photoId: 'no-such-photo' });
}
