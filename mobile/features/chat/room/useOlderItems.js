import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

/** Less than a bubble of one line in the smallest text. */
const LEAST_ROW_HEIGHT = 32;

/**
 * FlashList remembers heights by index. When `added` items go in front, it assumes for the item at
 * its top edge the height of another, or the average of its type. If that ends above the edge, it
 * holds the next item in place instead, and the chat jumps once the real height is measured.
 */
function canHoldItsPlace(list, added) {
  const index = Math.max(0, list.getFirstVisibleIndex());
  const edge = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const leastAverage = LEAST_ROW_HEIGHT * (list.props.data[index].rows?.length ?? 1);
  const remembered = list.getLayout(index + added)?.height ?? Infinity;
  return edge - list.getLayout(index).y < Math.min(leastAverage, remembered);
}

/**
 * Keeps older items out of the list until adding them moves nothing, which is always so near the
 * head of an item. Call `onScroll` and `onCommit` from the list, and give it `extraData`.
 */
export function useOlderItems(allItems, listRef) {
  const oldestKey = allItems[0].key;
  const [firstKey, setFirstKey] = useState(oldestKey);
  const [extraData, setExtraData] = useState(0);
  const heldBack = allItems.findIndex(({ key }) => key === firstKey);
  if (heldBack === -1) setFirstKey(oldestKey);

  const latest = useRef({ heldBack, oldestKey });
  useLayoutEffect(() => {
    latest.current = { heldBack, oldestKey };
  });

  const canAdd = useCallback(() => {
    const added = latest.current.heldBack;
    return added > 0 && canHoldItsPlace(listRef.current, added);
  }, [listRef]);

  // The list notes which item to hold in place when it is drawn, not as it scrolls.
  const onScroll = useCallback(() => {
    if (canAdd()) setExtraData((count) => count + 1);
  }, [canAdd]);

  const onCommit = useCallback(() => {
    if (canAdd()) setFirstKey(latest.current.oldestKey);
  }, [canAdd]);

  const items = useMemo(() => allItems.slice(Math.max(0, heldBack)), [allItems, heldBack]);
  return { items, extraData, onScroll, onCommit };
}
