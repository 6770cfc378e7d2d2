// A wheel's weight history.
import { doubtWeighing } from '@/lib/doubts';
import type { Wheel, WeightRecord } from '@/lib/model';
import { requireWithinLife } from '@/lib/wheelDates';

import type { Session } from './database';
import {
  columnsOf,
  draftOf,
  type DraftRequest,
  findRecord,
  type Owner,
  type Page,
  paged,
  putRecord,
  requireRecord,
} from './records';

export type WeighingRow = WeightRecord & Pick<Wheel, 'originalMassG' | 'formedOn'>;

/** Which weighing is the later: by date, then by when it was entered, then by id. */
export const weighingOrder = (direction: 'ASC' | 'DESC'): string =>
  `ORDER BY ${['at', 'createdAt', 'id'].map((column) => `weightRecords.${column} ${direction}`).join(', ')}`;

export const listWeighings = (session: Session, wheel: Owner, page: Page) =>
  session.all<WeighingRow>(
    `SELECT ${columnsOf('weightRecords')}, originalMassG, formedOn
     FROM weightRecords JOIN wheels ON wheels.id = wheelId
     WHERE wheelId = ? ${weighingOrder('DESC')} ${paged(page)}`,
    wheel.id
  );

export const draftWeighing = (session: Session, request: DraftRequest) =>
  draftOf(session, 'weightRecords', request, async () => ({
    wheelId: request.wheelId ?? null,
    at: request.day ?? session.today,
    massG: null,
  }));

export async function questionWeighing(session: Session, weighing: WeightRecord) {
  const stored = await findRecord(session, 'weightRecords', weighing.id);
  if (stored?.massG === weighing.massG) return null;
  const { originalMassG } = await requireRecord(session, 'wheels', weighing.wheelId);
  return doubtWeighing({ originalMassG, massG: weighing.massG });
}

export async function saveWeighing(session: Session, weighing: WeightRecord): Promise<void> {
  const wheel = await requireRecord(session, 'wheels', weighing.wheelId);
  const stored = await findRecord(session, 'weightRecords', weighing.id);
  if (stored?.at !== weighing.at) requireWithinLife(weighing.at, wheel, session.today);
  await putRecord(session, 'weightRecords', weighing);
}
