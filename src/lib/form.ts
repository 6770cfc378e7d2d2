// A record to the text in its editor, and back. A field that was not touched keeps its stored
// value exactly, so opening an editor and saving changes nothing.
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

import { t } from '@/i18n';
import { plainNumber } from '@/i18n/numbers';

import { instantAt, wallTime } from './days';
import type { Fields } from './entities';
import { check, type Checked, type Problems } from './problems';
import { readNumber } from './typedNumber';

/** Every number that can be typed, with its unit. Only temperatures go below zero. */
export const UNITS = {
  volumeL: 'L',
  litresUsed: 'L',
  fatPct: '%',
  proteinPct: '%',
  rennetMl: 'mL',
  setTempC: '°C',
  cutMinutes: 'min',
  cookTempC: '°C',
  millingPh: '',
  targetTempC: '°C',
  targetHumidityMin: '%',
  targetHumidityMax: '%',
  tempC: '°C',
  humidityPct: '%',
  originalMassG: 'g',
  massG: 'g',
  repeatDays: '',
  baseMassG: 'g',
  pct: '%',
  ph: '',
  score: '',
} as const;

export type NumberName = keyof typeof UNITS;

const isNumberField = (field: string): field is NumberName => field in UNITS;

// A weighing's `at` is a day; every other `at` is an instant.
const holdsInstant = (field: string, stored: unknown): stored is string =>
  field === 'at' && typeof stored === 'string' && stored.includes('T');

function toText(stored: unknown, field: string): unknown {
  if (isNumberField(field)) return typeof stored === 'number' ? plainNumber(stored) : '';
  return holdsInstant(field, stored) ? wallTime(stored) : stored;
}

function fromText(typed: unknown, field: string, stored: unknown) {
  if (typed === toText(stored, field)) return { value: stored };
  if (typeof typed !== 'string') return { value: typed };

  if (isNumberField(field)) {
    const read = readNumber(typed, { grams: UNITS[field] === 'g' });
    const isNegative = read.problem === undefined && read.value !== null && read.value < 0;
    return isNegative && UNITS[field] !== '°C' ? { problem: t('problems.negative') } : read;
  }
  if (holdsInstant(field, stored)) return { value: typed === '' ? null : instantAt(typed) };
  return { value: typed.trim() || null };
}

export const toFormValues = (record: Fields): Fields => mapValues(record, toText);

export function readFormValues<Value>(
  schema: z.ZodType<Value>,
  values: Fields,
  stored: Fields
): Checked<Value> {
  const unreadable: Problems = {};
  const candidate = mapValues(values, (typed, field) => {
    const read = fromText(typed, field, stored[field]);
    if ('value' in read) return read.value;
    unreadable[field] = read.problem;
    return NaN;
  });
  const checked = check(schema, candidate);
  return checked.problems ? { problems: { ...checked.problems, ...unreadable } } : checked;
}
