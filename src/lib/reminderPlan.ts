// Which reminders should be pending: one for each morning on which a task is due, or on which a
// repeating task that was left open would have come round again.
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { t } from '@/i18n';

import { dayOf, daysAfter, instantAt } from './days';
import { firstOf } from './figures';
import { groupedBy } from './grouped';
import type { CareTask, CareType } from './model';
import { taskName } from './schedule';

/** iOS keeps only 64 pending notifications. */
export const MOST_REMINDERS = 60;
export const MOST_OVERDUE_REMINDERS = 3;
export const TASKS_NAMED = 4;
const REMINDER_TIME = '08:00';

/** Open tasks that share a due date and a repeat. */
export interface TasksDue extends Pick<CareTask, 'dueOn' | 'repeatDays'> {
  count: number;
  /** The first few of them. */
  tasks: { type: CareType; targetName: string }[];
}

export interface Reminder {
  wallTime: string;
  instant: string;
  title: string;
  body: string;
  /** This morning's: too late to schedule, but Android may still be about to deliver it. */
  isPast: boolean;
}

const missedRepeats = ({ repeatDays, ...group }: TasksDue): TasksDue[] =>
  repeatDays === null
    ? []
    : range(1, MOST_OVERDUE_REMINDERS + 1).map((turn) => ({
        ...group,
        repeatDays,
        dueOn: daysAfter(group.dueOn, turn * repeatDays),
      }));

function wording(due: TasksDue[], overdue: TasksDue[]): Pick<Reminder, 'title' | 'body'> {
  const count = sumBy(due, 'count');
  const late = sumBy(overdue, 'count');
  const named = [...due, ...overdue].flatMap(({ tasks }) => tasks).slice(0, TASKS_NAMED);
  const body = firstOf(named.map(taskName), count + late);
  if (count === 0) return { title: t('tasks.overdueTitle', { count: late }), body };
  const title = t('tasks.reminderTitle', { count });
  return { title: late === 0 ? title : t('tasks.andOverdue', { title, count: late }), body };
}

export function planReminders(groups: TasksDue[], now: string): Reminder[] {
  const today = dayOf(now);
  const missed = groups.flatMap(missedRepeats);
  const [dueOn, overdueOn] = [groupedBy(groups, 'dueOn'), groupedBy(missed, 'dueOn')];
  const daysOf = (some: TasksDue[]) =>
    some.flatMap((group) => (group.dueOn >= today ? group.dueOn : [])).sort();
  const morningOf = (day: string) => `${day}T${REMINDER_TIME}`;

  // Real due dates come first, so that the limit falls on the overdue reminders.
  const days = union(daysOf(groups), daysOf(missed));
  const hasOnePast = days.includes(today) && instantAt(morningOf(today)) <= now;
  return days.slice(0, MOST_REMINDERS + Number(hasOnePast)).map((day) => {
    const wallTime = morningOf(day);
    const instant = instantAt(wallTime);
    return { wallTime, instant, isPast: instant <= now, ...wording(dueOn(day), overdueOn(day)) };
  });
}
