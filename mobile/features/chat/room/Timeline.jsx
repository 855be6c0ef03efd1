import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyView, ErrorView, LoadingView } from '../../../components/StateViews';
import { useSession } from '../../session/useSession';
import { useChat } from '../chatSession';
import { emptyHistory } from '../engine/historyRules';
import { nameOf } from '../wording';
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
  const readSeq = (showsReceipts && room.partnerLastReadSeq) || 0;
  const isBlocked = Boolean(room.blocked);
  const { messages, hasOlder, status, error } = history;

  const rows = useMemo(
    () => timelineRows({ messages, hasOlder, queue, memberId, isBlocked, readSeq }),
    [messages, hasOlder, queue, memberId, isBlocked, readSeq],
  );
  const loadOlder = useCallback(() => histories.loadOlder(room.id), [histories, room.id]);

  if (status === 'loading' && rows.length === 0) return <LoadingView />;
  if (status === 'error' && rows.length === 0) {
    return <ErrorView error={error} onRetry={() => rooms.refresh(room.id)} />;
  }
  if (rows.length === 0 && !hasOlder) {
    return <EmptyView icon="chatbubbles-outline" title={t('chat.preview.none')} />;
  }
  return (
    <MessageList
      // What was written before the history came starts again at the newest once it has.
      key={status === 'ready'}
      rows={rows}
      history={history}
      partnerName={nameOf(room.partner)}
      onLoadOlder={loadOlder}
    />
  );
});
