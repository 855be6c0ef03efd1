import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { EmptyView, ErrorView, LoadingView, RetryNotice } from '../../../components/StateViews';
import { nameOf } from '../../../services/memberName';
import { useSession } from '../../session/useSession';
import { useChat } from '../chatSession';
import { emptyHistory } from '../engine/historyRules';
import { MessageList } from './MessageList';
import { timelineRows } from './timelineRows';

const NOT_OPENED = emptyHistory(null);
const NOTHING_QUEUED = [];

/** A room's messages, or why there are none to show yet. */
export const Timeline = memo(function Timeline({ room }) {
  const { t } = useTranslation();
  const { memberId, rooms, histories, outbox } = useChat();
  const history = useStore(histories.store, (byRoom) => byRoom[room.id] ?? NOT_OPENED);
  const queue = useStore(outbox.store, (queues) => queues[room.id] ?? NOTHING_QUEUED);
  const showsReceipts = useSession(({ me }) => me?.readReceiptsOn);
  const [uncoveredIds, setUncoveredIds] = useState(() => new Set());
  const readSeq = (showsReceipts && room.partnerLastReadSeq) || 0;
  const isBlocked = Boolean(room.blocked);
  const { answeredSeq } = room;
  const { messages, hasOlder, status, error } = history;

  const rows = useMemo(
    () =>
      timelineRows({ messages, queue, isBlocked, memberId, readSeq, answeredSeq, uncoveredIds }),
    [messages, queue, isBlocked, memberId, readSeq, answeredSeq, uncoveredIds],
  );
  const uncover = useCallback((id) => setUncoveredIds((ids) => new Set(ids).add(id)), []);
  const loadOlder = useCallback(() => histories.loadOlder(room.id), [histories, room.id]);
  const reload = () => rooms.refresh(room.id);

  if (rows.length === 0) {
    if (status === 'loading') return <LoadingView />;
    if (status === 'error') return <ErrorView error={error} onRetry={reload} />;
    return <EmptyView icon="chatbubbles-outline" title={t('chat.preview.none')} />;
  }
  const isReady = status === 'ready';
  return (
    <>
      {isReady ? null : <NotLoaded error={error} onRetry={reload} />}
      <MessageList
        // What was written before the history came starts again at the newest once it has.
        key={isReady}
        roomId={room.id}
        rows={rows}
        showsIntro={isReady && !hasOlder}
        partnerName={nameOf(room.partner)}
        onUncover={uncover}
        onLoadOlder={error ? undefined : loadOlder}
      />
    </>
  );
});

/** Above what was written or received before the history came, which must not look erased. */
function NotLoaded({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return <LoadingView compact />;
  return (
    <View className="px-4 py-2">
      {error.code === 'offline' ? (
        <Notice icon="cloud-offline-outline" message={t('room.notLoaded.offline')} />
      ) : (
        <RetryNotice message={t('room.notLoaded.failed')} onRetry={onRetry} />
      )}
    </View>
  );
}
