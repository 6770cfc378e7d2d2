// Care that was given to a wheel or a cave.
import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import type { CareEvent, CareType } from '@/lib/model';
import { questionTime } from '@/lib/questions';
import { nameOfRecords, savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import { type Defaults, type EditorRequest, isUnsaved } from './blank';
import { changedIn, putRecords } from './put';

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
  return nameOfRecords(entity, await recordsWith(session, entity, 'id', ids));
}

/** "Turned T1-1" */
export const careSummary = async (session: Session, events: CareEvent[]): Promise<string> =>
  t(`changes.cared.${events[0]?.type ?? 'other'}`, { what: await nameOfCaredFor(session, events) });

export async function saveCare(session: Session, events: CareEvent[]): Promise<Outcome> {
  const edits = await putRecords(session, 'careEvents', events);
  return {
    summary: events.every(isUnsaved)
      ? await careSummary(session, events)
      : savedSummary('careEvents', events),
    questions: changedIn(edits, 'at').flatMap(({ at }) => questionTime(at, session.today)),
  };
}
