import { useRef } from 'react';

/**
 * Props for a grid, which put its list back where it was left by an earlier grid. The place is
 * kept with the cached pages, so it goes when they do.
 */
export function useScrollMemory({ store, gridRef }) {
  const isInPlace = useRef(false);

  return {
    ref: gridRef,
    // Only now is the grid as tall as the list, and able to scroll that far.
    onCommitLayoutEffect() {
      if (isInPlace.current || !gridRef.current) return;
      isInPlace.current = true;
      const offset = store.getState().scrollOffset;
      if (offset > 0) gridRef.current.scrollToOffset({ offset, animated: false });
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      if (isInPlace.current) store.setState({ scrollOffset: contentOffset.y });
    },
  };
}
