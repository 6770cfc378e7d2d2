// A record to the text in its editor, and back. A field that was not touched keeps its stored
// value exactly, so opening an editor and saving changes nothing.
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

import { t } from '@/i18n';
import { plainNumber } from '@/i18n/numbers';

import { instantAt, wallTime } from './days';
import { type Entity, FIELD_KINDS, type Fields, type RecordOf, schemaOf } from './entities';
import type { FieldKind } from './fieldTypes';
import { check, type Checked, type Problems } from './problems';
import { readNumber } from './typedNumber';

function toText(stored: unknown, field: FieldKind | undefined): unknown {
  if (field?.kind === 'number') return typeof stored === 'number' ? plainNumber(stored) : '';
  return field?.kind === 'instant' && typeof stored === 'string' ? wallTime(stored) : stored;
}

function fromText(typed: unknown, field: FieldKind | undefined, stored: unknown) {
  if (typed === toText(stored, field)) return { value: stored };
  if (typeof typed !== 'string') return { value: typed };

  if (field?.kind === 'number') {
    const read = readNumber(typed, { grams: field.unit === 'g' });
    const isNegative = read.problem === undefined && read.value !== null && read.value < 0;
    return isNegative && field.unit !== '°C' ? { problem: t('problems.negative') } : read;
  }
  if (field?.kind === 'instant') return { value: typed === '' ? null : instantAt(typed) };
  return { value: typed.trim() || null };
}

export const toFormValues = (entity: Entity, record: Fields): Fields =>
  mapValues(record, (stored, name) => toText(stored, FIELD_KINDS[entity][name]));

/** Checks against the entity's schema, unless the editor has a narrower one. */
export function readFormValues<E extends Entity, Value = RecordOf<E>>(
  entity: E,
  values: Fields,
  stored: Fields,
  schema = schemaOf(entity) as z.ZodType<Value>
): Checked<Value> {
  const unreadable: Problems = {};
  const candidate = mapValues(values, (typed, field) => {
    const read = fromText(typed, FIELD_KINDS[entity][field], stored[field]);
    if ('value' in read) return read.value;
    unreadable[field] = read.problem;
    return NaN;
  });
  const checked = check(schema, candidate);
  return checked.problems ? { problems: { ...checked.problems, ...unreadable } } : checked;
}
