// Each entity's defaults and its one save. An editor names its entity, and so cannot miss a rule.
// A make is saved together with its milk, by `saveMakes`.
import type { Session } from '@/db/database';
import { findRecord } from '@/db/records';
import type { Entity, RecordOf } from '@/lib/entities';

import type { Outcome } from './action';
import { type Defaults, type EditorRequest, unsaved } from './blank';
import { careDefaults, saveCare } from './care';
import { caveDefaults, readingDefaults, saveCaves, saveReadings } from './caves';
import { lotDefaults, saveLots } from './milkLots';
import { observationDefaults, saveObservations } from './observations';
import { saltDefaults, saveSaltCalcs } from './salt';
import { saveTasks, taskDefaults } from './tasks';
import { saveTastings, tastingDefaults } from './tastings';
import { saveWeighings, weighingDefaults } from './weighings';
import { wheelDefaults } from './wheelDefaults';
import { saveWheels } from './wheels';

export type Editable = Exclude<Entity, 'makes' | 'makeMilks'>;

interface Rules<E extends Entity> {
  defaults: Defaults<E>;
  save(session: Session, records: RecordOf<E>[]): Promise<Outcome>;
}

const RULES: { [E in Editable]: Rules<E> } = {
  milkLots: { defaults: lotDefaults, save: saveLots },
  caves: { defaults: caveDefaults, save: saveCaves },
  climateReadings: { defaults: readingDefaults, save: saveReadings },
  wheels: { defaults: wheelDefaults, save: saveWheels },
  weightRecords: { defaults: weighingDefaults, save: saveWeighings },
  careTasks: { defaults: taskDefaults, save: saveTasks },
  careEvents: { defaults: careDefaults, save: saveCare },
  saltCalcs: { defaults: saltDefaults, save: saveSaltCalcs },
  observations: { defaults: observationDefaults, save: saveObservations },
  tastingNotes: { defaults: tastingDefaults, save: saveTastings },
};

export const saveRecords = <E extends Editable>(
  session: Session,
  entity: E,
  records: RecordOf<E>[]
) => RULES[entity].save(session, records);

/** The stored record or a new one; null if it, or the owner of a new one, no longer exists. */
export async function recordToEdit<E extends Editable>(
  session: Session,
  entity: E,
  request: EditorRequest
): Promise<RecordOf<E> | null> {
  const { id, makeId, wheelId, caveId } = request;
  if (id) return findRecord(session, entity, id);
  if (makeId && !(await findRecord(session, 'makes', makeId))) return null;
  if (wheelId && !(await findRecord(session, 'wheels', wheelId))) return null;
  if (caveId && !(await findRecord(session, 'caves', caveId))) return null;
  const defaults = await RULES[entity].defaults(session, request);
  return defaults && ({ ...unsaved(session), ...defaults } as RecordOf<E>);
}
