// The step that every save shares: check against the model, stamp, and write what has changed.
// It knows no entity's own rules, so lint keeps screens from calling it.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { writeRows } from '@/db/rowWrites';
import { t } from '@/i18n';
import { type Entity, type RecordOf, sameValues, schemaOf } from '@/lib/entities';
import { byId } from '@/lib/grouped';
import { requireValid, RuleError } from '@/lib/problems';

import { isUnsaved } from './blank';

export interface Edit<Row> {
  /** Undefined for a new record. */
  before?: Row;
  after: Row;
}

/** True for a new record, and for one in which any of these fields changed. */
export const changing =
  <Field extends string>(...fields: Field[]) =>
  ({ before, after }: Edit<Record<Field, unknown>>): boolean =>
    fields.some((field) => before?.[field] !== after[field]);

/** The records, as saved, that are new or in which any of these fields changed. */
export const changedIn = <Row extends Record<Field, unknown>, Field extends string>(
  edits: Edit<Row>[],
  ...fields: Field[]
): Row[] => edits.filter(changing(...fields)).map(({ after }) => after);

/** Gives only the records that changed. */
export async function putRecords<E extends Entity>(
  session: Session,
  entity: E,
  records: RecordOf<E>[],
  createdAtOf: (id: string) => string = () => session.now
): Promise<Edit<RecordOf<E>>[]> {
  const stored = byId(await recordsWith(session, entity, 'id', map(records, 'id')));
  const edits = records.flatMap((record) => {
    const before = stored.get(record.id);
    if (!before && !isUnsaved(record)) throw new RuleError(t('failures.gone'));
    const updatedAt = before ? session.now : createdAtOf(record.id);
    const after = requireValid(schemaOf(entity), {
      ...record,
      createdAt: before?.createdAt ?? updatedAt,
      updatedAt,
    });
    return before && sameValues(entity, before, after) ? [] : [{ before, after }];
  });
  await writeRows(session, entity, map(edits, 'after')).catch((error: unknown) => {
    throw /FOREIGN KEY/.test(String(error)) ? new RuleError(t('failures.gone')) : error;
  });
  return edits;
}

/** Reads the records in one statement, and gives a way to get each. A missing one is an error. */
export async function requireRecords<E extends Entity>(session: Session, entity: E, ids: string[]) {
  const found = byId(await recordsWith(session, entity, 'id', ids));
  return (id: string): RecordOf<E> => {
    const record = found.get(id);
    if (!record) throw new RuleError(t('failures.gone'));
    return record;
  };
}
