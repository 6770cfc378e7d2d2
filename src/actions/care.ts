// Care that was given to a wheel or a cave.
import type { Session } from '@/db/database';
import type { CareEvent, CareType } from '@/lib/model';
import { questionTime } from '@/lib/questions';

import type { Outcome } from './action';
import type { Defaults, EditorRequest } from './blank';
import { putRecords } from './put';

export const likeliestCare = ({ caveId }: EditorRequest): CareType => (caveId ? 'inspect' : 'turn');

export const careDefaults: Defaults<'careEvents'> = async (session, request) => ({
  wheelId: request.wheelId ?? null,
  caveId: request.caveId ?? null,
  taskId: null,
  type: likeliestCare(request),
  at: session.now,
  note: '',
});

export async function saveCare(session: Session, events: CareEvent[]): Promise<Outcome> {
  await putRecords(session, 'careEvents', events);
  return { questions: events.flatMap(({ at }) => questionTime(at, session.today)) };
}
