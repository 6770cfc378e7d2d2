// A round does one thing to many wheels, through the same saves as for one.
import difference from 'lodash/difference';
import filter from 'lodash/filter';
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { openTasksOf } from '@/db/tasks';
import { t } from '@/i18n';
import { dotted } from '@/lib/figures';
import {
  type CareEvent,
  type CareTask,
  type CareType,
  isActive,
  type Status,
  type Wheel,
} from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { askIf } from '@/lib/questions';
import { nameOfRecords } from '@/lib/recordNames';

import type { Outcome } from './action';
import { unsaved } from './blank';
import { saveTasks } from './tasks';
import { saveWheels } from './wheels';

/** The same care, once for each wheel. */
export const careOfEach = (session: Session, care: CareEvent, wheelIds: string[]): CareEvent[] =>
  wheelIds.map((wheelId) => ({ ...care, ...unsaved(session), wheelId, caveId: null }));

/** The wheels that have no open task of this type yet. */
export async function unplanned(
  session: Session,
  { wheelIds, type }: { wheelIds: string[]; type: CareType }
) {
  const planned = filter(await openTasksOf(session, 'wheel', wheelIds), { type });
  return difference(wheelIds, map(planned, 'targetId'));
}

export async function planCare(
  session: Session,
  task: CareTask,
  wheelIds: string[]
): Promise<Outcome> {
  const targetIds = await unplanned(session, { wheelIds, type: task.type });
  const skipped = t('rounds.alreadyPlanned', { count: wheelIds.length - targetIds.length });
  if (targetIds.length === 0) throw new RuleError(skipped);
  const tasks = targetIds.map((targetId) => ({ ...task, ...unsaved(session), targetId }));
  return {
    ...(await saveTasks(session, tasks)),
    summary: dotted(
      t('rounds.planned', { count: tasks.length }),
      tasks.length < wheelIds.length && skipped
    ),
  };
}

async function changeWheels(
  session: Session,
  ids: string[],
  values: Partial<Wheel>
): Promise<string> {
  const wheels = await recordsWith(session, 'wheels', 'id', ids);
  await saveWheels(
    session,
    wheels.map((wheel) => ({ ...wheel, ...values }))
  );
  return nameOfRecords('wheels', wheels);
}

export const moveWheels = async (
  session: Session,
  ids: string[],
  caveId: string | null
): Promise<Outcome> => ({
  summary: t('rounds.moved', { what: await changeWheels(session, ids, { caveId }) }),
});

export async function changeStatus(
  session: Session,
  ids: string[],
  status: Status
): Promise<Outcome> {
  const count = (await openTasksOf(session, 'wheel', ids)).length;
  const words = {
    what: await changeWheels(session, ids, { status }),
    status: t(`statuses.${status}`).toLowerCase(),
  };
  return {
    summary: t('rounds.marked', words),
    questions: askIf(ids.length > 1 && !isActive(status), () =>
      t('rounds.finishing', { ...words, count })
    ),
  };
}
