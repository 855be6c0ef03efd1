import { Children, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

/** Shows one child at a time, to be swiped. Its `ref` has `showPage(index)`. */
export function Pager({ ref, initialPage, onPageChange, children }) {
  const pagerRef = useRef(null);
  const turn = useReducedMotion() ? 'setPageWithoutAnimation' : 'setPage';
  useImperativeHandle(ref, () => ({ showPage: (index) => pagerRef.current[turn](index) }));
  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}
