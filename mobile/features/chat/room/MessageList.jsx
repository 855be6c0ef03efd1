import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { DRAW_DISTANCE, FLOATING_SHADOW, GUTTER } from '../../../constants/layout';
import { useChat } from '../chatSession';
import { Bubble } from './Bubble';
import { listItems, seqRangeOf } from './listItems';
import { RoomIntro } from './RoomIntro';
import { useFollowNewest } from './useFollowNewest';
import { useOlderItems } from './useOlderItems';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
// The list would open at the top of its last item, which may be taller than the screen.
const PAST_THE_END = { viewOffset: 100_000 };
const PADDING = { paddingHorizontal: GUTTER };
// At the very top the list's edge would lie between two items once older ones have loaded, and
// rounding could make it hold the wrong one in place. This puts the edge inside the first item.
const INSIDE_FIRST_ITEM = { marginTop: -2 };
const SCREENS_TO_FETCH_AHEAD = 1;

const keyOf = (item) => item.key;

function typeOf({ key, rows, message }) {
  if (rows) return `block of ${rows.length}`;
  return message ? message.kind : key;
}

/** `showsIntro` once the room's first message is among the `rows`. */
export function MessageList({ roomId, rows, showsIntro, partnerName, onUncover, onLoadOlder }) {
  const { t } = useTranslation();
  const { receipts } = useChat();
  const listRef = useRef(null);
  const [openedWith] = useState(() => seqRangeOf(rows));
  const allItems = useMemo(() => {
    const items = listItems(rows, openedWith);
    return showsIntro ? [{ key: 'intro', time: rows[0].time }, ...items] : items;
  }, [rows, openedWith, showsIntro]);

  const older = useOlderItems(allItems, listRef);
  const newest = useFollowNewest(rows, listRef);
  const onScroll = useBoth(older.onScroll, newest.onScroll);
  const onCommit = useBoth(older.onCommit, newest.onCommit);

  const seenSeq = newest.isAway ? 0 : seqRangeOf(rows).lastSeq;
  useEffect(() => {
    receipts.markSeen(roomId, seenSeq);
  }, [receipts, roomId, seenSeq]);

  const renderItem = useCallback(
    ({ item }) => {
      if (item.key === 'intro') return <RoomIntro roomId={roomId} startedAt={item.time} />;
      // Keyed by place, so that a recycled block keeps its views.
      return (item.rows ?? [item]).map((row, place) => (
        <Bubble key={place} row={row} partnerName={partnerName} onUncover={onUncover} t={t} />
      ));
    },
    [roomId, partnerName, onUncover, t],
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="messages"
        // Lets a keyboard scroll it.
        tabIndex={0}
        data={older.items}
        extraData={older.extraData}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={View}
        ListHeaderComponentStyle={INSIDE_FIRST_ITEM}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        initialScrollIndexParams={PAST_THE_END}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={SCREENS_TO_FETCH_AHEAD}
        onScroll={onScroll}
        onCommitLayoutEffect={onCommit}
        onContentSizeChange={newest.onResize}
        onLayout={newest.onResize}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PADDING}
      />
      {newest.isAway ? <JumpButton hasNews={newest.hasNews} onPress={newest.jumpToNewest} /> : null}
    </View>
  );
}

function useBoth(first, second) {
  return useCallback(
    (event) => {
      first(event);
      second(event);
    },
    [first, second],
  );
}

function JumpButton({ hasNews, onPress }) {
  const { t } = useTranslation();
  return (
    <View
      className="absolute bottom-2 right-4 rounded-full border border-line bg-card"
      style={FLOATING_SHADOW}
    >
      {hasNews ? (
        <Button compact icon="arrow-down" label={t('room.newMessages')} onPress={onPress} />
      ) : (
        <IconButton icon="arrow-down" tone="plain" label={t('room.jump')} onPress={onPress} />
      )}
    </View>
  );
}
