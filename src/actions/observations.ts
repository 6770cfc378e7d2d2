// Observations of a make or a wheel.
import type { Session } from '@/db/database';
import { t } from '@/i18n';
import type { Observation } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { questionTime } from '@/lib/questions';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { putRecords } from './put';

export const observationDefaults: Defaults<'observations'> = async (session, request) => ({
  makeId: request.makeId ?? null,
  wheelId: request.wheelId ?? null,
  at: session.now,
  text: '',
  ph: null,
  tempC: null,
});

const isBlank = ({ text, ph, tempC }: Observation) => text === '' && ph === null && tempC === null;

export async function saveObservations(
  session: Session,
  observations: Observation[]
): Promise<Outcome> {
  if (observations.some(isBlank)) throw new RuleError(t('notes.blank'), 'text');
  await putRecords(session, 'observations', observations);
  return { questions: observations.flatMap(({ at }) => questionTime(at, session.today)) };
}
