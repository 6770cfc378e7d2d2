// A row that slides aside to show shortcuts. They are hidden from screen readers and the keyboard,
// so the row itself must offer the same actions as buttons.
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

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
  const [swipe, setSwipe] = useState<'never' | 'moving' | 'still'>('never');
  const entries = Object.entries(shortcuts);
  const start = () => setSwipe('moving');
  const settle = () => setSwipe('still');
  return (
    <Swipeable
      onSwipeableOpenStartDrag={start}
      onSwipeableCloseStartDrag={start}
      onSwipeableOpen={settle}
      onSwipeableClose={settle}
      // All on one side: on Android, the hidden side would take the taps meant for the other.
      renderRightActions={(_progress, _drag, row) => (
        <View
          aria-hidden
          testID="swipe-shortcuts"
          style={[styles.revealed, { width: entries.length * SHORTCUT_WIDTH }]}
        >
          {swipe !== 'never' &&
            entries.map(([icon, act]) => (
              <Touch
                key={icon}
                tabIndex={-1}
                testID={`swipe-${icon}`}
                style={styles.shortcut}
                onPress={() => {
                  row.close();
                  act();
                }}
              >
                <Icon name={icon as IconName} tone="onFill" size={26} />
              </Touch>
            ))}
        </View>
      )}
    >
      {children(swipe === 'moving')}
    </Swipeable>
  );
}

const useStyles = themed((colour) => ({
  revealed: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    borderRadius: corners.field,
    backgroundColor: colour.rind,
  },
}));
