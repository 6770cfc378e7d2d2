// Open tasks, soonest first, under Overdue, Today and Upcoming. Those of a shelf fold into one row.
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { TaskGroup } from '@/db/taskGroups';
import { countDueTasks } from '@/db/tasks';
import { useDelete } from '@/frames/DeleteButton';
import { ListScreen } from '@/frames/list/ListScreen';
import { openEditor } from '@/frames/navigation';
import { ReadFailure } from '@/frames/ReadFailure';
import { formatDay } from '@/lib/days';
import { dueGroup } from '@/lib/schedule';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { spacing } from '@/theme';
import { CardPiece, type PieceProps } from '@/ui/CardPiece';
import { EmptyState } from '@/ui/EmptyState';
import { SwipeRow } from '@/ui/SwipeRow';
import { Text } from '@/ui/Text';

import { RemindersOff } from './RemindersOff';
import { TaskLine, type TaskLineProps, useCloseTasks } from './TaskLine';
import { useTaskGroups } from './useTaskGroups';

const LEAST_TO_FOLD = 3;

interface Line extends TaskGroup {
  /** Set only on the row of a fold. */
  isUnfolded?: boolean;
}

function linesOf(group: TaskGroup, unfolded: string[]): Line[] {
  const singles = () => group.tasks.map((task) => ({ ...group, id: task.id, tasks: [task] }));
  if (group.tasks.length < LEAST_TO_FOLD) return singles();
  const isUnfolded = unfolded.includes(group.id);
  return [{ ...group, isUnfolded }, ...(isUnfolded ? singles() : [])];
}

/** A swipe is only a shortcut: Done and Skip are on the row, and Delete is in its editor. */
function SwipedLine({ id, ...line }: TaskLineProps & { id: string }) {
  const close = useCloseTasks(line);
  const remove = useDelete();
  return (
    <SwipeRow
      shortcuts={{
        'trash-2': () => remove({ entity: 'careTasks', id }),
        'skip-forward': () => close('skipped'),
        check: () => close('done'),
      }}
    >
      {(isSwiping) => <TaskLine {...line} isDeaf={isSwiping} />}
    </SwipeRow>
  );
}

export function TasksList() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: count } = useRead(countDueTasks, today);
  const { rows: groups, keep, ...pages } = useTaskGroups(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);

  const lines = groups?.flatMap((group) => linesOf(group, unfolded));
  const headingOf = (line?: Line) => line && dueGroup(line.dueOn, today);
  const rows = lines?.map((line, index) => ({
    ...line,
    isFirst: headingOf(lines[index - 1]) !== headingOf(line),
    isLast: headingOf(lines[index + 1]) !== headingOf(line),
  }));

  const renderRow = useCallback(
    ({ id, dueOn, tasks, isUnfolded, ...piece }: Line & PieceProps) => {
      const heading = dueGroup(dueOn, today);
      const toggle = () => setUnfolded((ids) => xor(ids, [id]));
      return (
        <View style={{ gap: spacing.sm }}>
          {piece.isFirst && (
            <Text variant="overline" tone={heading === 'overdue' ? 'wax' : 'muted'} heading={2}>
              {t(`tasks.groups.${heading}`)}
            </Text>
          )}
          {/* Keyed, so that a recycled row does not inherit a half-finished swipe. */}
          <CardPiece key={id} {...piece}>
            {isUnfolded === undefined ? (
              <SwipedLine id={id} tasks={tasks} keep={keep} />
            ) : (
              <TaskLine tasks={tasks} keep={keep} fold={{ isOpen: isUnfolded, toggle }} />
            )}
          </CardPiece>
        </View>
      );
    },
    [keep, t, today]
  );

  return (
    <GestureHandlerRootView>
      <ListScreen
        name="tasks"
        rows={rows}
        isJoined
        onEndReached={pages.hasMore ? pages.loadMore : undefined}
        header={{
          title: t('tabs.tasks'),
          status: count ? t('tasks.dueCount', { count }) : formatDay(today),
        }}
        controls={
          <>
            <RemindersOff owner={null} />
            <ReadFailure query={pages.query} />
          </>
        }
        empty={<EmptyState {...t('tasks.empty', { returnObjects: true })} />}
        action={{ label: t('tasks.new'), onPress: () => openEditor('task') }}
        renderRow={renderRow}
      />
    </GestureHandlerRootView>
  );
}
