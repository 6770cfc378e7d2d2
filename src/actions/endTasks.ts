// Ending tasks, and scheduling the next of those that repeat.
import map from 'lodash/map';
import uniq from 'lodash/uniq';

import type { Session } from '@/db/database';
import { finishedAmong } from '@/db/wheels';
import { t } from '@/i18n';
import { formatDay } from '@/lib/days';
import type { CareTask } from '@/lib/model';
import { type Ending, nextDueOn } from '@/lib/schedule';

import { unsaved } from './blank';
import { putRecords } from './put';

/** Leaves out the tasks of wheels that have been consumed or discarded. */
export async function stillNeeded(session: Session, tasks: CareTask[]): Promise<CareTask[]> {
  const finished = new Set(await finishedAmong(session, map(tasks, 'targetId')));
  return tasks.filter((task) => task.targetType === 'cave' || !finished.has(task.targetId));
}

/** Gives "next on 8 Jan 2027" if the tasks that follow share a day, and otherwise "". */
export async function endTasks(
  session: Session,
  ended: { task: CareTask; on: string }[],
  state: Ending
): Promise<string> {
  const repeats = ended.flatMap(({ task, on }) => {
    const dueOn = nextDueOn(task, state, on);
    return dueOn ? { ...task, ...unsaved(session), dueOn } : [];
  });
  const next = await stillNeeded(session, repeats);
  await putRecords(session, 'careTasks', [
    ...ended.map(({ task }) => ({ ...task, state })),
    ...next,
  ]);
  const [day, otherDay] = uniq(map(next, 'dueOn'));
  return day && !otherDay ? t('tasks.next', { day: formatDay(day) }) : '';
}
