// A scroll view that keeps the focused field in sight: when the keyboard shrinks it, and when Next
// moves the focus. It measures the field within its content, which holds while a sheet is rising.
import { useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { spacing } from '@/theme';

/** A browser cannot tell a drag from its own scrolling to a field, and would drop the focus. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';

export function KeyboardScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const view = useRef({ offset: 0, height: 0 });

  const revealFocusedField = () => {
    const viewport = scroll.current?.getNativeScrollRef();
    // A browser does this by itself.
    if (Platform.OS === 'web' || !viewport || view.current.height === 0) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(viewport, (_x, top, _width, height) => {
      const y = top + height + spacing.xxl - view.current.height;
      if (y > view.current.offset) scroll.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
      onFocus={revealFocusedField}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      {...props}
    />
  );
}
