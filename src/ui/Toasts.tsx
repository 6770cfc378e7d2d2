// Short confirmations, shown above the tab bar. They never take a tap meant for what is beneath.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { corners, spacing } from '@/theme';

import { Icon } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { announce } from './useAnnouncement';
import { useReducedMotion } from './useReducedMotion';

export function toast(message: string): void {
  Toast.show({ text1: message });
  announce(message);
}

function Bubble({ message }: { message?: string }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.untouchable}>
      {message && (
        <View style={styles.bubble}>
          <Icon name="check" tone="page" />
          <Text variant="strong" tone="page">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => <Bubble message={isVisible ? text1 : undefined} />,
};

export function Toasts() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isReduced = useReducedMotion();
  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + 160}
        visibilityTime={2000}
        swipeable={false}
        animationConfig={isReduced ? { type: 'timing', duration: 0 } : undefined}
      />
    </View>
  );
}

const useStyles = themed((colour) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corners.card,
    backgroundColor: colour.ink,
  },
}));
