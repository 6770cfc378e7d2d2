// The second half of a double tap lands on whatever the first has put beneath the finger. So for a
// moment after any tap, that spot belongs to the control that was tapped.
import inRange from 'lodash/inRange';
import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const MOMENT_MS = 500;
const SPOT_RADIUS = 24;

let lastTap = { control: '', x: 0, y: 0, time: -Infinity };

/**
 * `name` tells apart the controls that one component becomes, as in a recycled row. Those with one
 * `sharedId` count as one control.
 */
export function useTap(onPress: () => void, name = '', sharedId?: string) {
  const ownId = useId();
  const control = sharedId ?? ownId + name;
  return (event?: GestureResponderEvent): void => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no spot.
    if (event && (x || y)) {
      const isSecondHalf =
        inRange(event.timeStamp - lastTap.time, MOMENT_MS) &&
        Math.hypot(x - lastTap.x, y - lastTap.y) <= SPOT_RADIUS;
      if (isSecondHalf && control !== lastTap.control) return;
      lastTap = { control, x, y, time: event.timeStamp };
    }
    onPress();
  };
}
