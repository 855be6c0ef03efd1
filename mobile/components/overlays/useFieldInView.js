import { useRef } from 'react';
import { focusedField } from '../keyboard';

/** Keeps the field's label in view too. */
const ROOM_ABOVE_FIELD = 40;

/**
 * The keyboard makes a sheet shorter, and a field low in it would be left out of sight. Gives props
 * for the sheet's scroll view and a ref for its content, which bring the focused field to the top.
 */
export function useFieldInView() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function onLayout() {
    focusedField()?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(y - ROOM_ABOVE_FIELD, 0), animated: false });
    });
  }

  return { scrollProps: { ref: scrollRef, onLayout }, contentRef };
}
