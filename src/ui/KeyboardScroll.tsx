// A scroll view that keeps the focused field in sight: when the keyboard shrinks it, and when Next
// moves the focus. It measures the field within its content, which holds while a sheet is rising.
import { createContext, use, useCallback, useRef } from 'react';
import {
  type HostInstance,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { spacing } from '@/theme';

/** A browser cannot tell a drag from its own scrolling to a field, and would drop the focus. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';

type Reveal = (part: HostInstance | null) => void;

export const RevealContext = createContext<Reveal>(() => {});

/** Gives a way to scroll a part of the nearest KeyboardScroll into sight. */
export const useReveal = () => use(RevealContext);

export function KeyboardScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const view = useRef({ offset: 0, height: 0 });

  const reveal = useCallback<Reveal>((part) => {
    const viewport = scroll.current?.getNativeScrollRef();
    if (!part || !viewport || view.current.height === 0) return;
    if (Platform.OS === 'web')
      return (part as unknown as Element).scrollIntoView({ block: 'center' });
    part.measureLayout(viewport, (_x, top, _width, height) => {
      const showingBottom = top + height + spacing.xxl - view.current.height;
      const y = Math.max(0, showingBottom, Math.min(view.current.offset, top - spacing.xxl));
      if (y !== view.current.offset) scroll.current?.scrollTo({ y, animated: false });
    });
  }, []);

  // A browser does this by itself.
  const revealFocusedField = () =>
    Platform.OS !== 'web' && reveal(TextInput.State.currentlyFocusedInput());

  return (
    <RevealContext value={reveal}>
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
    </RevealContext>
  );
}
