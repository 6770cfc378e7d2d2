// Open tasks, soonest first, under Overdue, Today and Upcoming.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { closeTasks } from '@/actions/tasks';
import { countDueTasks, listOpenTasks } from '@/db/tasks';
import { pulseSuccess } from '@/device/haptics';
import { useDelete } from '@/frames/DeleteButton';
import { PagedList } from '@/frames/list/PagedList';
import { openEditor } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatDay } from '@/lib/days';
import { dueGroup } from '@/lib/schedule';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { useChange } from '@/state/useChange';
import { spacing } from '@/theme';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

import { RemindersOff } from './RemindersOff';
import { TaskCard } from './TaskCard';

function useCloseTask() {
  const change = useChange();
  const runOnce = useRunOnce();

  return (id: string, state: 'done' | 'skipped') =>
    runOnce(async () => {
      const closed = await change((session) => closeTasks(session, [id], state));
      if (closed && state === 'done') pulseSuccess();
    });
}

export function TasksList() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: count } = useRead(countDueTasks, today);
  const close = useCloseTask();
  const remove = useDelete();
  return (
    <GestureHandlerRootView>
      <PagedList
        name="tasks"
        query={listOpenTasks}
        args={null}
        header={{
          title: t('tabs.tasks'),
          status: count ? t('tasks.dueCount', { count }) : formatDay(today),
        }}
        controls={<RemindersOff owner={null} />}
        empty={<EmptyState {...t('tasks.empty', { returnObjects: true })} />}
        action={{ label: t('tasks.new'), onPress: () => openEditor('task') }}
        renderRow={(task, previous) => {
          const group = dueGroup(task.dueOn, today);
          return (
            <View style={{ gap: spacing.sm }}>
              {(!previous || dueGroup(previous.dueOn, today) !== group) && (
                <Text variant="overline" tone={group === 'overdue' ? 'wax' : 'muted'} heading={2}>
                  {t(`tasks.groups.${group}`)}
                </Text>
              )}
              {/* Keyed, so that a recycled row does not inherit a half-finished swipe. */}
              <TaskCard
                key={task.id}
                task={task}
                isOverdue={group === 'overdue'}
                onDone={() => close(task.id, 'done')}
                onSkip={() => close(task.id, 'skipped')}
                onDelete={() => remove({ entity: 'careTasks', id: task.id })}
              />
            </View>
          );
        }}
      />
    </GestureHandlerRootView>
  );
}
