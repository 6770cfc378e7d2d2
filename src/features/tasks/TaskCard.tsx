// One open task. Every action has a button; a swipe is only a shortcut to the same ones.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { TaskRow } from '@/db/tasks';
import { taskName } from '@/lib/schedule';
import { corners, spacing } from '@/theme';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { openEditor } from '../shell/navigation';
import { describeDue } from './logs';

interface Props {
  task: TaskRow;
  isOverdue: boolean;
  onDone(): void;
  onSkip(): void;
  onDelete(): void;
}

interface ShortcutsProps {
  row: SwipeableMethods;
  actions: Partial<Record<IconName, () => void>>;
}

/** What a swipe reveals. Hidden from screen readers and the keyboard, which have the buttons. */
function Shortcuts({ row, actions }: ShortcutsProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.revealed}>
      {Object.entries(actions).map(([icon, act]) => (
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
  );
}

export function TaskCard({ task, isOverdue, onDone, onSkip, onDelete }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);
  const name = taskName(task);

  // A drag with a mouse ends in a click on whatever it began on.
  const unlessSwiping = (act: () => void) => () => isSwiping || act();
  const swiping = (value: boolean) => () => setIsSwiping(value);

  return (
    <Swipeable
      onSwipeableOpenStartDrag={swiping(true)}
      onSwipeableCloseStartDrag={swiping(true)}
      onSwipeableOpen={swiping(false)}
      onSwipeableClose={swiping(false)}
      // All on one side: on Android, the hidden side would take the taps meant for the other.
      renderRightActions={(_progress, _drag, row) => (
        <Shortcuts
          row={row}
          actions={{ 'trash-2': onDelete, 'skip-forward': onSkip, check: onDone }}
        />
      )}
    >
      <Card>
        <View style={styles.top}>
          <Touch
            accessibilityHint={t('common.edit')}
            onPress={unlessSwiping(() => openEditor('task', { id: task.id }))}
            style={styles.words}
          >
            <Text variant="heading">{name}</Text>
            <Text variant="small" tone={isOverdue ? 'wax' : 'muted'}>
              {describeDue(task)}
            </Text>
          </Touch>
          <Touch
            aria-label={t('common.delete')}
            accessibilityHint={name}
            onPress={unlessSwiping(onDelete)}
            style={styles.icon}
          >
            <Icon name="trash-2" tone="muted" />
          </Touch>
        </View>
        <ButtonRow
          buttons={[
            { label: t('tasks.skip'), hint: name, onPress: unlessSwiping(onSkip) },
            {
              label: t('tasks.done'),
              hint: name,
              icon: 'check',
              look: 'main',
              onPress: unlessSwiping(onDone),
            },
          ]}
        />
      </Card>
    </Swipeable>
  );
}

const useStyles = themed((colour) => ({
  top: { flexDirection: 'row', marginTop: -spacing.xs },
  words: { flex: 1 },
  icon: { alignItems: 'center', marginRight: -spacing.sm },
  revealed: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  shortcut: {
    width: 60,
    alignItems: 'center',
    borderRadius: corners.field,
    backgroundColor: colour.rind,
  },
}));
