// The two lines of a task's row.
import map from 'lodash/map';
import upperFirst from 'lodash/upperFirst';

import type { ListedTask } from '@/db/taskGroups';
import { t } from '@/i18n';
import { daysBetween, formatNearDay } from '@/lib/days';
import { excerpt } from '@/lib/excerpt';
import { dotted, firstOf } from '@/lib/figures';
import { groupedBy } from '@/lib/grouped';
import { type Ending, nextDueOn, taskName } from '@/lib/schedule';

function when({ dueOn }: ListedTask, today: string): string | false {
  if (dueOn < today) return t('tasks.late', { count: daysBetween(dueOn, today) });
  return dueOn > today && formatNearDay(dueOn, today);
}

function outcome(task: ListedTask, ending: Ending, today: string): string {
  const next = nextDueOn(task, ending, today);
  return dotted(
    t(`tasks.ended.${ending}`),
    next && t('tasks.next', { day: formatNearDay(next, today) })
  );
}

const brief = (name: string | null) => name && excerpt(name, 22);

/** `isOnOwner` leaves out what the screen already says: the wheel or cave, and the recipe. */
export function describeTasks(tasks: ListedTask[], today: string, isOnOwner = false) {
  // A folded row speaks for those still open or, with none, for those that were done.
  const inState = groupedBy(tasks, 'state');
  const meant = [inState('open'), inState('done')].find(({ length }) => length > 0) ?? tasks;
  const [task] = meant;
  if (!task) return { title: '', detail: '' };

  const type = t(`careTypes.${task.type}`);
  const isFold = tasks.length > 1;
  const title = isFold
    ? t('tasks.ofWheels', { type, count: meant.length })
    : isOnOwner
      ? type
      : taskName(task);
  if (task.state !== 'open') return { title, detail: outcome(task, task.state, today) };
  if (isFold) {
    const labels = firstOf(map(meant.slice(0, 2), 'targetName'), meant.length);
    return { title, detail: dotted(brief(task.caveName), labels, when(task, today)) };
  }
  const isOfCave = task.recipeName === null;
  const detail = dotted(
    !isOnOwner && dotted(brief(task.recipeName), brief(task.caveName)),
    isOfCave && task.type === 'turn' && t('tasks.turns'),
    when(task, today) || (isOnOwner && t('tasks.groups.today')),
    task.repeatDays !== null &&
      (isOnOwner || isOfCave) &&
      t('tasks.every', { count: task.repeatDays })
  );
  return { title, detail: upperFirst(detail) };
}
