// A row that slides aside to show shortcuts. They are hidden from screen readers and the keyboard,
// so the row itself must offer the same actions as buttons.
import clamp from 'lodash/clamp';
import { type ReactNode, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { corners, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { themed } from './styles';
import { Touch } from './Touch';

const SHORTCUT_WIDTH = 68;

interface Props {
  shortcuts: Partial<Record<IconName, () => void>>;
  /** A drag with a mouse ends in a click on whatever it began on, which the row should ignore. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeRow({ shortcuts, children }: Props) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const entries = Object.entries(shortcuts);
  const width = entries.length * SHORTCUT_WIDTH;

  const settle = (opens: boolean) => {
    setIsOpen(opens);
    const slide = {
      toValue: opens ? -width : 0,
      duration: 140,
      useNativeDriver: Platform.OS !== 'web',
    };
    Animated.timing(offset, slide).start(() => setIsMoving(false));
  };
  const draggedBy = (distance: number) => clamp(distance - (isOpen ? width : 0), -width, 0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.md, spacing.md])
    .onStart(() => setIsMoving(true))
    .onUpdate(({ translationX }) => offset.setValue(draggedBy(translationX)))
    .onEnd(({ translationX }) => settle(draggedBy(translationX) < -width / 2));

  return (
    <View style={styles.frame}>
      {(isOpen || isMoving) && (
        <View aria-hidden style={[styles.revealed, { width }]}>
          {entries.map(([icon, act]) => (
            <Touch
              key={icon}
              tabIndex={-1}
              testID={`swipe-${icon}`}
              style={styles.shortcut}
              onPress={() => {
                settle(false);
                act();
              }}
            >
              <Icon name={icon as IconName} tone="onFill" size={26} />
            </Touch>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(isMoving)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed((colour) => ({
  frame: { overflow: 'hidden' },
  revealed: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    borderRadius: corners.field,
    backgroundColor: colour.rind,
  },
}));
