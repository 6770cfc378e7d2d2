// The tasks that ended when a wheel was last consumed or discarded. Only the next such ending
// replaces them, so the list is still right after an Undo.
import type { Session } from './database';
import { IN_LIST, selectRecords } from './records';

export async function rememberEndedTasks(session: Session, wheelIds: string[]): Promise<void> {
  if (wheelIds.length === 0) return;
  const list = JSON.stringify(wheelIds);
  await session.run(`DELETE FROM endedTasks WHERE wheelId ${IN_LIST}`, list);
  await session.run(
    `INSERT INTO endedTasks SELECT wheelId, id FROM careTasks WHERE wheelId ${IN_LIST} AND state = 'open'`,
    list
  );
}

export async function endedTasksOf(session: Session, wheelIds: string[]) {
  if (wheelIds.length === 0) return [];
  const clauses = `WHERE id IN (SELECT taskId FROM endedTasks WHERE wheelId ${IN_LIST}) AND state = 'skipped'`;
  return selectRecords(session, 'careTasks', clauses, JSON.stringify(wheelIds));
}

export const forgetEndedTasks = (session: Session) => session.run('DELETE FROM endedTasks');
