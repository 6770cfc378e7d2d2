// Shows its children only while it has a size. A browser gives a covered screen none; FlashList
// then takes every row to be in view, and would mount, and page through, the whole list.
import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

export function MountedWhileSized({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const isFocused = useIsFocused();
  const [hasSize, setHasSize] = useState(isFocused);

  // Under an editor or behind another tab, a screen is out of focus but keeps its size.
  useLayoutEffect(() => {
    setHasSize(isFocused || frame.current?.getBoundingClientRect?.().height !== 0);
  }, [isFocused]);

  return (
    <View ref={frame} style={{ flex: 1 }}>
      {hasSize && children}
    </View>
  );
}
