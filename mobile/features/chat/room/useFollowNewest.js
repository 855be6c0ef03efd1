import { useEffect, useRef, useState } from 'react';

const NEAR_BOTTOM = 80;

/**
 * Keeps a list at its newest row until the member scrolls up, and again from when they come
 * back down or send something. Meanwhile it `isAway`, and `hasNews` if more has arrived.
 */
export function useFollowNewest(rows) {
  const listRef = useRef(null);
  const isFollowing = useRef(true);
  const lastScroll = useRef({ offset: 0, distance: 0 });
  const [newestKeyWhenLeft, setNewestKeyWhenLeft] = useState(null);
  const newest = rows.at(-1);

  function scrollIfFollowing() {
    // The list's own scrollToEnd waits for layouts, and would then undo a scroll made meanwhile.
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function follow() {
    isFollowing.current = true;
    setNewestKeyWhenLeft(null);
  }

  function jumpToNewest() {
    follow();
    scrollIfFollowing();
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const distance = contentSize.height - layoutMeasurement.height - offset;
    // A new row or the keyboard also puts the end further off, but does not move the offset up.
    const movedUp = offset < lastScroll.current.offset && distance > lastScroll.current.distance;
    lastScroll.current = { offset, distance };
    if (distance <= NEAR_BOTTOM) {
      follow();
    } else if (movedUp && isFollowing.current) {
      isFollowing.current = false;
      setNewestKeyWhenLeft(newest.key);
    }
  }

  const justSentKey = newest?.status === 'sending' ? newest.key : null;
  useEffect(() => {
    if (!justSentKey) return;
    isFollowing.current = true;
    scrollIfFollowing();
  }, [justSentKey]);

  const isAway = newestKeyWhenLeft !== null;
  return {
    isAway,
    hasNews: isAway && newest?.key !== newestKeyWhenLeft,
    jumpToNewest,
    listProps: {
      ref: listRef,
      onScroll,
      onContentSizeChange: scrollIfFollowing,
      onLayout: scrollIfFollowing,
    },
  };
}
