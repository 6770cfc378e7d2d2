// A wheel's or a cave's care: what is planned, and what has been done.
import { listCareEvents } from '@/db/careEvents';
import { listOpenTasks } from '@/db/tasks';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { formatDay, formatInstant } from '@/lib/days';
import { dotted } from '@/lib/figures';
import type { CareTask } from '@/lib/model';

export const describeDue = ({
  dueOn,
  repeatDays,
}: Pick<CareTask, 'dueOn' | 'repeatDays'>): string =>
  dotted(
    t('tasks.due', { day: formatDay(dueOn) }),
    repeatDays !== null && t('tasks.every', { count: repeatDays })
  );

export const taskLog = {
  name: 'tasks',
  owners: ['wheel', 'cave'],
  opens: { editor: 'task' },
  ...entriesOf(listOpenTasks, (task) => ({
    label: t(`careTypes.${task.type}`),
    detail: describeDue(task),
  })),
} satisfies Log;

export const careLog = {
  name: 'care',
  owners: ['wheel', 'cave'],
  opens: { editor: 'care' },
  ...entriesOf(listCareEvents, (event) => ({
    label: t(`careTypes.${event.type}`),
    detail: dotted(formatInstant(event.at), event.note),
  })),
} satisfies Log;
