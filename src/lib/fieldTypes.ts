// The types of field that the model is built from. A day, an instant or a quantity also carries
// its kind, which tells an editor how it is typed.
import { z } from 'zod';

import { t } from '@/i18n';

export type Unit = 'L' | 'mL' | 'g' | '%' | '°C' | 'min' | 'days' | '';
export type FieldKind = { kind: 'day' | 'instant' } | { kind: 'number'; unit: Unit };
export type FieldKinds = Record<string, FieldKind | undefined>;

const kinds = z.registry<FieldKind>();

export const kindOf = (field: z.ZodType): FieldKind | undefined => kinds.get(field);

function ofKind<Schema extends z.ZodType>(kind: FieldKind, schema: Schema): Schema {
  const field = schema.clone();
  kinds.add(field as z.ZodType, kind);
  return field;
}

export function between(min: number, max: number) {
  const error = () => t('problems.between', { min, max });
  return z.number().min(min, { error }).max(max, { error });
}

export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

const UNREADABLE = '\uFFFD';

// What is checked must be what is stored. SQLite would cut the text short at a NUL, and would turn
// half an emoji into three characters.
export const text = z
  .string()
  .regex(/^[^\0]*$/, { error: () => t('problems.nul') })
  .overwrite((value) =>
    value.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (found) =>
      found.length === 2 ? found : UNREADABLE
    )
  );

/** Release 1.0.0 did store half an emoji as three characters, which can put a text over its limit. */
export const textUpTo = (limit: number) =>
  text
    .overwrite((value) =>
      value.length > limit ? value.replaceAll(UNREADABLE.repeat(3), UNREADABLE) : value
    )
    .max(limit);
export const freeText = (schema = text) => z.preprocess((value) => value ?? '', schema).default('');

export const id = z.string().regex(/^[\w-]{1,64}$/, { error: () => t('problems.id') });
export const positive = z.number().positive();

// Instants are stored in one spelling, so that they sort as text.
const STORED_LENGTH = '2027-01-06T08:00:00.000Z'.length;
const isStored = (value: string) => value.length === STORED_LENGTH && value.endsWith('Z');

export const timestamp = z
  .string()
  // Scripts and databases also write a space for the "T", and offsets without a colon.
  .overwrite((value) =>
    isStored(value) && value[10] === 'T'
      ? value
      : value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  )
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite((value) => (isStored(value) ? value : new Date(value).toISOString()))
  .length(STORED_LENGTH, { error: () => t('problems.instant') });

export const day = ofKind({ kind: 'day' }, z.iso.date());
export const instant = ofKind({ kind: 'instant' }, timestamp);

export const quantity = <Schema extends z.ZodType>(unit: Unit, schema: Schema) =>
  ofKind({ kind: 'number', unit }, schema);
