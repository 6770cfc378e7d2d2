// One open task. Every action has a button; a swipe is only a shortcut to the same ones.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskRow } from '@/db/tasks';
import { openEditor } from '@/frames/navigation';
import { taskName } from '@/lib/schedule';
import { spacing } from '@/theme';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { SwipeRow } from '@/ui/SwipeRow';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { describeDue } from './logs';

interface Props {
  task: TaskRow;
  isOverdue: boolean;
  onDone(): void;
  onSkip(): void;
  onDelete(): void;
}

function Face({
  task,
  isOverdue,
  isSwiping,
  onDone,
  onSkip,
  onDelete,
}: Props & { isSwiping: boolean }) {
  const { t } = useTranslation();
  const name = taskName(task);
  const unlessSwiping = (act: () => void) => () => isSwiping || act();

  return (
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
  );
}

export function TaskCard(props: Props) {
  const { onDelete, onSkip, onDone } = props;

  return (
    <SwipeRow shortcuts={{ 'trash-2': onDelete, 'skip-forward': onSkip, check: onDone }}>
      {(isSwiping) => <Face {...props} isSwiping={isSwiping} />}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', marginTop: -spacing.xs },
  words: { flex: 1 },
  icon: { alignItems: 'center', marginRight: -spacing.sm },
});
