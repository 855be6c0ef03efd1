import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DRAW_DISTANCE, GUTTER, LIST_GAP } from '../constants/layout';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useColors } from '../hooks/useColors';
import { Button } from './Button';
import { showFailure } from './overlays/Toast';
import { EmptyView, ErrorView, LoadingView } from './StateViews';

const SCREENS_TO_FETCH_AHEAD = 2;
// Each cell pads itself by half the gap, which spaces rows and columns alike.
const CELL = { padding: LIST_GAP / 2 };
// Rows that are added at the top are meant to be seen.
const LET_ROWS_MOVE = { disabled: true };

const idOf = (item) => item.id;

/**
 * Loads and draws a store from `createPagedStore`, with pull to refresh and endless scroll.
 *
 *   renderItem  ({ item }) => a row, with no margins of its own; a new function redraws all rows
 *   empty       EmptyView's props
 *   header      scrolls away with the rows
 *   loading     stands in for the spinner on the first load
 *   isHidden    says whether to ignore a press on its tab, which otherwise takes it to the top
 *
 * Other props go to the FlashList.
 */
export function PagedList({
  ref,
  store: useList,
  renderItem,
  empty,
  header,
  loading = <LoadingView />,
  isHidden,
  ...listProps
}) {
  const list = useList(useShallow((state) => state));
  const listRef = useRef(null);
  const colors = useColors();
  const paddingBottom = useBottomClearance();
  useTopOnTabPress(listRef, isHidden);
  useImperativeHandle(ref, () => listRef.current);

  useEffect(() => {
    useList.getState().load();
  }, [useList]);

  // The list reports its end only when it has rows, and they may all have been removed.
  const isRunningDry = list.items.length === 0 && list.hasMore && !list.error;
  useEffect(() => {
    if (isRunningDry) useList.getState().loadMore();
  }, [isRunningDry, useList]);

  const renderCell = useCallback(
    (row) => <View style={CELL}>{renderItem(row)}</View>,
    [renderItem],
  );

  function whenEmpty() {
    if (list.status === 'loading' || isRunningDry) return loading;
    if (list.error) return <ErrorView error={list.error} onRetry={list.refresh} />;
    return <EmptyView {...empty} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={idOf}
      renderItem={renderCell}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header ? <View style={CELL}>{header}</View> : null}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={SCREENS_TO_FETCH_AHEAD}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      // Lets a keyboard scroll it, also while it holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER - CELL.padding, paddingBottom }}
      refreshControl={
        <RefreshControl
          refreshing={list.refreshing}
          onRefresh={() => refreshList(useList)}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      {...listProps}
    />
  );
}

function useTopOnTabPress(listRef, isHidden) {
  const topRef = useRef(null);
  useScrollToTop(topRef);
  useImperativeHandle(topRef, () => ({
    scrollToTop() {
      if (!isHidden?.()) listRef.current.scrollToTop();
    },
  }));
}

/** Starts a list again from its first page, and says so when its old rows had to stay. */
export async function refreshList(store) {
  await store.getState().refresh();
  const { items, error } = store.getState();
  if (error && items.length > 0) showFailure(error);
}

function ListEnd({ list }) {
  const { t } = useTranslation();
  if (!list.hasMore || list.items.length === 0) return null;
  if (!list.error) return list.loadingMore ? <LoadingView compact /> : null;
  return (
    <Button
      compact
      variant="secondary"
      icon="refresh"
      label={t('common.retry')}
      className="my-3 self-center"
      onPress={() => list.loadMore()}
    />
  );
}
