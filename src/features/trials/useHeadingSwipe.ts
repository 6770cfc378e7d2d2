// The headings lie outside the table's scroll view, so a swipe on them is passed on to it.
import { useRef, type WheelEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { TableFrame } from './useTableFrame';

const LEAST_SWIPE = 10;

export function useHeadingSwipe({ body, offset }: TableFrame) {
  const start = useRef({ x: 0, offset: 0, hasMoved: false });
  const distanceOf = ({ nativeEvent }: GestureResponderEvent) =>
    start.current.x - nativeEvent.pageX;
  const scrollTo = (x: number) => body.current?.scrollTo({ x, animated: false });
  return {
    /** A drag with a mouse ends in a click, which should open nothing. */
    takeSwipe(): boolean {
      const { hasMoved } = start.current;
      start.current.hasMoved = false;
      return hasMoved;
    },
    handlers: {
      onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent) {
        start.current = { x: nativeEvent.pageX, offset: offset.current, hasMoved: false };
        return false;
      },
      onMoveShouldSetResponderCapture: (event: GestureResponderEvent) =>
        Math.abs(distanceOf(event)) > LEAST_SWIPE,
      onResponderTerminationRequest: () => false,
      onResponderMove(event: GestureResponderEvent) {
        start.current.hasMoved = true;
        scrollTo(start.current.offset + distanceOf(event));
      },
      onWheel: ({ deltaX }: WheelEvent) => scrollTo(offset.current + deltaX),
    },
  };
}
