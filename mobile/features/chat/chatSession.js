import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { AppState } from 'react-native';
import { create, useStore } from 'zustand';
import { SOCKET_PATH } from '../../../contract/events';
import { useMember } from '../../hooks/useRecords';
import { announce } from '../../services/announce';
import { api, reportTokenRefused, serverUrl, sessionToken } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { keepMembers, memberOf } from '../../services/cache/records';
import { reportServerReachable, useConnectivity } from '../../services/connectivity';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { memberStorage } from '../../services/memberStorage';
import { uploadPhoto } from '../../services/photos/uploadPhoto';
import { openWebSocket } from '../../services/socket/openWebSocket';
import { provideKnownRooms } from '../blocks/knownRooms';
import { useSession } from '../session/useSession';
import { tellOfArrival } from './arrivals';
import { showOutcomeToast } from './compose/outcomeToast';
import { createChat } from './engine/createChat';
import { createOutboxStorage } from './storage/outboxStorage';
import { sendErrorText } from './wording';

function createChatFor(memberId) {
  const token = sessionToken();
  const { refreshMe, setBalance } = useSession.getState();
  let hasConnected = false;
  return createChat({
    memberId,
    api,
    uploadPhoto,
    newClientId: randomUUID,
    storage: createOutboxStorage(memberId),
    memberStorage: memberStorage(memberId),
    connect: () => openWebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'), token),
    host: {
      connected() {
        reportServerReachable(true);
        // The balance or a suspension may have changed while no socket was there to say so.
        if (hasConnected) refreshMe();
        hasConnected = true;
      },
      sessionEnded: () => reportTokenRefused(token),
      balanceChanged: setBalance,
      meChanged: refreshMe,
      messageArrived: tellOfArrival,
      partnerBlocked: (partnerId) => appEvents.emit('memberBlocked', { memberId: partnerId }),
      messageFailed(error) {
        haptics.error();
        announce(`${i18n.t('chat.status.refused')}. ${sendErrorText(error)}`);
      },
      firstMessageEnded: showOutcomeToast,
      roomsFetched(rooms, askedAt) {
        const partners = rooms.map(({ partner }) => partner);
        keepMembers(partners, askedAt);
        // A room is for good, so this outranks a profile that was fetched while it was being made.
        keepMembers(rooms.map(({ id, partner }) => ({ id: partner.id, roomId: id })));
      },
    },
  });
}

// Signed out, it holds a chat that is never started, so that a closing screen finds empty stores.
const useCurrentChat = create(() => ({ chat: createChatFor(null) }));

export const currentChat = () => useCurrentChat.getState().chat;
export const useChat = () => useCurrentChat((state) => state.chat);

/** A room with its partner as the cache knows them, which a card or a profile may have renewed. */
export function useRoom(roomId) {
  const room = useStore(useChat().rooms.store, ({ byId }) => byId[roomId]);
  const partner = useMember(room?.partner.id);
  return useMemo(() => (partner ? { ...room, partner } : room), [room, partner]);
}

/** As `useRoom`, for an action on a room that is on screen. */
export function currentRoom(roomId) {
  const room = currentChat().rooms.roomOf(roomId);
  return { ...room, partner: memberOf(room.partner.id) };
}

export const useUnreadTotal = () => useStore(useChat().roomList.store, (list) => list.unreadTotal);

const knownRoomWith = (memberId) => currentChat().rooms.roomOf(memberOf(memberId)?.roomId);

provideKnownRooms({
  isListed(memberId) {
    const room = knownRoomWith(memberId);
    if (room) return !room.left;
    return currentChat().roomList.isComplete() ? false : null;
  },
  async refresh(memberId) {
    const { rooms, outbox } = currentChat();
    const roomId = knownRoomWith(memberId)?.id;
    if (!roomId) return;
    await rooms.refresh(roomId);
    // A block that took the room away must not leave messages for an unblock to deliver.
    if (rooms.roomOf(roomId).left) outbox.clearRoom(roomId);
  },
});

/** How many messages signing out would throw away. */
export const countUnsentMessages = () => currentChat().outbox.unsentCount();

const isForeground = (appState) => appState === 'active';

function followSession({ me }) {
  const memberId = me?.stage === 'ready' ? me.id : null;
  if (memberId === currentChat().memberId) return;
  currentChat().stop();
  const chat = createChatFor(memberId);
  useCurrentChat.setState({ chat });
  if (!memberId) return;
  const { hasNetwork } = useConnectivity.getState();
  chat.start({ hasNetwork, inForeground: isForeground(AppState.currentState) });
}

useSession.subscribe(followSession);
followSession(useSession.getState());

useConnectivity.subscribe(({ hasNetwork }, previous) => {
  const chat = currentChat();
  if (chat.memberId && hasNetwork !== previous.hasNetwork) chat.setNetwork(hasNetwork);
});
AppState.addEventListener('change', (state) => currentChat().setForeground(isForeground(state)));
appEvents.on('reconnected', () => currentChat().wake());

// An expired session keeps the outbox for that member's next sign-in.
appEvents.on('signedOut', ({ memberId, reason }) => {
  if (reason !== 'expired') createOutboxStorage(memberId).clear();
});
