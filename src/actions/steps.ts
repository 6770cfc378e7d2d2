// Logging the steps of a make day, and taking a figure from them into the make.
import some from 'lodash/some';

import type { Session } from '@/db/database';
import { findMakeDay } from '@/db/makeDay';
import { findRecord, recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { formatClock, instantAt } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { measure } from '@/lib/figures';
import { fold } from '@/lib/fold';
import { entryOf, stepsIn } from '@/lib/makeDay/steps';
import { isLive, questionStepTime } from '@/lib/makeDay/times';
import type { Make, Observation } from '@/lib/model';

import type { Outcome } from './action';
import { type EditorRequest, unsaved } from './blank';
import { recordToEdit } from './editable';
import { saveMakes } from './makes';
import { saveObservations } from './observations';

export async function saveStep(session: Session, step: Observation): Promise<Outcome> {
  const before = await findRecord(session, 'observations', step.id);
  const { questions = [], summary } = await saveObservations(session, [step]);
  const day = step.at !== before?.at && (await findMakeDay(session, step.makeId ?? ''));
  const entry = entryOf(step);
  const { name } = entry;
  return {
    summary: name ? t('makeDay.logged', { step: name, time: formatClock(step.at) }) : summary,
    questions: [
      ...questions,
      ...(day ? questionStepTime(entry, day.make, day.timeline, session.now) : []),
    ],
  };
}

/** It starts at the present on a live day, and otherwise at the step before or on the make's date. */
export async function stepToEdit(
  session: Session,
  request: EditorRequest
): Promise<Observation | null> {
  const observation = await recordToEdit(session, 'observations', request);
  if (request.id || !observation) return observation;
  const day = await findMakeDay(session, request.makeId ?? '');
  if (!day) return null;
  const { make, timeline } = day;
  const earlier = stepsIn(timeline).at(-1)?.at ?? instantAt(`${make.date}T08:00`);
  return {
    ...observation,
    text: request.step ?? '',
    at: isLive(make, timeline, session.now) ? session.now : earlier,
  };
}

/** Passes over a step that is already logged, so a double tap logs it once. */
export async function logStepNow(session: Session, makeId: string, text: string): Promise<Outcome> {
  const day = await findMakeDay(session, makeId);
  if (some(day?.timeline, { folded: fold(text) })) return { summary: '' };
  return saveStep(session, {
    ...unsaved(session),
    makeId,
    wheelId: null,
    at: session.now,
    text,
    ph: null,
    tempC: null,
  });
}

export async function takeOver(
  session: Session,
  make: Make,
  field: 'cutMinutes' | 'millingPh',
  value: number
): Promise<Outcome> {
  const uses = await recordsWith(session, 'makeMilks', 'makeId', [make.id]);
  const outcome = await saveMakes(session, [
    { make: { ...make, [field]: value }, milk: uses.map((use) => ({ use })) },
  ]);
  return {
    ...outcome,
    summary: t('makeDay.takenOver', {
      name: t(`fields.${field}`),
      value: measure(value, UNITS[field]),
    }),
  };
}
