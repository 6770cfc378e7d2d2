// Care tasks, and what closing one sets off.
import filter from 'lodash/filter';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { dotted } from '@/lib/figures';
import type { CareEvent, CareTask } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { questionDueDate } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';
import { type Ending, taskName } from '@/lib/schedule';

import type { Outcome } from './action';
import { type Defaults, unsaved } from './blank';
import { likeliestCare, nameOfCaredFor, saveCare } from './care';
import { endTasks, stillNeeded } from './endTasks';
import { changedIn, putRecords } from './put';

export const taskDefaults: Defaults<'careTasks'> = async (session, request) => ({
  targetType: request.caveId ? 'cave' : 'wheel',
  targetId: request.caveId ?? request.wheelId ?? null,
  type: likeliestCare(request),
  dueOn: session.today,
  repeatDays: null,
  state: 'open',
  notify: false,
});

export async function saveTasks(session: Session, tasks: CareTask[]): Promise<Outcome> {
  const edits = await putRecords(session, 'careTasks', tasks);
  const retargeted = changedIn(edits, 'targetId');
  if ((await stillNeeded(session, retargeted)).length < retargeted.length) {
    throw new RuleError(t('tasks.finishedWheel'), 'targetId');
  }
  return {
    summary: savedSummary('careTasks', tasks),
    questions: changedIn(edits, 'dueOn').flatMap(({ dueOn }) =>
      questionDueDate(dueOn, session.today)
    ),
  };
}

const careFor = (session: Session, task: CareTask): CareEvent => ({
  ...unsaved(session),
  wheelId: task.targetType === 'wheel' ? task.targetId : null,
  caveId: task.targetType === 'cave' ? task.targetId : null,
  taskId: task.id,
  type: task.type,
  at: session.now,
  note: '',
});

/** Passes over tasks that are already closed, so a double tap closes one once. */
export async function closeTasks(
  session: Session,
  ids: string[],
  ending: Ending
): Promise<Outcome> {
  const open = filter(await recordsWith(session, 'careTasks', 'id', ids), { state: 'open' });
  const care = open.map((task) => careFor(session, task));
  if (ending === 'done') return saveCare(session, care);

  const next = await endTasks(
    session,
    open.map((task) => ({ task, on: session.today })),
    ending
  );
  const what = taskName({
    type: open[0]?.type ?? 'other',
    targetName: await nameOfCaredFor(session, care),
  });
  return { summary: dotted(t('changes.skipped', { what }), next) };
}
