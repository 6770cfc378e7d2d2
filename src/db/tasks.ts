// Care tasks: what is open, what closing one sets off, and which dates want a reminder.
import { t } from '@/i18n';
import { type CareTask, isActive } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import {
  MOST_OVERDUE_REMINDERS,
  MOST_REMINDERS,
  TASKS_NAMED,
  type TasksDue,
} from '@/lib/reminderPlan';
import { nextDueOn } from '@/lib/schedule';

import { likeliestCare } from './careEvents';
import type { Session } from './database';
import {
  draftOf,
  type DraftRequest,
  findRecord,
  fresh,
  type Owner,
  type Page,
  paged,
  putRecord,
} from './records';

export type TaskRow = Pick<CareTask, 'id' | 'type' | 'dueOn' | 'repeatDays'> & {
  targetName: string;
};

const TARGET_NAME = `coalesce(
  (SELECT label FROM wheels WHERE wheels.id = careTasks.wheelId),
  (SELECT name FROM caves WHERE caves.id = careTasks.caveId)
)`;
const WANTS_REMINDER = `state = 'open' AND notify = 1`;

/** With no owner, everyone's. */
const ownedBy = (owner: Owner | null) =>
  owner
    ? { condition: `${owner.kind}Id = ?`, params: [owner.id] }
    : { condition: 'true', params: [] };

export function listOpenTasks(session: Session, owner: Owner | null, page: Page) {
  const { condition, params } = ownedBy(owner);
  return session.all<TaskRow>(
    `SELECT id, type, dueOn, repeatDays, ${TARGET_NAME} AS targetName FROM careTasks
     WHERE state = 'open' AND ${condition} ORDER BY dueOn, createdAt, id ${paged(page)}`,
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

export const draftTask = (session: Session, request: DraftRequest) =>
  draftOf(session, 'careTasks', request, async () => ({
    targetType: request.caveId ? ('cave' as const) : ('wheel' as const),
    targetId: request.caveId ?? request.wheelId ?? null,
    type: likeliestCare(request),
    dueOn: session.today,
    repeatDays: null,
    state: 'open' as const,
    notify: false,
  }));

async function needsCare(session: Session, { targetType, targetId }: CareTask): Promise<boolean> {
  if (targetType === 'cave') return true;
  const wheel = await findRecord(session, 'wheels', targetId);
  return wheel !== null && isActive(wheel.status);
}

export async function saveTask(session: Session, task: CareTask): Promise<void> {
  const stored = await findRecord(session, 'careTasks', task.id);
  if (stored?.targetId !== task.targetId && !(await needsCare(session, task))) {
    throw new RuleError(t('tasks.finishedWheel'), 'targetId');
  }
  await putRecord(session, 'careTasks', task);
}

/** Gives null for a task that is already closed, so a double tap closes it once. */
export async function closeTask(session: Session, id: string, state: 'done' | 'skipped') {
  const task = await findRecord(session, 'careTasks', id);
  if (task?.state !== 'open') return null;
  await putRecord(session, 'careTasks', { ...task, state });

  if (state === 'done') {
    await putRecord(session, 'careEvents', {
      ...fresh(session),
      wheelId: task.targetType === 'wheel' ? task.targetId : null,
      caveId: task.targetType === 'cave' ? task.targetId : null,
      taskId: task.id,
      type: task.type,
      at: session.now,
      note: '',
    });
  }
  const dueOn = (await needsCare(session, task)) ? nextDueOn(task, session.today) : null;
  if (dueOn) await putRecord(session, 'careTasks', { ...task, ...fresh(session), dueOn });
  return { nextDueOn: dueOn };
}
