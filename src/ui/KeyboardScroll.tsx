// A scroll view that brings the focused field back into sight when the keyboard shrinks it.
import { useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { spacing } from '@/theme';

export function KeyboardScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  const revealFocusedField = ({ nativeEvent }: LayoutChangeEvent) => {
    const viewport = scroll.current?.getNativeScrollRef();
    // A browser does this by itself.
    if (Platform.OS === 'web' || !viewport) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(viewport, (_x, top, _width, height) => {
      const y = top + height + spacing.xxl - nativeEvent.layout.height;
      if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
