// Care that was given to a wheel or a cave.
import map from 'lodash/map';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { dotted } from '@/lib/figures';
import type { CareEvent, CareType } from '@/lib/model';
import { questionTime } from '@/lib/questions';
import { nameOfRecords, savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import { type Defaults, type EditorRequest, isUnsaved } from './blank';
import { followEditedTurns, wheelTurnsFor } from './caveTurns';
import { endTasks } from './endTasks';
import { changedIn, putRecords } from './put';
import { settlementsOf } from './settling';

export const likeliestCare = ({ caveId }: EditorRequest): CareType => (caveId ? 'inspect' : 'turn');

export const careDefaults: Defaults<'careEvents'> = async (session, request) => ({
  wheelId: request.wheelId ?? null,
  caveId: request.caveId ?? null,
  taskId: null,
  type: likeliestCare(request),
  at: session.now,
  note: '',
});

/** The wheels that the care is for, or else its caves. */
export async function nameOfCaredFor(session: Session, events: CareEvent[]): Promise<string> {
  const wheelIds = events.flatMap(({ wheelId }) => wheelId ?? []);
  const entity = wheelIds.length > 0 ? 'wheels' : 'caves';
  const ids = wheelIds.length > 0 ? wheelIds : events.flatMap(({ caveId }) => caveId ?? []);
  if (ids.length > 1) return t(`counted.${entity}`, { count: uniq(ids).length });
  return nameOfRecords(entity, await recordsWith(session, entity, 'id', ids));
}

/** New care, with the wheels that it turns and the tasks that it completes. Gives "Turned T1-1". */
async function logCare(
  session: Session,
  logged: CareEvent[],
  completesEarly: boolean
): Promise<string> {
  const events = [...logged, ...(await wheelTurnsFor(session, logged))];
  const mayBeEarly = new Set(completesEarly ? logged : []);
  const settled = (await settlementsOf(session, events)).filter(
    ({ event, isEarly }) => !isEarly || mayBeEarly.has(event)
  );
  const taskIds = new Map(settled.map(({ event, task }) => [event, task.id]));
  await putRecords(
    session,
    'careEvents',
    events.map((event) => ({ ...event, taskId: taskIds.get(event) ?? null }))
  );
  const next = await endTasks(session, settled, 'done');
  return dotted(
    t(`changes.cared.${events[0]?.type ?? 'other'}`, {
      what: await nameOfCaredFor(session, events),
    }),
    next
  );
}

/** An edit settles no task. */
export async function saveCare(
  session: Session,
  events: CareEvent[],
  { completesEarly = false } = {}
): Promise<Outcome> {
  const [logged, edited] = partition(events, isUnsaved);
  const edits = await putRecords(session, 'careEvents', edited);
  await followEditedTurns(session, edits);
  return {
    summary:
      logged.length > 0
        ? await logCare(session, logged, completesEarly)
        : savedSummary('careEvents', events),
    questions: uniq(map([...logged, ...changedIn(edits, 'at')], 'at')).flatMap((at) =>
      questionTime(at, session.today)
    ),
  };
}
