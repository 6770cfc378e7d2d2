// A browser gives a covered screen no size at all. FlashList then takes every row to be in view,
// and would mount, and page through, the whole list.
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

export function useHasRoom() {
  const frame = useRef<View>(null);
  const isFocused = useIsFocused();
  const [hasRoom, setHasRoom] = useState(isFocused);

  // Under an editor or behind another tab, a screen is out of focus but keeps its size.
  useLayoutEffect(() => {
    setHasRoom(isFocused || frame.current?.getBoundingClientRect?.().height !== 0);
  }, [isFocused]);
  return { frame, hasRoom };
}
