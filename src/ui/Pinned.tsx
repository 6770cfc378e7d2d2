// Stays at the left edge while its row scrolls sideways.
import type { ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  scrollX: Animated.Value;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A browser can pin without waiting for scroll events. A phone moves it on the UI thread.
const sticky = { position: 'sticky', left: 0 } as unknown as ViewStyle;

export function Pinned({ scrollX, style, ...rest }: Props) {
  const pin = Platform.OS === 'web' ? sticky : { transform: [{ translateX: scrollX }] };
  return <Animated.View style={[style, pin, { zIndex: 1 }]} {...rest} />;
}
