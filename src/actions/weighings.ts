// A wheel's weighings.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import type { WeightRecord } from '@/lib/model';
import { questionWeighing } from '@/lib/questions';
import { requireWithinLife } from '@/lib/wheelDates';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changing, putRecords, requireRecords } from './put';

export const weighingDefaults: Defaults<'weightRecords'> = async (session, request) => ({
  wheelId: request.wheelId ?? null,
  at: request.day ?? session.today,
  massG: null,
});

export async function saveWeighings(session: Session, weighings: WeightRecord[]): Promise<Outcome> {
  const edits = await putRecords(session, 'weightRecords', weighings);
  const wheelOf = await requireRecords(session, 'wheels', map(weighings, 'wheelId'));
  for (const { after } of edits.filter(changing('at'))) {
    requireWithinLife(after.at, wheelOf(after.wheelId), session.today);
  }
  return {
    questions: edits
      .filter(changing('massG'))
      .flatMap(({ after }) => questionWeighing({ ...wheelOf(after.wheelId), massG: after.massG })),
  };
}
