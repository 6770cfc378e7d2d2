// A record to the text in its editor, and back. A field that was not touched keeps its stored
// value exactly, so opening an editor and saving changes nothing.
import compact from 'lodash/compact';
import inRange from 'lodash/inRange';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

import { t } from '@/i18n';
import { plainNumber } from '@/i18n/numbers';

import { instantAt, wallTime } from './days';
import {
  type Entity,
  FIELD_KINDS,
  type Fields,
  type NumberName,
  type RecordOf,
  schemaOf,
  UNITS,
} from './entities';
import { fromFahrenheit } from './fahrenheit';
import type { FieldKind } from './fieldTypes';
import { celsius } from './figures';
import { check, type Checked, type Problems } from './problems';
import { readNumber } from './typedNumber';

// Limits on what is typed. An import has only the model's.
const YEARS = { first: 1900, last: 2200 };
const MOST_CHARACTERS = 4000;

function toText(stored: unknown, field: FieldKind | undefined): unknown {
  if (field?.kind === 'number') return typeof stored === 'number' ? plainNumber(stored) : '';
  return field?.kind === 'instant' && typeof stored === 'string' ? wallTime(stored) : stored;
}

function fromText(
  typed: string,
  field: FieldKind | undefined
): { value: unknown } | { problem: string } {
  const text = typed.trim();
  if (text === '') return { value: null };
  if (text.length > MOST_CHARACTERS)
    return { problem: t('problems.tooLong', { max: MOST_CHARACTERS }) };
  if (!field) return { value: text };
  if (field.kind === 'number') {
    const read = readNumber(text, field.unit);
    const isNegative = read.problem === undefined && read.value !== null && read.value < 0;
    return isNegative && field.unit !== '°C' ? { problem: t('problems.negative') } : read;
  }
  if (!inRange(parseInt(text, 10), YEARS.first, YEARS.last + 1))
    return { problem: t('problems.year', YEARS) };
  return { value: field.kind === 'instant' ? instantAt(text) : text };
}

/** For a refused temperature that would pass if it were in Fahrenheit. */
function fahrenheitHint(schema: z.ZodType, candidate: Fields, field: string): string | null {
  const typed = candidate[field];
  if (typeof typed !== 'number' || UNITS[field as NumberName] !== '°C') return null;
  const converted = fromFahrenheit(typed);
  if (check(schema, { ...candidate, [field]: converted }).problems?.[field]) return null;
  return t('problems.fahrenheit', { typed, shown: celsius(converted) });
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
  const tooLong: Problems = {};
  const candidate = mapValues(values, (typed, field) => {
    const kind = FIELD_KINDS[entity][field];
    if (typed === toText(stored[field], kind)) return stored[field];
    if (typeof typed !== 'string') return typed;
    const read = fromText(typed, kind);
    if ('value' in read) return read.value;
    // Text is left for the model to see, since that may have a lower limit to name.
    (kind ? unreadable : tooLong)[field] = read.problem;
    return typed;
  });
  const checked = check(schema, candidate);
  const refused = mapValues(checked.problems, (problem, field) =>
    compact([problem, fahrenheitHint(schema, candidate, field)]).join(' ')
  );
  const problems = { ...tooLong, ...refused, ...unreadable };
  return isEmpty(problems) ? checked : { problems };
}
