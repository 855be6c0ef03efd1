import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LoadingView } from '../../../components/StateViews';
import { Text } from '../../../components/Text';
import { DRAW_DISTANCE, FLOATING_SHADOW, GUTTER } from '../../../constants/layout';
import { separatorDate } from '../wording';
import { Bubble } from './Bubble';
import { useFollowNewest } from './useFollowNewest';
import { useListRows } from './useListRows';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
// The list would open at the top of its last row, which may be taller than the screen.
const PAST_THE_END = { viewOffset: 100_000 };
const PADDING = { paddingHorizontal: GUTTER };
// At the very top the list's edge would lie between two rows once older ones have loaded, and
// rounding could make it hold the wrong one in place. This puts the edge inside the first row.
const INSIDE_FIRST_ROW = { marginTop: -2 };
const SCREENS_TO_FETCH_AHEAD = 1;

const keyOf = (row) => row.key;
// Only the member's own bubbles have a status, so the two sides are recycled apart.
const typeOf = ({ type, status }) => (status ? `own ${type}` : type);

export function MessageList({ rows, history, partnerName, onLoadOlder }) {
  const { t } = useTranslation();
  const listRows = useListRows(rows);
  const { listProps, isAway, hasNews, jumpToNewest } = useFollowNewest(rows);

  const renderRow = useCallback(
    ({ item }) => <Row row={item} partnerName={partnerName} t={t} />,
    [partnerName, t],
  );

  return (
    <View className="flex-1">
      <FlashList
        testID="messages"
        // Lets a keyboard scroll it.
        tabIndex={0}
        data={listRows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={View}
        ListHeaderComponentStyle={INSIDE_FIRST_ROW}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        initialScrollIndexParams={PAST_THE_END}
        onStartReached={history.error ? undefined : onLoadOlder}
        onStartReachedThreshold={SCREENS_TO_FETCH_AHEAD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PADDING}
        {...listProps}
      />
      <OlderMessages history={history} onRetry={onLoadOlder} />
      {isAway ? <JumpButton hasNews={hasNews} onPress={jumpToNewest} /> : null}
    </View>
  );
}

function Row({ row: { type, parts, message, time, status }, ...wording }) {
  if (type === 'joined') return parts.map((part) => <Row key={part.key} row={part} {...wording} />);
  if (type === 'day') return <DaySeparator time={time} />;
  return <Bubble message={message} time={time} status={status} {...wording} />;
}

/**
 * Floats over the list. As its header, it would leave room for an older row whose height is
 * still a guess, and the list would then hold that one in place instead of the one being read.
 */
function OlderMessages({ history: { hasOlder, loadingOlder, error, status }, onRetry }) {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-1 items-center">
      {loadingOlder || status === 'loading' ? <LoadingView compact /> : null}
      {hasOlder && error ? (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('room.loadOlder')}
          onPress={onRetry}
        />
      ) : null}
    </View>
  );
}

const DaySeparator = memo(function DaySeparator({ time }) {
  // Draws it again when the language changes.
  useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-px flex-1 bg-line" />
      <View className="shrink rounded-full bg-field px-3 py-1">
        <Text variant="caption" className="text-center font-medium">
          {separatorDate(time)}
        </Text>
      </View>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
});

function JumpButton({ hasNews, onPress }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-2 right-4 rounded-full bg-card" style={FLOATING_SHADOW}>
      {hasNews ? (
        <Button compact icon="arrow-down" label={t('room.newMessages')} onPress={onPress} />
      ) : (
        <IconButton icon="arrow-down" tone="plain" label={t('room.jump')} onPress={onPress} />
      )}
    </View>
  );
}
