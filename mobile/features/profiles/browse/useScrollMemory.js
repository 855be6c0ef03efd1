import { useRef } from 'react';
import { rememberScrollOffset, scrollListTo } from './profileLists';

/** Props for a grid, which put its list back where it was left by an earlier grid. */
export function useScrollMemory(list) {
  const isInPlace = useRef(false);

  return {
    ref: list.gridRef,
    // Only now is the grid as tall as the list, and able to scroll that far.
    onCommitLayoutEffect() {
      if (isInPlace.current || !list.gridRef.current) return;
      isInPlace.current = true;
      if (list.scrollOffset > 0) scrollListTo(list, list.scrollOffset);
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      if (isInPlace.current) rememberScrollOffset(list, contentOffset.y);
    },
  };
}
