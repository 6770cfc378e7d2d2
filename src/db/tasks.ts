// Care tasks: what is open, what closing one sets off, and which dates want a reminder.
import type { CareTask } from '@/lib/model';
import {
  MOST_OVERDUE_REMINDERS,
  MOST_REMINDERS,
  TASKS_NAMED,
  type TasksDue,
} from '@/lib/reminderPlan';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { IN_LIST, type Owner, selectRecords } from './records';

export type TaskRow = Pick<CareTask, 'id' | 'type' | 'dueOn' | 'repeatDays'> & {
  targetName: string;
};

const TARGET_NAME = `coalesce(
  (SELECT label FROM wheels WHERE wheels.id = careTasks.wheelId),
  (SELECT name FROM caves WHERE caves.id = careTasks.caveId)
)`;
const WANTS_REMINDER = `state = 'open' AND notify = 1`;

/** With no owner, everyone's. */
export const ownedBy = (owner: Owner | null) =>
  owner
    ? { condition: `${owner.kind}Id = ?`, params: [owner.id] }
    : { condition: 'true', params: [] };

export function listOpenTasks(session: Session, owner: Owner | null, range: RowRange) {
  const { condition, params } = ownedBy(owner);
  return session.all<TaskRow>(
    `SELECT id, type, dueOn, repeatDays, ${TARGET_NAME} AS targetName FROM careTasks
     WHERE state = 'open' AND ${condition} ORDER BY dueOn, createdAt, id ${limitedTo(range)}`,
    ...params
  );
}

export const countDueTasks = (session: Session, today: string) =>
  session.count(`SELECT count(*) FROM careTasks WHERE state = 'open' AND dueOn <= ?`, today);

export async function wantsReminders(session: Session, owner: Owner | null): Promise<boolean> {
  const { condition, params } = ownedBy(owner);
  const sql = `SELECT 1 FROM careTasks WHERE ${WANTS_REMINDER} AND ${condition} LIMIT 1`;
  return (await session.first(sql, ...params)) !== null;
}

/** Up to one due date more than can be scheduled, since today's reminder may already be past. */
export async function tasksToRemind(session: Session): Promise<TasksDue[]> {
  const groups = await session.all<Omit<TasksDue, 'tasks'> & { tasks: string }>(
    `SELECT dueOn, repeatDays, count(*) AS count, (
       SELECT json_group_array(json_object('type', type, 'targetName', targetName)) FROM (
         SELECT type, ${TARGET_NAME} AS targetName FROM careTasks
         WHERE ${WANTS_REMINDER} AND dueOn = due.dueOn AND repeatDays IS due.repeatDays
         LIMIT ${TASKS_NAMED}
       )
     ) AS tasks
     FROM careTasks AS due
     WHERE ${WANTS_REMINDER}
       AND dueOn >= date(?1, format('-%d days', ${MOST_OVERDUE_REMINDERS} * repeatDays))
       AND dueOn <= coalesce((
         SELECT DISTINCT dueOn FROM careTasks WHERE ${WANTS_REMINDER} AND dueOn >= ?1
         ORDER BY dueOn LIMIT 1 OFFSET ${MOST_REMINDERS}
       ), dueOn)
     GROUP BY dueOn, repeatDays`,
    session.today
  );
  return groups.map((group) => ({ ...group, tasks: JSON.parse(group.tasks) as TasksDue['tasks'] }));
}

/** Earliest first. */
export async function openTasksOf(session: Session, kind: CareTask['targetType'], ids: string[]) {
  if (ids.length === 0) return [];
  const clauses = `WHERE ${kind}Id ${IN_LIST} AND state = 'open' ORDER BY dueOn, createdAt, id`;
  return selectRecords(session, 'careTasks', clauses, JSON.stringify(ids));
}
