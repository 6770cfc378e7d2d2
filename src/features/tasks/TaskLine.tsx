// The row of one task, or of several that are folded together.
import map from 'lodash/map';
import some from 'lodash/some';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { closeTasks } from '@/actions/tasks';
import type { ListedTask } from '@/db/taskGroups';
import { pulseSuccess } from '@/device/haptics';
import { openEditor } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import type { Ending } from '@/lib/schedule';
import { useToday } from '@/state/today';
import { useChange } from '@/state/useChange';
import { sizes, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';
import { Touch } from '@/ui/Touch';
import { longestWordWidth } from '@/ui/words';

import { describeTasks } from './describeTasks';

export interface TaskLineProps {
  tasks: ListedTask[];
  /** Called before a task is closed, to hold the rows in place. */
  keep(): void;
  isOnOwner?: boolean;
  fold?: { isOpen: boolean; toggle(): void };
}

export function useCloseTasks({ tasks, keep }: TaskLineProps) {
  const change = useChange();
  const runOnce = useRunOnce();
  return (ending: Ending) =>
    runOnce(async () => {
      const ids = map(tasks, 'id');
      keep();
      await change((session) => closeTasks(session, ids, ending));
      if (ending === 'done') pulseSuccess();
    });
}

export function TaskLine({ isDeaf, ...props }: TaskLineProps & { isDeaf?: boolean }) {
  const { tasks, isOnOwner, fold } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const close = useCloseTasks(props);
  const fontScale = useFontScale();
  const today = useToday();
  const { title, detail } = describeTasks(tasks, today, isOnOwner);
  const isLate = tasks.some(({ state, dueOn }) => state === 'open' && dueOn < today);
  const isOpen = some(tasks, { state: 'open' });
  const unlessDeaf = (act: () => void) => () => isDeaf || act();

  // Closed, it has fewer words and no buttons, but must not let the rows below move up.
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const closeAs = (ending: Ending) => {
    if (isDeaf) return;
    setMinHeight(height.current);
    void close(ending);
  };

  return (
    <View
      style={[styles.line, !isOpen && { minHeight }]}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
    >
      <Touch
        aria-expanded={fold?.isOpen}
        disabled={!isOpen && !fold}
        onPress={unlessDeaf(fold?.toggle ?? (() => openEditor('task', { id: tasks[0]?.id })))}
        style={[
          styles.words,
          {
            flexBasis: Math.max(
              96 * fontScale,
              longestWordWidth(`${title} ${detail}`, 'small', fontScale)
            ),
          },
        ]}
      >
        <Text variant="strong" tone={isOpen ? 'ink' : 'cellar'}>
          {title} {fold && <Icon name={fold.isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
        </Text>
        {detail !== '' && (
          <Text variant="small" tone={isLate ? 'wax' : 'muted'}>
            {detail}
          </Text>
        )}
      </Touch>
      {isOpen ? (
        <View style={styles.buttons}>
          <Touch accessibilityHint={title} onPress={() => closeAs('skipped')} style={styles.skip}>
            <Text variant="smallStrong">{t(fold ? 'tasks.skipAll' : 'tasks.skip')}</Text>
          </Touch>
          <Button
            label={t(fold ? 'tasks.allDone' : 'tasks.done')}
            hint={title}
            look="main"
            onPress={() => closeAs('done')}
          />
        </View>
      ) : (
        <Icon
          name={some(tasks, { state: 'done' }) ? 'check-circle' : 'skip-forward'}
          tone="cellar"
          size={24}
        />
      )}
    </View>
  );
}

const useStyles = themed((colour) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: spacing.xs + 2,
    paddingRight: sizes.shadow,
    backgroundColor: colour.card,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  skip: { alignItems: 'center', paddingHorizontal: spacing.sm + 2 },
}));
