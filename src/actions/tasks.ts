// Care tasks, and what closing one sets off.
import map from 'lodash/map';
import uniq from 'lodash/uniq';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { formatDay } from '@/lib/days';
import { dotted } from '@/lib/figures';
import { byId } from '@/lib/grouped';
import { type CareEvent, type CareTask, isActive } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { questionDueDate } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';
import { nextDueOn, taskName } from '@/lib/schedule';

import type { Outcome } from './action';
import { type Defaults, unsaved } from './blank';
import { careSummary, likeliestCare, nameOfCaredFor } from './care';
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

/** Leaves out the tasks of wheels that have been consumed or discarded. */
async function stillNeeded(session: Session, tasks: CareTask[]): Promise<CareTask[]> {
  const wheels = await recordsWith(session, 'wheels', 'id', map(tasks, 'targetId'));
  const active = byId(wheels.filter((wheel) => isActive(wheel.status)));
  return tasks.filter((task) => task.targetType === 'cave' || active.has(task.targetId));
}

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
  state: 'done' | 'skipped'
): Promise<Outcome & { next: CareTask[] }> {
  const stored = await recordsWith(session, 'careTasks', 'id', ids);
  const open = stored.filter((task) => task.state === 'open');
  const next = (await stillNeeded(session, open)).flatMap((task) => {
    const dueOn = nextDueOn(task, session.today);
    return dueOn ? { ...task, ...unsaved(session), dueOn } : [];
  });
  await putRecords(session, 'careTasks', [...open.map((task) => ({ ...task, state })), ...next]);
  const care = open.map((task) => careFor(session, task));
  if (state === 'done') await putRecords(session, 'careEvents', care);

  const [nextDay, otherDay] = uniq(map(next, 'dueOn'));
  const summary = dotted(
    state === 'done'
      ? await careSummary(session, care)
      : t('changes.skipped', {
          what: taskName({
            type: open[0]?.type ?? 'other',
            targetName: await nameOfCaredFor(session, care),
          }),
        }),
    nextDay && !otherDay && t('tasks.next', { day: formatDay(nextDay) })
  );
  return { summary, next };
}
