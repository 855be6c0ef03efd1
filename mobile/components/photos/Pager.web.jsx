import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

function scrollToPage(scrollView, index, animated) {
  scrollView.scrollTo({ x: index * scrollView.getScrollableNode().clientWidth, animated });
}

export function Pager({ ref, initialPage, onPageChange, children }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    showPage: (index) => scrollToPage(scrollRef.current, index, !isMotionReduced),
  }));
  useLayoutEffect(() => {
    // Reading the width forces a layout, which the first page can do without.
    if (initialPage > 0) scrollToPage(scrollRef.current, initialPage, false);
  }, [initialPage]);

  function followScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    onPageChange(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={followScroll}
      style={{ scrollSnapType: 'x mandatory' }}
      contentContainerStyle={{ width: '100%' }}
    >
      {Children.map(children, (page) => (
        <View style={{ width: '100%', scrollSnapAlign: 'start' }}>{page}</View>
      ))}
    </ScrollView>
  );
}
