// When care falls due.
import { t } from '@/i18n';

import { daysAfter, laterOf } from './days';
import type { CareTask, CareType } from './model';

export type DueGroup = 'overdue' | 'today' | 'upcoming';

export const dueGroup = (dueOn: string, today: string): DueGroup =>
  dueOn < today ? 'overdue' : dueOn === today ? 'today' : 'upcoming';

export type Ending = Exclude<CareTask['state'], 'open'>;

/** Done counts from the day it was done. Skip passes over this turn, however far off that is. */
export const nextDueOn = (
  { repeatDays, dueOn }: Pick<CareTask, 'repeatDays' | 'dueOn'>,
  ending: Ending,
  endedOn: string
): string | null =>
  repeatDays === null
    ? null
    : daysAfter(ending === 'done' ? endedOn : laterOf(endedOn, dueOn), repeatDays);

export const taskName = (task: { type: CareType; targetName: string }): string =>
  t('tasks.name', { type: t(`careTypes.${task.type}`), target: task.targetName });
