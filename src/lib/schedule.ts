// When care falls due.
import { t } from '@/i18n';

import { daysAfter } from './days';
import type { CareTask, CareType } from './model';

export type DueGroup = 'overdue' | 'today' | 'upcoming';

export const dueGroup = (dueOn: string, today: string): DueGroup =>
  dueOn < today ? 'overdue' : dueOn === today ? 'today' : 'upcoming';

/** Counted from the day the task was closed, not the day it was due. */
export const nextDueOn = ({ repeatDays }: CareTask, closedOn: string): string | null =>
  repeatDays === null ? null : daysAfter(closedOn, repeatDays);

export const taskName = (task: { type: CareType; targetName: string }): string =>
  t('tasks.name', { type: t(`careTypes.${task.type}`), target: task.targetName });
