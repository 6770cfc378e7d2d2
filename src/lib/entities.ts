// The one list of entities, parents before children. Export, import checks, restore and counts all
// run over it. Each name is both a table and an array in the backup file.
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

import { type FieldKinds, kindOf, type Unit } from './fieldTypes';
import * as model from './model';

const schemas = {
  milkLots: model.milkLot,
  makes: model.make,
  makeMilks: model.makeMilk,
  caves: model.cave,
  climateReadings: model.climateReading,
  wheels: model.wheel,
  weightRecords: model.weightRecord,
  careTasks: model.careTask,
  careEvents: model.careEvent,
  saltCalcs: model.saltCalc,
  observations: model.observation,
  tastingNotes: model.tastingNote,
};

export type Entity = keyof typeof schemas;
export type RecordOf<E extends Entity> = z.infer<(typeof schemas)[E]>;
export type AnyRecord = { id: string; createdAt: string; updatedAt: string } & Fields;
export type Fields = Record<string, unknown>;
export type Workspace = { [E in Entity]: RecordOf<E>[] };
export type Counts = Record<Entity, number>;

export const ENTITIES = Object.keys(schemas) as Entity[];

export const schemaOf = <E extends Entity>(entity: E) =>
  schemas[entity] as unknown as z.ZodType<RecordOf<E>>;

export const FIELDS: Record<Entity, string[]> = mapValues(schemas, (schema) =>
  Object.keys(schema.shape)
);

/** How each field is typed and shown, where the model says. */
export const FIELD_KINDS: Record<Entity, FieldKinds> = mapValues(schemas, ({ shape }) =>
  mapValues(shape, kindOf)
);

type NumberFieldOf<Row> = Row extends unknown
  ? { [Field in keyof Row]: number extends Row[Field] ? Field : never }[keyof Row]
  : never;

export type NumberName = NumberFieldOf<RecordOf<Entity>>;

/** By name alone, since a name has the same unit wherever it is used. */
export const UNITS = Object.fromEntries(
  Object.values(FIELD_KINDS)
    .flatMap((kinds) => Object.entries(kinds))
    .flatMap(([name, field]) => (field?.kind === 'number' ? [[name, field.unit]] : []))
) as Record<NumberName, Unit>;

/** A field that holds another record's id. A test holds the schema's foreign keys to this list. */
export interface Reference {
  field: string;
  to: Entity;
  /** What becomes of this record when that one is deleted. */
  onDelete: 'CASCADE' | 'SET NULL' | 'NO ACTION';
  /** Set where it applies only to the tasks with this kind of target. */
  targetType?: model.CareTask['targetType'];
}

const partOf = (to: Entity, field: string): Reference => ({ field, to, onDelete: 'CASCADE' });
const mentions = (to: Entity, field: string): Reference => ({ field, to, onDelete: 'SET NULL' });
const needs = (to: Entity, field: string): Reference => ({ field, to, onDelete: 'NO ACTION' });

export const REFERENCES: Record<Entity, Reference[]> = {
  milkLots: [],
  makes: [],
  makeMilks: [partOf('makes', 'makeId'), needs('milkLots', 'milkLotId')],
  caves: [],
  climateReadings: [partOf('caves', 'caveId')],
  wheels: [partOf('makes', 'makeId'), mentions('caves', 'caveId')],
  weightRecords: [partOf('wheels', 'wheelId')],
  careTasks: [
    { ...partOf('wheels', 'targetId'), targetType: 'wheel' },
    { ...partOf('caves', 'targetId'), targetType: 'cave' },
  ],
  careEvents: [
    partOf('wheels', 'wheelId'),
    mentions('caves', 'caveId'),
    mentions('careTasks', 'taskId'),
  ],
  saltCalcs: [partOf('makes', 'makeId'), partOf('wheels', 'wheelId')],
  observations: [partOf('makes', 'makeId'), partOf('wheels', 'wheelId')],
  tastingNotes: [partOf('wheels', 'wheelId')],
};

/** The id that a record holds through this reference, if it holds one. */
export const idThrough = ({ field, targetType }: Reference, record: Fields): unknown =>
  !targetType || record.targetType === targetType ? record[field] : null;

export const byEntity = <Value>(valueOf: (entity: Entity) => Value) =>
  Object.fromEntries(ENTITIES.map((entity) => [entity, valueOf(entity)])) as Record<Entity, Value>;

/** The caller vouches that each list holds records of its entity. */
export const workspaceOf = (recordsOf: (entity: Entity) => unknown[]) =>
  byEntity(recordsOf) as Workspace;

export const countsOf = (workspace: Workspace): Counts =>
  byEntity((entity) => workspace[entity].length);

export const totalOf = (counts: Counts): number =>
  ENTITIES.reduce((total, entity) => total + counts[entity], 0);

/** True when two records differ in nothing but when they were created and last saved. */
export const sameValues = (entity: Entity, a: Fields, b: Fields): boolean =>
  FIELDS[entity].every(
    (field) => a[field] === b[field] || field === 'createdAt' || field === 'updatedAt'
  );
