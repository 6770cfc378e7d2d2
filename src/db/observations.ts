// Observations of a make or a wheel. A make's list takes in those of its wheels.
import { t } from '@/i18n';
import type { Observation } from '@/lib/model';
import { RuleError } from '@/lib/problems';

import type { Session } from './database';
import {
  columnsOf,
  draftOf,
  type DraftRequest,
  type Owner,
  type Page,
  paged,
  putRecord,
} from './records';

export type ObservationRow = Observation & { label: string | null };

export const OF_MAKE_OR_ITS_WHEELS =
  'makeId = ?1 OR wheelId IN (SELECT id FROM wheels WHERE wheels.makeId = ?1)';

export const listObservations = (session: Session, owner: Owner, page: Page) =>
  session.all<ObservationRow>(
    `SELECT ${columnsOf('observations')}, (SELECT label FROM wheels WHERE id = wheelId) AS label
     FROM observations WHERE ${owner.kind === 'make' ? OF_MAKE_OR_ITS_WHEELS : 'wheelId = ?1'}
     ORDER BY at DESC, id ${paged(page)}`,
    owner.id
  );

export const draftObservation = (session: Session, request: DraftRequest) =>
  draftOf(session, 'observations', request, async () => ({
    makeId: request.makeId ?? null,
    wheelId: request.wheelId ?? null,
    at: session.now,
    text: '',
    ph: null,
    tempC: null,
  }));

export async function saveObservation(session: Session, observation: Observation): Promise<void> {
  const { text, ph, tempC } = observation;
  if (text === '' && ph === null && tempC === null) throw new RuleError(t('notes.blank'), 'text');
  await putRecord(session, 'observations', observation);
}
