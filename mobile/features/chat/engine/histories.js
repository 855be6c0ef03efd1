import { createStore } from 'zustand/vanilla';
import { MESSAGE_PAGE_SIZE } from '../../../../contract/limits.js';
import {
  emptyHistory,
  trimmedTo,
  withLiveMessage,
  withMessages,
  withNewestPage,
} from './historyRules.js';
import { createRefresher } from './refresher.js';

const MOST_ROOMS_CACHED = 20;
/** After missing more than this, the newest page comes first and the rest by scrolling back. */
const LONGEST_CATCH_UP = 4 * MESSAGE_PAGE_SIZE;

/**
 * The messages of the rooms that were opened, by room id, in memory only. A room on screen is
 * kept level with its `lastSeq`; the others take live messages and catch up when opened again.
 */
export function createHistories({ api, memberId, rooms, timing, onFetched }) {
  const store = createStore(() => ({}));
  const historyOf = (roomId) => store.getState()[roomId];
  // How many screens show each cached room, the least recently opened first.
  const viewerCounts = new Map();
  const openRoomIds = () => [...viewerCounts.keys()].filter((id) => viewerCounts.get(id) > 0);

  function update(roomId, apply) {
    const history = historyOf(roomId);
    if (history) store.setState({ [roomId]: apply(history) });
  }

  /** Gives null when the history was dropped before the reply came. */
  async function fetchPage(roomId, query) {
    const { revision } = historyOf(roomId);
    const page = await api.get(`/rooms/${roomId}/messages`, query);
    return historyOf(roomId)?.revision === revision ? page : null;
  }

  function isBehind(roomId) {
    const history = historyOf(roomId);
    if (!history || !viewerCounts.get(roomId)) return false;
    return history.status !== 'ready' || history.syncedSeq < rooms.roomOf(roomId).lastSeq;
  }

  async function fetchMissing(roomId) {
    const { status, syncedSeq } = historyOf(roomId);
    const { lastSeq } = rooms.roomOf(roomId);
    const startsAgain = status !== 'ready' || lastSeq - syncedSeq > LONGEST_CATCH_UP;
    const page = await fetchPage(roomId, startsAgain ? {} : { after: syncedSeq });
    if (!page) return;

    // In a blocked room the last seqs may be the partner's, which no page will ever hold.
    const reachesEnd = startsAgain || !page.hasMore;
    const coveredSeq = Math.max(page.items.at(-1)?.seq ?? 0, reachesEnd ? lastSeq : 0);
    update(roomId, (history) => {
      const merged = startsAgain
        ? withNewestPage(history, page, coveredSeq)
        : withMessages(history, page.items, coveredSeq);
      return { ...merged, error: null };
    });
    onFetched(page.items);
  }

  const catcher = createRefresher({
    timing,
    async refresh(roomId) {
      while (isBehind(roomId)) await fetchMissing(roomId);
    },
    onError(roomId, error) {
      update(roomId, (history) => {
        return { ...history, error, status: history.status === 'ready' ? 'ready' : 'error' };
      });
    },
  });

  function followRooms() {
    for (const roomId of viewerCounts.keys()) {
      const room = rooms.roomOf(roomId);
      if (room && historyOf(roomId)?.revision !== room.revision) {
        store.setState({ [roomId]: emptyHistory(room.revision) });
      }
      if (isBehind(roomId)) catcher.request(roomId);
    }
  }

  function close(roomId) {
    viewerCounts.set(roomId, viewerCounts.get(roomId) - 1);
    if (viewerCounts.get(roomId) > 0) return;
    update(roomId, (history) => trimmedTo(history, MESSAGE_PAGE_SIZE));
    if (viewerCounts.size <= MOST_ROOMS_CACHED) return;
    const oldestId = [...viewerCounts.keys()].find((id) => viewerCounts.get(id) === 0);
    const { [oldestId]: dropped, ...kept } = store.getState();
    viewerCounts.delete(oldestId);
    store.setState(kept, true);
  }

  const stopFollowing = rooms.store.subscribe(({ byId }, previous) => {
    if (byId !== previous.byId) followRooms();
  });

  return {
    store,
    historyOf,
    openRoomIds,

    /** Gives the function that closes the room again. */
    open(roomId) {
      const viewers = viewerCounts.get(roomId) ?? 0;
      viewerCounts.delete(roomId);
      viewerCounts.set(roomId, viewers + 1);
      followRooms();
      return () => close(roomId);
    },

    addMessage(message) {
      const isWithheld = rooms.roomOf(message.roomId)?.blocked && message.senderId !== memberId;
      if (!isWithheld) update(message.roomId, (history) => withLiveMessage(history, message));
    },

    async loadOlder(roomId) {
      const { hasOlder, loadingOlder, messages } = historyOf(roomId) ?? {};
      if (!hasOlder || loadingOlder) return;
      const before = messages[0].seq;
      update(roomId, (history) => ({ ...history, loadingOlder: true, error: null }));
      try {
        const page = await fetchPage(roomId, { before });
        update(roomId, (history) => {
          const joinsUp = page && history.messages[0]?.seq === before;
          if (!joinsUp) return { ...history, loadingOlder: false };
          return {
            ...withMessages(history, page.items),
            hasOlder: page.hasMore,
            loadingOlder: false,
          };
        });
      } catch (error) {
        update(roomId, (history) => ({ ...history, error, loadingOlder: false }));
      }
    },

    stop() {
      stopFollowing();
      catcher.stop();
    },
  };
}
