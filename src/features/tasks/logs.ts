// A wheel's or a cave's care: what is planned, and what has been done.
import { listCareEvents } from '@/db/careEvents';
import { listOpenTasks, type TaskRow } from '@/db/tasks';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { formatDay, formatInstant } from '@/lib/days';
import { dotted } from '@/lib/figures';

export const describeDue = ({ dueOn, repeatDays }: TaskRow): string =>
  dotted(
    t('tasks.due', { day: formatDay(dueOn) }),
    repeatDays !== null && t('tasks.every', { count: repeatDays })
  );

export const taskLog: Log = {
  name: 'tasks',
  owners: ['wheel', 'cave'],
  opens: { editor: 'task' },
  entries: entriesOf(listOpenTasks, (task) => ({
    label: t(`careTypes.${task.type}`),
    detail: describeDue(task),
  })),
};

export const careLog: Log = {
  name: 'care',
  owners: ['wheel', 'cave'],
  opens: { editor: 'care' },
  entries: entriesOf(listCareEvents, (event) => ({
    label: t(`careTypes.${event.type}`),
    detail: dotted(formatInstant(event.at), event.note),
  })),
};
