// Observations of a make or a wheel.
import compact from 'lodash/compact';

import type { Session } from '@/db/database';
import { lastTemperaturesOf } from '@/db/recipes';
import { t } from '@/i18n';
import type { Observation } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { type Question, questionPh, questionTemperature, questionTime } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changedIn, putRecords, requireRecords } from './put';

export const observationDefaults: Defaults<'observations'> = async (session, request) => ({
  makeId: request.makeId ?? null,
  wheelId: request.wheelId ?? null,
  at: session.now,
  text: '',
  ph: null,
  tempC: null,
});

const PH_SCALE = { min: 0, max: 14 };

/** A temperature near its make's own, or near that of the recipe's last make, is as expected. */
async function questionTemperatures(
  session: Session,
  observations: Observation[]
): Promise<Question[]> {
  const measured = observations.filter(({ tempC }) => tempC !== null);
  const makeIds = measured.flatMap(({ makeId }) => makeId ?? []);
  const makeOf = await requireRecords(session, 'makes', makeIds);
  const lastOf = await lastTemperaturesOf(session, makeIds);
  const usual = (id: string) => compact([makeOf(id).setTempC, makeOf(id).cookTempC, ...lastOf(id)]);
  return measured.flatMap(({ tempC, makeId }) =>
    questionTemperature('tempC', tempC, makeId ? usual(makeId) : [])
  );
}

const isBlank = ({ text, ph, tempC }: Observation) => text === '' && ph === null && tempC === null;

export async function saveObservations(
  session: Session,
  observations: Observation[]
): Promise<Outcome> {
  if (observations.some(isBlank)) throw new RuleError(t('notes.blank'), 'text');
  const edits = await putRecords(session, 'observations', observations);
  const typedPh = changedIn(edits, 'ph').flatMap(({ ph }) => ph ?? []);
  if (typedPh.some((ph) => ph < PH_SCALE.min || ph > PH_SCALE.max)) {
    throw new RuleError(t('problems.between', PH_SCALE), 'ph');
  }
  return {
    summary: savedSummary('observations', observations),
    questions: [
      ...typedPh.flatMap(questionPh),
      ...(await questionTemperatures(session, changedIn(edits, 'tempC'))),
      ...changedIn(edits, 'at').flatMap(({ at }) => questionTime(at, session.today)),
    ],
  };
}
