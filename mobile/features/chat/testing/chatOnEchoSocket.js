import { createChat } from '../engine/createChat';
import { createEchoSocket } from './echoSocket';
import { createMemoryStorage } from './memoryStorage';

export const ME = 'me';
export const ROOM = 'room';
const PAGE = 50;

/** Moves jest's fake clock on, and lets every promise that is due settle. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Answers the room routes for one room, from what the echo socket has stored. */
function createApiDouble(socket) {
  const messages = () => socket.stored.filter(({ roomId }) => roomId === ROOM);
  const api = {
    roomFields: {},
    /** While set, each reply is made at once but arrives only when this has resolved. */
    holdUntil: null,
    post: jest.fn(),
    patch: jest.fn(),
    room: () => ({
      id: ROOM,
      partner: { id: 'partner', nickname: 'Partner' },
      lastSeq: messages().length,
      unreadCount: messages().filter(({ senderId }) => senderId !== ME).length,
      revision: 0,
      favorite: false,
      blocked: null,
      ...api.roomFields,
    }),
    async get(path, query) {
      const reply = replyTo(path, query);
      await api.holdUntil;
      return reply;
    },
  };

  function replyTo(path, { after, before = Infinity } = {}) {
    if (path === '/rooms') return { items: [api.room()], nextCursor: null };
    if (!path.endsWith('/messages')) return api.room();
    const wanted = messages().filter(({ seq }) => seq > (after ?? 0) && seq < before);
    const items = after === undefined ? wanted.slice(-PAGE) : wanted.slice(0, PAGE);
    return { items, hasMore: wanted.length > PAGE };
  }
  return api;
}

let lastClientId = 0;

/** A started chat on the echo socket, with jest's fake timers. */
export async function startChat({ hasNetwork = true, storage = createMemoryStorage() } = {}) {
  jest.useFakeTimers();
  const socket = createEchoSocket({ memberId: ME });
  const api = createApiDouble(socket);
  const uploadPhoto = jest.fn(async () => ({ id: 'photo' }));
  const host = {
    connected: jest.fn(),
    sessionEnded: jest.fn(),
    balanceChanged: jest.fn(),
    meChanged: jest.fn(),
    messageArrived: jest.fn(),
    messageFailed: jest.fn(),
    firstMessageEnded: jest.fn(),
    roomsFetched: jest.fn(),
    partnerBlocked: jest.fn(),
  };
  const newClientId = () => `client-${(lastClientId += 1)}`;
  const { connect } = socket;
  const chat = createChat({
    memberId: ME,
    api,
    connect,
    storage,
    memberStorage: storage,
    uploadPhoto,
    newClientId,
    host,
  });
  chat.start({ hasNetwork, inForeground: true });
  await pass();

  return {
    chat,
    socket,
    api,
    host,
    storage,
    uploadPhoto,
    queue: () => chat.outbox.store.getState()[ROOM] ?? [],
    shownSeqs: () => chat.histories.historyOf(ROOM).messages.map(({ seq }) => seq),
    /** Stores a message of the partner's and, unless it is `missed`, tells the app. */
    partnerSays(text, { missed = false } = {}) {
      const message = socket.store({ roomId: ROOM, senderId: 'partner', kind: 'text', text });
      if (!missed) socket.push({ type: 'message.new', message });
      return message;
    },
  };
}
