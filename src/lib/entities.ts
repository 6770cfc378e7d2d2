// The one list of entities, parents before children. Export, import checks, restore and counts all
// run over it. Each name is both a table and an array in the backup file.
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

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

/** Each field that holds another record's id, and where that record lives. */
export const REFERENCES: Record<Entity, Record<string, (record: Fields) => Entity>> = {
  milkLots: {},
  makes: {},
  makeMilks: { makeId: () => 'makes', milkLotId: () => 'milkLots' },
  caves: {},
  climateReadings: { caveId: () => 'caves' },
  wheels: { makeId: () => 'makes', caveId: () => 'caves' },
  weightRecords: { wheelId: () => 'wheels' },
  careTasks: { targetId: (task) => (task.targetType === 'cave' ? 'caves' : 'wheels') },
  careEvents: { wheelId: () => 'wheels', caveId: () => 'caves', taskId: () => 'careTasks' },
  saltCalcs: { makeId: () => 'makes', wheelId: () => 'wheels' },
  observations: { makeId: () => 'makes', wheelId: () => 'wheels' },
  tastingNotes: { wheelId: () => 'wheels' },
};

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
