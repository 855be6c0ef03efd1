import { useCallback, useLayoutEffect, useRef, useState } from 'react';

const NEAR_BOTTOM = 80;

/**
 * Keeps a list at its newest row until the member scrolls up, and again from when they come
 * back down or send something. Meanwhile it `isAway`, and `hasNews` if more has arrived.
 * Its callbacks for the list never change, since the list measures its rows whenever it is drawn.
 */
export function useFollowNewest(rows, listRef) {
  const isFollowing = useRef(true);
  const lastScroll = useRef({ offset: 0, distance: 0 });
  const [newestKeyWhenLeft, setNewestKeyWhenLeft] = useState(null);
  const newest = rows.at(-1);

  const scrollIfFollowing = useCallback(() => {
    if (!isFollowing.current) return;
    // The list's own scrollToEnd waits for layouts, and would then undo a scroll made meanwhile.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  const follow = useCallback(() => {
    isFollowing.current = true;
    setNewestKeyWhenLeft(null);
  }, []);

  function jumpToNewest() {
    follow();
    scrollIfFollowing();
  }

  const onScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const offset = contentOffset.y;
      const distance = contentSize.height - layoutMeasurement.height - offset;
      // A new row or the keyboard also puts the end further off, but does not move the offset up.
      const movedUp = offset < lastScroll.current.offset && distance > lastScroll.current.distance;
      lastScroll.current = { offset, distance };
      if (distance <= NEAR_BOTTOM) {
        follow();
      } else if (movedUp && isFollowing.current) {
        isFollowing.current = false;
        setNewestKeyWhenLeft(listRef.current?.props.data.at(-1).key);
      }
    },
    [follow, listRef],
  );

  const justSentKey = newest?.status === 'sending' ? newest.key : null;
  useLayoutEffect(() => {
    if (!justSentKey || isFollowing.current) return;
    isFollowing.current = true;
    scrollIfFollowing();
  }, [justSentKey, scrollIfFollowing]);

  const lastPlacedKey = useRef(newest?.key);
  const onCommit = useCallback(() => {
    const list = listRef.current;
    // A list that has become too short to scroll would never tell of coming back down.
    const overflow = list.getChildContainerDimensions().height - list.getWindowSize().height;
    if (overflow <= NEAR_BOTTOM && !isFollowing.current) follow();

    // The content's new size is reported only after a frame, which would not show the new row yet.
    const placedKey = list.props.data.at(-1).key;
    if (placedKey !== lastPlacedKey.current) scrollIfFollowing();
    lastPlacedKey.current = placedKey;
  }, [listRef, follow, scrollIfFollowing]);

  const isAway = newestKeyWhenLeft !== null;
  return {
    isAway,
    hasNews: isAway && newest?.key !== newestKeyWhenLeft,
    jumpToNewest,
    onScroll,
    onCommit,
    onResize: scrollIfFollowing,
  };
}
