// When care falls due, and which reminders should be pending for it.
import { t } from '@/i18n';

import { daysAfter, instantAt } from './days';
import { firstOf } from './figures';
import type { CareTask, CareType } from './model';

/** iOS keeps only 64 pending notifications. */
export const MOST_REMINDERS = 60;
export const TASKS_NAMED = 4;
const REMINDER_TIME = '08:00';

export type DueGroup = 'overdue' | 'today' | 'upcoming';

export const dueGroup = (dueOn: string, today: string): DueGroup =>
  dueOn < today ? 'overdue' : dueOn === today ? 'today' : 'upcoming';

/** Counted from the day the task was closed, not the day it was due. */
export const nextDueOn = ({ repeatDays }: CareTask, closedOn: string): string | null =>
  repeatDays === null ? null : daysAfter(closedOn, repeatDays);

export const taskName = (task: { type: CareType; targetName: string }): string =>
  t('tasks.name', { type: t(`careTypes.${task.type}`), target: task.targetName });

export interface DueDate {
  dueOn: string;
  count: number;
  /** The first few of that day's tasks. */
  tasks: { type: CareType; targetName: string }[];
}

export interface Reminder {
  wallTime: string;
  instant: string;
  title: string;
  body: string;
}

/** One for each date whose morning is still ahead. */
export function planReminders(dates: DueDate[], now: string): Reminder[] {
  return dates
    .map(({ dueOn, count, tasks }) => {
      const wallTime = `${dueOn}T${REMINDER_TIME}`;
      return {
        wallTime,
        instant: instantAt(wallTime),
        title: t('tasks.reminderTitle', { count }),
        body: firstOf(tasks.map(taskName), count),
      };
    })
    .filter((reminder) => reminder.instant > now)
    .slice(0, MOST_REMINDERS);
}
