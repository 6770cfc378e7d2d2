// What was typed in an editor, kept so that it outlives the app, and how it is brought back.
import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';

import { type Entity, FIELD_KINDS, type Fields, REFERENCES } from './entities';

export interface Draft {
  startedOn: string;
  /** What the editor held before anything was typed. */
  base: Fields;
  values: Fields;
}

const haveSameRows = (...lists: unknown[]) =>
  lists.every(
    (list) => Array.isArray(list) && isEqual(map(list, 'id'), map(lists[0] as Fields[], 'id'))
  );

/** Takes what was typed wherever the stored value is still the one that it was typed over. */
function merged(base: unknown, typed: unknown, stored: unknown): unknown {
  if (isEqual(stored, base)) return typed;
  const inner = (value: unknown, key: string | number) =>
    merged(get(base, key), get(typed, key), value);
  if (isPlainObject(stored)) return mapValues(stored as Fields, inner);
  return haveSameRows(base, typed, stored) ? (stored as unknown[]).map(inner) : stored;
}

export const resumeEdit = ({ base, values }: Draft, stored: Fields) =>
  merged(base, values, stored) as Fields;

/** A draft keeps its dates and its owner. Other defaults, such as the next label, are taken afresh. */
export function resumeNew(
  { startedOn, base, values }: Draft,
  blank: Fields,
  entity: Entity
): Fields {
  const hasSameOwner = REFERENCES[entity].every(({ field }) => base[field] === blank[field]);
  const isDate = (field: string) =>
    ['day', 'instant'].includes(FIELD_KINDS[entity][field]?.kind ?? '');
  const isStale = (field: string) =>
    hasSameOwner && !isDate(field) && isEqual(values[field], base[field]);
  return mapValues(blank, (value, field) =>
    field === 'id' || isStale(field) ? value : values[field]
  );
}
