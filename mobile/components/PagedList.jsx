import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DRAW_DISTANCE, GUTTER, LIST_GAP } from '../constants/layout';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useColors } from '../hooks/useColors';
import { useOnReturn } from '../hooks/useOnReturn';
import { errorText } from '../services/errorText';
import { Button } from './Button';
import { showFailure } from './overlays/Toast';
import { EmptyView, ErrorView, LoadingView, RetryNotice } from './StateViews';

const SCREENS_TO_FETCH_AHEAD = 2;
// Each cell pads itself by half the gap, which spaces rows and columns alike.
const CELL = { padding: LIST_GAP / 2 };

const idOf = (item) => item.id;
const isOffline = (error) => error?.code === 'offline';

function drawnState({ items, status, error, hasMore, refreshing, loadingMore }) {
  return { items, status, error, hasMore, refreshing, loadingMore };
}

/**
 * Draws a store made with `paging`, with pull to refresh and endless scroll. It loads the list, and
 * checks the rows on screen again on each return.
 *
 *   renderItem  ({ item }) => a row, with no margins of its own; a new function redraws all rows
 *   empty       EmptyView's props
 *   header      scrolls away with the rows
 *   loading     stands in for the spinner on the first load
 *   isHidden    says whether it lies under another list, and so ignores a return and its tab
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
  const list = useList(useShallow(drawnState));
  const listRef = useRef(null);
  const colors = useColors();
  const paddingBottom = useBottomClearance();
  useTopOnTabPress(listRef, isHidden);
  useImperativeHandle(ref, () => listRef.current);

  useNewRowsAtTop(listRef, useList);
  useOnReturn(
    useCallback(() => {
      if (isHidden?.()) return;
      // Another screen of the same list may have reported its own rows since.
      listRef.current?.recomputeViewableItems();
      useList.getState().load();
    }, [useList, isHidden]),
  );

  const loadMore = useCallback(() => useList.getState().loadMore(), [useList]);
  const reportRows = useCallback(
    ({ viewableItems }) => useList.getState().setIdsOnScreen(viewableItems.map(({ key }) => key)),
    [useList],
  );

  // FlashList reports when the positions on screen change, but not when the rows in them do.
  useEffect(() => {
    listRef.current?.recomputeViewableItems();
  }, [list.items]);

  // The list reports its end only when it has rows, and they may all have been removed.
  const needsRows = list.items.length === 0 && list.hasMore && !list.error;
  useEffect(() => {
    if (needsRows) loadMore();
  }, [needsRows, loadMore]);

  const renderCell = useCallback(
    (row) => <View style={CELL}>{renderItem(row)}</View>,
    [renderItem],
  );

  const retry = () => useList.getState().load();
  // Being offline has its banner, and ends by itself.
  const showsFailure = list.error && !isOffline(list.error) && list.items.length > 0;

  function whenEmpty() {
    if (list.status === 'loading' || needsRows) return loading;
    const isCachedEmpty = isOffline(list.error) && list.status === 'ready' && !list.hasMore;
    if (!list.error || isCachedEmpty) return <EmptyView {...empty} />;
    return <ErrorView error={list.error} onRetry={useList.getState().refresh} />;
  }

  return (
    <>
      {showsFailure ? (
        <RetryNotice message={errorText(list.error)} onRetry={retry} className="mx-4 mb-1.5" />
      ) : null}
      <FlashList
        ref={listRef}
        data={list.items}
        keyExtractor={idOf}
        renderItem={renderCell}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header ? <View style={CELL}>{header}</View> : null}
        ListEmptyComponent={whenEmpty()}
        ListFooterComponent={<ListEnd list={list} onRetry={list.hasMore ? loadMore : retry} />}
        onEndReached={loadMore}
        onEndReachedThreshold={SCREENS_TO_FETCH_AHEAD}
        onViewableItemsChanged={reportRows}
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
    </>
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

/** FlashList holds the first row in view still. At the very top, rows that join are to be seen. */
function useNewRowsAtTop(listRef, store) {
  useEffect(
    () =>
      store.subscribe(({ items }, before) => {
        const hasNewTop = items[0]?.id !== before.items[0]?.id;
        const isAtTop = listRef.current?.getAbsoluteLastScrollOffset() <= 0;
        if (hasNewTop && isAtTop) listRef.current.prepareForLayoutAnimationRender();
      }),
    [listRef, store],
  );
}

/** Starts a list again from its first page. */
export async function refreshList(store) {
  await store.getState().refresh();
  const { items, error } = store.getState();
  if (isOffline(error) && items.length > 0) showFailure(error);
}

function ListEnd({ list, onRetry }) {
  const { t } = useTranslation();
  if (list.items.length === 0) return null;
  if (!isOffline(list.error)) return list.loadingMore ? <LoadingView compact /> : null;
  return (
    <Button
      compact
      variant="secondary"
      icon="refresh"
      label={t('common.retry')}
      className="my-3 self-center"
      onPress={onRetry}
    />
  );
}
