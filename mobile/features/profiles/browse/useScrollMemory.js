import { useRef } from 'react';
import { rememberScrollOffset } from './profileLists';

/**
 * One grid draws every filter's list, which is quicker than mounting a grid for each. These
 * props for it put each list back where it was left.
 */
export function useScrollMemory(list) {
  const ref = useRef(null);
  const listInPlace = useRef(null);

  return {
    ref,
    // Only now is the grid as tall as the new list, and able to scroll that far.
    onCommitLayoutEffect() {
      if (listInPlace.current === list || !ref.current) return;
      listInPlace.current = list;
      ref.current.scrollToOffset({ offset: list.scrollOffset, animated: false });
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      if (listInPlace.current === list) rememberScrollOffset(list, contentOffset.y);
    },
  };
}
