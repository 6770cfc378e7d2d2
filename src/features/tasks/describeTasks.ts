// The two lines of a task's row.
import filter from 'lodash/filter';
import map from 'lodash/map';
import upperFirst from 'lodash/upperFirst';

import type { ListedTask } from '@/db/taskGroups';
import { t } from '@/i18n';
import { daysBetween, formatNearDay } from '@/lib/days';
import { dotted, firstOf } from '@/lib/figures';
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

/** `isOnOwner` leaves out what the screen already says: the wheel or cave, and the recipe. */
export function describeTasks([task, ...others]: ListedTask[], today: string, isOnOwner = false) {
  if (!task) return { title: '', detail: '' };
  const type = t(`careTypes.${task.type}`);
  const last = others.at(-1);
  const count = filter([task, ...others], { state: 'open' }).length;
  const title = last
    ? t('tasks.ofWheels', { type, count: count || others.length + 1 })
    : isOnOwner
      ? type
      : taskName(task);
  if (count === 0 && task.state !== 'open')
    return { title, detail: outcome(task, task.state, today) };
  if (last) {
    const labels = firstOf(map([task, ...others.slice(0, 1)], 'targetName'), others.length + 1);
    return { title, detail: dotted(task.caveName, labels, when(task, today)) };
  }
  const detail = dotted(
    !isOnOwner && dotted(task.recipeName, task.caveName),
    task.turns !== null && t('tasks.turns', { count: task.turns }),
    when(task, today) || (isOnOwner && t('tasks.groups.today')),
    task.repeatDays !== null &&
      (isOnOwner || !task.recipeName) &&
      t('tasks.every', { count: task.repeatDays })
  );
  return { title, detail: upperFirst(detail) };
}
