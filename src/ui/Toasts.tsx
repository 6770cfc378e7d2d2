// Short messages above the tab bar, one at a time, which may offer one action.
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { dotted } from '@/lib/figures';
import { corners, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { Touch } from './Touch';
import { announce } from './useAnnouncement';
import { useReducedMotion } from './useReducedMotion';

interface Extras {
  action?: { label: string; onPress(): void };
  isProblem?: boolean;
}

const SHOWN_MS = { plain: 2000, withAction: 8000, withScreenReader: 30_000 };
const TAB_BAR_HEIGHT = 72;

// A browser always claims to have one.
const hasScreenReader = async () =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

export function toast(message: string, extras: Extras = {}): void {
  announce(dotted(message, extras.action?.label));
  void hasScreenReader().then((isRead) => {
    const longer = isRead ? SHOWN_MS.withScreenReader : SHOWN_MS.withAction;
    const visibilityTime = extras.action || extras.isProblem ? longer : SHOWN_MS.plain;
    Toast.show({ text1: message, props: extras, visibilityTime });
  });
}

export const hideToast = (): void => Toast.hide();

function Bubble({ message, action, isProblem }: Extras & { message?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, !action && styles.untouchable]}>
      {isProblem && <Icon name="alert-triangle" tone="cream" />}
      <Text tone="cream" numberOfLines={isProblem ? undefined : 3} style={styles.message}>
        {message}
      </Text>
      {action && (
        // The toast's own pan handler would take the touch from a thumb that rolls a little.
        <Touch
          cancelable={false}
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="strong" tone="rind">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

interface Props {
  /** The height to keep free above the tab bar, for a screen's own button. */
  clearance: number;
  /** Its time runs on meanwhile. */
  isHidden: boolean;
}

export function Toasts({ clearance, isHidden }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isReduced = useReducedMotion();
  const config: ToastConfig = {
    success: ({ text1, isVisible, props }) => (
      <View role="status" style={[styles.place, { paddingBottom: clearance }]}>
        {isVisible && !isHidden && <Bubble {...(props as Extras)} message={text1} />}
      </View>
    ),
  };
  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + TAB_BAR_HEIGHT}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: isReduced ? 0 : 120 }}
      />
    </View>
  );
}

const useStyles = themed((colour) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  place: { width: '100%', maxWidth: 460, paddingHorizontal: spacing.xl, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: corners.button,
    borderWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.bar,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  action: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
}));
